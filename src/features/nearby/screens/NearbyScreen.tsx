import { useNavigation } from '@react-navigation/native';
import { useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LocationMessage } from '../../../components/states';
import type { Action } from '../../../components/ui';
import type { Stop } from '../../../domain/types';
import { useNearbyStops } from '../../../data/hooks/useNearbyStops';
import { useWatchedPosition } from '../hooks/useWatchedPosition';
import { NearbyScreenView } from './NearbyScreen.view';

export function NearbyScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { position, errorKind, isPermissionLimited, retryPositioning } =
    useWatchedPosition();
  const { nearbyStops, loadState } = useNearbyStops(
    errorKind ? null : position,
  );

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
      position={position}
      isPermissionLimited={isPermissionLimited}
      nearbyStops={nearbyStops}
      loadState={loadState}
      searchAction={searchAction}
      onOpenStop={openStop}
    />
  );
}
