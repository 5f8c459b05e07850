import type { Coordinates } from '../../domain/types';

/** Returns null for missing or out-of-range values, and for the placeholder 0,0. */
export function parseCoordinates({
  lat = NaN,
  lon = NaN,
}: Partial<Coordinates>): Coordinates | null {
  const isInRange = Math.abs(lat) <= 90 && Math.abs(lon) <= 180;
  return isInRange && (lat !== 0 || lon !== 0) ? { lat, lon } : null;
}
