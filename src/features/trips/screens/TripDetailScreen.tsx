import { useState, type ReactElement } from 'react';
import { hasData } from '../../../data/hooks/useLoadState';
import { useTrip } from '../../../data/hooks/useTrip';
import { formatIsoTime } from '../../../domain/time/time';
import {
  findTerminusIndex,
  getStopArrivalTime,
} from '../../../domain/trips/trip';
import {
  createTripJourney,
  createTripStopLocation,
  findTripSection,
  type TripSection,
} from '../../../domain/trips/tripJourney';
import type { LocatedTripStop } from '../../../domain/trips/tripRoute';
import type { Journey, TripContinuation } from '../../../domain/types';
import { useCurrentTime } from '../../../hooks/useCurrentTime';
import { formatShareText } from '../../../i18n/formatShareText';
import { useServices } from '../../../services';
import { useUpdatePlanForm } from '../../../store';
import type { ScreenProps } from '../../../types/navigation';
import { usePlanShortcut } from '../../planner';
import { useSaveJourney } from '../../saved';
import { TripPlaceholder } from '../components/TripPlaceholder';
import { useTripNavigation } from '../hooks/useTripNavigation';
import { TripDetailScreenView } from './TripDetailScreen.view';

export function TripDetailScreen(
  props: ScreenProps<'TripDetail'>,
): ReactElement {
  const { navigation, route } = props;
  const { tripId, selectedStop: selection } = route.params;
  const { shareService } = useServices();
  const { trip, loadState } = useTrip(tripId);
  const now = useCurrentTime();
  const updatePlanForm = useUpdatePlanForm();
  const openPlanForm = usePlanShortcut();
  const { switchScreen, openStopBoard } = useTripNavigation(props);
  const [openIndex, setOpenIndex] = useState<number | null>(null);
  const { saveJourney, limitSheet } = useSaveJourney(journey =>
    navigation.navigate('JourneyDetail', { journey }),
  );

  if (trip === undefined || !hasData(loadState)) {
    return <TripPlaceholder loadState={loadState} />;
  }

  const createSectionJourney = (section: TripSection): Journey =>
    createTripJourney(trip, section, formatIsoTime(loadState.updatedAt));
  const openStop =
    openIndex !== null && openIndex < trip.stops.length
      ? {
          index: openIndex,
          section: findTripSection(trip, selection, openIndex, now),
        }
      : null;
  const sharedSection =
    openStop?.section ??
    findTripSection(trip, selection, findTerminusIndex(trip), now);

  function followSection(section: TripSection): void {
    setOpenIndex(null);
    saveJourney(createSectionJourney(section));
  }

  function planOnward(stop: LocatedTripStop): void {
    const arrivalTime = getStopArrivalTime(stop);
    openPlanForm('from', createTripStopLocation(stop));
    updatePlanForm({ time: arrivalTime > now ? arrivalTime : null });
  }

  function openContinuation({
    tripId: nextTripId,
    stopId,
    plannedTime,
  }: TripContinuation): void {
    navigation.push('TripDetail', {
      tripId: nextTripId,
      selectedStop: { stopId, plannedTime, direction: 'departures' },
    });
  }

  return (
    <>
      <TripDetailScreenView
        trip={trip}
        selection={selection}
        openStop={openStop}
        now={now}
        loadState={loadState}
        stopActions={{
          onFollow: followSection,
          onOpenBoard: openStopBoard,
          onPlanOnward: planOnward,
          onClose: () => setOpenIndex(null),
        }}
        onStopPress={setOpenIndex}
        onContinuationPress={openContinuation}
        onMapPress={switchScreen}
        onSharePress={
          sharedSection &&
          (() =>
            shareService.shareText(
              formatShareText(createSectionJourney(sharedSection)),
            ))
        }
      />
      {limitSheet}
    </>
  );
}
