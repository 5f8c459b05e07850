// Builders of small MOTIS responses and of the requests that they answer.
import {
  createIsoTime,
  createLocation,
} from '../../../../dev/testing/factories';
import type {
  BoardRequest,
  PlanRequest,
} from '../../../services/TravelProvider';
import { WALKING_MODES } from '../../../domain/journeys/bike';
import { DEFAULT_TRAVEL_OPTIONS } from '../../../domain/journeys/travelOptions';

export const DELFT = { lat: 52.0065, lon: 4.3565 };
export const ROTTERDAM = { lat: 51.9244, lon: 4.4697 };
export const GRONINGEN = { lat: 53.2109, lon: 6.5641 };
export const DELFT_STOP = { id: 'nl_delft', name: 'Delft', ...DELFT };
export const TRIP_ID = '20270108_09:40_nl_1';

export function moveNorth({ lat, lon }: typeof DELFT, meters: number) {
  return { lat: lat + meters / 111_250, lon };
}

export function createPlace(overrides = {}) {
  return {
    name: 'Delft',
    stopId: 'nl_delft',
    modes: ['REGIONAL_RAIL'],
    ...DELFT,
    ...overrides,
  };
}

/** A place at which a trip arrives and departs at `clockTime`. */
export function createCall(clockTime: string, overrides = {}) {
  const time = createIsoTime(clockTime);
  return createPlace({
    scheduledArrival: time,
    arrival: time,
    scheduledDeparture: time,
    departure: time,
    ...overrides,
  });
}

export function createStopTime(overrides = {}) {
  return {
    place: createCall('10:00'),
    mode: 'REGIONAL_RAIL',
    tripId: TRIP_ID,
    displayName: 'Intercity',
    headsign: 'Rotterdam Centraal',
    tripFrom: { name: 'Groningen', ...GRONINGEN },
    tripTo: { name: 'Rotterdam Centraal', ...ROTTERDAM },
    realTime: false,
    cancelled: false,
    pickupDropoffType: 'NORMAL',
    source: 'nl.zip/stop_times.txt:1:9',
    ...overrides,
  };
}

export function createBoardResponse(
  stopTimes = [createStopTime()],
  overrides = {},
) {
  return {
    place: createPlace(),
    stopTimes,
    nextPageCursor: 'LATER|2',
    ...overrides,
  };
}

export function createBoardRequest(overrides = {}): BoardRequest {
  return {
    stop: { ...DELFT_STOP, kind: 'station' },
    direction: 'departures',
    mode: null,
    startTime: null,
    rowCount: 30,
    periodMs: 0,
    ...overrides,
  };
}

function createLegTimes(startClockTime: string, endClockTime: string) {
  const startTime = createIsoTime(startClockTime);
  const endTime = createIsoTime(endClockTime);
  return {
    startTime,
    endTime,
    scheduledStartTime: startTime,
    scheduledEndTime: endTime,
  };
}

export function createMotisLeg(start = '10:00', end = '10:12', overrides = {}) {
  return {
    mode: 'REGIONAL_RAIL',
    tripId: TRIP_ID,
    displayName: 'Intercity',
    headsign: 'Dordrecht',
    agencyName: 'NS',
    from: createCall(start),
    to: createCall(end, {
      name: 'Rotterdam Centraal',
      stopId: 'nl_rotterdam',
      ...ROTTERDAM,
    }),
    realTime: false,
    legGeometry: { points: '', precision: 6 },
    ...createLegTimes(start, end),
    ...overrides,
  };
}

export function createMotisWalk(start: string, end: string, overrides = {}) {
  return {
    mode: 'WALK',
    from: { name: 'START', ...DELFT },
    to: { name: 'END', ...ROTTERDAM },
    distance: 150,
    ...createLegTimes(start, end),
    ...overrides,
  };
}

export function createItinerary(
  legs: object[] = [createMotisLeg()],
  id = 'itinerary+1',
) {
  return { id, legs };
}

export function createPlanResponse(
  itineraries = [createItinerary()],
  overrides = {},
) {
  return {
    from: DELFT,
    to: ROTTERDAM,
    itineraries,
    direct: [],
    previousPageCursor: 'EARLIER|1',
    nextPageCursor: 'LATER|2',
    ...overrides,
  };
}

export function createPlanRequest(overrides = {}): PlanRequest {
  return {
    from: createLocation({ label: 'Westvest 7, Delft', ...DELFT }),
    to: createLocation({ label: 'Weena 1, Rotterdam', ...ROTTERDAM }),
    dateTime: createIsoTime('10:00'),
    arriveBy: false,
    options: DEFAULT_TRAVEL_OPTIONS,
    streetModes: WALKING_MODES,
    via: null,
    ...overrides,
  };
}

export function createStopMatch(overrides = {}) {
  return {
    type: 'STOP',
    id: 'nl_delft',
    name: 'Delft',
    modes: ['REGIONAL_RAIL'],
    areas: [],
    ...DELFT,
    ...overrides,
  };
}

export function createAddressMatch(overrides = {}) {
  return {
    type: 'ADDRESS',
    id: '',
    name: 'Markt 87',
    street: 'Markt',
    houseNumber: '87',
    areas: [{ name: 'Delft', adminLevel: 8, default: true }],
    ...DELFT,
    ...overrides,
  };
}
