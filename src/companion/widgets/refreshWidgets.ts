import type { DataLayer } from '../../data/DataLayer';
import { createDisruptionsQuery } from '../../data/disruptions/disruptionsQuery';
import {
  fetchResponse,
  LIVE_REFRESH_INTERVAL_MS,
} from '../../data/providerQuery';
import { selectWidgetFavourites } from '../../domain/boards/favourites';
import { fetchRows } from '../boardSource';
import {
  createFavouriteQuery,
  getBoardKey,
  type BoardQuery,
} from '../snapshot/boardQuery';
import type { UpdateTrigger } from '../UpdateTrigger';
import { claimRefresh, storeSnapshot } from './widgetStore';

/** Requests every source when a refresh is due, and otherwise only `addedBoards`. */
export async function refreshWidgets(
  dataLayer: DataLayer,
  trigger: UpdateTrigger,
  addedBoards: BoardQuery[],
): Promise<void> {
  const { services, userDataStore } = dataLayer;
  const isRequested = trigger === 'watch' || trigger === 'button';
  if (!isRequested && !(await services.sharedStore.hasWidgets())) {
    return;
  }
  const isDue = await claimRefresh(services, trigger === 'button');
  if (!isDue && addedBoards.length === 0) {
    return;
  }

  const queries = isDue
    ? selectWidgetFavourites(userDataStore.getState().favourites).map(
        createFavouriteQuery,
      )
    : addedBoards;
  const disruptionsQuery = {
    ...createDisruptionsQuery(dataLayer, 'active'),
    // With the query's own `refreshIntervalMs`, the button would often send no request.
    ...(trigger === 'button' && {
      refreshIntervalMs: LIVE_REFRESH_INTERVAL_MS,
    }),
  };
  const [boardResults, [disruptions]] = await Promise.all([
    Promise.allSettled(queries.map(query => fetchRows(dataLayer, query))),
    Promise.allSettled(
      isDue ? [fetchResponse(dataLayer, disruptionsQuery)] : [],
    ),
  ]);
  const boards = new Map(
    queries.map((query, index) => [getBoardKey(query), boardResults[index]]),
  );
  await storeSnapshot(dataLayer, { boards, disruptions });
}
