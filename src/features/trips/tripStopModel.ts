import {
  calculateDelayMinutes,
  calculateMinutesBetween,
  getEffectiveTime,
} from '../../domain/time/time';
import {
  findNextStopIndex,
  findSelectedStop,
  findTerminusIndex,
  getStopTimes,
  type StopTimes,
} from '../../domain/trips/trip';
import type {
  BoardDirection,
  SelectedTripStop,
  Trip,
  TripStop,
} from '../../domain/types';
import { joinSpokenParts } from '../../i18n/formatText';
import { formatClockTime } from '../../i18n/formatTime';
import {
  formatPlatform,
  formatSpokenDelay,
  type PlatformFields,
} from '../../i18n/formatTransit';
import { i18n } from '../../i18n/i18n';
import { getLineColor } from '../../theme';

const MIN_VISIBLE_DWELL_MINUTES = 2;

/** Everything that a TripStopRow draws, as primitives. */
export interface TripStopModel extends StopTimes, PlatformFields {
  index: number;
  name: string;
  color: string;
  /** The other expected time of a stop at which the vehicle waits. */
  dwellText: string | null;
  isLast: boolean;
  isPassed: boolean;
  isNext: boolean;
  isSelected: boolean;
  isCancelled: boolean;
  /** Whether the vehicle has yet to leave the previous stop for this one. */
  isRouteAboveAhead: boolean;
  isRouteBelowAhead: boolean;
}

function formatDwell(
  stop: TripStop,
  shownDirection: BoardDirection,
): string | null {
  const arrivalTime = getEffectiveTime(stop.time, stop.expectedTime);
  const departureTime = getEffectiveTime(
    stop.departureTime,
    stop.expectedDepartureTime,
  );
  if (
    calculateMinutesBetween(arrivalTime, departureTime) <
    MIN_VISIBLE_DWELL_MINUTES
  ) {
    return null;
  }
  return shownDirection === 'departures'
    ? i18n.t('trips.arrivesAt', { time: formatClockTime(arrivalTime) })
    : i18n.t('trips.departsAt', { time: formatClockTime(departureTime) });
}

/** Rows show arrival times, except the traveller's stop, which agrees with its board. */
export function createTripStopModels(
  trip: Trip,
  selection: SelectedTripStop,
  now: number,
): TripStopModel[] {
  const selectedStop = findSelectedStop(trip, selection);
  const nextIndex = findNextStopIndex(trip, now);
  const terminusIndex = findTerminusIndex(trip);

  return trip.stops.map((stop, index) => {
    const isSelected = stop === selectedStop;
    const isCancelled = trip.cancelled || stop.cancelled;
    const direction = isSelected ? selection.direction : 'arrivals';
    return {
      ...getStopTimes(stop, direction),
      index,
      name: stop.name,
      color: getLineColor(trip),
      mode: trip.mode,
      platform: isCancelled ? null : stop.platform,
      plannedPlatform: stop.plannedPlatform,
      dwellText: isCancelled ? null : formatDwell(stop, direction),
      isLast: index === trip.stops.length - 1,
      isPassed: index < nextIndex,
      isNext: index === nextIndex && index > 0,
      isSelected,
      isCancelled,
      isRouteAboveAhead: index > nextIndex && index <= terminusIndex,
      isRouteBelowAhead: index >= nextIndex && index < terminusIndex,
    };
  });
}

export function formatStopRole({
  mode,
  isSelected,
  isNext,
}: TripStopModel): string | null {
  if (isSelected) {
    return i18n.t(
      mode === 'train' ? 'trips.selectedStation' : 'trips.selectedStop',
    );
  }
  if (isNext) {
    return i18n.t(mode === 'train' ? 'trips.nextStation' : 'trips.nextStop');
  }
  return null;
}

export function formatSpokenTripStop(stop: TripStopModel): string {
  return joinSpokenParts([
    stop.name,
    formatStopRole(stop),
    formatClockTime(Date.parse(stop.plannedTime)),
    stop.isCancelled
      ? i18n.t('trips.cancelledStop')
      : formatSpokenDelay(
          calculateDelayMinutes(stop.plannedTime, stop.expectedTime),
        ),
    stop.dwellText,
    formatPlatform(stop),
    stop.isPassed && !stop.isCancelled && i18n.t('trips.passedStop'),
  ]);
}
