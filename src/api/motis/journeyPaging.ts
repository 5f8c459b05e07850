// MOTIS returns any number of journeys, and its cursors continue after all of
// them. The journeys that exceed a page are therefore kept in the page's cursor.
import { removeDuplicates } from '../../domain/collections';
import { sortJourneys } from '../../domain/journeys/journey';
import { JOURNEY_PAGE_SIZE } from '../../domain/limits';
import { removeDominatedJourneys } from '../../domain/planning/removeDominatedJourneys';
import type { Journey } from '../../domain/types';
import type {
  JourneyPage,
  JourneyPageCursor,
} from '../../services/TravelProvider';

/** The number of further requests that may replace the omitted journeys of one page. */
const MAX_REFILL_COUNT = 2;

type Direction = JourneyPageCursor['direction'];

/** The journeys of one response, with the provider's cursors around them. */
export interface JourneyBatch {
  journeys: Journey[];
  cursors: Partial<Record<Direction, string | null>>;
}

type LoadBatch = (providerCursor: string | null) => Promise<JourneyBatch>;

function canFillPage(cursor: JourneyPageCursor): boolean {
  return (
    cursor.providerCursor !== null &&
    cursor.surplusJourneys.length < JOURNEY_PAGE_SIZE
  );
}

/** Adds the next batch to the surplus, and further ones in place of omitted journeys. */
async function fillPage(
  loadBatch: LoadBatch,
  cursor: JourneyPageCursor,
  maxRequestCount: number,
): Promise<JourneyPageCursor> {
  if (maxRequestCount === 0 || !canFillPage(cursor)) {
    return cursor;
  }
  const batch = await loadBatch(cursor.providerCursor);
  // Of two copies the first is kept, and the response has the newer times.
  const journeys = removeDuplicates(
    [...batch.journeys, ...cursor.surplusJourneys],
    journey => journey.id,
  );
  const nextCursor = createCursor(
    batch,
    cursor.direction,
    removeDominatedJourneys(journeys),
  );
  return nextCursor.surplusJourneys.length < journeys.length
    ? refillPage(loadBatch, nextCursor, maxRequestCount - 1)
    : nextCursor;
}

/** After an error the page stays short, and its cursor repeats the request. */
function refillPage(
  loadBatch: LoadBatch,
  cursor: JourneyPageCursor,
  maxRequestCount: number,
): Promise<JourneyPageCursor> {
  return fillPage(loadBatch, cursor, maxRequestCount).catch(error => {
    if (cursor.surplusJourneys.length === 0) {
      throw error;
    }
    return cursor;
  });
}

function createCursor(
  { cursors }: JourneyBatch,
  direction: Direction,
  surplusJourneys: Journey[],
): JourneyPageCursor {
  const providerCursor = cursors[direction] ?? null;
  return { direction, providerCursor, surplusJourneys };
}

function omitEmptyCursor(cursor: JourneyPageCursor): JourneyPageCursor | null {
  return cursor.providerCursor === null && cursor.surplusJourneys.length === 0
    ? null
    : cursor;
}

/** Takes one page from the surplus of `cursor`, and continues in its direction. */
function takePage(cursor: JourneyPageCursor): JourneyPage {
  const surplusJourneys = sortJourneys(cursor.surplusJourneys);
  const isEarlier = cursor.direction === 'earlier';
  const journeys = isEarlier
    ? surplusJourneys.splice(-JOURNEY_PAGE_SIZE)
    : surplusJourneys.splice(0, JOURNEY_PAGE_SIZE);
  const nextCursor = omitEmptyCursor({ ...cursor, surplusJourneys });
  return {
    journeys,
    earlierCursor: isEarlier ? nextCursor : null,
    laterCursor: isEarlier ? null : nextCursor,
  };
}

/** A journey that fails `isInTime` waits on the adjacent page. */
export async function getFirstJourneyPage(
  loadBatch: LoadBatch,
  arriveBy: boolean,
  isInTime: (journey: Journey) => boolean,
): Promise<JourneyPage> {
  // The best arrive-by journeys are the last ones.
  const direction = arriveBy ? 'earlier' : 'later';
  const oppositeDirection = arriveBy ? 'later' : 'earlier';
  const batch = await loadBatch(null);
  const journeys = removeDominatedJourneys(
    removeDuplicates(batch.journeys, journey => journey.id),
  );
  const cursor = createCursor(batch, direction, journeys.filter(isInTime));
  // MOTIS itself omits some journeys that a ride for the whole way beats.
  const hasOmissions =
    cursor.surplusJourneys.length < batch.journeys.length ||
    journeys.some(({ legs }) => legs.every(leg => leg.mode === 'bike'));
  const oppositeCursor = createCursor(
    batch,
    oppositeDirection,
    journeys.filter(journey => !isInTime(journey)),
  );
  return {
    ...takePage(
      await refillPage(loadBatch, cursor, hasOmissions ? MAX_REFILL_COUNT : 0),
    ),
    [`${oppositeDirection}Cursor`]: omitEmptyCursor(oppositeCursor),
  };
}

export async function getAdjacentJourneyPage(
  loadBatch: LoadBatch,
  cursor: JourneyPageCursor,
): Promise<JourneyPage> {
  return takePage(await fillPage(loadBatch, cursor, 1 + MAX_REFILL_COUNT));
}
