import { useUserDataActions, type UpdateResult } from '../../store';
import { clearBoards } from '../boards/boardQueries';
import { NEARBY_GROUPS } from '../nearby/nearbyQuery';
import { COMMUTE_GROUP } from '../plans/commuteQuery';
import { POSITION_GROUP } from '../plans/positionQuery';
import { clearResponses } from '../providerQuery';
import { useDataLayer } from './DataLayerContext';

/** Clears the recent stops, with the responses that show where the traveller has been. */
export function useClearRecentStops(): () => Promise<UpdateResult> {
  const dataLayer = useDataLayer();
  const { clearRecentItems } = useUserDataActions();
  return () => {
    clearBoards(dataLayer);
    for (const group of [...NEARBY_GROUPS, POSITION_GROUP, COMMUTE_GROUP]) {
      clearResponses(dataLayer, group);
    }
    return clearRecentItems('recentStops');
  };
}
