// MOTIS returns any number of journeys, and its cursors continue after all of
// them. The journeys that exceed a page are therefore kept in the page's cursor.
import {
  getJourneyArrivalTime,
  getJourneyDepartureTime,
} from '../../domain/journeys/journey';
import { JOURNEY_PAGE_SIZE } from '../../domain/limits';
import type { Journey } from '../../domain/types';
import type {
  JourneyPage,
  JourneyPageCursor,
} from '../../services/TravelProvider';
import { removeDuplicates } from '../../domain/collections';

type Direction = JourneyPageCursor['direction'];

/** The journeys of one response, with the provider's cursors around them. */
export interface JourneyBatch {
  journeys: Journey[];
  cursors: Partial<Record<Direction, string | null>>;
}

function sortJourneys(journeys: Journey[]): Journey[] {
  return removeDuplicates(journeys, journey => journey.id).sort(
    (first, second) =>
      getJourneyDepartureTime(first) - getJourneyDepartureTime(second) ||
      getJourneyArrivalTime(first) - getJourneyArrivalTime(second),
  );
}

function createCursor(
  batch: JourneyBatch,
  direction: Direction,
  surplusJourneys: Journey[],
): JourneyPageCursor | null {
  const providerCursor = batch.cursors[direction] ?? null;
  return providerCursor === null && surplusJourneys.length === 0
    ? null
    : { direction, providerCursor, surplusJourneys };
}

/** Takes one page from `batch` and leaves the surplus on the side of `direction`. */
function createPage(batch: JourneyBatch, direction: Direction): JourneyPage {
  const journeys = sortJourneys(batch.journeys);
  const surplusCount = Math.max(0, journeys.length - JOURNEY_PAGE_SIZE);
  const start = direction === 'earlier' ? surplusCount : 0;
  const end = start + JOURNEY_PAGE_SIZE;
  return {
    journeys: journeys.slice(start, end),
    earlierCursor: createCursor(batch, 'earlier', journeys.slice(0, start)),
    laterCursor: createCursor(batch, 'later', journeys.slice(end)),
  };
}

/** The first page has both cursors; a further page continues in its own direction. */
export async function getJourneyPage(
  loadBatch: (providerCursor: string | null) => Promise<JourneyBatch>,
  cursor: JourneyPageCursor | null,
  arriveBy: boolean,
): Promise<JourneyPage> {
  if (cursor === null) {
    // The best arrive-by journeys are the last ones.
    return createPage(await loadBatch(null), arriveBy ? 'earlier' : 'later');
  }
  const { direction, providerCursor, surplusJourneys } = cursor;
  const batch =
    providerCursor !== null && surplusJourneys.length < JOURNEY_PAGE_SIZE
      ? await loadBatch(providerCursor)
      : null;
  return createPage(
    {
      // Of two copies the first is kept, and the response has the newer times.
      journeys: [...(batch?.journeys ?? []), ...surplusJourneys],
      cursors: {
        [direction]: batch ? batch.cursors[direction] : providerCursor,
      },
    },
    direction,
  );
}
