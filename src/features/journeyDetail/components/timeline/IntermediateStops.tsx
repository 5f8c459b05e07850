import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon, Text, Touchable } from '../../../../components/ui';
import {
  calculateLegMinutes,
  getLegArrivalTime,
  getLegDepartureTime,
} from '../../../../domain/journeys/leg';
import { isStopPassed } from '../../../../domain/trips/trip';
import type { TransitLeg, TripStop } from '../../../../domain/types';
import { joinCaptionParts, joinSpokenParts } from '../../../../i18n/formatText';
import { formatDuration } from '../../../../i18n/formatTime';
import { sizes, typography, useTheme } from '../../../../theme';
import { getLegStroke } from './getLegStroke';
import { SegmentRow } from './SegmentRow';
import { StopRow } from './StopRow';

const TOGGLE_PADDING = (sizes.touchTarget - typography.rowTitle.lineHeight) / 2;

interface IntermediateStopsProps {
  leg: TransitLeg;
  progressTime: number;
}

/** The stop count and duration of a leg; a tap lists the stops. */
export function IntermediateStops({
  leg,
  progressTime,
}: IntermediateStopsProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [isExpanded, setIsExpanded] = useState(false);
  const hasDeparted = progressTime >= getLegDepartureTime(leg);
  const hasArrived = progressTime >= getLegArrivalTime(leg);
  const isCurrent = hasDeparted && !hasArrived && !isExpanded;
  const hasStops = leg.stops.length > 0;
  const captionParts = [
    t('journeyDetail.timeline.stops', {
      count: leg.stops.filter(stop => leg.cancelled || !stop.cancelled).length,
    }),
    formatDuration(calculateLegMinutes(leg)),
  ];

  function renderStop(stop: TripStop, index: number): ReactElement {
    const isPassed = isStopPassed(stop, progressTime);
    const nextStop = leg.stops.at(index + 1);
    const isNextPassed = nextStop
      ? isStopPassed(nextStop, progressTime)
      : hasArrived;
    const strokeAbove = getLegStroke(leg, isPassed, colors);
    return (
      <StopRow
        key={index}
        name={stop.name}
        plannedTime={stop.time}
        expectedTime={stop.expectedTime}
        cancellationText={
          stop.cancelled ? t('journeyDetail.timeline.skipped') : null
        }
        isPassed={isPassed}
        isIntermediate
        nodeColor={strokeAbove.color}
        strokeAbove={strokeAbove}
        strokeBelow={getLegStroke(leg, isNextPassed, colors)}
      />
    );
  }

  return (
    <>
      <Touchable
        accessibilityRole={hasStops ? 'button' : 'text'}
        accessibilityLabel={joinSpokenParts([
          isCurrent && t('time.now'),
          ...captionParts,
        ])}
        aria-expanded={hasStops ? isExpanded : undefined}
        disabled={!hasStops}
        onPress={() => setIsExpanded(!isExpanded)}
      >
        <SegmentRow
          stroke={getLegStroke(
            leg,
            isExpanded ? hasDeparted : hasArrived,
            colors,
          )}
          isCurrent={isCurrent}
          verticalPadding={TOGGLE_PADDING}
        >
          <Text variant="caption" color="captionText">
            {joinCaptionParts(captionParts)}
          </Text>
          {hasStops && (
            <Icon
              icon={isExpanded ? ChevronUp : ChevronDown}
              size="sm"
              color="captionText"
            />
          )}
        </SegmentRow>
      </Touchable>
      {isExpanded && leg.stops.map(renderStop)}
    </>
  );
}
