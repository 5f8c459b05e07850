import type {
  JourneyEnd,
  Location,
  Place,
  PlaceSlot,
} from '../../domain/types';
import { i18n } from '../../i18n/i18n';

/** Returns `location` labelled with the name of its place, such as "Thuis". */
export function createPlaceEnd(slot: PlaceSlot, location: Location): Location {
  return { ...location, label: i18n.t(`common.place.${slot}`) };
}

function equalsLocation(end: JourneyEnd | null, location: Location): boolean {
  return (
    end !== null &&
    end.type !== 'currentLocation' &&
    end.label === location.label &&
    end.lat === location.lat &&
    end.lon === location.lon
  );
}

export function isPlaceEnd(
  end: JourneyEnd | null,
  { slot, location }: Place,
): boolean {
  return equalsLocation(end, createPlaceEnd(slot, location));
}

/** Replaces a place's name with its address, which stays true after the place changes. */
export function applyPlaceAddress(
  end: JourneyEnd,
  places: Place[],
): JourneyEnd {
  return places.find(place => isPlaceEnd(end, place))?.location ?? end;
}

/** Replaces the address of a current place with its name. */
export function applyPlaceName(end: JourneyEnd, places: Place[]): JourneyEnd {
  const place = places.find(({ location }) => equalsLocation(end, location));
  return place ? createPlaceEnd(place.slot, place.location) : end;
}
