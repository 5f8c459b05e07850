import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { DataAgeBanner } from '../../../components/states';
import type { LoadState } from '../../../data/hooks/useLoadState';
import {
  getJourneyPhase,
  isJourneyActive,
} from '../../../domain/guidance/guidance';
import { getJourneyProgress } from '../../../domain/guidance/journeyProgress';
import {
  findNextStep,
  isStepReachable,
} from '../../../domain/guidance/journeySteps';
import {
  getJourneyStatus,
  isBlockingStatus,
  isCancellationStatus,
} from '../../../domain/journeys/journeyStatus';
import type { Journey, WalkingSpeed } from '../../../domain/types';
import { spacing } from '../../../theme';
import { JourneyDisruptions } from '../../disruptions';
import { UpdateTime } from '../../journeys';
import { BlockedBanner } from '../components/BlockedBanner';
import { InstructionBanner } from '../components/InstructionBanner';
import {
  JourneyActions,
  type JourneyActionHandlers,
} from '../components/JourneyActions';
import { JourneyMap } from '../components/JourneyMap';
import { JourneyMapLayout } from '../components/JourneyMapLayout';
import { JourneySummary } from '../components/JourneySummary';
import {
  JourneyTimeline,
  type TimelineHandlers,
} from '../components/timeline/JourneyTimeline';
import { useMapFraming } from '../hooks/useMapFraming';

const SHEET_FRACTIONS = { overview: 0.7, underWay: 0.58 };

interface JourneyDetailScreenViewProps
  extends TimelineHandlers, JourneyActionHandlers {
  journey: Journey;
  pendingFallbackIndexes: number[];
  isSaved: boolean;
  walkingSpeed: WalkingSpeed;
  loadState: LoadState;
  now: number;
  onBack: () => void;
  onSave: () => void;
  onShare: () => void;
  onOpenAlternatives: () => void;
  onConfirmTransfer: (legIndex: number) => void;
}

export function JourneyDetailScreenView({
  journey,
  pendingFallbackIndexes,
  isSaved,
  walkingSpeed,
  loadState,
  now,
  onBack,
  onSave,
  onShare,
  onOpenAlternatives,
  onConfirmTransfer,
  ...handlers
}: JourneyDetailScreenViewProps): ReactElement {
  const isActive = isJourneyActive(journey, now);
  const isGuided = isSaved && isActive;
  const isUnderWay = isSaved && getJourneyPhase(journey, now) === 'underWay';
  const progress = useMemo(
    () => (isUnderWay ? getJourneyProgress(journey, now) : null),
    [isUnderWay, journey, now],
  );
  const framing = useMapFraming(journey, progress);
  const status = getJourneyStatus(journey.legs, now, walkingSpeed);
  const isBlocked = status !== null && isBlockingStatus(status);
  const step = findNextStep(journey, now);

  // Under way, the steps before a blocked leg still have to be taken.
  const instruction = step &&
    (isBlocked ? isUnderWay : isGuided) &&
    isStepReachable(journey, step) && (
      <InstructionBanner
        journey={journey}
        step={step}
        walkingSpeed={walkingSpeed}
        now={now}
      />
    );
  const warning = isBlocked && (
    <BlockedBanner
      journey={journey}
      status={status}
      now={now}
      onOpenAlternatives={onOpenAlternatives}
      onConfirmTransfer={onConfirmTransfer}
    />
  );
  const headerBanner = instruction || (isGuided && warning);
  const summary = (
    <JourneySummary
      journey={journey}
      now={now}
      isCancelled={isCancellationStatus(status)}
      isSaved={isSaved}
      onSave={onSave}
    />
  );

  return (
    <JourneyMapLayout
      renderMap={padding => (
        <JourneyMap
          padding={padding}
          legs={journey.legs}
          framing={framing}
          passedLegCount={progress?.legIndex ?? 0}
          hasDevicePosition={isActive}
        />
      )}
      header={
        headerBanner ? (
          <View style={styles.header}>{headerBanner}</View>
        ) : (
          summary
        )
      }
      bottomBanner={<DataAgeBanner loadState={loadState} />}
      sheetFraction={
        SHEET_FRACTIONS[isUnderWay && !isBlocked ? 'underWay' : 'overview']
      }
      onBack={onBack}
      onShare={onShare}
    >
      {headerBanner && !isUnderWay && (
        <View style={styles.summary}>{summary}</View>
      )}
      <View style={styles.alerts}>
        {warning !== headerBanner && warning}
        <JourneyDisruptions journey={journey} />
      </View>
      <JourneyTimeline
        {...handlers}
        journey={journey}
        pendingFallbackIndexes={pendingFallbackIndexes}
        progress={progress}
        walkingSpeed={walkingSpeed}
        now={now}
        selectedLegIndex={framing.focus?.startIndex}
        onSelectLeg={framing.selectTarget}
      />
      <View style={styles.footer}>
        <JourneyActions
          {...handlers}
          isSaved={isSaved}
          isGuided={isGuided}
          isBlocked={isBlocked}
        />
        <UpdateTime dataState={loadState} now={now} />
      </View>
    </JourneyMapLayout>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  summary: { paddingTop: spacing.xs },
  alerts: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.lg,
  },
});
