import {
  createFavourite,
  createIsoTime,
  createLocation,
  createStop,
} from '../../../../dev/testing/factories';
import { createStopResult } from '../searchResults';
import {
  createSuggestions,
  listLocalSuggestions,
  listStoredSuggestions,
  updateSuggestionRows,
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
  return updateSuggestionRows(
    { text: '', suggestions: [] },
    text,
    listLocalSuggestions(text, storedSuggestions, []),
    providerStops.map(createStopResult),
  ).suggestions.map(({ result, source }) => `${source}: ${result.name}`);
}

const favourites = [createFavourite()];

test('the search lists stored matches before provider results', () => {
  const providerStops = [createStop({ id: 'leiden', name: 'Leiden Centraal' })];

  expect(getMergedRows('leid', { favourites }, providerStops)).toEqual([
    'favourite: Leidseplein',
    'provider: Leiden Centraal',
  ]);
});

test('the search lists a stop once when the provider gives it a new id', () => {
  expect(
    getMergedRows('leid', { favourites, recentStops: favourites }, [
      createStop({ id: 'new-id' }),
    ]),
  ).toEqual(['favourite: Leidseplein']);
});

test('the search keeps distant stops that share a name', () => {
  expect(
    getMergedRows('leid', { favourites }, [
      createStop({ id: 'other', town: 'Haarlem', lon: 4.62 }),
    ]),
  ).toHaveLength(2);
});

test.each(['thuis', 'KERKSTR', 'amsterdam kerk'])(
  'the search finds a place for text "%s"',
  text => {
    const places = [
      {
        slot: 'home' as const,
        location: createLocation(),
        updatedAt: createIsoTime('09:00'),
      },
    ];

    expect(getMergedRows(text, { places })).toEqual(['place: Thuis']);
  },
);

test.each([
  ["'s-Hertogenbosch", '’s-hertogenbosch'],
  ["'s-Hertogenbosch", 'den bosch'],
  ['Mariënberg', 'marienberg'],
  ['Utrecht Centraal', 'utrecht cs'],
  ['Delft', 'station delft'],
])('the search finds the stored station %s for text "%s"', (stopName, text) => {
  expect(
    getMergedRows(text, {
      favourites: [createFavourite({ stopName, kind: 'station' })],
    }),
  ).toEqual([`favourite: ${stopName}`]);
});

test.each(['amsterdam', '??'])(
  'the search omits a stored stop when text "%s" matches no word of its name',
  text => {
    expect(getMergedRows(text, { favourites })).toEqual([]);
  },
);

test('the search limits the number of stored matches', () => {
  const matchingFavourites = Array.from({ length: 20 }, (_, index) =>
    createFavourite({ stopId: `stop-${index}`, stopName: `Plein ${index}` }),
  );

  expect(
    getMergedRows('plein', { favourites: matchingFavourites }),
  ).toHaveLength(4);
});

test('a recent branch does not hide another branch of that shop', () => {
  const [recentBranch, otherBranch] = [52.01, 52.012].map(lat => ({
    category: 'pointOfInterest',
    name: 'Albert Heijn',
    town: 'Delft',
    location: createLocation({ lat }),
  }));

  const { suggestions } = updateSuggestionRows(
    { text: '', suggestions: [] },
    'albert',
    createSuggestions([recentBranch], 'recent'),
    [recentBranch, otherBranch],
  );

  expect(suggestions.map(({ source }) => source)).toEqual([
    'recent',
    'provider',
  ]);
});

describe('updateSuggestionRows', () => {
  const createResults = names =>
    names?.map(name => createStopResult(createStop({ id: name, name })));
  const previousRows = {
    text: 'markt 4',
    suggestions: createSuggestions(
      createResults(['Markt 4', 'Markt 48A', 'Markt 48']),
      'provider',
    ),
  };
  const getNames = (text, providerNames?) =>
    updateSuggestionRows(
      previousRows,
      text,
      [],
      createResults(providerNames),
    ).suggestions.map(({ result }) => result.name);

  test('retains only the rows that match an extended text', () => {
    expect(getNames('markt 48')).toEqual(['Markt 48']);
  });

  test('retains no row after a correction', () => {
    expect(getNames('mark')).toEqual([]);
  });

  test('appends a late response below the visible rows', () => {
    expect(getNames('markt 4', ['Markt 40', 'Markt 4'])).toEqual([
      'Markt 4',
      'Markt 48A',
      'Markt 48',
      'Markt 40',
    ]);
  });
});
