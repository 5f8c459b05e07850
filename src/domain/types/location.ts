import type { Mode } from './line';

export interface Coordinates {
  lat: number;
  lon: number;
}

/** Stop ids change between timetable feeds, so a reference includes coordinates. */
export interface StopReference extends Coordinates {
  id: string;
  name: string;
}

export interface Stop extends StopReference {
  /** Empty when the provider gives no town. `name` has no "Town, " prefix. */
  town: string;
  kind: 'stop' | 'station';
  modes: Mode[];
}

export interface Station {
  stop: Stop;
  /** The railway's abbreviation in lower case: "rtd". */
  code: string | null;
  /** Higher for a station with more service. */
  importance: number;
}

export interface Location extends Coordinates {
  label: string;
  type: 'stop' | 'address' | 'gps' | 'contact';
  stopId: string | null;
}

/** A journey end whose coordinates are read when the plan request is sent. */
export interface CurrentLocation {
  type: 'currentLocation';
}

export type JourneyEnd = Location | CurrentLocation;

export interface StreetAddress {
  street: string;
  houseNumber: string | null;
  postcode: string | null;
}

export interface SearchResult {
  category: 'stop' | 'address' | 'street' | 'pointOfInterest';
  /** The name without its town; `location.label` includes the town. */
  name: string;
  town: string;
  /** Distinguishes results with one name and town: a province or a street. */
  qualifier?: string;
  location: Location;
  /** Set when `category` is "stop". */
  stop: Stop | null;
  /** Set when `category` is "address" or "street". */
  address: StreetAddress | null;
}

export const STREET_MODES = ['walk', 'bike'] as const;
export type StreetMode = (typeof STREET_MODES)[number];

export const PLACE_SLOTS = ['home', 'school', 'work'] as const;
export type PlaceSlot = (typeof PLACE_SLOTS)[number];

interface StandardPlaceIdentity {
  slot: PlaceSlot;
}

interface OwnPlaceIdentity {
  /** The number is the time of creation, which gives the order of own places. */
  slot: `own-${number}`;
  name: string;
}

interface PlaceFields {
  location: Location;
  /** How the traveller gets between this place and a stop. */
  streetMode: StreetMode;
  updatedAt: string;
}

export type PlaceIdentity = StandardPlaceIdentity | OwnPlaceIdentity;
export type StandardPlace = StandardPlaceIdentity & PlaceFields;
export type OwnPlace = OwnPlaceIdentity & PlaceFields;
export type Place = StandardPlace | OwnPlace;

/** A place to store. Without `streetMode` it keeps that of its slot. */
export type PlaceDraft = PlaceIdentity & {
  location: Location;
  streetMode?: StreetMode;
};

/** The location that the traveller chose for an address in their contacts. */
export interface AddressCorrection {
  addressKey: string;
  location: Location;
  usedAt: string;
}

export interface RecentLocation extends SearchResult {
  usedAt: string;
}
