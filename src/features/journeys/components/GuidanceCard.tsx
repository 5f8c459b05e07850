import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { AccessibilityProps } from 'react-native';
import {
  Tag,
  TagList,
  Text,
  TouchableCard,
  type TagProps,
} from '../../../components/ui';
import { getJourneyPhase } from '../../../domain/guidance/guidance';
import { findNextStep } from '../../../domain/guidance/journeySteps';
import { getJourneyArrivalTime } from '../../../domain/journeys/journey';
import { getJourneyProgress } from '../../../domain/guidance/journeyProgress';
import {
  getJourneyStatus,
  isBlockingStatus,
} from '../../../domain/journeys/journeyStatus';
import type { Journey, Place } from '../../../domain/types';
import {
  describeBlockingStatus,
  describeInstruction,
  formatGuidanceTitle,
} from '../../../i18n/describeGuidance';
import { formatEndName, removeTownSuffix } from '../../../i18n/formatJourney';
import { joinCaptionParts, joinSpokenParts } from '../../../i18n/formatText';
import { formatClockTime } from '../../../i18n/formatTime';
import { listInstructionWarnings } from '../../../i18n/listStepWarnings';
import { selectTravelOptions, useUserData } from '../../../store';
import { listDelayTags } from '../journeyTags';
import { CardRow } from './CardRow';
import { Instruction } from './Instruction';
import { LegBar } from './LegBar';

export interface GuidanceCardProps extends AccessibilityProps {
  journey: Journey;
  places: Place[];
  now: number;
  /** Shown after the warnings of the journey itself. */
  extraTags: TagProps[];
  onPress: () => void;
}

/** The next step of a journey that is under way or imminent, or what blocks it. */
export function GuidanceCard({
  journey,
  places,
  now,
  extraTags,
  ...touchableProps
}: GuidanceCardProps): ReactElement | null {
  const { t } = useTranslation();
  const { walkingSpeed } = useUserData(selectTravelOptions);
  const status = getJourneyStatus(journey.legs, now, walkingSpeed);
  const isBlocked = status !== null && isBlockingStatus(status);
  const step = isBlocked ? null : findNextStep(journey, now);
  const text = isBlocked
    ? describeBlockingStatus(status)
    : step && describeInstruction(step, now);
  if (text === null) {
    return null;
  }

  const { legIndex } = getJourneyProgress(journey, now);
  const warnings = step
    ? [
        ...listInstructionWarnings(journey, step, walkingSpeed, now),
        ...listDelayTags(journey.legs.slice(legIndex)),
      ]
    : [];
  const tags = [...warnings, ...extraTags];
  const phase = t(
    getJourneyPhase(journey, now) === 'underWay'
      ? 'guidance.underWay'
      : 'guidance.imminent',
  );
  const destinationParts = [
    removeTownSuffix(formatEndName(journey, 'to', places)),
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
        formatGuidanceTitle(text),
        text.caption,
        ...tags.map(({ label }) => label),
        ...destinationParts,
      ])}
    >
      <CardRow>
        <Tag label={phase} severity="primary" />
        <Text variant="caption" color="captionText">
          {joinCaptionParts(destinationParts)}
        </Text>
      </CardRow>
      <Instruction
        {...text}
        titleColor={isBlocked ? 'danger' : 'text'}
        captionColor="secondaryText"
      />
      <LegBar legs={journey.legs} mutedLegCount={legIndex} />
      <TagList tags={tags} />
      {isBlocked && (
        <Text variant="label" color="primaryText">
          {t('guidance.showAlternatives')}
        </Text>
      )}
    </TouchableCard>
  );
}
