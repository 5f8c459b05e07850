import fc from 'fast-check';
import {
  getJourneyArrivalTime,
  getJourneyDepartureTime,
} from '../../../../src/domain/journeys/journey';
import {
  getLegArrivalTime,
  getLegDepartureTime,
  isTransitLeg,
} from '../../../../src/domain/journeys/leg';
import { formatIsoTime, MINUTE_MS } from '../../../../src/domain/time/time';
import type { Journey } from '../../../../src/domain/types';
import {
  createIsoTime,
  createLocation,
  createTestJourney,
  parseTestTime,
} from '../../../testing/factories';
import { createFakeTravelProvider } from '../createFakeTravelProvider';
import { getSampleLocation, getSampleStop } from '../sampleData';
import { SEARCH_RESULTS } from '../searchIndex';
import { createPlanRequest, createTestProvider } from './requests';
import { DEFAULT_TRAVEL_OPTIONS } from '../../../../src/domain/journeys/travelOptions';

const provider = createTestProvider();
const locations = SEARCH_RESULTS.map(({ location }) => location);

async function planJourneys(overrides = {}) {
  const page = await provider.planJourney(createPlanRequest(overrides), null);
  return page.journeys;
}

function listModes(journeys: Journey[]) {
  return new Set(journeys.flatMap(({ legs }) => legs.map(leg => leg.mode)));
}

function listTransferWaitMinutes({ legs }: Journey) {
  return legs
    .filter(isTransitLeg)
    .slice(1)
    .map(leg => {
      const previousLeg = legs[legs.indexOf(leg) - 1];
      return (
        (getLegDepartureTime(leg) - getLegArrivalTime(previousLeg)) / MINUTE_MS
      );
    });
}

test('planJourney returns 6 journeys with 4 transit modes from Kerkstraat 1 to Domplein 9', async () => {
  const journeys = await planJourneys();

  expect(new Set(journeys.map(({ id }) => id)).size).toBe(6);
  expect(listModes(journeys)).toEqual(
    new Set(['walk', 'tram', 'metro', 'train', 'bus']),
  );
});

test('planJourney reaches every sample location', async () => {
  for (const to of locations) {
    expect(await planJourneys({ to })).not.toHaveLength(0);
  }
});

test('planJourney returns only feasible journeys for any two locations at any time of the year', async () => {
  const location = fc.constantFrom(...locations);
  const minuteOfYear = fc.nat(365 * 24 * 60);
  const property = fc.asyncProperty(
    location,
    location,
    minuteOfYear,
    async (from, to, minute) => {
      const now = parseTestTime('00:00') + minute * MINUTE_MS;
      const request = createPlanRequest({
        from,
        to,
        dateTime: formatIsoTime(now),
      });

      const { journeys } = await createFakeTravelProvider({
        getCurrentTime: () => now,
      }).planJourney(request, null);

      expect(journeys).not.toHaveLength(0);
      for (const journey of journeys) {
        expect(getJourneyDepartureTime(journey)).toBeGreaterThanOrEqual(now);
        expect(
          Math.min(...listTransferWaitMinutes(journey)),
        ).toBeGreaterThanOrEqual(2);
        expect(
          journey.legs.filter(isTransitLeg).filter(leg => leg.cancelled),
        ).toEqual([]);
      }
    },
  );

  await fc.assert(property, { seed: 1, numRuns: 200 });
});

test('planJourney returns one walk without cursors for close locations', async () => {
  const request = createPlanRequest({ to: getSampleLocation('Kerkstraat 40') });

  expect(await provider.planJourney(request, null)).toMatchObject({
    journeys: [{ legs: [{ mode: 'walk' }] }],
    earlierCursor: null,
    laterCursor: null,
  });
});

test.each([
  [6, 52.32, 4.82],
  [0, 53.21, 6.56],
])(
  'planJourney returns %i journeys from the coordinates %d,%d',
  async (journeyCount, lat, lon) => {
    const from = createLocation({ type: 'gps', lat, lon });

    expect(await planJourneys({ from })).toHaveLength(journeyCount);
  },
);

test('planJourney with arriveBy returns the last journeys that arrive in time', async () => {
  const journeys = await planJourneys({
    arriveBy: true,
    dateTime: createIsoTime('12:05'),
  });

  expect(journeys).toHaveLength(6);
  expect(Math.max(...journeys.map(getJourneyArrivalTime))).toBe(
    parseTestTime('12:02'),
  );
});

test('planJourney omits excluded modes', async () => {
  const options = {
    ...DEFAULT_TRAVEL_OPTIONS,
    excludedModes: ['tram', 'bus'],
    extraTransferMinutes: 0,
  };

  expect(listModes(await planJourneys({ options }))).toEqual(
    new Set(['walk', 'metro', 'train']),
  );
});

test('planJourney adds extraTransferMinutes to each transfer', async () => {
  const options = { ...DEFAULT_TRAVEL_OPTIONS, extraTransferMinutes: 10 };

  const journeys = await planJourneys({ options });

  expect(journeys).toHaveLength(6);
  expect(
    Math.min(...journeys.flatMap(listTransferWaitMinutes)),
  ).toBeGreaterThanOrEqual(12);
});

test.each(['gouda', 'amsterdam-amstel'])(
  'planJourney routes every journey via %s',
  async stopId => {
    const journeys = await planJourneys({ via: getSampleStop(stopId) });

    expect(journeys).toHaveLength(6);
    for (const { legs } of journeys) {
      const stops = legs
        .filter(isTransitLeg)
        .flatMap(leg => [leg.from, ...leg.stops, leg.to]);
      expect(stops.map(stop => stop.stopId)).toContain(stopId);
    }
  },
);

test('planJourney returns the first page again after paging later and then earlier', async () => {
  const request = createPlanRequest();
  const firstPage = await provider.planJourney(request, null);
  const laterPage = await provider.planJourney(request, firstPage.laterCursor);

  expect(laterPage.journeys).toHaveLength(6);
  expect(await provider.planJourney(request, laterPage.earlierCursor)).toEqual(
    firstPage,
  );
});

test('planJourney replaces an obsolete stop id with the current id', async () => {
  const to = {
    ...getSampleLocation('Utrecht Centraal'),
    stopId: 'obsolete-id',
  };

  const [journey] = await planJourneys({ to });

  expect(journey.to.stopId).toBe('utrecht-centraal');
});

test('refreshJourney returns the planned transit legs when the clock is unchanged', async () => {
  const [journey] = await planJourneys();

  expect(await provider.refreshJourney(journey)).toEqual(
    journey.legs
      .filter(isTransitLeg)
      .map(leg => ({ ...leg, refreshedAt: null })),
  );
});

test('refreshJourney adds expected times once the journey is less than 3 hours away', async () => {
  const [journey] = await planJourneys({ dateTime: createIsoTime('18:00') });

  const [refreshedLeg] =
    await createTestProvider('17:30').refreshJourney(journey);

  expect(journey.legs.find(isTransitLeg)?.depExpected).toBeNull();
  expect(refreshedLeg.depExpected).toEqual(expect.any(String));
});

test('refreshJourney omits a leg with an unknown trip id', async () => {
  expect(await provider.refreshJourney(createTestJourney())).toEqual([]);
});
