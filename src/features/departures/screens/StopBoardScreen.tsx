import Star from 'lucide-react-native/icons/star';
import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton, ScreenHeader } from '../../../components/ui';
import {
  createStopLocation,
  getDistinctTown,
} from '../../../domain/places/stop';
import type { BoardDirection, Mode } from '../../../domain/types';
import { useCurrentTime } from '../../../hooks/useCurrentTime';
import { useUpdatePlanForm } from '../../../store';
import type { JourneyEndField, ScreenProps } from '../../../types/navigation';
import { StopOptionsSheet } from '../components/StopOptionsSheet';
import { useStopBoard } from '../../../data/hooks/useStopBoard';
import { listBoardModes } from '../../../domain/boards/stopBoard';
import { useFavouriteToggle } from '../hooks/useFavouriteToggle';
import { StopBoardScreenView } from './StopBoardScreen.view';

const PAGE_ROW_COUNT = 20;

export function StopBoardScreen(props: ScreenProps<'StopBoard'>): ReactElement {
  const { navigation, route } = props;
  const { t } = useTranslation();
  const updatePlanForm = useUpdatePlanForm();
  const now = useCurrentTime();
  const [direction, setDirection] = useState<BoardDirection>('departures');
  const [mode, setMode] = useState<Mode | null>(null);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  const [rowCount, setRowCount] = useState(PAGE_ROW_COUNT);
  const { stop, lines, board, loadState } = useStopBoard({
    stop: route.params.stop,
    direction,
    mode,
    rowCount,
  });
  const { favourite, toggleFavourite } = useFavouriteToggle(stop);
  const { name } = stop ?? route.params.stop;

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
    setIsSheetOpen(false);
    updatePlanForm({ [field]: createStopLocation(stop) });
    navigation.popTo('Tabs', {
      screen: 'PlanTab',
      params: { screen: 'Plan', pop: true },
    });
  }

  return (
    <>
      <ScreenHeader
        title={name}
        subtitle={stop && getDistinctTown(name, stop.town)}
        rightButton={
          stop && (
            <IconButton
              icon={Star}
              color={favourite ? 'favourite' : 'text'}
              isFilled={favourite !== undefined}
              accessibilityLabel={
                favourite
                  ? t('departures.favourite.remove')
                  : t('departures.favourite.add')
              }
              onPress={toggleFavourite}
            />
          )
        }
      />
      <StopBoardScreenView
        board={board}
        loadState={loadState}
        modes={listBoardModes(
          lines?.map(line => line.mode) ?? stop?.modes ?? [],
          board.allDepartures,
          mode,
        )}
        onLoadNextPage={() => setRowCount(board.rows.length + PAGE_ROW_COUNT)}
        direction={direction}
        mode={mode}
        now={now}
        onChangeDirection={setDirection}
        onChangeMode={setMode}
        onOpenOptions={stop && (() => setIsSheetOpen(true))}
        onOpenTrip={openTrip}
        onPlanFromStop={() => planJourney('from')}
      />
      {stop && isSheetOpen && (
        <StopOptionsSheet
          stop={stop}
          favourite={favourite}
          onAddFavourite={toggleFavourite}
          onPlanJourney={planJourney}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
