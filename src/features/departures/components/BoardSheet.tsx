import type { ReactElement } from 'react';
import type { LiveBoard } from '../../../data/hooks/useBoards';
import type { BoardStop, Line } from '../../../domain/types';
import type { JourneyEndField } from '../../../types/navigation';
import type { BoardControls } from '../hooks/useBoardControls';
import type { FavouriteLines } from '../hooks/useFavouriteLines';
import { BoardingPointsSheet } from './BoardingPointsSheet';
import { CallFilterSheet } from './CallFilterSheet';
import { LineFilterSheet } from './LineFilterSheet';
import { NoticesSheet } from './NoticesSheet';
import { StartTimeSheet } from './StartTimeSheet';
import { StopOptionsSheet } from './StopOptionsSheet';

export type BoardSheetName =
  | 'options'
  | 'startTime'
  | 'lineFilter'
  | 'callFilter'
  | 'notices'
  | 'boardingPoints';

interface BoardSheetProps {
  name: BoardSheetName;
  stop: BoardStop;
  board: LiveBoard;
  stopLines: Line[];
  controls: BoardControls;
  favouriteLines: FavouriteLines;
  isFavourite: boolean;
  /** Null closes the sheet. */
  onChangeSheet: (name: BoardSheetName | null) => void;
  onPlanJourney: (field: JourneyEndField) => void;
}

/** The open sheet of the board screen. */
export function BoardSheet({
  name,
  stop,
  board,
  stopLines,
  controls: { selection, lineFilter, updateFilters },
  favouriteLines,
  isFavourite,
  onChangeSheet,
  onPlanJourney,
}: BoardSheetProps): ReactElement {
  const onClose = (): void => onChangeSheet(null);
  const sheetProps = { selection, onClose };
  switch (name) {
    case 'options':
      return (
        <StopOptionsSheet
          stop={stop}
          lineCount={selection.lineFilter.length}
          onClose={onClose}
          onOpenBoardingPoints={() => onChangeSheet('boardingPoints')}
          onOpenLineFilter={() => {
            updateFilters({ callName: null });
            onChangeSheet('lineFilter');
          }}
          onPlanJourney={onPlanJourney}
        />
      );
    case 'startTime':
      return (
        <StartTimeSheet
          {...sheetProps}
          onApply={startTime => updateFilters({ startTime })}
        />
      );
    case 'lineFilter':
      return (
        <LineFilterSheet
          {...sheetProps}
          stopLines={stopLines}
          lineFilter={lineFilter}
          favouriteLines={favouriteLines}
          isFavourite={isFavourite}
        />
      );
    case 'callFilter':
      return (
        <CallFilterSheet
          {...sheetProps}
          departures={board.allDepartures}
          onSelect={callName => updateFilters({ callName })}
        />
      );
    case 'notices':
      return <NoticesSheet board={board} onClose={onClose} />;
    case 'boardingPoints':
      return <BoardingPointsSheet {...sheetProps} stopName={stop.name} />;
  }
}
