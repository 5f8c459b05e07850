import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { createDataAgeTag } from '../../../components/states';
import { findActiveJourney } from '../../../domain/journeys/guidance';
import { useCurrentTime } from '../../../hooks/useCurrentTime';
import { useUserData } from '../../../store';
import { useRefreshedJourneys } from '../../../data/hooks/useRefreshedJourneys';
import { GuidanceCard } from './GuidanceCard';

/** Guidance for the active saved journey. Renders nothing without one. */
export function ActiveJourneyCard(): ReactElement | null {
  const navigation = useNavigation();
  const now = useCurrentTime();
  const places = useUserData(state => state.places);
  const savedJourney = useUserData(state =>
    findActiveJourney(state.savedJourneys, now),
  );
  const { journeys, loadState } = useRefreshedJourneys(
    savedJourney ? [savedJourney] : [],
  );
  const journey = journeys.at(0);
  if (!journey) {
    return null;
  }

  return (
    <GuidanceCard
      journey={journey}
      places={places}
      now={now}
      fallbackTag={createDataAgeTag(loadState, now)}
      onPress={() => navigation.navigate('JourneyDetail', { journey })}
    />
  );
}
