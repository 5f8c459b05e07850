import { useNavigation } from '@react-navigation/native';
import { useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LocationMessage } from '../../../components/states';
import type { Action } from '../../../components/ui';
import type { Stop } from '../../../domain/types';
import { useNearbyStops } from '../../../data/hooks/useNearbyStops';
import {
  assignDirections,
  listOwnLines,
} from '../../../domain/nearby/nearbyDirections';
import { useCurrentTime } from '../../../hooks/useCurrentTime';
import { useUserData } from '../../../store';
import { useWatchedPosition } from '../hooks/useWatchedPosition';
import { NearbyScreenView } from './NearbyScreen.view';

export function NearbyScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useCurrentTime();
  const favourites = useUserData(state => state.favourites);
  const savedJourneys = useUserData(state => state.savedJourneys);
  const { errorKind, retryPositioning, ...positionProps } =
    useWatchedPosition();
  const { position } = positionProps;
  const { nearbyStops, boards, loadState } = useNearbyStops(
    errorKind ? null : position,
  );
  const entries = assignDirections(
    boards,
    position ? listOwnLines(favourites, savedJourneys, position) : [],
  ).map((directions, index) => ({ ...boards[index], ...directions }));

  const openStop = useCallback(
    (stop: Stop) => navigation.navigate('StopBoard', { stop }),
    [navigation],
  );

  const searchAction: Action = {
    label: t('nearby.searchStop'),
    onPress: () =>
      navigation.navigate('Tabs', {
        screen: 'DeparturesTab',
        params: { screen: 'Departures', pop: true },
      }),
  };

  if (errorKind !== null) {
    return (
      <LocationMessage
        errorKind={errorKind}
        onRetry={retryPositioning}
        secondaryAction={searchAction}
      />
    );
  }
  return (
    <NearbyScreenView
      {...positionProps}
      nearbyStops={nearbyStops}
      entries={entries}
      now={now}
      loadState={loadState}
      searchAction={searchAction}
      onOpenStop={openStop}
    />
  );
}
