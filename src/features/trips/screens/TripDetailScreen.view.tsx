import ChevronRight from 'lucide-react-native/icons/chevron-right';
import MapIcon from 'lucide-react-native/icons/map';
import Share from 'lucide-react-native/icons/share';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { DataAgeBanner } from '../../../components/states';
import { useIsMapAvailable } from '../../../components/transit';
import { Button, IconButton, ScreenHeader } from '../../../components/ui';
import {
  createTripDeparture,
  findSelectedStop,
} from '../../../domain/trips/trip';
import type {
  SelectedTripStop,
  Trip,
  TripContinuation,
} from '../../../domain/types';
import { useBottomInset } from '../../../hooks/useBottomInset';
import { hasData, type LoadState } from '../../../data/hooks/useLoadState';
import { capitalizeFirstLetter } from '../../../domain/search/text';
import {
  joinCaptionParts,
  lowercaseFirstLetter,
} from '../../../i18n/formatText';
import { formatClockTime } from '../../../i18n/formatTime';
import {
  formatLineDestination,
  formatLineHeading,
} from '../../../i18n/formatTransit';
import { i18n } from '../../../i18n/i18n';
import { createStylesHook, spacing } from '../../../theme';
import { TripAlerts } from '../components/TripAlerts';
import { TripStopList } from '../components/TripStopList';
import {
  TripStopSheet,
  type TripStopActions,
} from '../components/TripStopSheet';
import { createTripStopModels, type OpenTripStop } from '../tripStopModel';

interface TripDetailScreenViewProps {
  trip: Trip;
  selection: SelectedTripStop;
  openStop: OpenTripStop | null;
  now: number;
  loadState: LoadState;
  stopActions: TripStopActions;
  onStopPress: (stopIndex: number) => void;
  onContinuationPress: (continuation: TripContinuation) => void;
  onMapPress: () => void;
  /** Null when no part of the trip can be ridden. */
  onSharePress: (() => void) | null;
}

/** Names the destination from the traveller's stop, or for an arrival the origin. */
function formatTitle(trip: Trip, selection: SelectedTripStop): string {
  const stop = findSelectedStop(trip, selection) ?? trip.stops[0];
  const { destination } = createTripDeparture(trip, stop, selection.direction);
  return formatLineHeading(trip, destination, selection.direction);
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

export function TripDetailScreenView({
  trip,
  selection,
  openStop,
  now,
  loadState,
  stopActions,
  onStopPress,
  onContinuationPress,
  onMapPress,
  onSharePress,
}: TripDetailScreenViewProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const paddingBottom = useBottomInset();
  const [sheetHeight, setSheetHeight] = useState(0);
  const stops = createTripStopModels(trip, selection, now, openStop);
  const { continuation } = trip;
  const hasMapButton =
    useIsMapAvailable() &&
    trip.mode !== 'train' &&
    !trip.cancelled &&
    !openStop;

  return (
    <View style={styles.screen}>
      <ScreenHeader
        title={formatTitle(trip, selection)}
        subtitle={formatSubtitle(trip, loadState)}
        rightButtonCount={1}
        rightButton={
          onSharePress ? (
            <IconButton
              icon={Share}
              accessibilityLabel={t('trips.share')}
              onPress={onSharePress}
            />
          ) : undefined
        }
      />
      <TripAlerts trip={trip} />
      <TripStopList
        stops={stops}
        sheetHeight={openStop ? sheetHeight : 0}
        onStopPress={onStopPress}
      >
        {continuation && !trip.stops.at(-1)?.cancelled && (
          <Button
            variant="secondary"
            trailingIcon={ChevronRight}
            label={t('trips.continuation', {
              trip: formatLineDestination(
                continuation,
                continuation.destination,
              ),
            })}
            onPress={() => onContinuationPress(continuation)}
            style={styles.button}
          />
        )}
      </TripStopList>
      <DataAgeBanner
        loadState={loadState}
        position={hasMapButton ? 'inline' : 'bottom'}
      />
      {hasMapButton && (
        <View style={[styles.footer, { paddingBottom }]}>
          <Button
            icon={MapIcon}
            label={t('trips.followOnMap')}
            onPress={onMapPress}
            style={styles.button}
          />
        </View>
      )}
      {openStop && (
        <TripStopSheet
          {...stopActions}
          stop={trip.stops[openStop.index]}
          row={stops[openStop.index]}
          section={openStop.section}
          onHeightChange={setSheetHeight}
        />
      )}
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  screen: { flex: 1, backgroundColor: colors.cardBackground },
  footer: { borderTopWidth: 1, borderTopColor: colors.divider },
  button: { marginHorizontal: spacing.lg, marginVertical: spacing.md },
}));
