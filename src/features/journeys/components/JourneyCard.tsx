import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Card,
  SkeletonBlock,
  Tag,
  Text,
  TouchableCard,
} from '../../../components/ui';
import {
  calculateJourneyMinutes,
  getJourneyDepartureTime,
} from '../../../domain/journeys/journey';
import { hasFirstVehicleDeparted } from '../../../domain/journeys/journeyList';
import {
  getJourneyStatus,
  isBlockingStatus,
  isCancellationStatus,
} from '../../../domain/journeys/journeyStatus';
import type { Journey, Leg } from '../../../domain/types';
import { joinCaptionParts, joinSpokenParts } from '../../../i18n/formatText';
import {
  formatDistantDay,
  formatDuration,
  getCountdownMinutes,
} from '../../../i18n/formatTime';
import { i18n } from '../../../i18n/i18n';
import { spacing } from '../../../theme';
import {
  formatJourneyTransfers,
  formatSpokenLines,
  formatSpokenPeriod,
  formatTimeUntil,
} from '../../../i18n/formatJourney';
import { createStatusTag } from '../../../i18n/formatJourneyStatus';
import { CardRow } from './CardRow';
import { JourneyTimes } from './JourneyTimes';
import { LegBar } from './LegBar';

interface JourneyCardProps {
  journey: Journey;
  /** The legs before `journey`; the status then covers the transfer onto it. */
  precedingLegs?: Leg[];
  now: number;
  isNext: boolean;
  isFastest: boolean;
  onPress: (journey: Journey) => void;
}

function formatDepartureNote(
  journey: Journey,
  now: number,
  isNext: boolean,
): string | null {
  const time = getJourneyDepartureTime(journey);
  if (isNext && getCountdownMinutes(time, now) !== null) {
    return i18n.t('journeys.results.departsIn', {
      countdown: formatTimeUntil(time, now),
    });
  }
  const day = formatDistantDay(time, now);
  return day === null && hasFirstVehicleDeparted(journey, now)
    ? i18n.t('journeys.results.departed')
    : day;
}

export const JourneyCard = memo(function JourneyCard({
  journey,
  precedingLegs = [],
  now,
  isNext,
  isFastest,
  onPress,
}: JourneyCardProps): ReactElement {
  const { t } = useTranslation();
  const status = getJourneyStatus([...precedingLegs, ...journey.legs], now);
  const statusTag = status && createStatusTag(status);
  const fastestLabel = isFastest && t('journeys.results.fastest');
  const minutes = calculateJourneyMinutes(journey);
  const captionParts = [
    formatJourneyTransfers(journey),
    formatDepartureNote(journey, now, isNext),
  ];

  return (
    <TouchableCard
      accessibilityLabel={joinSpokenParts([
        formatSpokenPeriod(journey),
        t('time.spokenMinutes', { count: minutes }),
        formatSpokenLines(journey),
        ...captionParts,
        statusTag?.label,
        fastestLabel,
      ])}
      onPress={() => onPress(journey)}
      style={styles.card}
    >
      <CardRow>
        <JourneyTimes
          journey={journey}
          isCancelled={isCancellationStatus(status)}
        />
        <Text
          weight="semiBold"
          color={isBlockingStatus(status) ? 'captionText' : 'text'}
        >
          {formatDuration(minutes)}
        </Text>
      </CardRow>
      <LegBar legs={journey.legs} />
      <CardRow>
        <Text variant="caption" color="captionText" style={styles.caption}>
          {joinCaptionParts(captionParts)}
        </Text>
        <CardRow>
          {statusTag && <Tag {...statusTag} />}
          {fastestLabel && <Tag label={fastestLabel} severity="primary" />}
        </CardRow>
      </CardRow>
    </TouchableCard>
  );
});

/** The shape of a JourneyCard, for use inside a Skeleton. */
export function JourneyCardSkeleton(): ReactElement {
  return (
    <Card style={[styles.card, styles.skeleton]}>
      <CardRow>
        <SkeletonBlock width={132} height={22} />
        <SkeletonBlock width={60} height={16} />
      </CardRow>
      <SkeletonBlock width="100%" height={26} />
      <SkeletonBlock width="45%" height={12} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginVertical: spacing.xs + 1 },
  // Equals the height of a tag, so that a card keeps its height when its tag changes.
  caption: { paddingVertical: 1 },
  skeleton: { gap: spacing.md, padding: spacing.lg },
});
