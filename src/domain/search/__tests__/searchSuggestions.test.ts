import {
  createFavourite,
  createIsoTime,
  createLocation,
  createStop,
} from '../../../../dev/testing/factories';
import {
  createStopResult,
  listStoredSuggestions,
  MAX_STORED_SUGGESTION_COUNT,
  mergeSuggestions,
  type StoredLocations,
} from '../searchSuggestions';
import type { Stop } from '../../types';

function getMergedRows(
  text: string,
  storedLocations: Partial<StoredLocations>,
  providerStops: Stop[] = [],
) {
  const storedSuggestions = listStoredSuggestions(
    {
      places: [],
      favourites: [],
      recentLocations: [],
      recentStops: [],
      ...storedLocations,
    },
    () => 'Thuis',
  );
  return mergeSuggestions(
    text,
    storedSuggestions,
    providerStops.map(createStopResult),
  ).map(({ result, source }) => `${source}: ${result.name}`);
}

const favourites = [createFavourite()];

test('mergeSuggestions lists stored matches before provider results', () => {
  const providerStops = [createStop({ id: 'leiden', name: 'Leiden Centraal' })];

  expect(getMergedRows('leid', { favourites }, providerStops)).toEqual([
    'favourite: Leidseplein',
    'provider: Leiden Centraal',
  ]);
});

test('mergeSuggestions lists a stop once when the provider gives it a new id', () => {
  expect(
    getMergedRows('leid', { favourites, recentStops: favourites }, [
      createStop({ id: 'new-id' }),
    ]),
  ).toEqual(['favourite: Leidseplein']);
});

test('mergeSuggestions keeps distant stops that share a name', () => {
  expect(
    getMergedRows('leid', { favourites }, [
      createStop({ id: 'other', town: 'Haarlem', lon: 4.62 }),
    ]),
  ).toHaveLength(2);
});

test.each(['thuis', 'KERKSTR', 'amsterdam kerk'])(
  'mergeSuggestions finds a place for text "%s"',
  text => {
    const places = [
      {
        slot: 'home' as const,
        location: createLocation(),
        updatedAt: createIsoTime('09:00'),
      },
    ];

    expect(getMergedRows(text, { places })).toEqual(['home: Thuis']);
  },
);

test.each([
  ["'s-Hertogenbosch", '’s-hertogenbosch'],
  ["'s-Hertogenbosch", 'den bosch'],
  ['Mariënberg', 'marienberg'],
  ['Utrecht Centraal', 'utrecht cs'],
  ['Delft', 'station delft'],
])(
  'mergeSuggestions finds the stored station %s for text "%s"',
  (stopName, text) => {
    expect(
      getMergedRows(text, {
        favourites: [createFavourite({ stopName, kind: 'station' })],
      }),
    ).toEqual([`favourite: ${stopName}`]);
  },
);

test.each(['amsterdam', '??'])(
  'mergeSuggestions omits a stored stop when text "%s" matches no word of its name',
  text => {
    expect(getMergedRows(text, { favourites })).toEqual([]);
  },
);

test('mergeSuggestions limits the number of stored matches', () => {
  const matchingFavourites = Array.from({ length: 20 }, (_, index) =>
    createFavourite({ stopId: `stop-${index}`, stopName: `Plein ${index}` }),
  );

  expect(
    getMergedRows('plein', { favourites: matchingFavourites }),
  ).toHaveLength(MAX_STORED_SUGGESTION_COUNT);
});
