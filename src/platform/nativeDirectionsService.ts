import { Linking, Platform } from 'react-native';
import type { DirectionsRequest, DirectionsService } from '../services';

/** Apple's map links have no cycling flag, so a bike ride uses the traveller's preferred mode. */
function buildAppleMapsUrl({ from, to, mode }: DirectionsRequest): string {
  const origin = from ? `&saddr=${from.lat},${from.lon}` : '';
  const flag = mode === 'walk' ? '&dirflg=w' : '';
  return `https://maps.apple.com/?daddr=${to.lat},${to.lon}${origin}${flag}`;
}

/** Opens in the browser on a phone without Google Maps. */
function buildGoogleMapsUrl({ from, to, mode }: DirectionsRequest): string {
  const origin = from ? `&origin=${from.lat}%2C${from.lon}` : '';
  const travelMode = mode === 'walk' ? 'walking' : 'bicycling';
  return `https://www.google.com/maps/dir/?api=1&destination=${to.lat}%2C${to.lon}${origin}&travelmode=${travelMode}`;
}

export const nativeDirectionsService: DirectionsService = {
  openDirections: request =>
    Linking.openURL(
      Platform.OS === 'ios'
        ? buildAppleMapsUrl(request)
        : buildGoogleMapsUrl(request),
    ),
};
