import { DEFAULT_TRAVEL_OPTIONS } from '../domain/journeys/travelOptions';
import type {
  AddressCorrection,
  Favourite,
  Journey,
  Place,
  RecentLocation,
  RecentPlan,
  RecentStop,
  TravelOptions,
} from '../domain/types';

export interface ItemByCollection {
  favourites: Favourite;
  places: Place;
  addressCorrections: AddressCorrection;
  savedJourneys: Journey;
  recentStops: RecentStop;
  recentLocations: RecentLocation;
  recentPlans: RecentPlan;
  /** Holds at most one item; read it with `selectTravelOptions`. */
  travelOptions: TravelOptions;
}

export type CollectionName = keyof ItemByCollection;

/** Everything that a traveller stores. */
export type UserData = { [Name in CollectionName]: ItemByCollection[Name][] };

export const EMPTY_USER_DATA: UserData = {
  favourites: [],
  places: [],
  addressCorrections: [],
  savedJourneys: [],
  recentStops: [],
  recentLocations: [],
  recentPlans: [],
  travelOptions: [],
};

export function selectTravelOptions(userData: UserData): TravelOptions {
  return userData.travelOptions[0] ?? DEFAULT_TRAVEL_OPTIONS;
}

export type UpdateErrorKind = 'duplicate' | 'limitReached';
export type UpdateResult = 'stored' | 'writeFailed' | UpdateErrorKind;

/** Runs `getNextItems` after all earlier updates, and stores its result. */
export type UpdateCollection = <Name extends CollectionName>(
  name: Name,
  getNextItems: (
    items: ItemByCollection[Name][],
  ) => ItemByCollection[Name][] | UpdateErrorKind,
) => Promise<UpdateResult>;
