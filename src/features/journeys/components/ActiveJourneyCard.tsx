import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { createDataAgeTag } from '../../../components/states';
import { useFallbacks } from '../../../data/hooks/useFallbacks';
import type { DataState } from '../../../data/hooks/useLoadState';
import { useRefreshedJourneys } from '../../../data/hooks/useRefreshedJourneys';
import {
  findActiveJourney,
  listGuidanceCandidates,
} from '../../../domain/guidance/guidance';
import type { Journey } from '../../../domain/types';
import { useCurrentTime } from '../../../hooks/useCurrentTime';
import { useUserData } from '../../../store';
import { GuidanceCard } from './GuidanceCard';

interface GuidedJourneyProps {
  journey: Journey;
  dataState: DataState;
  now: number;
}

function GuidedJourney({
  journey,
  dataState,
  now,
}: GuidedJourneyProps): ReactElement {
  const navigation = useNavigation();
  const places = useUserData(state => state.places);
  const dataAgeTag = createDataAgeTag(dataState, now);
  // The watch and an offline detail show the stored fallbacks.
  useFallbacks(journey, journey.id, now);

  return (
    <GuidanceCard
      journey={journey}
      places={places}
      now={now}
      extraTags={dataAgeTag ? [dataAgeTag] : []}
      onPress={() => navigation.navigate('JourneyDetail', { journey })}
    />
  );
}

/** Guidance for the active saved journey. Renders nothing without one. */
export function ActiveJourneyCard(): ReactElement | null {
  const now = useCurrentTime();
  const savedJourneys = useUserData(state => state.savedJourneys);
  const candidateIds = listGuidanceCandidates(savedJourneys, now).map(
    ({ id }) => id,
  );
  const { journeys, dataStates } = useRefreshedJourneys(
    savedJourneys,
    ({ id }) => candidateIds.includes(id),
  );
  const journey = findActiveJourney(journeys, now);
  return (
    journey && (
      <GuidedJourney
        journey={journey}
        dataState={dataStates[journeys.indexOf(journey)]}
        now={now}
      />
    )
  );
}
