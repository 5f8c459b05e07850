import { useState } from 'react';
import type { Action } from '../../../components/ui';
import type { LiveBoard, LiveRow } from '../../../data/hooks/useBoards';
import type { Direction } from '../../../domain/boards/directions';
import { getStopKey } from '../../../domain/boards/stopBoard';
import { HOUR_MS } from '../../../domain/time/time';
import type { StopReference } from '../../../domain/types';
import { formatDayAndTime } from '../../../i18n/formatTime';
import { i18n } from '../../../i18n/i18n';
import {
  createDirectionRowModel,
  type DirectionRowModel,
} from '../directionRowModel';

/** An absence for a shorter period is given with its end. */
const MIN_OPEN_ENDED_ABSENCE_MS = 12 * HOUR_MS;

interface DirectionSummaryOptions {
  stop: StopReference;
  board: Pick<LiveBoard, 'dataState' | 'endTime'>;
  directions: Direction<LiveRow>[];
  /** The traveller's own lines all show, whatever this is. */
  collapsedRowCount: number;
  walkMinutes?: number;
  hasLineFilter?: boolean;
  now: number;
}

export interface DirectionSummary {
  /** The directions on screen, and a row for each. */
  directions: Direction<LiveRow>[];
  rows: DirectionRowModel[];
  /** Why `rows` is empty; null while loading and when there are rows. */
  message: string | null;
  spokenText: string;
  /** Shows or hides the further directions; null when there are none. */
  toggle: Action | null;
}

function getEmptyMessage({
  board: { dataState, endTime },
  hasLineFilter,
  now,
}: DirectionSummaryOptions): string | null {
  if (dataState.errorKind === 'notFound') {
    return i18n.t('states.error.notFound.title');
  }
  if (dataState.errorKind !== null) {
    return i18n.t('departures.summary.failed');
  }
  if (dataState.status !== 'fresh') {
    return null;
  }
  const subject = hasLineFilter ? 'noFilteredDepartures' : 'noDepartures';
  return endTime - now < MIN_OPEN_ENDED_ABSENCE_MS
    ? i18n.t(`departures.summary.${subject}Until`, {
        time: formatDayAndTime(endTime, now),
      })
    : i18n.t(`departures.summary.${subject}`);
}

/** Returns what a stop in a list shows of its `directions`. */
export function useDirectionSummary(
  options: DirectionSummaryOptions,
): DirectionSummary {
  const { stop, collapsedRowCount, walkMinutes = 0, now } = options;
  // The list recycles this state for another stop, so it names its stop.
  const [expandedStopKey, setExpandedStopKey] = useState<string | null>(null);
  const stopKey = getStopKey(stop);
  const isExpanded = expandedStopKey === stopKey;

  const minRowCount = Math.max(
    collapsedRowCount,
    options.directions.filter(({ isOwn }) => isOwn).length,
  );
  const count = options.directions.length - minRowCount;
  // One more row takes no more room than the button would.
  const hasToggle = count > 1;
  const directions =
    hasToggle && !isExpanded
      ? options.directions.slice(0, minRowCount)
      : options.directions;
  const rows = directions.map(direction =>
    createDirectionRowModel(direction, walkMinutes, now),
  );
  const message = rows.length > 0 ? null : getEmptyMessage(options);

  return {
    directions,
    rows,
    message,
    spokenText:
      rows.map(({ spokenText }) => spokenText).join('. ') ||
      (message ?? i18n.t('departures.summary.loading')),
    toggle: hasToggle
      ? {
          label: isExpanded
            ? i18n.t('departures.summary.fewerDirections')
            : i18n.t('departures.summary.moreDirections', { count }),
          onPress: () => setExpandedStopKey(isExpanded ? null : stopKey),
        }
      : null,
  };
}
