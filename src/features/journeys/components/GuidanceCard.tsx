import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type AccessibilityProps } from 'react-native';
import {
  Tag,
  Text,
  TouchableCard,
  type TagProps,
} from '../../../components/ui';
import { getJourneyPhase } from '../../../domain/journeys/guidance';
import { getJourneyArrivalTime } from '../../../domain/journeys/journey';
import {
  getJourneyStatus,
  isBlockingStatus,
} from '../../../domain/journeys/journeyStatus';
import { findNextStep } from '../../../domain/journeys/journeySteps';
import type { Journey, Place } from '../../../domain/types';
import { joinCaptionParts, joinSpokenParts } from '../../../i18n/formatText';
import { formatClockTime } from '../../../i18n/formatTime';
import {
  describeBlockingStatus,
  describeInstruction,
} from '../../../i18n/describeGuidance';
import { formatEndName } from '../../../i18n/formatJourney';
import { createStatusTag } from '../../../i18n/formatJourneyStatus';
import { CardRow } from './CardRow';
import { LegBar } from './LegBar';

export interface GuidanceCardProps extends AccessibilityProps {
  journey: Journey;
  places: Place[];
  now: number;
  /** Shown when the journey has no status of its own. */
  fallbackTag: TagProps | null;
  onPress: () => void;
}

/** The next step of a journey that is under way or imminent. */
export function GuidanceCard({
  journey,
  places,
  now,
  fallbackTag,
  ...touchableProps
}: GuidanceCardProps): ReactElement | null {
  const { t } = useTranslation();
  const step = findNextStep(journey, now);
  if (step === null) {
    return null;
  }

  const status = getJourneyStatus(journey.legs, now);
  const isBlocked = status !== null && isBlockingStatus(status);
  const { title, caption } = isBlocked
    ? describeBlockingStatus(status)
    : describeInstruction(step, now);
  const isStatusInTitle =
    status?.kind === 'platformChange' && status.leg === step.leg;
  const statusTag = status && !isStatusInTitle ? createStatusTag(status) : null;
  const tag = isBlocked ? null : (statusTag ?? fallbackTag);
  const phase =
    getJourneyPhase(journey, now) === 'underWay'
      ? t('guidance.underWay')
      : t('guidance.imminent');
  const destinationParts = [
    formatEndName(journey, 'to', places),
    !isBlocked &&
      t('guidance.arrival', {
        time: formatClockTime(getJourneyArrivalTime(journey)),
      }),
  ];

  return (
    <TouchableCard
      {...touchableProps}
      isHighlighted
      accessibilityLabel={joinSpokenParts([
        phase,
        title,
        caption,
        tag?.label,
        ...destinationParts,
      ])}
    >
      <CardRow>
        <Tag label={phase} severity="primary" />
        <Text variant="caption" color="captionText">
          {joinCaptionParts(destinationParts)}
        </Text>
      </CardRow>
      <View>
        <Text variant="headline" color={isBlocked ? 'danger' : 'text'}>
          {title}
        </Text>
        <Text variant="caption" color="captionText">
          {caption}
        </Text>
      </View>
      <LegBar legs={journey.legs} />
      {isBlocked && (
        <Text variant="label" color="primaryText">
          {t('guidance.showAlternatives')}
        </Text>
      )}
      {tag && (
        <CardRow>
          <Tag {...tag} />
        </CardRow>
      )}
    </TouchableCard>
  );
}
