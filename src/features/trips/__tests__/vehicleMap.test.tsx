import { act, screen } from '@testing-library/react-native';
import {
  cancelStops,
  LEIDSEPLEIN_LINK,
  OPEN_LEG_MAP,
  OPEN_TRAM_2,
  OPEN_VEHICLE_MAP,
  overrideTrips,
} from '../../../../dev/scenarios/trips';
import { renderApp } from '../../../../dev/testing/renderApp';
import { ProviderError } from '../../../services/ProviderError';
import { formatIsoTime } from '../../../domain/time/time';
import { lightColors } from '../../../theme';

const AGE_LABEL = /^Laatst bijgewerkt/;

async function openVehicleMap(configure) {
  const MapView = jest.fn(() => null);
  const app = await renderApp({
    link: LEIDSEPLEIN_LINK,
    configure,
    overrideServices: () => ({ MapView }),
  });
  await app.runSteps([
    ...OPEN_VEHICLE_MAP,
    { waitFor: /^Laatst bijgewerkt|niet beschikbaar/ },
  ]);
  return { ...app, MapView, getMapProps: () => MapView.mock.lastCall[0] };
}

test('a position that is 70 s old has an amber label', async () => {
  await openVehicleMap();
  expect(screen.getByText('Laatst bijgewerkt 70 s geleden')).toHaveStyle({
    color: lightColors.warning,
  });
});

test('the label turns amber after 60 s without an update', async () => {
  const { advanceClock } = await openVehicleMap(({ travelProvider, clock }) => {
    const timestamp = formatIsoTime(clock.getCurrentTime());
    travelProvider.getVehiclePositions = async tripId => [
      { tripId, timestamp, lat: 52.37, lon: 4.89, bearing: null },
    ];
  });
  await advanceClock(57_000);
  expect(screen.getByText(AGE_LABEL)).toHaveStyle({
    color: lightColors.success,
  });
  await advanceClock(5000);
  expect(screen.getByText(AGE_LABEL)).toHaveStyle({
    color: lightColors.warning,
  });
});

test('the position is requested every 15 s', async () => {
  const { services, advanceClock } = await openVehicleMap();
  const getVehiclePositions = jest.spyOn(
    services.travelProvider,
    'getVehiclePositions',
  );
  await advanceClock(61_000);
  expect(getVehiclePositions).toHaveBeenCalledTimes(4);
});

test('the ticking label does not render the map', async () => {
  const { MapView, advanceClock } = await openVehicleMap();
  MapView.mockClear();
  await advanceClock(10_000);
  expect(MapView).not.toHaveBeenCalled();
});

test('the camera follows the vehicle', async () => {
  const { getMapProps, advanceClock } = await openVehicleMap();
  const { camera } = getMapProps();
  await advanceClock(31_000);
  expect(getMapProps().camera.key).not.toBe(camera.key);
  expect(getMapProps().camera.coordinates).toContain(
    getMapProps().markers.at(-1).coordinates,
  );
});

test('after a gesture, a refresh moves the marker and not the camera', async () => {
  const { getMapProps, advanceClock } = await openVehicleMap();
  const { camera, markers, onGestureStart } = getMapProps();
  act(onGestureStart);
  await advanceClock(31_000);
  expect(getMapProps().markers.at(-1).coordinates.lat).not.toBe(
    markers.at(-1).coordinates.lat,
  );
  expect(getMapProps().camera.key).toBe(camera.key);
});

test('the recenter button resumes following after a gesture', async () => {
  const { getMapProps, advanceClock, runSteps } = await openVehicleMap();
  act(getMapProps().onGestureStart);
  await runSteps([{ press: 'Kaart centreren' }]);
  const { camera } = getMapProps();
  await advanceClock(31_000);
  expect(getMapProps().camera.key).not.toBe(camera.key);
});

test('a build without a map has no map button on a trip', async () => {
  const { runSteps } = await renderApp({
    link: LEIDSEPLEIN_LINK,
    overrideServices: () => ({ MapView: null }),
  });
  await runSteps([OPEN_TRAM_2, { waitFor: 'Jouw halte' }]);
  expect(screen.queryByLabelText('Volg op de kaart')).toBeNull();
});

test('a build without a map has no recenter button for a leg', async () => {
  const { runSteps } = await renderApp({
    link: LEIDSEPLEIN_LINK,
    overrideServices: () => ({ MapView: null }),
  });
  await runSteps([...OPEN_LEG_MAP, { waitFor: AGE_LABEL }]);
  expect(screen.queryByLabelText('Kaart centreren')).toBeNull();
});

test('the route of a shortened trip is coloured up to its last served stop', async () => {
  const { getMapProps } = await openVehicleMap(
    overrideTrips(trip => cancelStops(trip, index => index > 8)),
  );
  const { polylines, markers } = getMapProps();
  expect(polylines.find(({ id }) => id === 'ahead').coordinates.at(-1)).toEqual(
    markers[8].coordinates,
  );
});

test('Back from the map of a second trip leads to the second trip', async () => {
  const { runSteps } = await renderApp({ link: LEIDSEPLEIN_LINK });
  await runSteps([
    ...OPEN_VEHICLE_MAP,
    { press: 'Rijksmuseum' },
    { press: /^Tram 12 naar/ },
    { press: 'Volg op de kaart' },
    { press: 'Terug' },
  ]);
  expect(
    await screen.findByRole('header', { name: /^Tram 12 naar/ }),
  ).toBeOnTheScreen();
});

test('the row under the map returns to the trip in its tab', async () => {
  const { runSteps } = await openVehicleMap();
  await runSteps([OPEN_TRAM_2, { waitFor: 'Jouw halte' }]);
  expect(screen.getByText('Dichtbij')).toBeOnTheScreen();
});

test('the recenter button moves the camera', async () => {
  const { getMapProps, runSteps } = await openVehicleMap();
  const { camera } = getMapProps();
  await runSteps([{ press: 'Kaart centreren' }]);
  expect(getMapProps().camera.key).not.toBe(camera.key);
});

test.each([
  ['an empty feed', async () => []],
  [
    'an unconfigured feed',
    () => Promise.reject(new ProviderError('notConfigured', 'No URL')),
  ],
])('%s leaves the route with a message', async (_, getVehiclePositions) => {
  const { getMapProps } = await openVehicleMap(({ travelProvider }) => {
    travelProvider.getVehiclePositions = getVehiclePositions;
  });
  expect(screen.getByText('Live positie niet beschikbaar')).toBeOnTheScreen();
  expect(getMapProps().polylines).toHaveLength(1);
});

test('a stop without coordinates is not on the map', async () => {
  const { getMapProps } = await openVehicleMap(
    overrideTrips(trip => ({
      ...trip,
      stops: trip.stops.map(stop =>
        stop.name === 'Rijksmuseum' ? { ...stop, coordinates: null } : stop,
      ),
    })),
  );
  const labels = getMapProps().markers.map(marker => marker.accessibilityLabel);
  expect(labels).toContain('Leidseplein');
  expect(labels).not.toContain('Rijksmuseum');
});

test.each([
  [100, 0],
  [1000, 1],
])(
  '%d ms after a return from the background, there are %d position requests',
  async (durationMs, expectedCount) => {
    const { services, updateServices, advanceClock } = await openVehicleMap();
    await updateServices(({ appStateMonitor }) =>
      appStateMonitor.setActive(false),
    );
    await advanceClock(20_000);
    const getVehiclePositions = jest.spyOn(
      services.travelProvider,
      'getVehiclePositions',
    );
    await updateServices(({ appStateMonitor }) =>
      appStateMonitor.setActive(true),
    );
    await advanceClock(durationMs);
    expect(getVehiclePositions).toHaveBeenCalledTimes(expectedCount);
  },
);
