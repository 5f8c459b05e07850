import type { DisruptionSelection } from '../domain/disruptions/disruptionList';
import { listPeriods } from '../domain/disruptions/disruptions';
import { capitalizeFirstLetter } from '../domain/search/text';
import type { Disruption, DisruptionPhase } from '../domain/types';
import { joinCaptionParts } from './formatText';
import {
  formatDatedTime,
  formatLastDay,
  formatRelativeTime,
  listExactPeriods,
  listShortPeriods,
} from './formatWorksPeriods';
import { i18n } from './i18n';

type TimeFormatter = (time: number, now: number) => string;

function formatDisruptionEnd(
  { end, endKind, isResolved }: Disruption,
  now: number,
  formatTime: TimeFormatter,
): string | null {
  if (end === null) {
    return isResolved ? null : i18n.t('disruptions.period.unknownEnd');
  }
  const time = formatTime(Date.parse(end), now);
  if (isResolved) {
    return i18n.t('disruptions.period.normalAt', { time });
  }
  if (Date.parse(end) >= now) {
    return i18n.t(`disruptions.period.${endKind}`, { time });
  }
  return endKind === 'estimate'
    ? i18n.t('disruptions.period.overdue', { time })
    : i18n.t('disruptions.period.unknownEnd');
}

function formatDisruptionPeriod(
  disruption: Disruption,
  now: number,
  formatTime: TimeFormatter,
): string {
  const { start, isResolved } = disruption;
  const startText =
    start &&
    i18n.t(`disruptions.period.${Date.parse(start) > now ? 'from' : 'since'}`, {
      time: formatTime(Date.parse(start), now),
    });
  return joinCaptionParts([
    isResolved ? i18n.t('disruptions.type.resolved') : startText,
    formatDisruptionEnd(disruption, now, formatTime),
  ]);
}

/** Names the first period of `phase` and counts the others, of every phase. */
function formatWorksPeriod(
  { phases }: Disruption,
  phase: DisruptionPhase,
  now: number,
  listLines: typeof listExactPeriods,
): string {
  const [period = '', ...otherLines] = [
    phase,
    ...phases.filter(item => item !== phase),
  ].flatMap(item => listLines(listPeriods([item], now), now));
  if (otherLines.length === 0) {
    return period;
  }
  const count = otherLines.length;
  const start = i18n.t('disruptions.period.more', { period, count });
  const getEndTime = (items: DisruptionPhase[]): number =>
    listPeriods(items, now).at(-1)?.endTime ?? now;
  const endTime = getEndTime(phases);
  // Without the last day, the end of one phase would read as the end of the works.
  return endTime > getEndTime([phase]) && endTime !== Infinity
    ? i18n.t('disruptions.period.throughDay', {
        start,
        end: formatLastDay(endTime, now),
      })
    : start;
}

function formatSelection(
  { disruption, phase }: DisruptionSelection,
  now: number,
  formatTime: TimeFormatter,
  listLines: typeof listExactPeriods,
): string | null {
  if (phase === null) {
    return null;
  }
  return capitalizeFirstLetter(
    disruption.type === 'works'
      ? formatWorksPeriod(disruption, phase, now, listLines)
      : formatDisruptionPeriod(disruption, now, formatTime),
  );
}

/**
 * "Sinds 09:12 · ten minste tot 11:30" for a disruption, and "Za 9 en zo 10 jan"
 * for the selected phase of works. A calamity has no period and gives null.
 */
export function formatPeriod(
  selection: DisruptionSelection,
  now: number,
): string | null {
  return formatSelection(selection, now, formatRelativeTime, listShortPeriods);
}

/** Like formatPeriod, with dates and clock times that stay true on a later day. */
export function formatDatedPeriod(
  selection: DisruptionSelection,
  now: number,
): string | null {
  return formatSelection(selection, now, formatDatedTime, listExactPeriods);
}

/** Returns every period of `phase` that has not ended, one on each line. */
export function formatPhasePeriods(
  disruption: Disruption,
  phase: DisruptionPhase,
  now: number,
): string {
  // The last timespan of a disruption ends at the entry's estimate, or at a placeholder.
  const lines =
    disruption.type === 'disruption' && phase === disruption.phases.at(-1)
      ? [
          formatDisruptionPeriod(
            disruption.phases.length > 1
              ? { ...disruption, start: phase.timespans[0].start }
              : disruption,
            now,
            formatRelativeTime,
          ),
        ]
      : listExactPeriods(listPeriods([phase], now), now);
  return lines.map(capitalizeFirstLetter).join('\n');
}
