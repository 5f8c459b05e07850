import {
  createDepartureRowModel,
  type DepartureRowModel,
} from '../../../components/transit';
import {
  useDepartures,
  useLineSearch,
} from '../../../data/hooks/useDepartures';
import type { LoadState } from '../../../data/hooks/useLoadState';
import {
  applyLineFilter,
  buildBoardRows,
  type BoardRow,
} from '../../../domain/boards/board';
import { getCommonMode } from '../../../domain/boards/lineFilter';
import type {
  Board,
  LineDirection,
  StopReference,
} from '../../../domain/types';
import { useCurrentTime } from '../../../hooks/useCurrentTime';
import { i18n } from '../../../i18n/i18n';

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
  hasLineFilter: boolean,
): string | null {
  if (loadState.errorKind === 'notFound') {
    return i18n.t('states.error.notFound.title');
  }
  if (loadState.errorKind !== null) {
    return i18n.t('departures.summary.failed');
  }
  // An old response has no rows left, which does not mean that nothing departs.
  if (loadState.status !== 'fresh') {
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
  const now = useCurrentTime();
  const hasLineFilter = lineFilter.length > 0;

  function selectRows(page: Board | undefined): BoardRow[] {
    const departures = page?.departures ?? [];
    const rows = buildBoardRows(applyLineFilter(departures, lineFilter), now);
    return rows.slice(0, rowCount);
  }

  const firstPageQuery = useDepartures(stop, isViewable);
  const firstPageRows = selectRows(firstPageQuery.value);

  const needsLineSearch =
    hasLineFilter &&
    firstPageRows.length < rowCount &&
    Boolean(firstPageQuery.value?.nextCursor);
  const lineSearchQuery = useLineSearch(
    stop,
    getCommonMode(lineFilter),
    isViewable && needsLineSearch,
  );
  const lineSearchRows = selectRows(lineSearchQuery.value);
  const usesLineSearch =
    needsLineSearch && lineSearchRows.length >= firstPageRows.length;

  const { loadState } = usesLineSearch ? lineSearchQuery : firstPageQuery;
  const isFresh = loadState.status === 'fresh';
  const rows = (usesLineSearch ? lineSearchRows : firstPageRows).map(row =>
    createDepartureRowModel(row, { now, direction: 'departures', isFresh }),
  );

  if (rows.length > 0) {
    const spokenText = rows.map(row => row.accessibilityLabel).join('. ');
    return { rows, message: null, spokenText };
  }
  const message = getEmptyMessage(loadState, hasLineFilter);
  const spokenText = message ?? i18n.t('departures.summary.loading');
  return { rows, message, spokenText };
}
