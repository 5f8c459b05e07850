import { createDisruption } from '../../../../dev/testing/createDisruption';
import {
  createFavourite,
  createIsoTime,
  parseTestTime,
} from '../../../../dev/testing/factories';
import {
  buildDisruptionEntries,
  searchDisruptionEntries,
} from '../disruptionList';

const now = parseTestTime('09:58');
const NEXT_MONTH = '2027-02-15T09:00:00Z';

function buildEntries(disruptions, favourites = []) {
  return buildDisruptionEntries(
    disruptions.map(fields => createDisruption(fields)),
    { favourites: favourites.map(createFavourite), savedJourneys: [] },
    now,
  );
}

function getIds(entries) {
  return entries.map(({ disruption }) => disruption.id);
}

test.each([
  [{ end: null }, 'disruption'],
  [{ isAnnouncement: true }, 'announcement'],
  [{ isResolved: true }, 'resolved'],
  [{ type: 'works' }, 'currentWorks'],
  [{ type: 'works', start: NEXT_MONTH }, 'plannedWorks'],
])('an entry with %j has the category %s', (fields, expectedCategory) => {
  expect(buildEntries([fields])[0].category).toBe(expectedCategory);
});

test.each([
  ['works', 0],
  ['disruption', 1],
])('a %s entry past its end gives %d entries', (type, expectedCount) => {
  expect(buildEntries([{ type, end: createIsoTime('09:30') }])).toHaveLength(
    expectedCount,
  );
});

test('personal entries precede current entries, and those precede planned works', () => {
  const entries = buildEntries(
    [
      { id: 'planned', type: 'works', start: NEXT_MONTH },
      { id: 'works', type: 'works' },
      { id: 'disruption' },
      {
        id: 'personal',
        type: 'works',
        start: createIsoTime('22:00'),
        stationNames: ['Zwolle', 'Meppel'],
      },
    ],
    [{ stopName: 'Meppel', modes: ['train'] }],
  );
  expect(getIds(entries)).toEqual([
    'personal',
    'disruption',
    'works',
    'planned',
  ]);
});

test.each([
  ['a bus stop with the name of the station', {}, ['bus']],
  ['works next month', { type: 'works', start: NEXT_MONTH }, ['train']],
])('a favourite gives no relevance for %s', (_, fields, modes) => {
  expect(
    buildEntries([fields], [{ stopName: 'Gouda', modes }])[0].relevance,
  ).toBeNull();
});

describe('searchDisruptionEntries', () => {
  const entries = buildEntries([
    { id: 'other' },
    {
      id: 'match',
      stationNames: [
        "'s-Hertogenbosch",
        'Mariënberg',
        'Den Haag HS',
        'Haarlem',
      ],
    },
    { id: 'nationwide', section: '', stationNames: [], start: null },
  ]);

  test.each([
    "'s-Hertogenbosch",
    '’S-HERTOGEN',
    ' den  bosch ',
    'marienberg',
    'station haarlem',
    'Haarlem station',
    'haarlem cs',
    'centraal station haarlem',
    'hollands spoor',
  ])('returns the match and the nationwide entry for "%s"', searchText => {
    expect(
      getIds(searchDisruptionEntries(entries, searchText).entries),
    ).toEqual(['nationwide', 'match']);
  });

  test('does not count the nationwide entry as a match', () => {
    expect(searchDisruptionEntries(entries, 'texel').hasMatch).toBe(false);
  });
});
