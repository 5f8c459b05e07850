import { screen } from '@testing-library/react-native';
import type { ScenarioStep } from '../../../../dev/scenarios/Scenario';
import { createFavourite, createStop } from '../../../../dev/testing/factories';
import {
  renderApp,
  type RenderAppOptions,
} from '../../../../dev/testing/renderApp';
import { LIVE_REFRESH_INTERVAL_MS } from '../../../data/providerQuery';
import { createTabLink } from '../../../domain/links';
import { MINUTE_MS, SECOND_MS } from '../../../domain/time/time';

const POSITION = { lat: 52.3657, lon: 4.8815 };
const KONINGSPLEIN_POSITION = { lat: 52.3678, lon: 4.8892 };

function renderNearby(options: RenderAppOptions = {}) {
  return renderApp({
    link: createTabLink('nearby'),
    position: POSITION,
    ...options,
  });
}

function getRowLabels(): string[] {
  return screen
    .getAllByLabelText(/ lopen\. /)
    .map(row => row.props.accessibilityLabel);
}

test('the first row has the nearest stop, its distance, walking time and next departure', async () => {
  await renderNearby();

  expect(getRowLabels()[0]).toBe(
    'Leidseplein, 200 m, 3 minuten lopen. Tram 7 naar Azartplein, nu, perron C',
  );
});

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

  expect(screen.getByText('Offline')).toBeOnTheScreen();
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

test('only the 9 rows in the viewport poll when 40 stops are nearby', async () => {
  const stops = Array.from({ length: 40 }, (_, index) =>
    createStop({ id: `stop-${index}`, name: `Halte ${index}` }),
  );
  const { advanceClock, services } = await renderNearby({
    configure: ({ travelProvider }) =>
      jest.spyOn(travelProvider, 'getNearbyStops').mockResolvedValue(stops),
  });
  await advanceClock(2 * SECOND_MS);
  const getDepartures = jest.spyOn(services.travelProvider, 'getDepartures');

  await advanceClock(LIVE_REFRESH_INTERVAL_MS);

  expect(getDepartures).toHaveBeenCalledTimes(9);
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
    const getDepartures = jest.spyOn(services.travelProvider, 'getDepartures');

    await advanceClock(MINUTE_MS);

    expect(getDepartures).not.toHaveBeenCalled();
    expect(services.locationService.getWatcherCount()).toBe(0);
  },
);
