import { useEffect } from 'react';
import type { BoardPage } from '../../../data/boards/boardQueries';
import type { StopReference } from '../../../domain/types';
import { useUserDataActions } from '../../../store';

/** Stores and returns the id with which the provider answered for a stop. */
export function useStopIdRepair(
  { id, name, lat, lon }: StopReference,
  page: BoardPage | undefined,
): string {
  const { repairStopId } = useUserDataActions();
  // A page that was cached for another id can be older than `id`.
  const currentId = page?.requestedStopId === id ? page.value.stop.id : id;

  useEffect(() => {
    void repairStopId({ id, name, lat, lon }, currentId);
  }, [currentId, id, lat, lon, name, repairStopId]);

  return currentId;
}
