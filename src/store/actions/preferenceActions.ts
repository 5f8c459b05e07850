import type { Location, PlaceSlot, TravelOptions } from '../../domain/types';
import type { UpdateCollection, UpdateResult } from '../UserData';

export interface PreferenceActions {
  setPlace(slot: PlaceSlot, location: Location): Promise<UpdateResult>;
  clearPlace(slot: PlaceSlot): Promise<UpdateResult>;
  setTravelOptions(options: TravelOptions): Promise<UpdateResult>;
}

export function createPreferenceActions(
  updateCollection: UpdateCollection,
  getIsoTime: () => string,
): PreferenceActions {
  return {
    setPlace: (slot, location) =>
      updateCollection('places', places => [
        ...places.filter(place => place.slot !== slot),
        { slot, location, updatedAt: getIsoTime() },
      ]),

    clearPlace: slot =>
      updateCollection('places', places =>
        places.filter(place => place.slot !== slot),
      ),

    setTravelOptions: options =>
      updateCollection('travelOptions', () => [options]),
  };
}
