import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ProviderContent } from '../../../components/states';
import { DepartureRowSkeleton } from '../../../components/transit';
import { Skeleton } from '../../../components/ui';
import type { LiveBoard } from '../../../data/hooks/useBoards';
import type { LoadState } from '../../../data/hooks/useLoadState';
import type { DisruptionMatch } from '../../../domain/disruptions/disruptionMatches';
import type { Mode } from '../../../domain/types';
import { createStylesHook, spacing } from '../../../theme';
import { DisruptionCallouts } from '../../disruptions';
import { BoardList } from '../components/BoardList';
import type { BoardSheetName } from '../components/BoardSheet';
import { BoardToolbar } from '../components/BoardToolbar';
import { EmptyBoardMessage } from '../components/EmptyBoardMessage';
import { ModeTabs } from '../components/ModeTabs';
import type { BoardControls } from '../hooks/useBoardControls';

const SKELETON_ROW_COUNT = 10;

interface StopBoardScreenViewProps {
  board: LiveBoard;
  loadState: LoadState;
  controls: BoardControls;
  modes: Mode[];
  hasTrains: boolean;
  disruptionMatches: DisruptionMatch[];
  now: number;
  onClearLineFilter: () => void;
  onOpenSheet: (name: BoardSheetName) => void;
  onOpenTrip: (tripId: string, stopId: string, plannedTime: string) => void;
  onPlanFromStop: () => void;
}

export function StopBoardScreenView({
  board,
  loadState,
  controls,
  modes,
  hasTrains,
  disruptionMatches,
  now,
  onClearLineFilter,
  onOpenSheet,
  onOpenTrip,
  onPlanFromStop,
}: StopBoardScreenViewProps): ReactElement {
  const styles = useStyles();
  const { direction, mode, startTime, lineFilter, callName } =
    controls.selection;

  return (
    <View style={styles.screen}>
      {modes.length > 1 && (
        <ModeTabs
          modes={modes}
          selectedMode={mode}
          onChange={value =>
            controls.updateFilters({ mode: value, callName: null })
          }
        />
      )}
      <BoardToolbar
        board={board}
        controls={controls}
        now={now}
        onClearLineFilter={onClearLineFilter}
        onOpenSheet={onOpenSheet}
      />
      <ProviderContent
        loadState={loadState}
        skeleton={
          <Skeleton repeatCount={SKELETON_ROW_COUNT}>
            <DepartureRowSkeleton />
          </Skeleton>
        }
      >
        {/* The key makes each selection start at its first row. */}
        <BoardList
          key={JSON.stringify([
            direction,
            mode,
            startTime,
            lineFilter,
            callName,
          ])}
          board={board}
          loadState={loadState}
          controls={controls}
          now={now}
          hasStationLayout={hasTrains}
          header={
            <View style={disruptionMatches.length > 0 && styles.disruptions}>
              <DisruptionCallouts matches={disruptionMatches} now={now} />
            </View>
          }
          emptyMessage={
            <EmptyBoardMessage
              notices={board.notices}
              controls={controls}
              endTime={board.endTime}
              now={now}
              onClearLineFilter={onClearLineFilter}
              onPlanFromStop={onPlanFromStop}
            />
          }
          onOpenTrip={onOpenTrip}
        />
      </ProviderContent>
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  screen: { flex: 1, backgroundColor: colors.cardBackground },
  disruptions: {
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
  },
}));
