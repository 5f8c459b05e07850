import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ProviderContent } from '../../../components/states';
import { DepartureRowSkeleton, MODE_ICONS } from '../../../components/transit';
import { Skeleton, type StateMessageProps } from '../../../components/ui';
import type { BoardDirection, Mode } from '../../../domain/types';
import { BoardList } from '../components/BoardList';
import { BoardToolbar } from '../components/BoardToolbar';
import { ModeTabs } from '../components/ModeTabs';
import type { LiveBoard } from '../../../data/hooks/useBoards';
import type { LoadState } from '../../../data/hooks/useLoadState';
import { useStyles } from './StopBoardScreen.styles';

const SKELETON_ROW_COUNT = 10;

interface StopBoardScreenViewProps {
  board: LiveBoard;
  loadState: LoadState;
  modes: Mode[];
  onLoadNextPage: () => void;
  direction: BoardDirection;
  mode: Mode | null;
  now: number;
  onChangeDirection: (direction: BoardDirection) => void;
  onChangeMode: (mode: Mode | null) => void;
  onOpenOptions: (() => void) | undefined;
  onOpenTrip: (tripId: string, stopId: string, plannedTime: string) => void;
  onPlanFromStop: () => void;
}

export function StopBoardScreenView({
  board,
  loadState,
  modes,
  onLoadNextPage,
  direction,
  mode,
  now,
  onChangeDirection,
  onChangeMode,
  onOpenOptions,
  onOpenTrip,
  onPlanFromStop,
}: StopBoardScreenViewProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();

  const emptyMessage: StateMessageProps =
    mode === null
      ? {
          icon: CalendarClock,
          title: t(`departures.board.emptyTitle.${direction}`),
          text: t('departures.board.emptyText'),
          action: {
            label: t('departures.board.planJourney'),
            onPress: onPlanFromStop,
          },
        }
      : {
          icon: MODE_ICONS[mode],
          title: t(`departures.board.emptyModeTitle.${direction}`),
          text: t('departures.board.emptyModeText'),
          action: {
            label: t('departures.board.showAllModes'),
            onPress: () => onChangeMode(null),
          },
        };

  return (
    <View style={styles.screen}>
      {(modes.length > 1 || mode !== null) && (
        <ModeTabs modes={modes} selectedMode={mode} onChange={onChangeMode} />
      )}
      <BoardToolbar
        direction={direction}
        loadState={loadState}
        now={now}
        onChangeDirection={onChangeDirection}
        onOpenOptions={onOpenOptions}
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
          key={`${direction}|${mode}`}
          board={board}
          loadState={loadState}
          onLoadNextPage={onLoadNextPage}
          direction={direction}
          now={now}
          emptyMessage={emptyMessage}
          onOpenTrip={onOpenTrip}
        />
      </ProviderContent>
    </View>
  );
}
