import MapIcon from 'lucide-react-native/icons/map';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ProviderContent } from '../../../components/states';
import { TimelineRow } from '../../../components/transit';
import {
  Button,
  ScreenHeader,
  Skeleton,
  SkeletonBlock,
} from '../../../components/ui';
import type { Trip } from '../../../domain/types';
import { useBottomInset } from '../../../hooks/useBottomInset';
import { hasData, type LoadState } from '../../../data/hooks/useLoadState';
import { capitalizeFirstLetter } from '../../../domain/search/text';
import {
  joinCaptionParts,
  lowercaseFirstLetter,
} from '../../../i18n/formatText';
import { formatClockTime } from '../../../i18n/formatTime';
import { formatLineDestination } from '../../../i18n/formatTransit';
import { i18n } from '../../../i18n/i18n';
import { spacing, useTheme } from '../../../theme';
import { TripAlerts } from '../components/TripAlerts';
import { TripStopList } from '../components/TripStopList';
import type { TripStopModel } from '../tripStopModel';
import { useStyles } from './TripDetailScreen.styles';

interface TripDetailScreenViewProps {
  trip: Trip | undefined;
  stops: TripStopModel[];
  loadState: LoadState;
  onStopPress: (stopIndex: number) => void;
  onMapPress: () => void;
}

function formatSubtitle(trip: Trip, loadState: LoadState): string {
  const source =
    trip.realtime && hasData(loadState)
      ? i18n.t('time.updatedAt', { time: formatClockTime(loadState.updatedAt) })
      : i18n.t('transit.scheduleOnly');
  return capitalizeFirstLetter(
    joinCaptionParts([trip.operator, lowercaseFirstLetter(source)]),
  );
}

function TripSkeleton(): ReactElement {
  const stroke = { color: useTheme().colors.border };
  return (
    <Skeleton repeatCount={14}>
      <TimelineRow
        time={<SkeletonBlock width={44} height={20} />}
        node={stroke}
        strokeAbove={stroke}
        strokeBelow={stroke}
        verticalPadding={spacing.lg}
      >
        <SkeletonBlock width="60%" height={20} />
      </TimelineRow>
    </Skeleton>
  );
}

export function TripDetailScreenView({
  trip,
  stops,
  loadState,
  onStopPress,
  onMapPress,
}: TripDetailScreenViewProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const paddingBottom = useBottomInset();

  return (
    <View style={[styles.screen, { paddingBottom }]}>
      <ScreenHeader
        title={
          trip
            ? formatLineDestination(trip, trip.destination)
            : t('trips.title')
        }
        subtitle={trip && formatSubtitle(trip, loadState)}
      />
      <ProviderContent loadState={loadState} skeleton={<TripSkeleton />}>
        {trip && <TripAlerts trip={trip} />}
        <TripStopList stops={stops} onStopPress={onStopPress} />
        {trip && trip.mode !== 'train' && !trip.cancelled && (
          <Button
            icon={MapIcon}
            label={t('trips.followOnMap')}
            onPress={onMapPress}
            style={styles.mapButton}
          />
        )}
      </ProviderContent>
    </View>
  );
}
