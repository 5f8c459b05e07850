import { calculateDistanceMeters } from '../../../src/domain/places/geometry';
import {
  listRecordings,
  readRecordingJson,
  replayRecording,
} from '../replayRecording';

function replaySearch(file) {
  return replayRecording('geocode', file, provider =>
    provider.searchLocations({ text: 'recorded text', scope: 'all' }),
  );
}

function replayNearbyStops(file, position) {
  return replayRecording('mapStops', file, provider =>
    provider.getNearbyStops(position, 1000),
  );
}

test.each(listRecordings('geocode'))(
  '%s gives distinct results unless it is empty',
  async file => {
    const results = await replaySearch(file);
    const keys = results.map(
      ({ category, location }) =>
        `${category} ${location.label} ${location.stopId}`,
    );
    expect(results.length > 0).toBe(readRecordingJson(file).length > 0);
    expect(keys).toEqual([...new Set(keys)]);
  },
);

test.each([
  [
    'motis-local/amsterdam-geocode-address.json',
    'address',
    'Prinsengracht 263, Amsterdam',
  ],
  [
    'motis-local/amsterdam-geocode-point-of-interest.json',
    'pointOfInterest',
    'Rijksmuseum, Amsterdam',
  ],
  ['motis-local/amsterdam-geocode-station.json', 'stop', 'Amsterdam Centraal'],
  ['motis-local/amsterdam-geocode-stop.json', 'stop', 'Leidseplein, Amsterdam'],
  ['motis-local/delft-geocode-stop-only.json', 'stop', 'Prinsenhof, Delft'],
  ['motis-local/delft-geocode-street.json', 'street', 'Voldersgracht'],
  [
    'motis-public/geocode_hoog_catharijne.json',
    'pointOfInterest',
    'Hoog Catharijne, Utrecht',
  ],
  ['motis-public/geocode_maastricht_station.json', 'stop', 'Maastricht'],
])('%s gives exactly one %s "%s"', async (file, category, label) => {
  const results = await replaySearch(file);
  expect(
    results.filter(
      result => result.category === category && result.location.label === label,
    ),
  ).toHaveLength(1);
});

test.each(listRecordings('reverseGeocode'))(
  '%s gives the address at the position, if any',
  async file => {
    const address = readRecordingJson(file).findLast(
      match => match.type === 'ADDRESS',
    );
    const location = await replayRecording('reverseGeocode', file, provider =>
      provider.findNearestAddress(address ?? { lat: 53, lon: 3 }),
    );
    expect(location?.label.split(', ')[0]).toBe(address?.name);
  },
);

test.each(listRecordings('mapStops'))(
  '%s gives distinct stops in order of distance',
  async file => {
    const places = readRecordingJson(file);
    const position = places[0] ?? { lat: 53, lon: 3 };
    const stops = await replayNearbyStops(file, position);
    const distances = stops.map(stop =>
      calculateDistanceMeters(position, stop),
    );

    expect(stops.length > 0).toBe(places.length > 0);
    expect(new Set(stops.map(stop => stop.id)).size).toBe(stops.length);
    expect(distances).toEqual(
      [...distances].sort((first, second) => first - second),
    );
  },
);

test('the bus stop and the tram stop Prinsenhof are one nearby stop', async () => {
  const stops = await replayNearbyStops(
    'motis-local/delft-map-stops-grouped.json',
    { lat: 52.0065, lon: 4.3565 },
  );
  expect(stops).toMatchObject([
    { name: 'Delft', kind: 'station' },
    { name: 'Delft Station' },
    { name: 'Bolwerk' },
    { name: 'Prinsenhof', town: 'Delft', modes: ['bus', 'tram'] },
  ]);
});

test('the platforms of Amsterdam Centraal are one nearby station', async () => {
  const stops = await replayNearbyStops(
    'motis-public/mapstops_amsterdam_centraal_ungrouped.json',
    { lat: 52.3789, lon: 4.9006 },
  );
  expect(stops.filter(stop => stop.name === 'Amsterdam Centraal')).toHaveLength(
    1,
  );
});
