import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { createCommuteQueryOptions } from '../../../data/plans/commuteQuery';
import {
  getOutwardCommute,
  type Commute,
} from '../../../domain/journeys/commute';
import { findActiveJourney } from '../../../domain/journeys/guidance';
import { getAvailableJourneys } from '../../../domain/journeys/journeyList';
import { isSamePosition } from '../../../domain/journeys/planValidation';
import { useCurrentTime } from '../../../hooks/useCurrentTime';
import { useIsScreenVisible } from '../../../hooks/useIsScreenVisible';
import { selectTravelOptions, useUserData } from '../../../store';
import { useJourneyQueryServices } from '../hooks/useJourneyQueryServices';
import { useLiveJourneys } from '../hooks/useLiveJourneys';
import { CommuteCardSkeleton, CommuteCardView } from './CommuteCard.view';

/** The next journey between Thuis and Werk or School. Renders nothing without them. */
export function CommuteCard(): ReactElement | null {
  const navigation = useNavigation();
  const now = useCurrentTime();
  const places = useUserData(state => state.places);
  const options = useUserData(selectTravelOptions);
  const activeJourney = useUserData(state =>
    findActiveJourney(state.savedJourneys, now),
  );
  const { data: plan, fetchStatus } = useQuery({
    ...createCommuteQueryOptions(useJourneyQueryServices(), places, options),
    enabled: getOutwardCommute(places) !== null,
    subscribed: useIsScreenVisible(),
  });
  const { journeys } = useLiveJourneys(plan?.journeys ?? []);
  const journey = getAvailableJourneys(journeys, now).at(0) ?? null;

  function openCommute({ origin, destination }: Commute): void {
    if (journey) {
      navigation.navigate('JourneyDetail', { journeyId: journey.id });
    } else {
      navigation.navigate('Results', {
        from: origin.location,
        to: destination.location,
        time: null,
        arriveBy: false,
        via: null,
      });
    }
  }

  if (journey === null && fetchStatus !== 'idle') {
    return fetchStatus === 'fetching' ? <CommuteCardSkeleton /> : null;
  }
  // ActiveJourneyCard already covers a saved journey to the same destination.
  if (
    !plan ||
    (activeJourney &&
      isSamePosition(activeJourney.to, plan.destination.location))
  ) {
    return null;
  }
  return (
    <CommuteCardView
      commute={plan}
      journey={journey}
      now={now}
      onPress={() => openCommute(plan)}
    />
  );
}
