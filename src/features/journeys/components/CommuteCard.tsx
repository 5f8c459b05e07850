import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useCommute } from '../../../data/hooks/useCommute';
import type { Commute } from '../../../domain/journeys/commute';
import { findActiveJourney } from '../../../domain/journeys/guidance';
import { getAvailableJourneys } from '../../../domain/journeys/journeyList';
import { isSamePosition } from '../../../domain/journeys/planValidation';
import { useCurrentTime } from '../../../hooks/useCurrentTime';
import { useUserData } from '../../../store';
import { useLiveJourneys } from '../../../data/hooks/useLiveJourneys';
import { CommuteCardSkeleton, CommuteCardView } from './CommuteCard.view';

/** The next journey between Thuis and Werk or School. Renders nothing without them. */
export function CommuteCard(): ReactElement | null {
  const navigation = useNavigation();
  const now = useCurrentTime();
  const activeJourney = useUserData(state =>
    findActiveJourney(state.savedJourneys, now),
  );
  const { plan, isLoading } = useCommute();
  const journeys = useLiveJourneys(plan?.journeys ?? []);
  const journey = getAvailableJourneys(journeys, now).at(0) ?? null;

  function openCommute({ origin, destination }: Commute): void {
    if (journey) {
      navigation.navigate('JourneyDetail', { journey });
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

  if (journey === null && isLoading) {
    return <CommuteCardSkeleton />;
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
