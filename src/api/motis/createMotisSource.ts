import type { Clock } from '../../services/device';
import type { TravelProvider } from '../../services/TravelProvider';
import type { HttpClient } from '../http/createHttpClient';
import { getDepartures, prepareBoardRequest } from './boards';
import { createMotisClient, type MotisClient } from './createMotisClient';
import { getAreaDepartures } from './getAreaDepartures';
import { getNearbyStops, prepareNearbyStopsRequest } from './getNearbyStops';
import { getStations } from './getStations';
import { getStopLines } from './getStopLines';
import { getTrip } from './getTrip';
import { nameUnknownStops, type StopNameCache } from './nameUnknownStops';
import { planJourney } from './planJourney';
import { refreshJourney } from './refreshJourney';
import {
  findNearestAddress,
  searchLocations,
  type AddressCache,
} from './search';
import {
  verifyShortenedTrips,
  type NextStopsCache,
} from './verifyShortenedTrips';

type MotisSource = Omit<
  TravelProvider,
  'getVehiclePositions' | 'getDisruptions' | 'prepareDisruptionsRequest'
>;

export function createMotisSource(
  httpClient: HttpClient,
  clock: Clock,
  baseUrl: string,
): MotisSource {
  const stopNameCache: StopNameCache = new Map();
  const nextStopsCache: NextStopsCache = new Map();
  const addressCache: AddressCache = new Map();
  const createClient = (signal?: AbortSignal): MotisClient =>
    nameUnknownStops(
      verifyShortenedTrips(
        createMotisClient(httpClient, baseUrl, signal),
        nextStopsCache,
        clock.getCurrentTime(),
      ),
      stopNameCache,
    );

  return {
    searchLocations: (request, signal) =>
      searchLocations(createClient(signal), request, addressCache),
    getStations: signal => getStations(createClient(signal)),
    findNearestAddress: (position, signal) =>
      findNearestAddress(createClient(signal), position),
    getDepartures: (request, signal) =>
      getDepartures(createClient(signal), request, clock.getCurrentTime()),
    getStopLines: (stop, signal) => getStopLines(createClient(signal), stop),
    getAreaDepartures: (request, signal) =>
      getAreaDepartures(createClient(signal), request),
    getNearbyStops: (position, radiusMeters, signal) =>
      getNearbyStops(createClient(signal), position, radiusMeters),
    planJourney: (request, cursor, signal) =>
      planJourney(
        createClient(signal),
        request,
        cursor,
        clock.getCurrentTime(),
      ),
    refreshJourney: (journey, signal) =>
      refreshJourney(createClient(signal), journey),
    getTrip: (tripId, signal, knownGeometry) =>
      getTrip(createClient(signal), tripId, knownGeometry),
    prepareNearbyStopsRequest: (position, radiusMeters) =>
      prepareNearbyStopsRequest(createClient(), position, radiusMeters),
    prepareBoardRequest: request =>
      prepareBoardRequest(createClient(), request),
  };
}
