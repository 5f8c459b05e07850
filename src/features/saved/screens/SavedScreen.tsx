import { useNavigation } from '@react-navigation/native';
import { useCallback, type ReactElement } from 'react';
import { createRowAgeTag } from '../../../components/states';
import { useRefreshedJourneys } from '../../../data/hooks/useRefreshedJourneys';
import { groupSavedJourneys } from '../../../domain/guidance/savedJourneys';
import type { Journey } from '../../../domain/types';
import { useCurrentTime } from '../../../hooks/useCurrentTime';
import { useUserData } from '../../../store';
import { createDisruptionTag, useJourneyDisruptions } from '../../disruptions';
import { useRemoveJourneys } from '../../journeys';
import { SavedScreenView } from './SavedScreen.view';

export function SavedScreen(): ReactElement {
  const navigation = useNavigation();
  const now = useCurrentTime();
  const places = useUserData(state => state.places);
  const savedJourneys = useUserData(state => state.savedJourneys);
  const { journeys, dataStates, loadState } =
    useRefreshedJourneys(savedJourneys);
  const disruptions = useJourneyDisruptions(journeys);
  const removeJourneys = useRemoveJourneys();

  const extraTags = new Map(
    journeys.flatMap(({ id }, index) => {
      const tags = [
        createDisruptionTag(disruptions[index]),
        createRowAgeTag(dataStates[index], loadState.status, now),
      ].filter(tag => tag !== null);
      return tags.length > 0 ? [[id, tags]] : [];
    }),
  );

  const openJourney = useCallback(
    (journey: Journey) => navigation.navigate('JourneyDetail', { journey }),
    [navigation],
  );

  return (
    <SavedScreenView
      groups={groupSavedJourneys(journeys, now)}
      extraTags={extraTags}
      places={places}
      loadState={loadState}
      now={now}
      onOpen={openJourney}
      onRemove={removeJourneys}
      onPlan={() => navigation.navigate('Tabs', { screen: 'PlanTab' })}
    />
  );
}
