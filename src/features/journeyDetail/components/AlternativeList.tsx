import ChevronDown from 'lucide-react-native/icons/chevron-down';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Hourglass from 'lucide-react-native/icons/hourglass';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapPin from 'lucide-react-native/icons/map-pin';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { retryLoad } from '../../../components/states';
import { MODE_ICONS } from '../../../components/transit';
import { Button, Callout, List, type TagProps } from '../../../components/ui';
import type { AlternativesState } from '../../../data/hooks/useAlternatives';
import type { LoadState } from '../../../data/hooks/useLoadState';
import {
  getJourneyArrivalTime,
  getJourneyDepartureTime,
} from '../../../domain/journeys/journey';
import { getLegArrivalTime, isTransitLeg } from '../../../domain/journeys/leg';
import type { RecoveryPoint } from '../../../domain/recovery/recoveryPoints';
import { capitalizeFirstLetter } from '../../../domain/search/text';
import type { Journey } from '../../../domain/types';
import { useBottomInset } from '../../../hooks/useBottomInset';
import { formatClockTime, formatDistantDay } from '../../../i18n/formatTime';
import { i18n } from '../../../i18n/i18n';
import { spacing } from '../../../theme';
import {
  JourneyCard,
  JourneyListHeading,
  UpdateTime,
  type JourneyListHeadingProps,
} from '../../journeys';

interface AlternativeListProps extends AlternativesState {
  loadState: LoadState;
  now: number;
  onSelect: (point: RecoveryPoint, alternative: Journey) => void;
}

interface ListItem {
  point: RecoveryPoint;
  /** Null for the heading of `point`. */
  journey: Journey | null;
}

function describePoint(
  { retainedLegs, location }: RecoveryPoint,
  now: number,
): JourneyListHeadingProps {
  if (location.type === 'gps') {
    return {
      icon: LocateFixed,
      title: i18n.t('journeyDetail.alternatives.fromDevice'),
    };
  }
  const leg = retainedLegs.at(-1);
  const name = location.label;
  return leg && isTransitLeg(leg) && getLegArrivalTime(leg) >= now
    ? {
        icon: MODE_ICONS[leg.mode],
        title: i18n.t('journeyDetail.alternatives.alightAt', { name }),
        detail: formatClockTime(getLegArrivalTime(leg)),
      }
    : {
        icon: MapPin,
        title: i18n.t('journeyDetail.alternatives.fromPoint', { name }),
      };
}

/** The wait counts for a traveller who is under way, so the earliest arrival is the fastest. */
function findFastestAlternative(journeys: Journey[]): Journey | undefined {
  const arrivalTimes = journeys.map(getJourneyArrivalTime);
  return journeys.length > 1
    ? journeys[arrivalTimes.lastIndexOf(Math.min(...arrivalTimes))]
    : undefined;
}

function listTags(
  journey: Journey,
  isFastest: boolean,
  now: number,
): TagProps[] {
  const day = formatDistantDay(getJourneyDepartureTime(journey), now);
  const tags: (TagProps | false)[] = [
    day !== null && { label: capitalizeFirstLetter(day), severity: 'warning' },
    isFastest && {
      label: i18n.t('journeys.results.fastest'),
      severity: 'primary',
    },
  ];
  return tags.filter(tag => tag !== false);
}

export function AlternativeList({
  groups,
  loadState,
  completeness,
  loadLater,
  now,
  onSelect,
}: AlternativeListProps): ReactElement {
  const { t } = useTranslation();
  const paddingBottom = useBottomInset() + spacing.lg;
  const fastestJourney = findFastestAlternative(
    groups.flatMap(({ alternatives }) => alternatives),
  );
  const items = groups
    .filter(({ alternatives }) => alternatives.length > 0)
    .flatMap(({ point, alternatives }) =>
      [null, ...alternatives].map(journey => ({ point, journey })),
    );

  function renderItem({ point, journey }: ListItem): ReactElement {
    return journey === null ? (
      <JourneyListHeading {...describePoint(point, now)} />
    ) : (
      <JourneyCard
        journey={journey}
        now={now}
        isOffline={loadState.status !== 'fresh'}
        extraTags={listTags(journey, journey === fastestJourney, now)}
        onPress={() => onSelect(point, journey)}
      />
    );
  }

  return (
    <List
      data={items}
      keyExtractor={({ point, journey }) =>
        `${point.location.lat}-${journey?.id}`
      }
      getItemType={({ journey }) => (journey ? 'journey' : 'heading')}
      renderItem={({ item }) => renderItem(item)}
      // The alternatives of a nearer stop can arrive last, and belong at the top.
      maintainVisibleContentPosition={{ disabled: true }}
      ListFooterComponent={
        <View style={[styles.footer, { paddingBottom }]}>
          {completeness === 'error' && (
            <Callout
              icon={CircleAlert}
              severity="warning"
              text={t('journeyDetail.alternatives.incomplete')}
              detail={t('common.retry')}
              trailingIcon={loadState.isRefreshing ? Hourglass : RefreshCw}
              aria-busy={loadState.isRefreshing}
              onPress={() => retryLoad(loadState)}
            />
          )}
          {(loadLater || completeness === 'loading') && (
            <Button
              variant="text"
              icon={ChevronDown}
              label={t('journeys.results.later')}
              isLoading={completeness === 'loading'}
              onPress={() => loadLater?.()}
            />
          )}
          <UpdateTime dataState={loadState} now={now} />
        </View>
      }
      refreshing={loadState.isRefreshing}
      onRefresh={() => retryLoad(loadState)}
    />
  );
}

const styles = StyleSheet.create({
  footer: {
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
  },
});
