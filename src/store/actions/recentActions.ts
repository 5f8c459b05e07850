import { matchesStoredStop } from '../../domain/boards/favourites';
import {
  MAX_RECENT_LOCATION_COUNT,
  MAX_RECENT_PLAN_COUNT,
  MAX_RECENT_STOP_COUNT,
} from '../../domain/limits';
import { createStoredStop } from '../../domain/places/stop';
import type { JourneyEnd, SearchResult, Stop } from '../../domain/types';
import { getRecordKey } from '../persistence/records';
import type {
  ItemByCollection,
  UpdateCollection,
  UpdateResult,
} from '../UserData';

type RecentCollectionName = 'recentStops' | 'recentLocations' | 'recentPlans';

export interface RecentActions {
  addRecentStop(stop: Stop): Promise<UpdateResult>;
  addRecentLocation(result: SearchResult): Promise<UpdateResult>;
  addRecentPlan(from: JourneyEnd, to: JourneyEnd): Promise<UpdateResult>;
  clearRecentItems(name: RecentCollectionName): Promise<UpdateResult>;
}

function prependItem<Name extends RecentCollectionName>(
  name: Name,
  items: ItemByCollection[Name][],
  newItem: ItemByCollection[Name],
): ItemByCollection[Name][] {
  const newKey = getRecordKey(name, newItem);
  return [
    newItem,
    ...items.filter(item => getRecordKey(name, item) !== newKey),
  ];
}

export function createRecentActions(
  updateCollection: UpdateCollection,
  updateCollectionSilently: UpdateCollection,
  getIsoTime: () => string,
): RecentActions {
  return {
    addRecentStop: stop =>
      updateCollectionSilently('recentStops', recentStops =>
        [
          { ...createStoredStop(stop), usedAt: getIsoTime() },
          ...recentStops.filter(
            recentStop => !matchesStoredStop(recentStop, stop),
          ),
        ].slice(0, MAX_RECENT_STOP_COUNT),
      ),

    addRecentLocation: result =>
      updateCollectionSilently('recentLocations', items =>
        prependItem('recentLocations', items, {
          ...result,
          usedAt: getIsoTime(),
        }).slice(0, MAX_RECENT_LOCATION_COUNT),
      ),

    addRecentPlan: (from, to) =>
      updateCollectionSilently('recentPlans', items =>
        prependItem('recentPlans', items, {
          from,
          to,
          usedAt: getIsoTime(),
        }).slice(0, MAX_RECENT_PLAN_COUNT),
      ),

    clearRecentItems: name => updateCollection(name, () => []),
  };
}
