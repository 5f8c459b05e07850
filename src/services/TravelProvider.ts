import type {
  Board,
  BoardDirection,
  BoardStop,
  Coordinates,
  DisruptionList,
  Journey,
  Line,
  Location,
  Mode,
  SearchResult,
  Station,
  Stop,
  StopReference,
  StreetModes,
  TransitLeg,
  TravelOptions,
  Trip,
  VehiclePosition,
} from '../domain/types';

export interface SearchRequest {
  /** The text as the traveller typed it. */
  text: string;
  scope: 'all' | 'stops' | 'addresses';
  /** Matches near this position rank higher. */
  position?: Coordinates;
}

export interface BoardRequest {
  stop: BoardStop;
  direction: BoardDirection;
  /** Null requests every mode. Only "train" returns `laterCalls`. */
  mode: Mode | null;
  /** Null starts at the current time. */
  startTime: number | null;
  /** The response has at least `rowCount` rows, and every row of `periodMs`. */
  rowCount: number;
  periodMs: number;
}

export interface AreaRequest {
  center: Coordinates;
  radiusMeters: number;
  startTime: number;
  /** The minimum number of rows, of all stops together. */
  rowCount: number;
}

export type AreaDepartures = Pick<Board, 'departures' | 'endTime'>;

export interface PlanRequest {
  from: Location;
  to: Location;
  dateTime: string;
  arriveBy: boolean;
  options: TravelOptions;
  via: StopReference | null;
  streetModes: StreetModes;
  /** Requests only the earliest arrival for each number of transfers, without shapes or further pages. */
  isEarliestOnly?: boolean;
}

/** Opaque to callers, which pass it back unchanged. */
export interface JourneyPageCursor {
  direction: 'earlier' | 'later';
  providerCursor: string | null;
  /** Journeys already received that did not fit on the previous page. */
  surplusJourneys: Journey[];
}

export interface JourneyPage {
  /** At most JOURNEY_PAGE_SIZE journeys, in order of departure. */
  journeys: Journey[];
  earlierCursor: JourneyPageCursor | null;
  laterCursor: JourneyPageCursor | null;
}

export type DisruptionScope = 'active' | 'planned';

/** A GET request that native code can send at any later time. */
export interface PreparedRequest {
  url: string;
  headers: Record<string, string>;
}

/** For Apple's widget extensions. A method returns null when its source has no address. */
export interface RequestFactory {
  prepareBoardRequest(request: BoardRequest): PreparedRequest | null;
  prepareNearbyStopsRequest(
    position: Coordinates,
    radiusMeters: number,
  ): PreparedRequest | null;
  /** The request for the active disruptions. */
  prepareDisruptionsRequest(): PreparedRequest | null;
}

/** Every asynchronous method rejects with a ProviderError unless it is aborted. */
export interface TravelProvider extends RequestFactory {
  searchLocations(
    request: SearchRequest,
    signal?: AbortSignal,
  ): Promise<SearchResult[]>;
  /** Returns every railway station. */
  getStations(signal?: AbortSignal): Promise<Station[]>;
  findNearestAddress(
    position: Coordinates,
    signal?: AbortSignal,
  ): Promise<Location | null>;
  getDepartures(request: BoardRequest, signal?: AbortSignal): Promise<Board>;
  /** Returns every line that the stop's board covers, whether or not it runs now. */
  getStopLines(stop: BoardStop, signal?: AbortSignal): Promise<Line[]>;
  /** Returns the departures of all stops in a circle, without their notices. */
  getAreaDepartures(
    request: AreaRequest,
    signal?: AbortSignal,
  ): Promise<AreaDepartures>;
  /** Returns stops sorted by distance. */
  getNearbyStops(
    position: Coordinates,
    radiusMeters: number,
    signal?: AbortSignal,
  ): Promise<Stop[]>;
  /**
   * `from.stopId` and `to.stopId` of the returned journeys are current ids,
   * which can differ from the requested ids.
   */
  planJourney(
    request: PlanRequest,
    cursor: JourneyPageCursor | null,
    signal?: AbortSignal,
  ): Promise<JourneyPage>;
  /** Returns the current legs of each itinerary that a leg of `journey` names. */
  refreshJourney(journey: Journey, signal?: AbortSignal): Promise<TransitLeg[]>;
  /** With `knownGeometry`, the shape is not downloaded again. */
  getTrip(
    tripId: string,
    signal?: AbortSignal,
    knownGeometry?: Trip['geometry'],
  ): Promise<Trip>;
  getVehiclePositions(
    tripId: string,
    signal?: AbortSignal,
  ): Promise<VehiclePosition[]>;
  getDisruptions(
    scope: DisruptionScope,
    signal?: AbortSignal,
  ): Promise<DisruptionList>;
}
