import { memo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { createRowAgeTag } from '../../../components/states';
import { Card, Tag, Text } from '../../../components/ui';
import { useBoard } from '../../../data/hooks/useBoards';
import type { DataState } from '../../../data/hooks/useLoadState';
import {
  countRowsUntilNextRuns,
  listDirections,
} from '../../../domain/boards/directions';
import { getDistinctTown, restoreStop } from '../../../domain/places/stop';
import { MINUTE_MS } from '../../../domain/time/time';
import type { Favourite, Stop } from '../../../domain/types';
import { useCurrentTime } from '../../../hooks/useCurrentTime';
import { joinSpokenParts } from '../../../i18n/formatText';
import { spacing } from '../../../theme';
import { useDirectionSummary } from '../hooks/useDirectionSummary';
import { DirectionRows } from './DirectionRows';
import { StopSummary } from './StopSummary';

const COLLAPSED_ROW_COUNT = 3;
/** Holds three runs of a line that leaves every quarter of an hour. */
const PERIOD_MS = 45 * MINUTE_MS;

interface FavouriteCardProps {
  favourite: Favourite;
  /** False for a card outside the viewport, which sends no requests. */
  isViewable: boolean;
  listStatus: DataState['status'];
  onPress: (stop: Stop) => void;
}

export const FavouriteCard = memo(function FavouriteCard({
  favourite,
  isViewable,
  listStatus,
  onPress,
}: FavouriteCardProps): ReactElement {
  const { t } = useTranslation();
  const now = useCurrentTime();
  const { lineFilter } = favourite;
  const hasLineFilter = lineFilter.length > 0;
  const stop = restoreStop(favourite);

  // At a hub, the next vehicle of a direction on the card can follow the first page.
  const [liveRowCount, setLiveRowCount] = useState(1);
  const { board } = useBoard({
    stop,
    direction: 'departures',
    rowCount: liveRowCount,
    periodMs: PERIOD_MS,
    lineFilter,
    isEnabled: isViewable,
  });
  const { directions, rows, message, ...summary } = useDirectionSummary({
    stop,
    board,
    directions: listDirections(board.rows, lineFilter),
    collapsedRowCount: COLLAPSED_ROW_COUNT,
    hasLineFilter,
    now,
  });
  const requiredRowCount = countRowsUntilNextRuns(board.rows, directions);
  if (requiredRowCount !== liveRowCount) {
    setLiveRowCount(requiredRowCount);
  }

  const town = getDistinctTown(stop.name, stop.town);
  const filterLabel = hasLineFilter && t('departures.summary.lineFilter');

  return (
    <Card style={styles.card}>
      <StopSummary
        {...summary}
        stopName={stop.name}
        headingDetails={
          <>
            {town !== '' && (
              <Text variant="caption" color="captionText">
                {town}
              </Text>
            )}
            {filterLabel && <Tag label={filterLabel} severity="primary" />}
          </>
        }
        spokenDetails={joinSpokenParts([town, filterLabel])}
        ageTag={createRowAgeTag(board.dataState, listStatus, now)}
        onPress={() => onPress(stop)}
      >
        <DirectionRows rows={rows} message={message} />
      </StopSummary>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { marginBottom: spacing.md, overflow: 'visible' },
});
