import { useEffect, useMemo, useState } from 'react';
import { useCurrentStopId } from '../../../data/hooks/useCurrentStopId';
import { findFavourite } from '../../../domain/boards/favourites';
import { restoreStop } from '../../../domain/places/stop';
import { isCompleteStop } from '../../../domain/boards/stopBoard';
import type { Board, Stop } from '../../../domain/types';
import { useUserData, useUserDataActions } from '../../../store';
import type { ScreenProps } from '../../../types/navigation';

/**
 * Returns the board's stop with its current id, and adds it to the recent stops.
 * After a link it is undefined until a favourite or `page` supplies the details.
 */
export function useBoardStop(
  { route }: ScreenProps<'StopBoard'>,
  page: Board | undefined,
): Stop | undefined {
  const reference = route.params.stop;
  const { addRecentStop } = useUserDataActions();
  const favourite = useUserData(state =>
    findFavourite(state.favourites, reference),
  );
  const [linkedStop, setLinkedStop] = useState(
    favourite && restoreStop(favourite),
  );
  const details = isCompleteStop(reference) ? reference : linkedStop;
  if (details === undefined && page !== undefined) {
    setLinkedStop(page.stop);
  }
  const id = useCurrentStopId(reference);
  const stop = useMemo(() => details && { ...details, id }, [details, id]);

  useEffect(() => {
    if (stop !== undefined) {
      void addRecentStop(stop);
    }
  }, [addRecentStop, stop]);

  return stop;
}
