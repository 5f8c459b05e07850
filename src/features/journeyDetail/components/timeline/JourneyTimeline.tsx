import { Fragment, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import type { JourneyProgress } from '../../../../domain/guidance/journeyProgress';
import { isLegContinued } from '../../../../domain/journeys/journeyStatus';
import {
  getLegArrivalTime,
  getLegDepartureTime,
  isStreetLeg,
  isTransitLeg,
} from '../../../../domain/journeys/leg';
import { getTransfer } from '../../../../domain/journeys/transfers';
import { getAvailableFallbacks } from '../../../../domain/recovery/fallbacks';
import { formatIsoTime } from '../../../../domain/time/time';
import type {
  Fallback,
  Journey,
  StreetLeg,
  TransitLeg,
  WalkingSpeed,
} from '../../../../domain/types';
import { useTheme } from '../../../../theme';
import { getStepFocus } from '../../journeyMapModel';
import { ConnectionRow } from './ConnectionRow';
import { FallbackRow, PendingFallbackRow } from './FallbackRow';
import { getLegStroke, getWalkStroke } from './getLegStroke';
import { ProgressRow } from './ProgressRow';
import { StopRow } from './StopRow';
import { TransitLegRows } from './TransitLegRows';

export interface TimelineHandlers {
  onOpenLeg: (leg: TransitLeg) => void;
  onOpenDirections: (leg: StreetLeg) => void;
  onTakeFallback: (legIndex: number, fallback: Fallback) => void;
}

interface JourneyTimelineProps extends TimelineHandlers {
  journey: Journey;
  pendingFallbackIndexes: number[];
  /** Null unless the traveller is under way. */
  progress: JourneyProgress | null;
  walkingSpeed: WalkingSpeed;
  now: number;
  selectedLegIndex: number | undefined;
  onSelectLeg: (legIndex: number) => void;
}

export function JourneyTimeline({
  journey,
  pendingFallbackIndexes,
  progress,
  walkingSpeed,
  now,
  selectedLegIndex,
  onSelectLeg,
  onOpenLeg,
  onOpenDirections,
  onTakeFallback,
}: JourneyTimelineProps): ReactElement {
  const { colors } = useTheme();
  const [hasEarlierSteps, setHasEarlierSteps] = useState(false);
  const { legs } = journey;
  const walkStroke = getWalkStroke(colors);
  const fallbacks = getAvailableFallbacks(journey, now);
  const currentIndex = progress?.legIndex ?? 0;
  const earlierLegCount = progress
    ? getStepFocus(legs, progress).startIndex
    : 0;
  const firstIndex = hasEarlierSteps ? 0 : earlierLegCount;

  function renderStreetLeg(leg: StreetLeg, index: number): ReactElement {
    const nextLeg = legs.at(index + 1);
    return (
      <>
        {index === 0 && (
          <StopRow
            name={leg.fromName}
            plannedTime={formatIsoTime(getLegDepartureTime(leg))}
            expectedTime={null}
            isPassed={progress !== null}
            nodeColor={colors.inactive}
            strokeBelow={walkStroke}
          />
        )}
        <ConnectionRow
          leg={leg}
          transfer={getTransfer(legs, index + 1, walkingSpeed)}
          isSelected={index === selectedLegIndex}
          onPress={() => onSelectLeg(index)}
          onOpenDirections={onOpenDirections}
        />
        {(!nextLeg || isStreetLeg(nextLeg)) && (
          <StopRow
            name={leg.toName}
            plannedTime={formatIsoTime(getLegArrivalTime(leg))}
            expectedTime={null}
            isPassed={index < currentIndex}
            nodeColor={nextLeg ? colors.inactive : colors.text}
            strokeAbove={walkStroke}
            strokeBelow={nextLeg && walkStroke}
          />
        )}
      </>
    );
  }

  function renderTransitLeg(leg: TransitLeg, index: number): ReactElement {
    const nextLeg = legs.at(index + 1);
    const isContinued = isLegContinued(legs, index);
    const isOnBoard =
      index === currentIndex && progress?.isOnBoard && !hasEarlierSteps;
    const state = index < currentIndex ? 'passed' : 'ahead';
    const approachStroke = leg.isStaySeated
      ? getLegStroke(legs[index - 1], index <= currentIndex, colors)
      : walkStroke;
    const fallback = fallbacks.get(index);
    return (
      <>
        <TransitLegRows
          leg={leg}
          state={isOnBoard ? 'onBoard' : state}
          now={now}
          isContinued={isContinued}
          strokeAbove={index > firstIndex ? approachStroke : undefined}
          strokeBelow={nextLeg && walkStroke}
          onOpen={() => onOpenLeg(leg)}
          onSelect={() => onSelectLeg(index)}
        >
          {fallback && (
            <FallbackRow
              leg={leg}
              fallback={fallback}
              onPress={() => onTakeFallback(index, fallback)}
            />
          )}
          {!fallback && pendingFallbackIndexes.includes(index) && (
            <PendingFallbackRow />
          )}
        </TransitLegRows>
        {nextLeg && isTransitLeg(nextLeg) && !isContinued && (
          <ConnectionRow
            leg={null}
            transfer={getTransfer(legs, index + 1, walkingSpeed)}
            onPress={() => onSelectLeg(index + 1)}
            onOpenDirections={onOpenDirections}
          />
        )}
      </>
    );
  }

  return (
    <View>
      {progress && (
        <ProgressRow
          journey={journey}
          earlierLegCount={earlierLegCount}
          isOnBoard={progress.isOnBoard}
          isExpanded={hasEarlierSteps}
          onToggle={() => setHasEarlierSteps(!hasEarlierSteps)}
        />
      )}
      {legs.map(
        (leg, index) =>
          index >= firstIndex && (
            <Fragment key={index}>
              {isTransitLeg(leg)
                ? renderTransitLeg(leg, index)
                : renderStreetLeg(leg, index)}
            </Fragment>
          ),
      )}
    </View>
  );
}
