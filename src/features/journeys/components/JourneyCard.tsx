import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Icon,
  SkeletonBlock,
  Text,
  Touchable,
  type TagProps,
} from '../../../components/ui';
import {
  calculateJourneyMinutes,
  getJourneyDepartureTime,
  hasVehicle,
} from '../../../domain/journeys/journey';
import {
  getJourneyStatus,
  isBlockingStatus,
  isCancellationStatus,
} from '../../../domain/journeys/journeyStatus';
import type { Journey } from '../../../domain/types';
import { useIsNarrowWindow } from '../../../hooks/useIsNarrowWindow';
import {
  formatJourneyTransfers,
  formatSpokenBoarding,
  formatSpokenLegs,
  formatSpokenPeriod,
} from '../../../i18n/formatJourney';
import { preventLineBreaks, joinSpokenParts } from '../../../i18n/formatText';
import { formatDistantDay, formatDuration } from '../../../i18n/formatTime';
import { selectTravelOptions, useUserData } from '../../../store';
import { createStylesHook, spacing } from '../../../theme';
import { listJourneyTags, listLaterDelayTags } from '../journeyTags';
import { CardRow } from './CardRow';
import { JourneyOutline } from './JourneyOutline';
import { JourneyTimes } from './JourneyTimes';
import { LEG_BAR_HEIGHT } from './LegBar';

/** In a narrower window, "2 overstappen" does not fit beside the times. */
const MIN_WIDTH_FOR_TRANSFER_TEXT = 360;

interface JourneyCardProps {
  journey: Journey;
  now: number;
  /** Shown after the journey's own warnings. */
  extraTags: TagProps[];
  isOffline: boolean;
  /** Greys a journey that is no longer a choice. */
  isDimmed?: boolean;
  onPress: (journey: Journey) => void;
}

/** A full-width row of a list of journeys. */
export function JourneyCard({
  journey,
  now,
  extraTags,
  isOffline,
  isDimmed,
  onPress,
}: JourneyCardProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { walkingSpeed } = useUserData(selectTravelOptions);
  const status = getJourneyStatus(journey.legs, now, walkingSpeed);
  // A later vehicle's platform does not affect the choice; the detail shows it.
  const warning = status?.kind === 'platformChange' ? null : status;
  const tags = [
    ...listJourneyTags(journey, warning),
    // JourneyTimes shows the delay of the last leg.
    ...listLaterDelayTags(journey.legs.slice(0, -1)),
    ...extraTags,
  ];
  const minutes = calculateJourneyMinutes(journey);
  const transfers = formatJourneyTransfers(journey);
  const hasTransferIcon =
    useIsNarrowWindow(MIN_WIDTH_FOR_TRANSFER_TEXT) && hasVehicle(journey);
  const color = isDimmed || isBlockingStatus(status) ? 'captionText' : 'text';

  return (
    <Touchable
      accessibilityLabel={joinSpokenParts([
        formatSpokenPeriod(journey),
        formatDistantDay(getJourneyDepartureTime(journey), now),
        t('time.spokenMinutes', { count: minutes }),
        formatSpokenLegs(journey),
        transfers,
        formatSpokenBoarding(journey),
        ...tags.map(tag => tag.label),
      ])}
      onPress={() => onPress(journey)}
      style={styles.card}
    >
      <CardRow>
        <JourneyTimes
          journey={journey}
          color={color}
          isCancelled={isCancellationStatus(status)}
        />
        <View style={styles.summary}>
          {hasTransferIcon && (
            <Icon icon={ArrowRightLeft} size="sm" color="captionText" />
          )}
          <Text
            variant="caption"
            color="captionText"
            style={styles.summaryText}
          >
            {hasTransferIcon ? `${journey.transfers}x` : transfers}
            {' · '}
            <Text weight="bold" color={color}>
              {preventLineBreaks(formatDuration(minutes))}
            </Text>
          </Text>
        </View>
      </CardRow>
      <JourneyOutline
        journey={journey}
        tags={tags}
        isOffline={isOffline}
        isDimmed={isDimmed}
      />
    </Touchable>
  );
}

/** The shape of a JourneyCard, for use inside a Skeleton. */
export function JourneyCardSkeleton(): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.card, styles.skeleton]}>
      <CardRow>
        <SkeletonBlock width="38%" height={20} />
        <SkeletonBlock width="30%" height={14} />
      </CardRow>
      <SkeletonBlock width="100%" height={LEG_BAR_HEIGHT} />
      <SkeletonBlock width="65%" height={12} />
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  card: {
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: spacing.sm + 2,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.cardBackground,
  },
  summaryText: { flexShrink: 1 },
  summary: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
  skeleton: {
    gap: spacing.sm,
    paddingTop: spacing.md,
    paddingBottom: spacing.md,
  },
}));
