import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useCommute } from '../../../data/hooks/useCommute';
import { findActiveJourney } from '../../../domain/guidance/guidance';
import {
  getCommutePlaces,
  type CommutePlaces,
} from '../../../domain/planning/commute';
import { useCurrentTime } from '../../../hooks/useCurrentTime';
import { useUserData } from '../../../store';
import { applyPlaceName } from '../../places';
import { CommuteCardView } from './CommuteCard.view';

function PlannedCommute({
  commutePlaces,
  now,
}: {
  commutePlaces: CommutePlaces;
  now: number;
}): ReactElement {
  const navigation = useNavigation();
  const state = useCommute(commutePlaces);
  const { search } = state;
  const places = [commutePlaces.home, ...commutePlaces.destinations];

  return (
    <CommuteCardView
      state={state}
      now={now}
      onJourneyPress={journey =>
        navigation.navigate('JourneyDetail', { journey })
      }
      onShowAll={() =>
        navigation.navigate('Results', {
          ...search,
          from: applyPlaceName(search.from, places),
          to: applyPlaceName(search.to, places),
        })
      }
    />
  );
}

/** The next journeys between Thuis and Werk or School, unless a saved journey is active. */
export const CommuteCard = memo(function CommuteCard(): ReactElement | null {
  const now = useCurrentTime();
  const commutePlaces = getCommutePlaces(useUserData(state => state.places));
  const hasActiveJourney = useUserData(
    state => findActiveJourney(state.savedJourneys, now) !== null,
  );
  return commutePlaces && !hasActiveJourney ? (
    <PlannedCommute commutePlaces={commutePlaces} now={now} />
  ) : null;
});
