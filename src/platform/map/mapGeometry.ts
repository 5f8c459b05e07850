import { getBounds } from 'geolib';
import type { LatLng, Region } from 'react-native-maps';
import type { Coordinates } from '../../domain/types';

const NETHERLANDS_REGION: Region = {
  latitude: 52.2,
  longitude: 5.3,
  latitudeDelta: 2.9,
  longitudeDelta: 3.9,
};

/** About 550 m of latitude. Fitting a single point would select the maximum zoom. */
const SINGLE_POINT_REGION_DEGREES = 0.005;
/** About 110 m of latitude, which separates the two sides of a road. */
const MIN_REGION_DEGREES = 0.001;

export function convertToLatLng({ lat, lon }: Coordinates): LatLng {
  return { latitude: lat, longitude: lon };
}

export function calculateRegion(coordinates: Coordinates[]): Region {
  if (coordinates.length === 0) {
    return NETHERLANDS_REGION;
  }
  const { minLat, maxLat, minLng, maxLng } = getBounds(coordinates);
  const minDegrees =
    coordinates.length === 1 ? SINGLE_POINT_REGION_DEGREES : MIN_REGION_DEGREES;
  return {
    latitude: (minLat + maxLat) / 2,
    longitude: (minLng + maxLng) / 2,
    latitudeDelta: Math.max(maxLat - minLat, minDegrees),
    longitudeDelta: Math.max(maxLng - minLng, minDegrees),
  };
}

/** Returns the south-west and the north-east corner of `region`. */
export function getRegionCorners(region: Region): LatLng[] {
  return [-0.5, 0.5].map(fraction => ({
    latitude: region.latitude + fraction * region.latitudeDelta,
    longitude: region.longitude + fraction * region.longitudeDelta,
  }));
}
