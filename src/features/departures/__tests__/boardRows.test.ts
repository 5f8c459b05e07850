import { screen, within } from '@testing-library/react-native';
import {
  createDeparture,
  createIsoTime,
} from '../../../../dev/testing/factories';
import { LIVE_REFRESH_INTERVAL_MS } from '../../../data/providerQuery';
import { MINUTE_MS } from '../../../domain/time/time';
import type { Departure } from '../../../domain/types';
import { getRowLabels, getRows, renderBoard } from './renderBoard';

function createRow(destination: string, planned: string, expected?: string) {
  return createDeparture({
    tripId: destination,
    destination,
    plannedTime: createIsoTime(planned),
    expectedTime: expected ? createIsoTime(expected) : null,
  });
}

function renderRows(departures: Departure[], clockTime = '09:50') {
  return renderBoard({
    clockStartTime: createIsoTime(clockTime),
    getBoard: () => ({ departures: departures.map(row => ({ ...row })) }),
  });
}

/** A host element receives a new props object only when its component renders. */
async function countRowRenders(runUpdate: () => Promise<void>) {
  const previousProps = getRows().map(row => row.props);
  await runUpdate();
  return getRows().filter(row => !previousProps.includes(row.props)).length;
}

function createDistantRows(length: number) {
  return Array.from({ length }, (_, index) =>
    createRow(`Halte ${index}`, '12:00', '12:00'),
  );
}

test('a row shows +4 when it is planned at 10:00 and expected at 10:04', async () => {
  await renderBoard();

  expect(
    screen.getByLabelText(
      'Tram 2 naar Nieuw Sloten, over 6 minuten, 4 minuten vertraging, perron A',
    ),
  ).toHaveTextContent(/10:00\+4→10:04/);
});

test('a cancelled row is struck through', async () => {
  await renderRows([createDeparture({ cancelled: true })]);

  expect(screen.getByText('Nieuw Sloten')).toHaveStyle({
    textDecorationLine: 'line-through',
  });
  expect(screen.getByText('Rijdt niet')).toBeOnTheScreen();
});

test.each([
  ['09:57', '2Dam10:00→09:577min'],
  ['09:59:40', '2Dam10:0010min'],
])(
  'a row planned at 10:00 and expected at %s shows no delay',
  async (expectedTime, expectedText) => {
    await renderRows([createRow('Dam', '10:00', expectedTime)]);

    expect(getRows()[0]).toHaveTextContent(expectedText);
  },
);

test('rows are sorted by expected time', async () => {
  await renderRows([
    createRow('A', '10:00', '10:10'),
    createRow('B', '10:05', '10:05'),
  ]);

  expect(getRowLabels()).toEqual([
    'Tram 2 naar B, over 15 minuten',
    'Tram 2 naar A, over 20 minuten, 10 minuten vertraging',
  ]);
});

test('rows continue across midnight', async () => {
  const nightRow = createDeparture({
    destination: 'B',
    plannedTime: '2027-01-09T00:07:00+01:00',
  });

  await renderRows([nightRow, createRow('A', '23:55')], '23:50');

  expect(getRowLabels()).toEqual([
    'Tram 2 naar A, over 5 minuten, dienstregeling',
    'Tram 2 naar B, over 17 minuten, dienstregeling',
  ]);
});

test('a delayed row stays listed after its planned time', async () => {
  await renderRows(
    [createRow('A', '09:20', '09:27'), createRow('B', '09:21')],
    '09:23',
  );

  expect(getRowLabels()).toEqual([
    'Tram 2 naar A, over 4 minuten, 7 minuten vertraging',
  ]);
});

test('only a real-time row has the live mark', async () => {
  await renderRows([createRow('A', '10:00', '10:00'), createRow('B', '10:01')]);
  const [liveRow, scheduledRow] = getRows().map(row => within(row));

  expect(liveRow.getByTestId('live-mark')).toBeOnTheScreen();
  expect(scheduledRow.queryByTestId('live-mark')).toBeNull();
  expect(scheduledRow.getByText('Dienstregeling')).toBeOnTheScreen();
});

test.each([null, ''])(
  'a row has no platform tag when platform is %p',
  async platform => {
    await renderRows([createDeparture({ platform })]);

    expect(getRows()[0]).not.toHaveTextContent(/Perron/);
  },
);

test('an empty board shows its notices', async () => {
  await renderBoard({
    getBoard: () => ({ notices: [{ title: 'Halte vervalt', text: '' }] }),
  });

  expect(screen.getByText('Halte vervalt')).toBeOnTheScreen();
  expect(screen.getByText('Geen vertrekken')).toBeOnTheScreen();
});

test('pressing a row opens its trip', async () => {
  const { services, user } = await renderRows([createRow('A', '10:00')]);
  const getTrip = jest.spyOn(services.travelProvider, 'getTrip');

  await user.press(getRows()[0]);

  expect(getTrip.mock.calls[0][0]).toBe('A');
});

test('1 row renders again when 1 of 60 departures changes', async () => {
  const departures = createDistantRows(60);
  const { advanceClock } = await renderRows(departures);
  departures[3].platform = 'B';

  expect(
    await countRowRenders(() => advanceClock(LIVE_REFRESH_INTERVAL_MS)),
  ).toBe(1);
});

test('only the row with a countdown renders again when a minute passes', async () => {
  const { advanceClock } = await renderRows([
    createRow('A', '10:00'),
    ...createDistantRows(59),
  ]);

  expect(await countRowRenders(() => advanceClock(MINUTE_MS))).toBe(1);
});
