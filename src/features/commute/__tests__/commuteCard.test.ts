import { screen } from '@testing-library/react-native';
import type { ResponseMode } from '../../../../dev/fakes/travel/createFakeTravelProvider';
import { getSampleLocation } from '../../../../dev/fakes/travel/sampleData';
import { COMMUTER } from '../../../../dev/scenarios/commuter';
import { createSavedJourney } from '../../../../dev/scenarios/journeysData';
import { renderApp } from '../../../../dev/testing/renderApp';
import { MINUTE_MS, SECOND_MS } from '../../../domain/time/time';

const { places } = COMMUTER.userData;
const userData = { places };

async function renderCommute(responseMode: ResponseMode = 'normal') {
  const app = await renderApp({
    userData,
    configure: ({ travelProvider }) => {
      travelProvider.setResponseMode(responseMode);
      jest.spyOn(travelProvider, 'planJourney');
    },
  });
  return { ...app, planJourney: app.services.travelProvider.planJourney };
}

test('in the morning, Plan shows the next journey to work', async () => {
  await renderCommute();

  expect(
    screen.getByLabelText(/^Naar werk, Vertrek over 3 min/),
  ).toBeOnTheScreen();
});

test('with a position at work, Plan shows the journey home', async () => {
  await renderApp({ userData, position: getSampleLocation('Zuidplein 1') });

  expect(screen.getByText('Naar huis')).toBeOnTheScreen();
});

test('without permission, the commute does not wait for a position', async () => {
  await renderApp({
    userData,
    configure: ({ locationService }) => {
      locationService.getCurrentPosition = () => new Promise(() => {});
    },
  });

  expect(screen.getByText('Naar werk')).toBeOnTheScreen();
});

test('the commute prompts for no permission', async () => {
  const { services } = await renderCommute();

  expect(services.permissionService.getPromptCount('location')).toBe(0);
});

test('Plan has no commute with only Thuis', async () => {
  await renderApp({ userData: { places: places.slice(0, 1) } });

  expect(screen.queryByText(/^Naar (werk|huis)$/)).toBeNull();
});

test('an active saved journey to work replaces the commute', async () => {
  const savedJourneys = [
    createSavedJourney('Kerkstraat 1', 'Zuidplein 1', '10:15'),
  ];
  await renderApp({ userData: { places, savedJourneys } });

  expect(screen.queryByText('Naar werk')).toBeNull();
});

test('pressing the card opens the journey', async () => {
  const { runSteps } = await renderCommute();

  await runSteps([{ press: /^Naar werk/ }]);

  expect(await screen.findByText('Plan de terugreis')).toBeOnTheScreen();
});

test.each(['normal', 'failing'] as const)(
  'in response mode %s, returning to Plan sends no second request within 5 minutes',
  async responseMode => {
    const { planJourney, runSteps, advanceClock } =
      await renderCommute(responseMode);

    await runSteps([{ press: 'Bewaard' }, { press: 'Plannen' }]);
    await advanceClock(5 * MINUTE_MS - 5 * SECOND_MS);

    expect(planJourney).toHaveBeenCalledTimes(1);
  },
);

test('a restart within 5 minutes sends no second request', async () => {
  const { planJourney, restartApp, advanceClock } = await renderCommute();
  await advanceClock(5 * SECOND_MS);

  await restartApp();

  expect(screen.getByText('Naar werk')).toBeOnTheScreen();
  expect(planJourney).toHaveBeenCalledTimes(1);
});

test('the commute is planned again after 5 minutes', async () => {
  const { planJourney, advanceClock } = await renderCommute();

  await advanceClock(5 * MINUTE_MS);

  expect(planJourney).toHaveBeenCalledTimes(2);
});
