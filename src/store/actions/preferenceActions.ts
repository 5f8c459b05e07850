import type {
  Location,
  PlaceSlot,
  StreetMode,
  TravelOptions,
} from '../../domain/types';
import type { UpdateCollection, UpdateResult } from '../UserData';

export interface PreferenceActions {
  setPlace(slot: PlaceSlot, location: Location): Promise<UpdateResult>;
  setPlaceStreetMode(slot: PlaceSlot, mode: StreetMode): Promise<UpdateResult>;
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
        {
          slot,
          location,
          streetMode:
            places.find(place => place.slot === slot)?.streetMode ?? 'walk',
          updatedAt: getIsoTime(),
        },
      ]),

    setPlaceStreetMode: (slot, streetMode) =>
      updateCollection('places', places =>
        places.map(place =>
          place.slot === slot ? { ...place, streetMode } : place,
        ),
      ),

    clearPlace: slot =>
      updateCollection('places', places =>
        places.filter(place => place.slot !== slot),
      ),

    setTravelOptions: options =>
      updateCollection('travelOptions', () => [options]),
  };
}
