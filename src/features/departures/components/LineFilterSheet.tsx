import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { DataAgeBanner } from '../../../components/states';
import { DepartureRowSkeleton } from '../../../components/transit';
import {
  DialogSheet,
  ListCard,
  ListRow,
  Skeleton,
  Switch,
} from '../../../components/ui';
import {
  getSelectedOptionKeys,
  listLineOptions,
  toggleLineOption,
} from '../../../domain/boards/lineOptions';
import type { Line, LineDirection } from '../../../domain/types';
import { useHasLargeText } from '../../../hooks/useHasLargeText';
import type { ScreenSelection } from '../hooks/useBoardControls';
import type { FavouriteLines } from '../hooks/useFavouriteLines';
import { useStopDepartures } from '../hooks/useStopDepartures';
import { LineOptionRow } from './LineOptionRow';

interface LineFilterSheetProps {
  selection: ScreenSelection;
  stopLines: Line[];
  lineFilter: LineDirection[];
  favouriteLines: FavouriteLines;
  isFavourite: boolean;
  onClose: () => void;
}

/** Lists the lines and directions of the selected mode tab. Each change applies at once. */
export function LineFilterSheet({
  selection,
  stopLines,
  lineFilter,
  favouriteLines: { isStored, setIsStored, changeLineFilter },
  isFavourite,
  onClose,
}: LineFilterSheetProps): ReactElement {
  const { t } = useTranslation();
  const hasLargeText = useHasLargeText();
  const { direction, mode } = selection;
  // A line that is not running stays listed after it is unchecked.
  const [initialLineFilter] = useState(lineFilter);
  const { departures, isLoading, loadState } = useStopDepartures(selection);

  const selectedKeys = getSelectedOptionKeys(lineFilter, departures);
  const options = listLineOptions(departures, isLoading ? [] : stopLines, [
    ...initialLineFilter,
    ...lineFilter,
  ]).filter(({ line }) => mode === null || line.mode === mode);
  const isAbsenceProven = !isLoading && loadState.status === 'fresh';

  const storeSwitch = direction === 'departures' && (
    <ListRow
      title={t('board.lineFilter.keep')}
      subtitle={t(
        isFavourite
          ? 'board.lineFilter.keepText'
          : 'board.lineFilter.keepAsFavouriteText',
      )}
      accessibilityRole="switch"
      aria-checked={isStored}
      trailing={
        <View aria-hidden style={styles.switch}>
          <Switch value={isStored} />
        </View>
      }
      onPress={() => setIsStored(!isStored)}
      style={styles.switchRow}
    />
  );

  return (
    <DialogSheet
      title={t('board.lineFilter.title')}
      fixedContent={!hasLargeText && storeSwitch}
      onClose={onClose}
    >
      {hasLargeText && storeSwitch}
      <ListCard>
        <LineOptionRow
          option={null}
          direction={direction}
          isChecked={selection.lineFilter.length === 0}
          onPress={() =>
            changeLineFilter(
              lineFilter.filter(entry => !selection.lineFilter.includes(entry)),
            )
          }
        />
        {options.map(option => (
          <LineOptionRow
            key={option.key}
            option={option}
            direction={direction}
            isOutOfService={isAbsenceProven && !option.isRunning}
            isChecked={selectedKeys.includes(option.key)}
            onPress={() =>
              changeLineFilter(toggleLineOption(lineFilter, option, departures))
            }
          />
        ))}
        {isLoading && (
          <Skeleton>
            <DepartureRowSkeleton />
          </Skeleton>
        )}
      </ListCard>
      <DataAgeBanner loadState={loadState} position="inline" />
    </DialogSheet>
  );
}

const styles = StyleSheet.create({
  switchRow: { paddingHorizontal: 0, paddingVertical: 0 },
  switch: { pointerEvents: 'none' },
});
