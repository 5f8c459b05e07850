import {
  calculateDelayMinutes,
  calculateMinutesBetween,
} from '../../domain/time/time';
import {
  findNextStopIndex,
  findSelectedStop,
  findTerminusIndex,
  getStopArrivalTime,
  getStopDepartureTime,
  getStopTimes,
  type StopTimes,
} from '../../domain/trips/trip';
import type { TripSection } from '../../domain/trips/tripJourney';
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
  formatStopRestriction,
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
  /** True while the stop's sheet is open. */
  isOpen: boolean;
  /** "Stopt hier niet" or "Vervalt"; null for a served stop. */
  cancellationText: string | null;
  restrictionText: string | null;
  /** The rail is coloured ahead of the vehicle, or along the section to the open stop. */
  isNodeActive: boolean;
  isRailAboveActive: boolean;
  isRailBelowActive: boolean;
}

export interface OpenTripStop {
  index: number;
  section: TripSection | null;
}

function formatDwell(
  stop: TripStop,
  shownDirection: BoardDirection,
): string | null {
  const arrivalTime = getStopArrivalTime(stop);
  const departureTime = getStopDepartureTime(stop);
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
  openStop: OpenTripStop | null = null,
): TripStopModel[] {
  const { stops } = trip;
  const selectedStop = findSelectedStop(trip, selection);
  const nextIndex = findNextStopIndex(trip, now);
  const terminusIndex = findTerminusIndex(trip);
  const section = openStop?.section;
  const firstActiveIndex = section ? stops.indexOf(section.from) : nextIndex;
  const lastActiveIndex = section ? stops.indexOf(section.to) : terminusIndex;

  return stops.map((stop, index) => {
    const isSelected = stop === selectedStop;
    const isLast = index === stops.length - 1;
    const isCancelled = trip.cancelled || stop.cancelled;
    const isEarlyTerminus = index === terminusIndex && !isLast;
    const isActive = index >= firstActiveIndex && index <= lastActiveIndex;
    const direction = isSelected ? selection.direction : 'arrivals';
    return {
      ...getStopTimes(stop, direction),
      index,
      name: stop.name,
      color: getLineColor(trip),
      mode: trip.mode,
      platform: isCancelled ? null : stop.platform,
      plannedPlatform: stop.plannedPlatform,
      dwellText:
        isCancelled || isEarlyTerminus ? null : formatDwell(stop, direction),
      isLast,
      isPassed: index < nextIndex,
      isNext: index === nextIndex && index > 0,
      isSelected,
      isOpen: index === openStop?.index,
      cancellationText: isCancelled
        ? i18n.t(
            index < terminusIndex ? 'transit.skipped' : 'trips.cancelledStop',
          )
        : null,
      restrictionText:
        index === 0 || isLast || isCancelled
          ? null
          : formatStopRestriction(stop),
      isNodeActive: isActive && !isCancelled,
      isRailAboveActive: isActive && index > firstActiveIndex,
      isRailBelowActive: isActive && index < lastActiveIndex,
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
    stop.cancellationText ??
      formatSpokenDelay(
        calculateDelayMinutes(stop.plannedTime, stop.expectedTime),
      ),
    stop.restrictionText,
    stop.dwellText,
    formatPlatform(stop),
    stop.isPassed && !stop.cancellationText && i18n.t('trips.passedStop'),
  ]);
}
