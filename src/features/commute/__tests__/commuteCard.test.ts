import { screen } from '@testing-library/react-native';
import { getSampleLocation } from '../../../../dev/fakes/travel/sampleData';
import { COMMUTER } from '../../../../dev/scenarios/commuter';
import { createSavedJourney } from '../../../../dev/scenarios/journeysData';
import { renderApp } from '../../../../dev/testing/renderApp';
import {
  CYCLIST_PLACES,
  PARKED_BIKE_OPTIONS,
} from '../../../../dev/scenarios/commute';
import { removeBikeRoutes } from '../../../../dev/scenarios/journeysResults';
import { createTestPlace } from '../../../../dev/testing/planFactories';

const { places } = COMMUTER.userData;
const userData = { places };

test('in the morning, Plan shows the next journey to work', async () => {
  await renderApp({ userData });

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
  const { services } = await renderApp({ userData });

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
  const { runSteps } = await renderApp({ userData });

  await runSteps([{ press: /^Naar werk/ }]);

  expect(await screen.findByText('Plan de terugreis')).toBeOnTheScreen();
});

test('a later journey opens from its chip', async () => {
  const { runSteps } = await renderApp({ userData });
  expect(screen.getAllByLabelText(/^Daarna, vertrek om/)).toHaveLength(2);

  await runSteps([{ press: /^Daarna, vertrek om/ }]);

  expect(await screen.findByText('Plan de terugreis')).toBeOnTheScreen();
});

test('away from both places, the journey home starts at the position', async () => {
  await renderApp({ userData, position: getSampleLocation('Coolsingel 40') });

  expect(
    screen.getByLabelText(
      /^Naar huis, Vertrek om .* vanaf hier.*vanaf Stadhuis/,
    ),
  ).toBeOnTheScreen();
});

test('the journey home is planned to the parked bike, and ends with the ride', async () => {
  const { services } = await renderApp({
    ...PARKED_BIKE_OPTIONS,
    configure: ({ travelProvider }) =>
      jest.spyOn(travelProvider, 'planJourney'),
  });

  expect(services.travelProvider.planJourney.mock.lastCall[0].to.stopId).toBe(
    'amsterdam-centraal',
  );
  expect(
    screen.getByLabelText(/^Naar huis.*Intercity, dan 14 minuten fietsen/),
  ).toBeOnTheScreen();
});

test('when cycling finds nothing, the card says that its journey walks', async () => {
  await renderApp({
    userData: { places: CYCLIST_PLACES },
    configure: removeBikeRoutes,
  });

  expect(
    screen.getByLabelText(/^Naar werk.*lopen.*Geen reis met de fiets/),
  ).toBeOnTheScreen();
});

test('a disruption on the way shows on the card', async () => {
  const home = createTestPlace('home', getSampleLocation('Domplein 9'));
  const work = createTestPlace('work', getSampleLocation('Coolsingel 40'));
  await renderApp({ userData: { places: [home, work] } });

  expect(await screen.findByText(/^Storing .*Gouda/)).toBeOnTheScreen();
});
