import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { TagList, Text } from '../../../components/ui';
import { countRemainingStops } from '../../../domain/guidance/guidance';
import type { JourneyStep } from '../../../domain/guidance/journeySteps';
import { calculateLegMinutes } from '../../../domain/journeys/leg';
import { calculateMinutesBetween } from '../../../domain/time/time';
import type { Journey, WalkingSpeed } from '../../../domain/types';
import {
  describeInstruction,
  formatGuidanceTitle,
} from '../../../i18n/describeGuidance';
import { joinSpokenParts } from '../../../i18n/formatText';
import {
  formatSpokenCountdown,
  getCountdownMinutes,
} from '../../../i18n/formatTime';
import { listInstructionWarnings } from '../../../i18n/listStepWarnings';
import { createStylesHook, radii, spacing } from '../../../theme';
import { Instruction } from '../../journeys';

interface InstructionBannerProps {
  journey: Journey;
  step: JourneyStep;
  walkingSpeed: WalkingSpeed;
  now: number;
}

/** Returns the covered part of the leg that `step` ends, from 0 to 100. */
function calculateProgressPercentage(
  { leg, time }: JourneyStep,
  now: number,
): number {
  const fraction =
    calculateMinutesBetween(now, time) / Math.max(1, calculateLegMinutes(leg));
  return 100 - 100 * Math.min(1, fraction);
}

/** What the traveller does next. */
export function InstructionBanner({
  journey,
  step,
  walkingSpeed,
  now,
}: InstructionBannerProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const instruction = describeInstruction(step, now);
  const warnings = listInstructionWarnings(journey, step, walkingSpeed, now);
  // Every other title has the minutes in it.
  const isCountingStops =
    step.kind === 'alight' && countRemainingStops(step.leg, now) > 1;
  const minutes = isCountingStops ? getCountdownMinutes(step.time, now) : null;

  return (
    <View
      accessible
      accessibilityRole="header"
      accessibilityLabel={joinSpokenParts([
        formatGuidanceTitle(instruction),
        instruction.caption,
        minutes !== null && formatSpokenCountdown(step.time, now),
        ...warnings.map(({ label }) => label),
      ])}
      style={styles.banner}
    >
      <Instruction
        {...instruction}
        titleColor="onPrimary"
        captionColor="onPrimary"
      >
        {minutes !== null && (
          <Text variant="title" color="onPrimary" isTabular>
            {minutes}
            <Text
              variant="label"
              color="onPrimary"
            >{` ${t('time.minuteUnit')}`}</Text>
          </Text>
        )}
      </Instruction>
      {(step.kind === 'alight' || step.kind === 'arrive') && (
        <View style={styles.progressBar}>
          <View style={[StyleSheet.absoluteFill, styles.fill, styles.track]} />
          <View
            style={[
              styles.fill,
              { width: `${calculateProgressPercentage(step, now)}%` },
            ]}
          />
        </View>
      )}
      <TagList tags={warnings} />
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  banner: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md + 2,
    borderRadius: radii.card,
    backgroundColor: colors.primary,
  },
  progressBar: { height: 5 },
  fill: {
    height: '100%',
    borderRadius: radii.pill,
    backgroundColor: colors.onPrimary,
  },
  track: { opacity: 0.3 },
}));
