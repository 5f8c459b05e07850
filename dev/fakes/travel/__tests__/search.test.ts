import type { SearchRequest } from '../../../../src/services/TravelProvider';
import { sortByDistance } from '../../../../src/domain/places/geometry';
import { getSampleLocation, SAMPLE_STOPS } from '../sampleData';
import { createTestProvider } from './requests';

const provider = createTestProvider();

async function searchNames(
  text: string,
  scope: SearchRequest['scope'] = 'all',
) {
  const results = await provider.searchLocations({ text, scope });
  return results.map(({ name }) => name);
}

test.each([
  ['den bosch', "'s-Hertogenbosch"],
  ['’s-hertogenbosch', "'s-Hertogenbosch"],
  ['utrecht cs', 'Utrecht Centraal'],
  ['station delft', 'Delft'],
  ['rotterdam', 'Rotterdam Centraal'],
  ['  LÉIDSE ', 'Leidseplein'],
  ['ut', 'Utrecht Centraal'],
  ['cs centrum', 'CS Centrumzijde'],
  ['Neude 11, 3512 AE Utrecht', 'Neude 11'],
])('searchLocations for "%s" ranks %s first', async (text, expectedName) => {
  const [firstName] = await searchNames(text);

  expect(firstName).toBe(expectedName);
});

test.each([
  ['all', ['Domplein', 'Domplein 9', 'Domstraat', 'Domtoren']],
  ['stops', ['Domplein']],
  ['addresses', ['Domplein 9', 'Domstraat']],
] as const)(
  'searchLocations limits the results to scope %s',
  async (scope, expectedNames) => {
    expect(await searchNames('utrecht dom', scope)).toEqual(expectedNames);
  },
);

test.each(['Oude Dijkweg 3, Haarlem', '?!'])(
  'searchLocations returns no result for "%s"',
  async text => {
    expect(await searchNames(text)).toEqual([]);
  },
);

test('findNearestAddress returns the closest address', async () => {
  expect(
    await provider.findNearestAddress({ lat: 52.3665, lon: 4.8835 }),
  ).toEqual(getSampleLocation('Kerkstraat 1'));
});

test('findNearestAddress returns null far from every address', async () => {
  expect(
    await provider.findNearestAddress({ lat: 53.21, lon: 6.56 }),
  ).toBeNull();
});

test('getNearbyStops returns stops of 3 modes around Kerkstraat 1, sorted by distance', async () => {
  const position = getSampleLocation('Kerkstraat 1');

  const stops = await provider.getNearbyStops(position, 1000);

  expect(stops.length).toBeGreaterThanOrEqual(6);
  expect(stops).toEqual(sortByDistance(stops, position));
  expect(new Set(stops.flatMap(({ modes }) => modes))).toEqual(
    new Set(['bus', 'tram', 'metro']),
  );
});

test('sample stop ids are unique', () => {
  expect(new Set(SAMPLE_STOPS.map(({ id }) => id)).size).toBe(
    SAMPLE_STOPS.length,
  );
});
