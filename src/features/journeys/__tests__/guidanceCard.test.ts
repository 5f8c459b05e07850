import { screen } from '@testing-library/react-native';
import {
  createStaySeatedJourney,
  SAMPLE_JOURNEYS,
} from '../../../../dev/scenarios/journeysData';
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
  ['10:21', 'Instappen over 4 min · spoor 4'],
  ['10:40', 'Uitstappen over 10 min'],
  ['11:02', 'Aankomst nu'],
])(
  'offline at %s, Plan shows the step "%s"',
  async (clockTime, expectedTitle) => {
    await renderOfflinePlan(clockTime);

    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
  },
);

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
