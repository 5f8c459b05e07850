import { isSameStop } from '../../domain/places/stop';
import type {
  Coordinates,
  JourneyEnd,
  StopReference,
} from '../../domain/types';
import type { UpdateCollection } from '../UserData';

export interface StopRepairActions {
  /** Replaces the outdated id of `stop` in everything that the traveller stored. */
  repairStopId(stop: StopReference, currentStopId: string): Promise<void>;
}

interface StopIdHolder extends Coordinates {
  stopId: string | null;
}

export function createStopRepairActions(
  updateCollection: UpdateCollection,
): StopRepairActions {
  return {
    async repairStopId(stop, currentStopId) {
      if (stop.id === currentStopId) {
        return;
      }

      function repairItem<Item extends StopIdHolder>(item: Item): Item {
        const { stopId, lat, lon } = item;
        const isOutdated =
          stopId === stop.id && isSameStop(stop, { ...stop, lat, lon });
        return isOutdated ? { ...item, stopId: currentStopId } : item;
      }

      function repairLocation<Item extends { location: StopIdHolder }>(
        item: Item,
      ): Item {
        const location = repairItem(item.location);
        return location === item.location ? item : { ...item, location };
      }

      function repairEnd(end: JourneyEnd): JourneyEnd {
        return end.type === 'currentLocation' ? end : repairItem(end);
      }

      await Promise.all([
        updateCollection('favourites', items => items.map(repairItem)),
        updateCollection('recentStops', items => items.map(repairItem)),
        updateCollection('places', items => items.map(repairLocation)),
        updateCollection('recentLocations', items =>
          items.map(item => {
            const repairedItem = repairLocation(item);
            return repairedItem === item
              ? item
              : {
                  ...repairedItem,
                  stop: item.stop && { ...item.stop, id: currentStopId },
                };
          }),
        ),
        updateCollection('recentPlans', items =>
          items.map(plan => {
            const from = repairEnd(plan.from);
            const to = repairEnd(plan.to);
            return from === plan.from && to === plan.to
              ? plan
              : { ...plan, from, to };
          }),
        ),
      ]);
    },
  };
}
