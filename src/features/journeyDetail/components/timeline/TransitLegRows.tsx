import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  NoticeList,
  TimelineRow,
  type RailStroke,
} from '../../../../components/transit';
import {
  getLegArrivalTime,
  getLegDepartureTime,
} from '../../../../domain/journeys/leg';
import type { TransitLeg } from '../../../../domain/types';
import { spacing, useTheme } from '../../../../theme';
import { getArrivalPlatformFields } from '../../../../i18n/formatJourney';
import { BoardingRow } from './BoardingRow';
import { getLegStroke } from './getLegStroke';
import { IntermediateStops } from './IntermediateStops';
import { StopRow } from './StopRow';

interface TransitLegRowsProps {
  leg: TransitLeg;
  progressTime: number;
  /** Omits the last stop, at which the traveller stays seated. */
  isContinued: boolean;
  strokeAbove?: RailStroke;
  strokeBelow?: RailStroke;
  onPress: () => void;
}

export function TransitLegRows({
  leg,
  progressTime,
  isContinued,
  strokeAbove,
  strokeBelow,
  onPress,
}: TransitLegRowsProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const hasDeparted = progressTime >= getLegDepartureTime(leg);
  const hasArrived = progressTime >= getLegArrivalTime(leg);
  const startStroke = getLegStroke(leg, hasDeparted, colors);
  const endStroke = getLegStroke(leg, hasArrived, colors);

  function formatCancellation(isSkipped: boolean): string | null {
    if (leg.cancelled) {
      return t('transit.cancelled');
    }
    return isSkipped ? t('journeyDetail.timeline.skipped') : null;
  }

  return (
    <>
      <BoardingRow
        leg={leg}
        isLegPassed={hasArrived}
        onPress={onPress}
        name={leg.fromName}
        plannedTime={leg.depPlanned}
        expectedTime={leg.depExpected}
        platform={leg}
        cancellationText={formatCancellation(leg.isFromSkipped)}
        isPassed={hasDeparted}
        nodeColor={startStroke.color}
        strokeAbove={strokeAbove}
        strokeBelow={startStroke}
      />
      {leg.notices.length > 0 && (
        <TimelineRow strokeBelow={startStroke} verticalPadding={0}>
          <NoticeList notices={leg.notices} style={{ marginTop: spacing.md }} />
        </TimelineRow>
      )}
      <IntermediateStops leg={leg} progressTime={progressTime} />
      {!isContinued && (
        <StopRow
          name={leg.toName}
          plannedTime={leg.arrPlanned}
          expectedTime={leg.arrExpected}
          platform={getArrivalPlatformFields(leg)}
          cancellationText={formatCancellation(leg.isToSkipped)}
          isPassed={hasArrived}
          nodeColor={endStroke.color}
          strokeAbove={endStroke}
          strokeBelow={strokeBelow}
        />
      )}
    </>
  );
}
