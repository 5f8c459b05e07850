import { useEffect, useRef } from 'react';
import type { BoardPage } from '../../../api/queries/board';
import { findFavourite } from '../../../domain/favourites';
import { restoreStop } from '../../../domain/stop';
import { isCompleteStop } from '../../../domain/stopBoard';
import type { Stop } from '../../../domain/types';
import { useUserData, useUserDataActions } from '../../../store';
import type { ScreenProps } from '../../../types/navigation';
import { useStopIdRepair } from './useStopIdRepair';

/**
 * Completes the route's stop, keeps its id current and adds it to the recent
 * stops. Returns undefined while only the StopReference of a link is known.
 */
export function useBoardStop(
  { navigation, route }: ScreenProps<'StopBoard'>,
  page: BoardPage | undefined,
): Stop | undefined {
  const { stop } = route.params;
  const { addRecentStop } = useUserDataActions();
  const favourite = useUserData(state => findFavourite(state.favourites, stop));
  const currentId = useStopIdRepair(stop, page);
  const responseStop = page?.value.stop;
  const isRecordedRef = useRef(false);

  useEffect(() => {
    const details = favourite ? restoreStop(favourite) : responseStop;
    if (details && (!isCompleteStop(stop) || stop.id !== currentId)) {
      // The name and coordinates of `stop` stay, because they form the query key.
      navigation.setParams({ stop: { ...details, ...stop, id: currentId } });
    }
  }, [currentId, favourite, navigation, responseStop, stop]);

  useEffect(() => {
    if (isCompleteStop(stop) && !isRecordedRef.current) {
      isRecordedRef.current = true;
      void addRecentStop(stop);
    }
  }, [addRecentStop, stop]);

  return isCompleteStop(stop) ? stop : undefined;
}
