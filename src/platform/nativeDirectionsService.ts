import { Linking, Platform } from 'react-native';
import type { DirectionsRequest, DirectionsService } from '../services';

/** Apple's unified Maps URLs require iOS 18.4. */
function supportsUnifiedMapsUrls(): boolean {
  const [major, minor] = String(Platform.Version).split('.').map(Number);
  return major > 18 || (major === 18 && minor >= 4);
}

function buildAppleMapsUrl({ from, to, mode }: DirectionsRequest): string {
  const origin = from ? `&source=${from.lat},${from.lon}` : '';
  const travelMode = mode === 'walk' ? 'walking' : 'cycling';
  return `https://maps.apple.com/directions?destination=${to.lat},${to.lon}${origin}&mode=${travelMode}`;
}

/** This format has no cycling flag, so a bike ride uses the traveller's preferred mode. */
function buildLegacyAppleMapsUrl({
  from,
  to,
  mode,
}: DirectionsRequest): string {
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

function buildDirectionsUrl(request: DirectionsRequest): string {
  if (Platform.OS !== 'ios') {
    return buildGoogleMapsUrl(request);
  }
  return supportsUnifiedMapsUrls()
    ? buildAppleMapsUrl(request)
    : buildLegacyAppleMapsUrl(request);
}

export const nativeDirectionsService: DirectionsService = {
  openDirections: request => Linking.openURL(buildDirectionsUrl(request)),
};
