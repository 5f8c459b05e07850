import type { TravelProvider } from '../../services/TravelProvider';
import type { Services } from '../../services';
import {
  createBoardRequest,
  getBoardKey,
  type BoardQuery,
} from '../snapshot/boardQuery';
import type { WidgetResults } from '../snapshot/buildWidgetSnapshot';
import { claimRefresh, storeResults } from './widgetStore';

type RefreshServices = Pick<
  Services,
  'travelProvider' | 'sharedStore' | 'clock'
>;

async function requestBoards(
  travelProvider: TravelProvider,
  queries: BoardQuery[],
): Promise<WidgetResults['boards']> {
  const results = await Promise.allSettled(
    queries.map(query =>
      travelProvider.getDepartures(createBoardRequest(query)),
    ),
  );
  return new Map(
    queries.map((query, index) => [getBoardKey(query), results[index]]),
  );
}

/**
 * Requests every source when the last refresh is at least 5 minutes old, and
 * otherwise only `addedBoards`.
 */
export async function refreshWidgets(
  services: RefreshServices,
  addedBoards: BoardQuery[] = [],
): Promise<void> {
  const { travelProvider } = services;
  const dueBoards = await claimRefresh(services);
  if (dueBoards !== null) {
    const [boards, [disruptions]] = await Promise.all([
      requestBoards(travelProvider, dueBoards),
      Promise.allSettled([
        travelProvider.getDisruptions('active').then(list => list.disruptions),
      ]),
    ]);
    await storeResults(services, { boards, disruptions });
  } else if (addedBoards.length > 0) {
    const boards = await requestBoards(travelProvider, addedBoards);
    await storeResults(services, { boards, disruptions: undefined });
  }
}

/** Sends no request without a widget. A watch asks for its own refresh. */
export async function refreshInstalledWidgets(
  services: RefreshServices,
  addedBoards: BoardQuery[] = [],
): Promise<void> {
  if (await services.sharedStore.hasWidgets()) {
    await refreshWidgets(services, addedBoards);
  }
}
