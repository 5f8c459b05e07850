import { useQuery } from '@tanstack/react-query';
import {
  createBoardQueryOptions,
  createDeparturesQueryOptions,
  LINE_SEARCH_ROW_COUNT,
  type BoardPage,
} from '../../../data/boards/boardQueries';
import {
  createDepartureRowModel,
  type DepartureRowModel,
} from '../../../components/transit';
import {
  applyLineFilter,
  buildBoardRows,
  type BoardRow,
} from '../../../domain/boards/board';
import { getCommonMode } from '../../../domain/boards/lineFilter';
import type { LineDirection, StopReference } from '../../../domain/types';
import { useCurrentTime } from '../../../hooks/useCurrentTime';
import { useIsScreenVisible } from '../../../hooks/useIsScreenVisible';
import {
  isDataFresh,
  useLoadState,
  type LoadState,
} from '../../../hooks/useLoadState';
import { i18n } from '../../../i18n/i18n';
import { useServices } from '../../../services';
import { useStopIdRepair } from './useStopIdRepair';

interface DepartureSummaryOptions {
  stop: StopReference;
  rowCount: number;
  lineFilter?: LineDirection[];
  /** False for a list item outside the viewport, which sends no requests. */
  isViewable: boolean;
}

export interface DepartureSummary {
  rows: DepartureRowModel[];
  /** Why `rows` is empty; null while loading and when there are rows. */
  message: string | null;
  spokenText: string;
}

function getEmptyMessage(
  loadState: LoadState,
  now: number,
  hasLineFilter: boolean,
): string | null {
  if (loadState.errorKind === 'notFound') {
    return i18n.t('states.error.notFound.title');
  }
  if (loadState.errorKind !== null) {
    return i18n.t('departures.summary.failed');
  }
  // An old response has no rows left, which does not mean that nothing departs.
  if (!isDataFresh(loadState, now)) {
    return null;
  }
  return hasLineFilter
    ? i18n.t('departures.summary.noFilteredDepartures')
    : i18n.t('departures.summary.noDepartures');
}

/** Returns the next `rowCount` live departures of a stop in a list. */
export function useDepartureSummary({
  stop,
  rowCount,
  lineFilter = [],
  isViewable,
}: DepartureSummaryOptions): DepartureSummary {
  const services = useServices();
  const now = useCurrentTime();
  const subscribed = useIsScreenVisible() && isViewable;
  const hasLineFilter = lineFilter.length > 0;

  function selectRows(page: BoardPage | undefined): BoardRow[] {
    const departures = page?.value.departures ?? [];
    const rows = buildBoardRows(applyLineFilter(departures, lineFilter), now);
    return rows.slice(0, rowCount);
  }

  const firstPageQuery = useQuery({
    ...createDeparturesQueryOptions(services, stop),
    subscribed,
  });
  const firstPageRows = selectRows(firstPageQuery.data);
  useStopIdRepair(stop, firstPageQuery.data);

  const needsLineSearch =
    hasLineFilter &&
    firstPageRows.length < rowCount &&
    Boolean(firstPageQuery.data?.value.nextCursor);
  const lineSearchQuery = useQuery({
    ...createBoardQueryOptions(
      services,
      { stop, direction: 'departures', mode: getCommonMode(lineFilter) },
      LINE_SEARCH_ROW_COUNT,
    ),
    subscribed: subscribed && needsLineSearch,
  });
  const lineSearchRows = selectRows(lineSearchQuery.data);
  const usesLineSearch =
    needsLineSearch && lineSearchRows.length >= firstPageRows.length;

  const query = usesLineSearch ? lineSearchQuery : firstPageQuery;
  const loadState = useLoadState(query, query.data?.receivedAt);
  const isFresh = isDataFresh(loadState, now);
  const rows = (usesLineSearch ? lineSearchRows : firstPageRows).map(row =>
    createDepartureRowModel(row, { now, direction: 'departures', isFresh }),
  );

  if (rows.length > 0) {
    const spokenText = rows.map(row => row.accessibilityLabel).join('. ');
    return { rows, message: null, spokenText };
  }
  const message = getEmptyMessage(loadState, now, hasLineFilter);
  const spokenText = message ?? i18n.t('departures.summary.loading');
  return { rows, message, spokenText };
}
