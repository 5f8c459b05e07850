import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { RailStroke } from '../../../../components/transit';
import { getJourneyPhase } from '../../../../domain/journeys/guidance';
import {
  isJourneyFeasible,
  isLegContinued,
} from '../../../../domain/journeys/journeyStatus';
import {
  getLegArrivalTime,
  getLegDepartureTime,
  isTransitLeg,
} from '../../../../domain/journeys/leg';
import { getTransfer } from '../../../../domain/journeys/transfers';
import type { Journey, TransitLeg, StreetLeg } from '../../../../domain/types';
import { useTheme } from '../../../../theme';
import { ConnectionRow } from './ConnectionRow';
import { getLegStroke, getWalkStroke } from './getLegStroke';
import { StopRow } from './StopRow';
import { TransitLegRows } from './TransitLegRows';

interface JourneyTimelineProps {
  journey: Journey;
  now: number;
  onLegPress: (leg: TransitLeg) => void;
}

export function JourneyTimeline({
  journey,
  now,
  onLegPress,
}: JourneyTimelineProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { legs } = journey;
  const walkStroke = getWalkStroke(colors);
  // The rows before progressTime are drawn as passed.
  const progressTime =
    getJourneyPhase(journey, now) === 'underWay' && isJourneyFeasible(legs)
      ? now
      : 0;

  /** A saved journey can be opened far from where it was planned. */
  function formatEndName(name: string, neutralName: string): string {
    const isFormerLocation =
      journey.savedAt !== null && name === t('common.currentLocation');
    return isFormerLocation ? neutralName : name;
  }

  function renderConnection(
    index: number,
    walk: StreetLeg | null,
  ): ReactElement {
    const leg = legs[index];
    const nextLeg = legs.at(index + 1);
    const startTime = walk ? getLegDepartureTime(walk) : getLegArrivalTime(leg);
    const endTime = nextLeg ? getLegDepartureTime(nextLeg) : Infinity;
    return (
      <ConnectionRow
        walk={walk}
        transfer={getTransfer(legs, index + 1)}
        isCurrent={progressTime >= startTime && progressTime < endTime}
      />
    );
  }

  function renderWalkLeg(leg: StreetLeg, index: number): ReactElement {
    return (
      <>
        {index === 0 && (
          <StopRow
            name={formatEndName(leg.fromName, t('common.unnamedOrigin'))}
            plannedTime={leg.depPlanned}
            expectedTime={leg.depExpected}
            isPassed={progressTime >= getLegDepartureTime(leg)}
            nodeColor={colors.inactive}
            strokeBelow={walkStroke}
          />
        )}
        {renderConnection(index, leg)}
        {index === legs.length - 1 && (
          <StopRow
            name={formatEndName(leg.toName, t('common.unnamedDestination'))}
            plannedTime={leg.arrPlanned}
            expectedTime={leg.arrExpected}
            isPassed={false}
            nodeColor={colors.text}
            strokeAbove={walkStroke}
          />
        )}
      </>
    );
  }

  function getApproachStroke(leg: TransitLeg, index: number): RailStroke {
    const hasDeparted = progressTime >= getLegDepartureTime(leg);
    return leg.isStaySeated
      ? getLegStroke(legs[index - 1], hasDeparted, colors)
      : walkStroke;
  }

  function renderTransitLeg(leg: TransitLeg, index: number): ReactElement {
    const nextLeg = legs.at(index + 1);
    const isContinued = isLegContinued(legs, index);
    const hasDirectTransfer = nextLeg && isTransitLeg(nextLeg) && !isContinued;
    return (
      <>
        <TransitLegRows
          leg={leg}
          progressTime={progressTime}
          isContinued={isContinued}
          strokeAbove={index > 0 ? getApproachStroke(leg, index) : undefined}
          strokeBelow={nextLeg && walkStroke}
          onPress={() => onLegPress(leg)}
        />
        {hasDirectTransfer && renderConnection(index, null)}
      </>
    );
  }

  return (
    <View>
      {legs.map((leg, index) => (
        <Fragment key={index}>
          {isTransitLeg(leg)
            ? renderTransitLeg(leg, index)
            : renderWalkLeg(leg, index)}
        </Fragment>
      ))}
    </View>
  );
}
