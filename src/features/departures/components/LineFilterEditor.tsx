import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DataAgeBanner } from '../../../components/states';
import { DepartureRowSkeleton } from '../../../components/transit';
import { ListCard, Skeleton, Text } from '../../../components/ui';
import { useBoard } from '../../../data/hooks/useBoards';
import {
  getSelectedOptionKeys,
  listLineOptions,
  toggleLineOption,
} from '../../../domain/boards/lineOptions';
import type { LineDirection, StopReference } from '../../../domain/types';
import { useUserDataActions } from '../../../store';
import { LineOptionRow } from './LineOptionRow';

interface LineFilterEditorProps {
  stop: StopReference;
  lineFilter: LineDirection[];
}

/** Lists the lines and directions of a favourite, and stores each change at once. */
export function LineFilterEditor({
  stop,
  lineFilter,
}: LineFilterEditorProps): ReactElement {
  const { t } = useTranslation();
  const { setLineFilter } = useUserDataActions();
  // A line that is not running stays listed after it is unchecked.
  const [initialLineFilter] = useState(lineFilter);

  const { board, loadState } = useBoard({
    stop,
    direction: 'departures',
    rowCount: 1,
  });
  const selectedKeys = getSelectedOptionKeys(lineFilter, board.allDepartures);
  const options = listLineOptions(
    board.allDepartures,
    [],
    [...initialLineFilter, ...lineFilter],
  );

  return (
    <>
      <Text color="secondaryText">
        {t('departures.lineFilter.explanation')}
      </Text>
      <ListCard>
        <DataAgeBanner loadState={loadState} position="inline" />
        <LineOptionRow
          option={null}
          isChecked={lineFilter.length === 0}
          onPress={() => setLineFilter(stop, [])}
        />
        {options.map(option => (
          <LineOptionRow
            key={option.key}
            option={option}
            isChecked={selectedKeys.includes(option.key)}
            onPress={() =>
              setLineFilter(
                stop,
                toggleLineOption(lineFilter, option, board.allDepartures),
              )
            }
          />
        ))}
        {loadState.status === 'loading' && (
          <Skeleton>
            <DepartureRowSkeleton />
          </Skeleton>
        )}
      </ListCard>
    </>
  );
}
