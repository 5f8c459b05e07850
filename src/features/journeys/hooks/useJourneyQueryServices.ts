import type { JourneyQueryServices } from '../../../data/journeys/journeyQuery';
import { mergeNewerCopy } from '../../../domain/journeys/realtimeMerge';
import { useServices } from '../../../services';
import { useUserDataActions } from '../../../store';

/** Connects journey queries to the stored data that their responses update. */
export function useJourneyQueryServices(): JourneyQueryServices {
  const { travelProvider, clock, locationService, permissionService } =
    useServices();
  const { updateSavedJourney, repairStopId } = useUserDataActions();
  return {
    travelProvider,
    clock,
    locationService,
    permissionService,
    onJourneyUpdate: journey =>
      updateSavedJourney(journey.id, savedJourney =>
        mergeNewerCopy(savedJourney, journey),
      ),
    onStopIdChange: repairStopId,
  };
}
