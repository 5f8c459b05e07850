import { useCallback, useState, type ReactElement } from 'react';
import { useStopBoard } from '../../../data/hooks/useStopBoard';
import { listBoardModes } from '../../../domain/boards/stopBoard';
import { createStopLocation } from '../../../domain/places/stop';
import { useCurrentTime } from '../../../hooks/useCurrentTime';
import type { JourneyEndField, ScreenProps } from '../../../types/navigation';
import { useStationDisruptions } from '../../disruptions';
import { usePlanShortcut } from '../../planner';
import { BoardHeader } from '../components/BoardHeader';
import { BoardSheet, type BoardSheetName } from '../components/BoardSheet';
import { useBoardControls } from '../hooks/useBoardControls';
import { useFavouriteLines } from '../hooks/useFavouriteLines';
import { useFavouriteToggle } from '../hooks/useFavouriteToggle';
import { StopBoardScreenView } from './StopBoardScreen.view';

export function StopBoardScreen({
  navigation,
  route,
}: ScreenProps<'StopBoard'>): ReactElement {
  const openPlanForm = usePlanShortcut();
  const now = useCurrentTime();
  const [sheetName, setSheetName] = useState<BoardSheetName | null>(null);

  const controls = useBoardControls(route.params.stop, now);
  const { direction, mode } = controls.selection;
  const { stop, lines, board, loadState } = useStopBoard(controls.selection);
  const { favourite, toggleFavourite } = useFavouriteToggle(stop);
  const favouriteLines = useFavouriteLines(
    controls,
    favourite,
    toggleFavourite,
  );
  const stopModes = lines?.map(line => line.mode) ?? stop?.modes ?? [];
  const modes = listBoardModes(stopModes, board.allDepartures, mode);
  const hasTrains = mode ? mode === 'train' : modes.includes('train');
  const disruptionMatches = useStationDisruptions(
    hasTrains && stop ? stop : null,
    board.startTime,
  );

  const openTrip = useCallback(
    (tripId: string, stopId: string, plannedTime: string) =>
      navigation.navigate('TripDetail', {
        tripId,
        selectedStop: { stopId, plannedTime, direction },
      }),
    [direction, navigation],
  );

  function planJourney(field: JourneyEndField): void {
    if (stop === undefined) {
      return;
    }
    setSheetName(null);
    openPlanForm(field, createStopLocation(stop));
  }

  return (
    <>
      <BoardHeader
        name={(stop ?? route.params.stop).name}
        stop={stop}
        dataState={loadState}
        isFavourite={favourite !== undefined}
        onToggleFavourite={toggleFavourite}
        onOpenOptions={() => setSheetName('options')}
      />
      <StopBoardScreenView
        board={board}
        loadState={loadState}
        controls={controls}
        modes={modes}
        hasTrains={hasTrains}
        disruptionMatches={disruptionMatches}
        now={now}
        onClearLineFilter={favouriteLines.clearLineFilter}
        onOpenSheet={setSheetName}
        onOpenTrip={openTrip}
        onPlanFromStop={() => planJourney('from')}
      />
      {sheetName && (
        <BoardSheet
          name={sheetName}
          stop={stop ?? route.params.stop}
          board={board}
          stopLines={lines ?? []}
          controls={controls}
          favouriteLines={favouriteLines}
          isFavourite={favourite !== undefined}
          onChangeSheet={setSheetName}
          onPlanJourney={planJourney}
        />
      )}
    </>
  );
}
