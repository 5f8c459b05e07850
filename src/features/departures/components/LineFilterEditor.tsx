import { useQuery } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  createBoardQueryOptions,
  createDeparturesQueryOptions,
  LINE_SEARCH_ROW_COUNT,
} from '../../../data/boards/boardQueries';
import { OfflineBanner } from '../../../components/states';
import { DepartureRowSkeleton } from '../../../components/transit';
import { ListCard, Skeleton, Text } from '../../../components/ui';
import { getLineDirectionKey } from '../../../domain/boards/board';
import {
  includesLineDirection,
  listLineOptions,
  toggleLineDirection,
} from '../../../domain/boards/lineFilter';
import type { LineDirection, StopReference } from '../../../domain/types';
import { useLoadState } from '../../../hooks/useLoadState';
import { useServices } from '../../../services';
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
  const services = useServices();
  const { setLineFilter } = useUserDataActions();
  // A line that is not running stays listed after it is unchecked.
  const [initialLineFilter] = useState(lineFilter);

  const { data: firstPage } = useQuery({
    ...createDeparturesQueryOptions(services, stop),
    enabled: false,
  });
  const query = useQuery({
    ...createBoardQueryOptions(
      services,
      { stop, direction: 'departures', mode: null },
      LINE_SEARCH_ROW_COUNT,
    ),
    refetchInterval: false,
  });
  const page = query.data ?? firstPage;
  const loadState = useLoadState(query, page?.receivedAt);
  const options = listLineOptions(page?.value.departures ?? [], [
    ...initialLineFilter,
    ...lineFilter,
  ]);

  return (
    <>
      <Text color="secondaryText">
        {t('departures.lineFilter.explanation')}
      </Text>
      <ListCard>
        {loadState.errorKind && <OfflineBanner loadState={loadState} />}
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
        {query.isLoading && (
          <Skeleton>
            <DepartureRowSkeleton />
          </Skeleton>
        )}
      </ListCard>
    </>
  );
}
