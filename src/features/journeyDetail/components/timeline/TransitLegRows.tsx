import { useState, type PropsWithChildren, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  NoticeList,
  TimelineRow,
  type RailStroke,
} from '../../../../components/transit';
import { calculateLegMinutes } from '../../../../domain/journeys/leg';
import { isStopPassed } from '../../../../domain/trips/trip';
import type { TransitLeg } from '../../../../domain/types';
import { getArrivalPlatformFields } from '../../../../i18n/formatJourney';
import { formatDuration } from '../../../../i18n/formatTime';
import { formatCancellation } from '../../../../i18n/formatTransit';
import { spacing, useTheme } from '../../../../theme';
import { BoardingRow } from './BoardingRow';
import { DisclosureRow } from './DisclosureRow';
import { getLegStroke } from './getLegStroke';
import { IntermediateStops } from './IntermediateStops';
import { StopRow } from './StopRow';

interface TransitLegRowsProps extends PropsWithChildren {
  leg: TransitLeg;
  /** "onBoard" lists only the stops that are still ahead. */
  state: 'passed' | 'onBoard' | 'ahead';
  now: number;
  /** Omits the last stop, at which the traveller stays seated. */
  isContinued: boolean;
  strokeAbove?: RailStroke;
  strokeBelow?: RailStroke;
  onOpen: () => void;
  onSelect: () => void;
}

/** The rows of one vehicle. `children` is its fallback. */
export function TransitLegRows({
  leg,
  state,
  now,
  isContinued,
  strokeAbove,
  strokeBelow,
  onOpen,
  onSelect,
  children,
}: TransitLegRowsProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [isExpanded, setIsExpanded] = useState(false);
  const isPassed = state === 'passed';
  const isOnBoard = state === 'onBoard';
  const stroke = getLegStroke(leg, isPassed, colors);
  const stopCount = leg.stops.filter(
    stop => leg.cancelled || !stop.cancelled,
  ).length;
  const formatCall = (isSkipped: boolean): string | null =>
    formatCancellation({ cancelled: leg.cancelled || isSkipped, isSkipped });

  function toggleStops(): void {
    setIsExpanded(!isExpanded);
    onSelect();
  }

  return (
    <>
      {!isOnBoard && (
        <BoardingRow
          leg={leg}
          onPress={onOpen}
          name={leg.fromName}
          plannedTime={leg.depPlanned}
          expectedTime={leg.depExpected}
          platform={leg}
          cancellationText={formatCall(leg.isFromSkipped)}
          isPassed={isPassed}
          nodeColor={stroke.color}
          strokeAbove={strokeAbove}
          strokeBelow={stroke}
        />
      )}
      <TimelineRow
        strokeBelow={isOnBoard ? undefined : stroke}
        verticalPadding={0}
      >
        <View style={!isOnBoard && styles.details}>
          {leg.notices.length > 0 && (
            <NoticeList notices={leg.notices} style={styles.notices} />
          )}
          {children}
          {!isOnBoard && stopCount > 0 && (
            <DisclosureRow
              captionParts={[
                t('journeyDetail.timeline.stops', { count: stopCount }),
                formatDuration(calculateLegMinutes(leg)),
              ]}
              isExpanded={isExpanded}
              onPress={toggleStops}
              style={styles.toggle}
            />
          )}
        </View>
      </TimelineRow>
      {(isOnBoard || isExpanded) && (
        <IntermediateStops
          stops={
            isOnBoard
              ? leg.stops.filter(stop => !isStopPassed(stop, now))
              : leg.stops
          }
          stroke={stroke}
          isPassed={isPassed}
        />
      )}
      {!isContinued && (
        <StopRow
          name={leg.toName}
          plannedTime={leg.arrPlanned}
          expectedTime={leg.arrExpected}
          platform={getArrivalPlatformFields(leg)}
          cancellationText={formatCall(leg.isToSkipped)}
          tag={
            isOnBoard && !leg.isToSkipped
              ? {
                  label: t('journeyDetail.timeline.alight'),
                  severity: 'primary',
                }
              : undefined
          }
          isPassed={isPassed}
          nodeColor={stroke.color}
          strokeAbove={stroke}
          strokeBelow={strokeBelow}
          onPress={onSelect}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  details: { minHeight: spacing.md },
  notices: { marginVertical: spacing.sm },
  // The touch target overlaps the padding of its neighbours.
  toggle: { marginVertical: -spacing.xs },
});
