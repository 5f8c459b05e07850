import { createJourney } from '../../src/domain/journeys/journey';
import {
  calculateDelayMinutes,
  formatIsoTime,
} from '../../src/domain/time/time';
import type {
  Departure,
  Favourite,
  Journey,
  Leg,
  Location,
  Stop,
  TransitLeg,
  Trip,
  TripStop,
  StreetLeg,
} from '../../src/domain/types';
import { createStoredStop } from '../../src/domain/places/stop';

/** Returns the epoch milliseconds of "HH:MM[:SS]" Dutch time on Friday 2027-01-08. */
export function parseTestTime(clockTime: string): number {
  return Date.parse(`2027-01-08T${clockTime}+01:00`);
}

export function createIsoTime(clockTime: string): string {
  return formatIsoTime(parseTestTime(clockTime));
}

export function createStop(overrides: Partial<Stop> = {}): Stop {
  return {
    id: 'leidseplein',
    name: 'Leidseplein',
    town: 'Amsterdam',
    lat: 52.3641,
    lon: 4.8829,
    kind: 'stop',
    modes: ['bus', 'tram'],
    ...overrides,
  };
}

export function createFavourite(overrides: Partial<Favourite> = {}): Favourite {
  return {
    ...createStoredStop(createStop()),
    order: 0,
    inWidget: true,
    lineFilter: [],
    ...overrides,
  };
}

export function createLocation(overrides: Partial<Location> = {}): Location {
  return {
    label: 'Kerkstraat 1, Amsterdam',
    type: 'address',
    lat: 52.3664,
    lon: 4.8834,
    stopId: null,
    ...overrides,
  };
}

export function createDeparture(overrides: Partial<Departure> = {}): Departure {
  const { plannedTime = createIsoTime('10:00'), expectedTime = null } =
    overrides;
  return {
    stopId: 'leidseplein',
    tripId: 'trip-1',
    mode: 'tram',
    line: '2',
    lineColor: null,
    trainCategory: null,
    isReplacementBus: false,
    isReservationRequired: false,
    boardingPoint: {
      id: 'leidseplein-a',
      name: 'Leidseplein',
      town: 'Amsterdam',
      lat: 52.3641,
      lon: 4.8829,
    },
    directionId: null,
    destination: 'Nieuw Sloten',
    plannedDestination: null,
    laterCalls: null,
    plannedTime,
    expectedTime,
    delayMin: calculateDelayMinutes(plannedTime, expectedTime),
    platform: null,
    plannedPlatform: null,
    cancelled: false,
    realtime: expectedTime !== null,
    isSkipped: false,
    isAdded: false,
    noticeTitles: [],
    ...overrides,
  };
}

export function createTripStop(overrides: Partial<TripStop> = {}): TripStop {
  const { time = createIsoTime('10:00'), expectedTime = null } = overrides;
  return {
    name: 'Leidseplein',
    stopId: 'leidseplein',
    coordinates: { lat: 52.3641, lon: 4.8829 },
    time,
    expectedTime,
    departureTime: time,
    expectedDepartureTime: expectedTime,
    platform: null,
    plannedPlatform: null,
    cancelled: false,
    canBoard: true,
    canAlight: true,
    ...overrides,
  };
}

export function createTrip(overrides: Partial<Trip> = {}): Trip {
  return {
    id: 'trip-1',
    mode: 'tram',
    line: '2',
    lineColor: null,
    trainCategory: null,
    isReplacementBus: false,
    isReservationRequired: false,
    destination: 'Nieuw Sloten',
    operator: 'GVB',
    stops: [createTripStop()],
    continuation: null,
    geometry: null,
    cancelled: false,
    realtime: true,
    notices: [],
    ...overrides,
  };
}

export function createTransitLeg(
  overrides: Partial<TransitLeg> = {},
): TransitLeg {
  return {
    mode: 'train',
    line: 'IC',
    lineColor: null,
    trainCategory: 'Intercity',
    isReplacementBus: false,
    isReservationRequired: false,
    tripId: 'trip-1',
    direction: 'Nijmegen',
    plannedDestination: null,
    operator: 'NS',
    fromName: 'Amsterdam Centraal',
    toName: 'Utrecht Centraal',
    from: { stopId: 'amsterdam-centraal', lat: 52.3789, lon: 4.9004 },
    to: { stopId: 'utrecht-centraal', lat: 52.0894, lon: 5.11 },
    depPlanned: createIsoTime('10:00'),
    depExpected: null,
    arrPlanned: createIsoTime('10:27'),
    arrExpected: null,
    platform: null,
    plannedPlatform: null,
    arrivalPlatform: null,
    plannedArrivalPlatform: null,
    stops: [],
    geometry: null,
    cancelled: false,
    isFromSkipped: false,
    isToSkipped: false,
    isStaySeated: false,
    notices: [],
    itineraryId: 'itinerary-1',
    refreshedAt: null,
    ...overrides,
  };
}

export function createWalkLeg(overrides: Partial<StreetLeg> = {}): StreetLeg {
  return {
    mode: 'walk',
    fromName: 'Kerkstraat 1, Amsterdam',
    toName: 'Leidseplein',
    from: { stopId: null, lat: 52.3664, lon: 4.8834 },
    to: { stopId: 'leidseplein', lat: 52.3641, lon: 4.8829 },
    depPlanned: createIsoTime('09:57'),
    depExpected: null,
    arrPlanned: createIsoTime('10:00'),
    arrExpected: null,
    walkMeters: 220,
    parkingMinutes: 0,
    streetNames: [],
    geometry: null,
    ...overrides,
  };
}

export function createTestJourney(
  legs: Leg[] = [createTransitLeg()],
  overrides: Partial<Journey> = {},
): Journey {
  const journey = createJourney({
    from: createLocation(),
    to: createLocation({
      label: 'Domplein 9, Utrecht',
      lat: 52.0908,
      lon: 5.1214,
    }),
    legs,
    lastRefreshedAt: null,
    ...overrides,
  });
  return { ...journey, ...overrides };
}
