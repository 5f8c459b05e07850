import type { TagProps } from '../../components/ui';
import type { LiveRow } from '../../data/hooks/useBoards';
import { getDepartureTime } from '../../domain/boards/board';
import { selectNextRuns, type Direction } from '../../domain/boards/directions';
import { groupItems } from '../../domain/collections';
import { hasPlatformChanged } from '../../domain/places/stop';
import type { Line } from '../../domain/types';
import { createConditionTags } from '../../i18n/formatJourneyStatus';
import { joinSpokenParts, lowercaseFirstLetter } from '../../i18n/formatText';
import {
  formatClockTime,
  formatDistantDay,
  formatSpokenCountdown,
  getCountdownMinutes,
} from '../../i18n/formatTime';
import {
  abbreviateStopName,
  formatCancellation,
  formatDelay,
  formatLineDestination,
  formatPlatform,
  formatSpokenBoardRow,
} from '../../i18n/formatTransit';
import { i18n } from '../../i18n/i18n';

/** A smaller delay of another vehicle than the emphasised one shows only in its countdown. */
const MIN_TAGGED_DELAY_MINUTES = 3;

/** "1, 6, 12 min" in three parts, of which the middle one is emphasised. */
interface TimeTexts {
  earlierText: string;
  /** Empty when no vehicle can be reached. */
  reachableText: string;
  /** Set when `reachableText` is the last number of minutes. */
  unitText: string;
  laterText: string;
}

export interface DirectionRowModel extends TimeTexts {
  line: Pick<Line, 'mode' | 'line' | 'lineColor'>;
  destination: string;
  delayText: string | null;
  /** The platform and conditions of the emphasised vehicle, then what differs for the others. */
  tags: TagProps[];
  /** True when no vehicle runs. */
  isCancelled: boolean;
  isScheduleOnly: boolean;
  isLive: boolean;
  spokenText: string;
}

function formatTimes(
  times: number[],
  reachableIndex: number,
  now: number,
): TimeTexts {
  const minutes = times.map(time => getCountdownMinutes(time, now));
  const values = minutes.map((value, index) => {
    if (value === null) {
      return formatClockTime(times[index]);
    }
    return value === 0 ? i18n.t('time.now') : String(value);
  });
  // The unit follows the last number of minutes.
  const units = minutes.map((value, index) =>
    value && !minutes[index + 1] ? i18n.t('time.minuteUnit') : '',
  );
  const texts = values.map((value, index) => `${value} ${units[index]}`.trim());
  if (reachableIndex === -1) {
    return {
      earlierText: '',
      reachableText: '',
      unitText: '',
      laterText: texts.join(', '),
    };
  }
  const day = formatDistantDay(times[reachableIndex], now) ?? '';
  return {
    earlierText: [...texts.slice(0, reachableIndex), day].join(', ').trim(),
    reachableText: values[reachableIndex],
    unitText: units[reachableIndex],
    laterText: texts.slice(reachableIndex + 1).join(', '),
  };
}

/** A train always shows its platform, and another vehicle only a changed one. */
function listVehicleTags({ departure, isReplacement }: LiveRow): TagProps[] {
  const tags: TagProps[] = createConditionTags(departure);
  const platformText = formatPlatform(departure);
  const hasChanged = hasPlatformChanged(
    departure.platform,
    departure.plannedPlatform,
  );
  if (platformText && (hasChanged || departure.mode === 'train')) {
    const severity = hasChanged ? 'danger' : 'neutral';
    tags.unshift({ label: platformText, severity });
  }
  if (isReplacement) {
    const label = i18n.t('transit.replacementTrain');
    tags.push({ label, severity: 'primary' });
  }
  return tags;
}

function listDifferenceTags(row: LiveRow, mainRow: LiveRow): TagProps[] {
  const { destination, plannedDestination, delayMin } = row.departure;
  const cancellationText = formatCancellation(row.departure);
  if (cancellationText) {
    return [{ label: cancellationText, severity: 'danger' }];
  }
  const mainLabels = listVehicleTags(mainRow).map(({ label }) => label);
  const tags = listVehicleTags(row).filter(
    ({ label, severity }) =>
      severity !== 'neutral' && !mainLabels.includes(label),
  );
  if (!plannedDestination && destination !== mainRow.departure.destination) {
    tags.unshift({ label: i18n.t('departures.summary.to', { destination }) });
  }
  const delayText = formatDelay(delayMin);
  if (row !== mainRow && delayText && delayMin >= MIN_TAGGED_DELAY_MINUTES) {
    tags.push({ label: delayText, severity: 'danger' });
  }
  return tags;
}

/** "10:03 rijdt niet", "10:09, 10:24: naar Hoofddorpplein" or "10:12 +4" */
function listOtherRunTags(rows: LiveRow[], mainRow: LiveRow): TagProps[] {
  const runTags = rows.flatMap(row =>
    listDifferenceTags(row, mainRow).map(tag => ({
      ...tag,
      time: formatClockTime(Date.parse(row.departure.plannedTime)),
    })),
  );
  return groupItems(runTags, ({ label }) => label).map(tags => {
    const [{ label, severity }] = tags;
    const times = tags.map(({ time }) => time).join(', ');
    // After several times, a colon avoids the plural of the label's verb.
    const separator = tags.length > 1 ? ': ' : ' ';
    return { label: times + separator + lowercaseFirstLetter(label), severity };
  });
}

export function createDirectionRowModel(
  direction: Direction<LiveRow>,
  walkMinutes: number,
  now: number,
): DirectionRowModel {
  const { reachableIndex, cancelledRows, ...runs } = selectNextRuns(
    direction,
    walkMinutes,
    now,
  );
  const mainIndex = Math.max(reachableIndex, 0);
  const mainRow = runs.rows.at(mainIndex) ?? cancelledRows[0];
  const { departure } = mainRow;
  const { mode, line, lineColor, destination, cancelled, realtime } = departure;

  const getTime = (row: LiveRow): number => getDepartureTime(row.departure);
  const getDay = (row: LiveRow): string | null =>
    formatDistantDay(getTime(row), now);
  // A bare clock time would hide that a later vehicle leaves on another day.
  const rows = runs.rows.filter(
    (row, index) => index <= mainIndex || getDay(row) === getDay(mainRow),
  );
  const laterRows = rows.slice(mainIndex + 1);
  const otherTags = listOtherRunTags([...cancelledRows, ...rows], mainRow);
  const formatSpokenTime = (row: LiveRow): string =>
    formatSpokenCountdown(getTime(row), now);

  return {
    line: { mode, line, lineColor },
    destination: abbreviateStopName(destination),
    delayText: cancelled ? null : formatDelay(departure.delayMin),
    tags: [...(cancelled ? [] : listVehicleTags(mainRow)), ...otherTags],
    isCancelled: cancelled,
    isScheduleOnly: !realtime && !cancelled,
    isLive: realtime && mainRow.isFresh && reachableIndex !== -1,
    ...formatTimes(rows.map(getTime), reachableIndex, now),
    spokenText: joinSpokenParts([
      cancelled
        ? formatLineDestination(departure, destination)
        : formatSpokenBoardRow(
            mainRow,
            'departures',
            formatSpokenTime(mainRow),
          ),
      ...laterRows.map(row =>
        i18n.t('departures.summary.spokenLater', {
          time: formatSpokenTime(row),
        }),
      ),
      ...otherTags.map(({ label }) => label),
    ]),
  };
}
