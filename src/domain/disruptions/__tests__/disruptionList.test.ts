import {
  createDisruption,
  createFavourite,
  createIsoTime,
  createTestJourney,
  createTransitLeg,
  parseTestTime,
} from '../../../../dev/testing/factories';
import {
  buildDisruptionEntries,
  filterEntriesByStation,
  getDisruptionCategory,
  mergeDisruptionLists,
} from '../disruptionList';
import {
  filterJourneyDisruptions,
  findFavouriteRelevance,
} from '../disruptionRelevance';

const now = parseTestTime('09:58');
const NEXT_WEEK = '2027-01-15T09:00:00Z';
const NO_INTERESTS = { favourites: [], savedJourneys: [] };

test.each([
  [{ end: null }, 'disruption'],
  [{ isAnnouncement: true }, 'announcement'],
  [{ type: 'works' }, 'currentWorks'],
  [{ type: 'works', start: NEXT_WEEK }, 'plannedWorks'],
])('getDisruptionCategory of %j returns %s', (fields, expectedCategory) => {
  expect(getDisruptionCategory(createDisruption(fields), now)).toBe(
    expectedCategory,
  );
});

test.each([
  ['works', 0],
  ['disruption', 1],
])(
  'mergeDisruptionLists of a %s entry past its end returns %d entries',
  (type, expectedCount) => {
    const entry = createDisruption({ type, end: createIsoTime('09:30') });
    expect(mergeDisruptionLists([entry], [], now)).toHaveLength(expectedCount);
  },
);

test.each(["'s-Hertogenbosch", '’S-HERTOGEN', ' den  bosch ', 'marienberg'])(
  'filterEntriesByStation matches "%s"',
  searchText => {
    const expectedDisruption = createDisruption({
      id: 'match',
      stationNames: ["'s-Hertogenbosch", 'Mariënberg'],
    });
    const entries = buildDisruptionEntries(
      [createDisruption(), expectedDisruption],
      NO_INTERESTS,
      now,
    );
    expect(filterEntriesByStation(entries, searchText)).toMatchObject([
      { disruption: expectedDisruption },
    ]);
  },
);

test('findFavouriteRelevance ignores a bus stop with the name of the station', () => {
  const favourites = [createFavourite({ stopName: 'Gouda', modes: ['bus'] })];
  expect(findFavouriteRelevance(createDisruption(), favourites)).toBeNull();
});

test.each([
  ['a train to a named station', {}, 1],
  ['a bus to a named station', { mode: 'bus' }, 0],
  ['a train to another station', { toName: 'Haarlem' }, 0],
  ['a train that has arrived', { arrPlanned: createIsoTime('09:30') }, 0],
  ['a train next week', { depPlanned: NEXT_WEEK, arrPlanned: NEXT_WEEK }, 0],
])('filterJourneyDisruptions of %s', (_, legFields, expectedCount) => {
  const journey = createTestJourney([createTransitLeg(legFields)]);
  expect(
    filterJourneyDisruptions([createDisruption()], [journey], now),
  ).toHaveLength(expectedCount);
});
