import { screen } from '@testing-library/react-native';
import {
  createDetailOptions,
  createStaySeatedJourney,
  SAMPLE_JOURNEYS,
} from '../../../../dev/scenarios/journeysData';
import {
  createIsoTime,
  createLocation,
  createTestJourney,
  createTransitLeg,
  createWalkLeg,
} from '../../../../dev/testing/factories';
import { createTestPlace } from '../../../../dev/testing/planFactories';
import { renderApp } from '../../../../dev/testing/renderApp';

const DETAIL = createDetailOptions(SAMPLE_JOURNEYS.imminent);

test('a leg reads its line, direction, stop, delay and changed platform', async () => {
  await renderApp(DETAIL);

  expect(screen.getByLabelText(/^Intercity/)).toHaveAccessibleName(
    'Intercity richting Nijmegen, Amsterdam Centraal, 10:25, 2 minuten vertraging, Spoor 5b (was 4)',
  );
});

test('a transfer shows its duration and its walk', async () => {
  await renderApp(DETAIL);

  expect(
    screen.getByLabelText('12 min overstap, waarvan 3 lopen, 190 m'),
  ).toBeOnTheScreen();
});

test('the map draws one polyline for each of the 7 legs', async () => {
  await renderApp(DETAIL);

  expect(
    screen.getAllByTestId('map-polyline', { includeHiddenElements: true }),
  ).toHaveLength(7);
});

test('pressing the stop count lists the intermediate stops', async () => {
  const { runSteps } = await renderApp(DETAIL);
  expect(screen.queryByText('Koningsplein')).toBeNull();

  await runSteps([{ press: '4 tussenstops, 9 min' }]);

  expect(screen.getByText('Koningsplein')).toBeOnTheScreen();
});

test('a vehicle that continues as another line reads "Blijf zitten" without a transfer', async () => {
  await renderApp(createDetailOptions(createStaySeatedJourney()));

  expect(screen.getByText('Blijf zitten')).toBeOnTheScreen();
  expect(screen.getByText(/rechtstreeks$/)).toBeOnTheScreen();
});

test('pressing a tram leg opens the vehicle map', async () => {
  const { runSteps } = await renderApp(DETAIL);

  await runSteps([{ press: /^Tram 2 richting/ }]);

  expect(await screen.findByLabelText('Positie van Tram 2')).toBeOnTheScreen();
});

test('pressing a train leg opens the trip', async () => {
  const { runSteps } = await renderApp(DETAIL);

  await runSteps([{ press: /^Intercity richting/ }]);

  expect(await screen.findByText('Arnhem Centraal')).toBeOnTheScreen();
});

test.each([
  ['Vertrekpunt', []],
  ['Thuis', [createTestPlace('home', createLocation())]],
])(
  'a saved journey from "Huidige locatie" starts at "%s"',
  async (expectedName, places) => {
    const from = createLocation({ type: 'gps', label: 'Huidige locatie' });
    const legs = [createWalkLeg({ fromName: from.label }), createTransitLeg()];
    const savedAt = createIsoTime('08:00');
    const journey = createTestJourney(legs, { from, savedAt });

    await renderApp({
      ...createDetailOptions(journey),
      userData: { places, savedJourneys: [journey] },
      clockStartTime: savedAt,
    });

    expect(screen.getByText(expectedName)).toBeOnTheScreen();
  },
);

test('the front door has one expected time, without the delay of the vehicle', async () => {
  const journey = createTestJourney([
    createWalkLeg(),
    createTransitLeg({ depExpected: createIsoTime('10:04') }),
  ]);

  await renderApp({
    ...createDetailOptions(journey),
    userData: { savedJourneys: [journey] },
    isOffline: true,
  });

  expect(
    screen.getByLabelText('Kerkstraat 1, Amsterdam, 10:01'),
  ).toBeOnTheScreen();
});

test('a leg without intermediate stops has no stop count', async () => {
  await renderApp({
    ...createDetailOptions(createTestJourney()),
    isOffline: true,
  });

  expect(screen.queryByText(/tussenstop/)).toBeNull();
});
