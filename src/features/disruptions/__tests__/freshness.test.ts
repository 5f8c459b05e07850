import { screen } from '@testing-library/react-native';
import {
  PHASED_WORKS,
  serveWireEntries,
} from '../../../../dev/scenarios/disruptions';
import {
  createWireEntry,
  createWireWorks,
} from '../../../../dev/testing/disruptionFactories';
import { createIsoTime } from '../../../../dev/testing/factories';
import { renderApp } from '../../../../dev/testing/renderApp';
import { MINUTE_MS } from '../../../domain/time/time';

const link = 'zometeen://disruptions';
const ALL_CLEAR = 'Geen treinstoringen';

function createEndingEntry(clockTime) {
  return createWireEntry({
    periods: [[createIsoTime('09:12'), createIsoTime(clockTime)]],
  });
}

test.each([
  ['offline', ({ networkMonitor }) => networkMonitor.setOnline(false)],
  [
    'failing',
    ({ travelProvider }) => travelProvider.setResponseMode('failing'),
  ],
  [
    'hanging',
    ({ travelProvider }) => travelProvider.setResponseMode('pending'),
  ],
])(
  'an old empty list is in the past tense while the source is %s',
  async (_, breakSource) => {
    const { advanceClock, updateServices } = await renderApp({
      link,
      configure: ({ travelProvider }) =>
        travelProvider.setResponseMode('empty'),
    });

    await updateServices(breakSource);
    await advanceClock(4 * MINUTE_MS);

    expect(screen.queryByText(ALL_CLEAR)).toBeNull();
    expect(
      screen.getByText('Om 09:58 waren er geen storingen gemeld.'),
    ).toBeOnTheScreen();
  },
);

test('a list with an invalid row gives no all-clear', async () => {
  await renderApp({
    link,
    configure: serveWireEntries(
      createWireEntry({ start: 'morgen' }),
      PHASED_WORKS,
    ),
  });

  expect(screen.queryByText(ALL_CLEAR)).toBeNull();
  expect(
    screen.getByText(/^Om 09:58 was niet elke melding te lezen/),
  ).toBeOnTheScreen();
});

describe('an open sheet', () => {
  async function replaceOpenEntry(...entries) {
    const { advanceClock, runSteps } = await renderApp({
      link,
      configure: serveWireEntries(createEndingEntry('11:00')),
    });
    await runSteps([
      { press: /^Storing,/ },
      { run: serveWireEntries(...entries) },
    ]);
    await advanceClock(2 * MINUTE_MS);
  }

  test('shows the new end of its entry', async () => {
    await replaceOpenEntry(createEndingEntry('13:00'));
    expect(
      screen.getByLabelText('Sinds 09:12 · tot ongeveer 13:00, Periode'),
    ).toBeOnTheScreen();
  });

  test('says that its entry was removed', async () => {
    await replaceOpenEntry();
    expect(screen.getByText('Melding vervallen')).toBeOnTheScreen();
  });
});

describe('withdrawn works', () => {
  async function withdrawWorks() {
    const works = createWireWorks({
      periods: [[createIsoTime('09:59'), createIsoTime('16:00')]],
    });
    const app = await renderApp({ link, configure: serveWireEntries(works) });
    await app.runSteps([
      { waitFor: 'Zwolle – Meppel' },
      { run: serveWireEntries() },
    ]);
    return app;
  }

  test('do not become current at their start', async () => {
    const { advanceClock } = await withdrawWorks();
    await advanceClock(2 * MINUTE_MS);
    expect(screen.queryByText('Zwolle – Meppel')).toBeNull();
  });

  test('are gone after a pull to refresh', async () => {
    const { updateServices } = await withdrawWorks();
    const [list] = screen.UNSAFE_getAllByProps({ refreshing: false });
    await updateServices(() => list.props.onRefresh());
    expect(screen.queryByText('Zwolle – Meppel')).toBeNull();
  });
});

test('night works stay listed as planned when their night ends', async () => {
  const { advanceClock } = await renderApp({
    link,
    clockStartTime: '2027-01-08T01:59:00+01:00',
  });

  await advanceClock(2 * MINUTE_MS);

  expect(
    screen.getByLabelText(
      /^Geplande werkzaamheden, Leeuwarden.*Vanavond en morgen, 22:00 – 02:00$/,
    ),
  ).toBeOnTheScreen();
});
