import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { GoogleMapView } from '../GoogleMapView';

jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: 'MapView',
  Marker: 'Marker',
  Polyline: 'Polyline',
  PROVIDER_GOOGLE: 'google',
}));
jest.useFakeTimers();

const FIT_DELAY_MS = 50;
const SOUTH_WEST = { lat: 52, lon: 4 };
const NORTH_EAST = { lat: 53, lon: 5 };
const VEHICLE_MARKER = {
  id: 'vehicle',
  coordinates: SOUTH_WEST,
  symbol: { kind: 'vehicle', color: '#1344FF', mode: 'tram' },
  accessibilityLabel: 'Tram 2',
};
const DEFAULT_PROPS = {
  camera: { key: 'route', coordinates: [SOUTH_WEST, NORTH_EAST] },
  polylines: [],
  markers: [VEHICLE_MARKER],
  padding: { top: 47, bottom: 300 },
};

const getMap = () => screen.UNSAFE_getByType('MapView');
const getMarker = () => screen.getByLabelText('Tram 2');
const advanceTimers = durationMs =>
  act(() => jest.advanceTimersByTime(durationMs));
const updateMap = props =>
  screen.rerender(<GoogleMapView {...DEFAULT_PROPS} {...props} />);

function renderMap(props = {}) {
  const fitToCoordinates = jest.fn();
  render(<GoogleMapView {...DEFAULT_PROPS} {...props} />, {
    createNodeMock: () => ({ fitToCoordinates }),
  });
  fireEvent(screen.root, 'layout', {
    nativeEvent: { layout: { height: 800 } },
  });
  fireEvent(getMap(), 'mapReady');
  advanceTimers(FIT_DELAY_MS);
  return { fitToCoordinates };
}

test('GoogleMapView fits camera.coordinates without animation once it is ready', () => {
  const { fitToCoordinates } = renderMap();

  expect(fitToCoordinates.mock.calls).toMatchObject([
    [
      [
        { latitude: 52, longitude: 4 },
        { latitude: 53, longitude: 5 },
      ],
      { animated: false },
    ],
  ]);
});

test('GoogleMapView fits an area around a single coordinate', () => {
  const { fitToCoordinates } = renderMap({
    camera: { key: 'stop', coordinates: [SOUTH_WEST] },
  });

  const [[southWest, northEast]] = fitToCoordinates.mock.lastCall;
  expect(northEast.latitude - southWest.latitude).toBeCloseTo(0.005, 5);
});

test('GoogleMapView keeps the camera when only camera.coordinates changes', () => {
  const { fitToCoordinates } = renderMap();

  updateMap({ camera: { key: 'route', coordinates: [NORTH_EAST] } });
  advanceTimers(FIT_DELAY_MS);

  expect(fitToCoordinates).toHaveBeenCalledTimes(1);
});

test('GoogleMapView animates the camera when camera.key changes', () => {
  const { fitToCoordinates } = renderMap();

  updateMap({ camera: { key: 'vehicle', coordinates: [NORTH_EAST] } });
  advanceTimers(FIT_DELAY_MS);

  expect(fitToCoordinates.mock.lastCall[1].animated).toBe(true);
});

test('GoogleMapView does not fit in the frame that changes the padding', () => {
  const { fitToCoordinates } = renderMap();

  updateMap({
    camera: { key: 'lowSheet', coordinates: [NORTH_EAST] },
    padding: { top: 47, bottom: 100 },
  });
  advanceTimers(17);

  expect(fitToCoordinates).toHaveBeenCalledTimes(1);
});

test.each([
  [300, 300],
  [753, 633],
])(
  'GoogleMapView applies padding.bottom %i as %i on a map of 800 dp',
  (bottom, expectedBottom) => {
    renderMap({ padding: { top: 47, bottom } });

    expect(getMap().props.mapPadding).toMatchObject({
      top: 47,
      bottom: expectedBottom,
    });
  },
);

test('GoogleMapView passes the id of a pressed marker to onMarkerPress', () => {
  const onMarkerPress = jest.fn();
  renderMap({ onMarkerPress });

  fireEvent.press(getMarker());

  expect(onMarkerPress).toHaveBeenCalledWith('vehicle');
});

test.each([
  [1, true],
  [0, false],
])(
  'GoogleMapView calls onGestureStart %i times for a move with isGesture %s',
  (expectedCallCount, isGesture) => {
    const onGestureStart = jest.fn();
    renderMap({ onGestureStart });

    fireEvent(getMap(), 'regionChangeStart', {}, { isGesture });

    expect(onGestureStart).toHaveBeenCalledTimes(expectedCallCount);
  },
);

test('GoogleMapView passes the centre to onGestureEnd only after a gesture', () => {
  const onGestureEnd = jest.fn();
  renderMap({ onGestureEnd });

  fireEvent(
    getMap(),
    'regionChangeComplete',
    { latitude: 51, longitude: 3 },
    { isGesture: false },
  );
  fireEvent(
    getMap(),
    'regionChangeComplete',
    { latitude: 52, longitude: 4 },
    { isGesture: true },
  );

  expect(onGestureEnd.mock.calls).toEqual([[SOUTH_WEST]]);
});

test('the device position is drawn above a vehicle', () => {
  const deviceMarker = {
    id: 'device',
    coordinates: SOUTH_WEST,
    symbol: { kind: 'devicePosition' },
    accessibilityLabel: 'Jouw locatie',
  };
  renderMap({ markers: [deviceMarker, VEHICLE_MARKER] });

  expect(screen.getByLabelText('Jouw locatie').props.zIndex).toBeGreaterThan(
    getMarker().props.zIndex,
  );
});

test('a drawn marker does not track its view when it only moves', () => {
  renderMap();
  advanceTimers(500);

  updateMap({ markers: [{ ...VEHICLE_MARKER, coordinates: NORTH_EAST }] });

  expect(getMarker().props.tracksViewChanges).toBe(false);
});

test('a drawn marker tracks its view again when its symbol changes', () => {
  renderMap();
  advanceTimers(500);

  updateMap({
    markers: [
      {
        ...VEHICLE_MARKER,
        symbol: { ...VEHICLE_MARKER.symbol, color: '#047857' },
      },
    ],
  });

  expect(getMarker().props.tracksViewChanges).toBe(true);
});

test('a vehicle marker moves gradually to its new coordinates', () => {
  renderMap();
  updateMap({ markers: [{ ...VEHICLE_MARKER, coordinates: NORTH_EAST }] });

  advanceTimers(500);
  expect(getMarker().props.coordinate.latitude).toBeCloseTo(52.5, 1);

  advanceTimers(600);
  expect(getMarker().props.coordinate).toEqual({ latitude: 53, longitude: 5 });
});
