import type {
  JourneyEnd,
  Location,
  Place,
  PlaceDraft,
} from '../../domain/types';
import { formatPlaceName } from '../../i18n/formatPlaceName';

/** Returns the location of `place`, labelled with its name, such as "Thuis". */
export function createPlaceEnd(place: PlaceDraft): Location {
  return { ...place.location, label: formatPlaceName(place) };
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

export function isPlaceEnd(end: JourneyEnd | null, place: Place): boolean {
  return equalsLocation(end, createPlaceEnd(place));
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
  return place ? createPlaceEnd(place) : end;
}
