import { screen } from '@testing-library/react-native';
import {
  createStaySeatedJourney,
  SAMPLE_JOURNEYS,
} from '../../../../dev/scenarios/journeysData';
import {
  BIKE_JOURNEY,
  injectVehicleDeviation,
  VEHICLE_INDEXES,
} from '../../../../dev/scenarios/underWayData';
import { createIsoTime } from '../../../../dev/testing/factories';
import { renderApp } from '../../../../dev/testing/renderApp';

const { imminent, cancelled } = SAMPLE_JOURNEYS;
const CARD_LABEL = /^(Nu onderweg|Zo meteen)/;

function renderOfflinePlan(clockTime: string, journey = imminent) {
  return renderApp({
    userData: { savedJourneys: [journey] },
    clockStartTime: createIsoTime(clockTime),
    isOffline: true,
  });
}

test.each([
  ['09:57', 'Vertrek over 6 min'],
  ['10:12', 'Uitstappen over 2 haltes'],
  ['10:15', 'Nu uitstappen'],
  ['10:21', 'Instappen over 4 min · spoor 4'],
  ['10:25', 'Nu instappen'],
  ['10:40', 'Uitstappen over 10 min'],
  ['11:02', 'Aankomst nu'],
])(
  'offline at %s, Plan shows the step "%s"',
  async (clockTime, expectedTitle) => {
    await renderOfflinePlan(clockTime);

    expect(screen.getByLabelText(CARD_LABEL)).toHaveAccessibleName(
      expectedTitle,
      { exact: false },
    );
  },
);

test('the way to a train names its station', async () => {
  await renderOfflinePlan('09:57', BIKE_JOURNEY);

  expect(
    screen.getByText('Fiets naar station Amsterdam Zuid'),
  ).toBeOnTheScreen();
});

test('Plan shows "Blijf zitten" before the vehicle changes its line', async () => {
  await renderOfflinePlan('10:12', createStaySeatedJourney());

  expect(screen.getByText('Blijf zitten')).toBeOnTheScreen();
});

test.each(['09:02', '11:03'])(
  'at %s, Plan has no card for a journey from 10:03 to 11:02',
  async clockTime => {
    await renderOfflinePlan(clockTime);

    expect(screen.queryByLabelText(CARD_LABEL)).toBeNull();
  },
);

test('a cancellation replaces the next step', async () => {
  await renderApp({ userData: { savedJourneys: [cancelled] } });

  expect(screen.getByLabelText(CARD_LABEL)).toHaveAccessibleName(
    'Zo meteen, Dit reisadvies vervalt, Sprinter rijdt niet, Woerden',
  );
});

test('pressing the card opens the journey', async () => {
  const { runSteps } = await renderOfflinePlan('09:57');

  await runSteps([{ press: CARD_LABEL }]);

  expect(await screen.findByText('10:03 – 11:02')).toBeOnTheScreen();
});

test('the platform change of a later train names that train and its station', async () => {
  await renderApp({
    userData: { savedJourneys: [imminent] },
    clockStartTime: createIsoTime('10:10'),
  });

  expect(
    screen.getByText('Intercity in Amsterdam Centraal: spoor 5b (was 4)'),
  ).toBeOnTheScreen();
});

test('a delayed journey leads although its stored arrival passed while the app was closed', async () => {
  await renderApp({
    userData: { savedJourneys: [imminent, SAMPLE_JOURNEYS.tightTransfer] },
    clockStartTime: createIsoTime('11:10'),
    configure: injectVehicleDeviation(VEHICLE_INDEXES.bus, {
      delayMinutes: 20,
    }),
  });

  expect(screen.getByLabelText(CARD_LABEL)).toHaveAccessibleName(
    /^Nu onderweg.*aankomst 11:22$/,
  );
});
