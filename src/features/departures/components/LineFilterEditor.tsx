import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DataAgeBanner } from '../../../components/states';
import { DepartureRowSkeleton } from '../../../components/transit';
import { ListCard, Skeleton, Text } from '../../../components/ui';
import {
  useDepartures,
  useLineSearch,
} from '../../../data/hooks/useDepartures';
import { getLineDirectionKey } from '../../../domain/boards/board';
import {
  includesLineDirection,
  listLineOptions,
  toggleLineDirection,
} from '../../../domain/boards/lineFilter';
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

  const { value: firstPage } = useDepartures(stop, true);
  const { value: page = firstPage, loadState } = useLineSearch(
    stop,
    null,
    true,
  );
  const options = listLineOptions(page?.departures ?? [], [
    ...initialLineFilter,
    ...lineFilter,
  ]);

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
            key={getLineDirectionKey(option)}
            option={option}
            isChecked={includesLineDirection(lineFilter, option)}
            onPress={() =>
              setLineFilter(stop, toggleLineDirection(lineFilter, option))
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
