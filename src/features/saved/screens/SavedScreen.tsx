import { useNavigation } from '@react-navigation/native';
import { useCallback, type ReactElement } from 'react';
import { useRefreshedJourneys } from '../../../data/hooks/useRefreshedJourneys';
import { groupSavedJourneys } from '../../../domain/journeys/savedJourneys';
import type { Journey } from '../../../domain/types';
import { useCurrentTime } from '../../../hooks/useCurrentTime';
import { useUserData } from '../../../store';
import { useRemoveJourneys } from '../../journeys';
import { SavedScreenView } from './SavedScreen.view';

export function SavedScreen(): ReactElement {
  const navigation = useNavigation();
  const now = useCurrentTime();
  const places = useUserData(state => state.places);
  const savedJourneys = useUserData(state => state.savedJourneys);
  const { journeys, loadState } = useRefreshedJourneys(savedJourneys);
  const removeJourneys = useRemoveJourneys();

  const openJourney = useCallback(
    (journey: Journey) => navigation.navigate('JourneyDetail', { journey }),
    [navigation],
  );

  return (
    <SavedScreenView
      groups={groupSavedJourneys(journeys, now)}
      places={places}
      loadState={loadState}
      now={now}
      onOpen={openJourney}
      onRemove={removeJourneys}
      onPlan={() => navigation.navigate('Tabs', { screen: 'PlanTab' })}
    />
  );
}
