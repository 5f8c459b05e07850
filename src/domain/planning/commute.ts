import { removeDuplicates } from '../collections';
import { getReturnStreetChoices } from '../journeys/bike';
import {
  getJourneyArrivalTime,
  getJourneyDepartureTime,
  sortJourneys,
} from '../journeys/journey';
import { isSamePosition } from '../places/geometry';
import { selectStandardPlaces } from '../places/ownPlaces';
import {
  createLocalTime,
  getClockTime,
  getNextLocalTime,
  NIGHT_END_HOUR,
} from '../time/time';
import { getLocalMoment } from '../time/timeZone';
import type {
  Coordinates,
  Journey,
  JourneySearch,
  Place,
  StandardPlace,
} from '../types';
import { getAvailableJourneys } from './journeyList';
import { findOutboundJourney, isNearPlace } from './parkedBike';
import { createJourneySearch, CURRENT_LOCATION } from './planForm';
import { postponeStreetJourney } from './streetJourneys';
import { findNearestPlace, PLACE_RADIUS_METERS } from './streetModes';

const OUTBOUND_START_HOUR = 5;
const OUTBOUND_END_HOUR = 12;
/** Without a position, the traveller is presumed to leave work between these hours. */
const INBOUND_START_HOUR = 15;
const INBOUND_END_HOUR = 20;
const USUAL_OUTBOUND_TIME = { hour: 8, minute: 0 };
const USUAL_INBOUND_TIME = { hour: 17, minute: 0 };
const LAST_ISO_WORKDAY = 5;
const COMMUTE_JOURNEY_COUNT = 3;

export interface Commute {
  /** Null means the device position. */
  origin: StandardPlace | null;
  destination: StandardPlace;
  /** Null plans for now; otherwise the usual time of the next commute. */
  time: number | null;
  /** True when the traveller is likely to make this journey now. */
  isPlausible: boolean;
}

export interface CommutePlaces {
  home: StandardPlace;
  /** Work before school; not empty. */
  destinations: StandardPlace[];
}

/** Returns null unless home and a different work or school are set. */
export function getCommutePlaces(places: Place[]): CommutePlaces | null {
  const standardPlaces = selectStandardPlaces(places);
  const home = standardPlaces.find(place => place.slot === 'home');
  if (!home) {
    return null;
  }
  const destinations = ['work', 'school']
    .flatMap(slot => standardPlaces.filter(place => place.slot === slot))
    .filter(place => !isSamePosition(place.location, home.location));
  return destinations.length > 0 ? { home, destinations } : null;
}

function isWorkday(time: number): boolean {
  return getLocalMoment(time).isoWeekday() <= LAST_ISO_WORKDAY;
}

function isHourInRange(time: number, start: number, end: number): boolean {
  const { hour } = getClockTime(time);
  return hour >= start && hour < end;
}

function getNextOutboundTime(now: number): number {
  let time = getNextLocalTime(now, USUAL_OUTBOUND_TIME);
  while (!isWorkday(time)) {
    time = createLocalTime(time, 1, USUAL_OUTBOUND_TIME);
  }
  return time;
}

function createOutboundCommute(
  { home, destinations }: CommutePlaces,
  now: number,
): Commute {
  const isPlausible =
    isWorkday(now) &&
    isHourInRange(now, OUTBOUND_START_HOUR, OUTBOUND_END_HOUR);
  const time = isPlausible ? null : getNextOutboundTime(now);
  return { origin: home, destination: destinations[0], time, isPlausible };
}

function createInboundCommute(
  origin: StandardPlace,
  home: StandardPlace,
  isPlausible: boolean,
  now: number,
): Commute {
  const time = isPlausible ? null : createLocalTime(now, 0, USUAL_INBOUND_TIME);
  return { origin, destination: home, time, isPlausible };
}

/** The position decides the direction; without one, the clock does. */
export function selectCommute(
  places: CommutePlaces,
  position: (Coordinates & { accuracyMeters: number }) | null,
  now: number,
): Commute {
  const { home, destinations } = places;
  if (position === null) {
    const isAtDestination =
      isWorkday(now) && isHourInRange(now, OUTBOUND_END_HOUR, INBOUND_END_HOUR);
    const isPlausible = isHourInRange(
      now,
      INBOUND_START_HOUR,
      INBOUND_END_HOUR,
    );
    return isAtDestination
      ? createInboundCommute(destinations[0], home, isPlausible, now)
      : createOutboundCommute(places, now);
  }

  const origin = findNearestPlace(
    [home, ...destinations],
    position,
    PLACE_RADIUS_METERS + position.accuracyMeters,
  );
  if (origin === home) {
    return createOutboundCommute(places, now);
  }
  const isPlausible = !isHourInRange(now, NIGHT_END_HOUR, OUTBOUND_END_HOUR);
  return origin
    ? createInboundCommute(origin, home, isPlausible, now)
    : { origin: null, destination: home, time: null, isPlausible };
}

/** On the way home, each bike is where today's saved journey left it. */
export function createCommuteSearch(
  { origin, destination, time }: Commute,
  savedJourneys: Journey[],
  now: number,
): JourneySearch {
  const from = origin?.location ?? CURRENT_LOCATION;
  const search = { ...createJourneySearch(from, destination.location), time };
  const journey =
    destination.slot === 'home' &&
    findOutboundJourney(savedJourneys, destination.location, now);
  if (!journey) {
    return search;
  }
  const { streetModes, parkedBikeLeg } = getReturnStreetChoices(journey);
  const isReturn = origin !== null && isNearPlace(journey.to, origin.location);
  return {
    ...search,
    streetModes: isReturn ? streetModes : { to: streetModes?.to },
    parkedBikeLeg,
  };
}

/** Returns the next journeys, without those that a later departure overtakes. */
export function selectCommuteJourneys(
  journeys: Journey[],
  now: number,
): Journey[] {
  const currentJourneys = journeys.map(journey =>
    postponeStreetJourney(journey, now),
  );
  const selection: Journey[] = [];
  for (const journey of sortJourneys(
    getAvailableJourneys(currentJourneys, now),
  ).reverse()) {
    const nextJourney = selection.at(-1);
    if (
      !nextJourney ||
      getJourneyArrivalTime(journey) < getJourneyArrivalTime(nextJourney)
    ) {
      selection.push(journey);
    }
  }
  return removeDuplicates(selection.reverse(), journey =>
    String(getJourneyDepartureTime(journey)),
  ).slice(0, COMMUTE_JOURNEY_COUNT);
}
