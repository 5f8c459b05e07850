import {
  MAX_ADDRESS_CORRECTION_COUNT,
  MAX_OWN_PLACE_COUNT,
} from '../../domain/limits';
import { isOwnPlace } from '../../domain/places/ownPlaces';
import type {
  Location,
  Place,
  PlaceDraft,
  StreetMode,
  TravelOptions,
} from '../../domain/types';
import type { UpdateCollection, UpdateResult } from '../UserData';

export interface PreferenceActions {
  /** Adds or replaces the place in `draft.slot`. */
  setPlace(draft: PlaceDraft): Promise<UpdateResult>;
  setPlaceStreetMode(
    slot: Place['slot'],
    mode: StreetMode,
  ): Promise<UpdateResult>;
  clearPlace(slot: Place['slot']): Promise<UpdateResult>;
  setAddressCorrection(
    addressKey: string,
    location: Location,
  ): Promise<UpdateResult>;
  removeAddressCorrections(addressKeys: string[]): Promise<UpdateResult>;
  setTravelOptions(options: TravelOptions): Promise<UpdateResult>;
}

export function createPreferenceActions(
  updateCollection: UpdateCollection,
  getIsoTime: () => string,
): PreferenceActions {
  return {
    setPlace: draft =>
      updateCollection('places', places => {
        const previousPlace = places.find(({ slot }) => slot === draft.slot);
        const streetMode =
          draft.streetMode ?? previousPlace?.streetMode ?? 'walk';
        const nextPlaces = [
          ...places.filter(place => place !== previousPlace),
          { ...draft, streetMode, updatedAt: getIsoTime() },
        ];
        return nextPlaces.filter(isOwnPlace).length > MAX_OWN_PLACE_COUNT
          ? 'limitReached'
          : nextPlaces;
      }),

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

    setAddressCorrection: (addressKey, location) =>
      updateCollection('addressCorrections', corrections =>
        [
          { addressKey, location, usedAt: getIsoTime() },
          ...corrections.filter(other => other.addressKey !== addressKey),
        ].slice(0, MAX_ADDRESS_CORRECTION_COUNT),
      ),

    removeAddressCorrections: addressKeys =>
      updateCollection('addressCorrections', corrections =>
        corrections.filter(
          ({ addressKey }) => !addressKeys.includes(addressKey),
        ),
      ),

    setTravelOptions: options =>
      updateCollection('travelOptions', () => [options]),
  };
}
