import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  isJourneyActive,
  isJourneyExpired,
} from '../../../domain/journeys/guidance';
import {
  isBlockingStatus,
  type JourneyStatus,
} from '../../../domain/journeys/journeyStatus';
import { findNextStep } from '../../../domain/journeys/journeySteps';
import type { Journey } from '../../../domain/types';
import {
  describeBlockingStatus,
  describeInstruction,
} from '../../../i18n/describeGuidance';
import { JourneyBanner } from './JourneyBanner';

interface JourneyGuidanceProps {
  journey: Journey;
  status: JourneyStatus | null;
  isSaved: boolean;
  now: number;
  onOpenAlternatives: () => void;
}

/** Offers recovery for a blocked journey; otherwise shows a saved journey's next step. */
export function JourneyGuidance({
  journey,
  status,
  isSaved,
  now,
  onOpenAlternatives,
}: JourneyGuidanceProps): ReactElement | null {
  const { t } = useTranslation();

  if (status && isBlockingStatus(status)) {
    const action = {
      label: t('journeyDetail.alternatives.open'),
      onPress: onOpenAlternatives,
    };
    return (
      <JourneyBanner
        {...describeBlockingStatus(status)}
        severity="danger"
        action={isJourneyExpired(journey, now) ? undefined : action}
      />
    );
  }

  const step = findNextStep(journey, now);
  return step && isSaved && isJourneyActive(journey, now) ? (
    <JourneyBanner {...describeInstruction(step, now)} severity="primary" />
  ) : null;
}
