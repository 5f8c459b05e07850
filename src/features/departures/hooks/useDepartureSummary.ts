import {
  createDepartureRowModel,
  type DepartureRowModel,
} from '../../../components/transit';
import { useBoard } from '../../../data/hooks/useBoards';
import type { DataState } from '../../../data/hooks/useLoadState';
import type { LineDirection, StopReference } from '../../../domain/types';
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
  dataState: DataState,
  hasLineFilter: boolean,
): string | null {
  if (dataState.errorKind === 'notFound') {
    return i18n.t('states.error.notFound.title');
  }
  if (dataState.errorKind !== null) {
    return i18n.t('departures.summary.failed');
  }
  // An old response has no rows left, which does not mean that nothing departs.
  if (dataState.status !== 'fresh') {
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

  const direction = 'departures';
  const { board } = useBoard({
    stop,
    direction,
    rowCount,
    lineFilter,
    isEnabled: isViewable,
  });
  const rows = board.rows
    .slice(0, rowCount)
    .map(row =>
      createDepartureRowModel(row, { now, direction, isFresh: row.isFresh }),
    );

  if (rows.length > 0) {
    const spokenText = rows.map(row => row.accessibilityLabel).join('. ');
    return { rows, message: null, spokenText };
  }
  const message = getEmptyMessage(board.dataState, hasLineFilter);
  const spokenText = message ?? i18n.t('departures.summary.loading');
  return { rows, message, spokenText };
}
