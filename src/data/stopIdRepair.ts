import type { StopReference } from '../domain/types';
import type { UserDataActions } from '../store/userDataStore';

/** Stop ids change between timetables. The provider then answers with the current id. */
export interface StopIdRepair {
  /** Returns `stop` with the id to request, which spares the provider a second lookup. */
  applyCurrentId<Stop extends StopReference>(stop: Stop): Stop;
  /** Takes the id from a response for `stop`, also into the traveller's stored data. */
  recordCurrentId(stop: StopReference, currentId: string): void;
}

/** A timetable can reassign an id to another stop, so the key includes the position. */
function getReferenceKey({ id, lat, lon }: StopReference): string {
  return `${id}|${lat}|${lon}`;
}

export function createStopIdRepair({
  repairStopId,
}: UserDataActions): StopIdRepair {
  const currentIds = new Map<string, string>();

  const applyCurrentId: StopIdRepair['applyCurrentId'] = stop => {
    const id = currentIds.get(getReferenceKey(stop));
    return id === undefined ? stop : { ...stop, id };
  };

  return {
    applyCurrentId,
    recordCurrentId(stop, currentId) {
      const requestedStop = applyCurrentId(stop);
      if (requestedStop.id !== currentId) {
        currentIds.set(getReferenceKey(stop), currentId);
        void repairStopId(requestedStop, currentId);
      }
    },
  };
}
