import { screen } from '@testing-library/react-native';
import type { ScenarioStep } from '../../../../dev/scenarios/Scenario';
import { createFavourite } from '../../../../dev/testing/factories';
import { MINUTE_MS } from '../../../domain/time/time';
import { getRowLabels, renderNearby } from './renderNearby';

const KONINGSPLEIN_POSITION = { lat: 52.3678, lon: 4.8892 };

test('the first row has the nearest stop, its distance, walking time and directions', async () => {
  await renderNearby();

  expect(getRowLabels()[0]).toMatch(
    /^Leidseplein, 200 m, 3 minuten lopen\. .*Tram 2 naar Nieuw Sloten, over 6 minuten, 4 minuten vertraging, perron A, daarna over/,
  );
});

test('"Nog … richtingen" shows the other directions of the stop', async () => {
  const { runSteps } = await renderNearby();
  expect(getRowLabels()[0]).not.toContain('Bus 397');

  await runSteps([{ press: /^Nog \d+ richtingen, Leidseplein/ }]);

  expect(getRowLabels()[0]).toContain('Bus 397');
});

test("the traveller's own line comes first", async () => {
  const lineFilter = [
    { mode: 'bus', line: '397', destination: 'Elandsgracht' },
  ];
  await renderNearby({
    userData: { favourites: [createFavourite({ lineFilter })] },
  });

  expect(getRowLabels()[0]).toMatch(/lopen\. Bus 397 naar Elandsgracht/);
});

test.each([
  ['another location', true, KONINGSPLEIN_POSITION],
  ['the same location', false, { lat: 52.3658, lon: 4.8815 }],
])(
  'a return at %s starts a new list at its top: %s',
  async (_, isNewList, position) => {
    const { runSteps } = await renderNearby();
    const list = screen.getByTestId('nearby-stop-list');

    await runSteps([
      { press: 'Bewaard' },
      { run: ({ locationService }) => locationService.setPosition(position) },
      { press: 'Dichtbij' },
      { waitFor: isNewList ? /^Koningsplein, 10 m/ : /^Leidseplein, 210 m/ },
    ]);

    expect(screen.getByTestId('nearby-stop-list') !== list).toBe(isNewList);
  },
);

test.each([
  ['row', /^Leidseplein, 200 m/],
  ['marker', 'Tramhalte Leidseplein'],
])('pressing a %s opens the board', async (_, label) => {
  const { runSteps } = await renderNearby();

  await runSteps([{ press: label }]);

  expect(
    screen.getByLabelText(/^Tram 7 naar Azartplein, nu/),
  ).toBeOnTheScreen();
});

test('a small move updates the distances without a request', async () => {
  const { services, updateServices } = await renderNearby();
  const getNearbyStops = jest.spyOn(services.travelProvider, 'getNearbyStops');

  await updateServices(({ locationService }) =>
    locationService.setPosition({ lat: 52.365, lon: 4.8829 }),
  );

  expect(screen.getByLabelText(/^Leidseplein, 100 m/)).toBeOnTheScreen();
  expect(getNearbyStops).not.toHaveBeenCalled();
});

test('a move of 570 m sends 1 request and keeps the known stops meanwhile', async () => {
  const { services, updateServices } = await renderNearby();
  const getNearbyStops = jest.spyOn(services.travelProvider, 'getNearbyStops');
  services.travelProvider.setResponseMode('pending');

  await updateServices(({ locationService }) =>
    locationService.setPosition(KONINGSPLEIN_POSITION),
  );

  expect(screen.getByLabelText(/^Koningsplein, 10 m/)).toBeOnTheScreen();
  expect(getNearbyStops).toHaveBeenCalledTimes(1);
});

test('Nearby lists favourites within 1 km when the app starts offline', async () => {
  await renderNearby({
    isOffline: true,
    userData: { favourites: [createFavourite()] },
  });

  expect(screen.getByText('Je bent offline')).toBeOnTheScreen();
  expect(getRowLabels()).toEqual([
    'Leidseplein, 200 m, 3 minuten lopen. Vertrektijden niet geladen',
  ]);
});

test('the list works when the map throws', async () => {
  // React logs each error that a boundary catches.
  jest.mocked(console.error).mockImplementation(() => {});
  function FailingMapView(): never {
    throw new Error('The map failed to load');
  }

  await renderNearby({ overrideServices: () => ({ MapView: FailingMapView }) });

  expect(screen.getByLabelText(/^Leidseplein, 200 m/)).toBeOnTheScreen();
});

test.each<[string, ScenarioStep]>([
  ['another tab is open', { press: 'Bewaard' }],
  [
    'the app is in the background',
    { run: services => services.appStateMonitor.setActive(false) },
  ],
])(
  'Nearby neither polls nor watches the position while %s',
  async (_, step) => {
    const { advanceClock, runSteps, services } = await renderNearby();
    await runSteps([step]);
    const getAreaDepartures = jest.spyOn(
      services.travelProvider,
      'getAreaDepartures',
    );

    await advanceClock(MINUTE_MS);

    expect(getAreaDepartures).not.toHaveBeenCalled();
    expect(services.locationService.getWatcherCount()).toBe(0);
  },
);
