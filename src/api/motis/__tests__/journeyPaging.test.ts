import fc from 'fast-check';
import {
  createTestJourney,
  createTransitLeg,
  parseTestTime,
} from '../../../../dev/testing/factories';
import { formatIsoTime, MINUTE_MS } from '../../../domain/time/time';
import { getAdjacentJourneyPage, getFirstJourneyPage } from '../journeyPaging';
import { createWalkingJourney } from '../../../../dev/testing/planFactories';

const TIMETABLE = Array.from({ length: 100 }, (_value, index) => {
  const time = parseTestTime('06:00') + index * 5 * MINUTE_MS;
  return createTestJourney([
    createTransitLeg({
      depPlanned: formatIsoTime(time),
      arrPlanned: formatIsoTime(time + 30 * MINUTE_MS),
    }),
  ]);
});

function getJourneyPage(loadBatch, cursor, arriveBy) {
  return cursor
    ? getAdjacentJourneyPage(loadBatch, cursor)
    : getFirstJourneyPage(loadBatch, arriveBy, () => true);
}

function getDepartureTimes(journeys) {
  return journeys.map(journey => journey.departure);
}

/** A provider cursor is the index of a batch. */
function createBatchLoader(batches, firstIndex = 0) {
  const getCursor = index => (index in batches ? String(index) : null);
  return jest.fn(async cursor => {
    const index = Number(cursor ?? firstIndex);
    return {
      journeys: batches[index],
      cursors: { earlier: getCursor(index - 1), later: getCursor(index + 1) },
    };
  });
}

async function loadAllPages(loadBatch, arriveBy) {
  const pages = [await getJourneyPage(loadBatch, null, arriveBy)];
  while (pages.at(-1).laterCursor) {
    pages.push(
      await getJourneyPage(loadBatch, pages.at(-1).laterCursor, arriveBy),
    );
  }
  while (pages[0].earlierCursor) {
    pages.unshift(
      await getJourneyPage(loadBatch, pages[0].earlierCursor, arriveBy),
    );
  }
  return pages.map(page => page.journeys);
}

test.each([
  [false, TIMETABLE.slice(0, 6)],
  [true, TIMETABLE.slice(10, 16)],
])(
  'the first page with arriveBy %s holds the best 6 of 16 journeys',
  async (arriveBy, expectedJourneys) => {
    const page = await getJourneyPage(
      createBatchLoader([TIMETABLE.slice(0, 16)]),
      null,
      arriveBy,
    );
    expect(page.journeys).toEqual(expectedJourneys);
  },
);

test('a surplus of a full page needs no request', async () => {
  const loadBatch = createBatchLoader([
    TIMETABLE.slice(0, 12),
    TIMETABLE.slice(12, 18),
  ]);
  const { laterCursor } = await getJourneyPage(loadBatch, null, false);
  await getJourneyPage(loadBatch, laterCursor, false);
  expect(loadBatch).toHaveBeenCalledTimes(1);
});

test('a journey in both the surplus and the response is listed once, with its newer data', async () => {
  const newerCopy = {
    ...TIMETABLE[6],
    lastRefreshedAt: TIMETABLE[0].departure,
  };
  const pages = await loadAllPages(
    createBatchLoader([TIMETABLE.slice(0, 7), [newerCopy]]),
    false,
  );
  expect(pages[1]).toEqual([newerCopy]);
});

test('paging in both directions lists every journey once, in order, for any batch sizes', async () => {
  const batchSizes = fc.array(fc.integer({ min: 1, max: 16 }), {
    minLength: 1,
    maxLength: 6,
  });
  await fc.assert(
    fc.asyncProperty(
      batchSizes,
      fc.nat(),
      fc.boolean(),
      async (sizes, offset, arriveBy) => {
        const remainingJourneys = [...TIMETABLE];
        const batches = sizes.map(size => remainingJourneys.splice(0, size));
        const pages = await loadAllPages(
          createBatchLoader(batches, offset % batches.length),
          arriveBy,
        );

        expect(getDepartureTimes(pages.flat())).toEqual(
          getDepartureTimes(batches.flat()),
        );
        expect(
          pages.filter(page => page.length < 1 || page.length > 6),
        ).toEqual([]);
      },
    ),
    { seed: 3, numRuns: 200 },
  );
});

describe('with dominated journeys', () => {
  const undominatedJourneys = Array.from({ length: 12 }, (_value, index) =>
    createWalkingJourney(15 * index, 15 * index + 40, 2),
  );
  const batches = [0, 3, 6, 9].map(start => [
    ...undominatedJourneys.slice(start, start + 3),
    createWalkingJourney(15 * start, 15 * start + 40, 25),
  ]);

  test('pages still fill and skip nothing else', async () => {
    expect(await loadAllPages(createBatchLoader(batches), false)).toEqual([
      undominatedJourneys.slice(0, 6),
      undominatedJourneys.slice(6),
    ]);
  });

  test('a failed refill leaves a short page that can continue', async () => {
    const loadBatch = createBatchLoader(batches);
    const page = await getJourneyPage(
      cursor => (cursor ? Promise.reject(new Error('503')) : loadBatch(null)),
      null,
      false,
    );
    expect(page).toMatchObject({
      journeys: undominatedJourneys.slice(0, 3),
      laterCursor: { providerCursor: '1' },
    });
  });
});
