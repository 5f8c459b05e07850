import { isWithinDistance } from '../places/geometry';
import { createStopLocation, isSameStop } from '../places/stop';
import type { Location, SearchResult, Stop } from '../types';

/** Results with one name that lie farther apart are different things. */
const MAX_COPY_DISTANCES_METERS = {
  pointOfInterest: 50,
  address: 500,
  street: 2000,
};

export function createStopResult(stop: Stop): SearchResult {
  const { name, town } = stop;
  const location = createStopLocation(stop);
  return { category: 'stop', name, town, location, stop, address: null };
}

/** Returns the result for a location that the traveller named or picked. */
export function createLocationResult(
  name: string,
  location: Location,
): SearchResult {
  return {
    category: 'address',
    name,
    town: '',
    location,
    stop: null,
    address: null,
  };
}

export function isSameResult(
  first: SearchResult,
  second: SearchResult,
): boolean {
  if (first.stop && second.stop) {
    return isSameStop(first.stop, second.stop);
  }
  return (
    first.category !== 'stop' &&
    first.category === second.category &&
    first.name === second.name &&
    first.town === second.town &&
    isWithinDistance(
      first.location,
      second.location,
      MAX_COPY_DISTANCES_METERS[first.category],
    )
  );
}
