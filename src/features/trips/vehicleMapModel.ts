import type { TripRoute } from '../../domain/trips/tripRoute';
import { calculateRouteProgress } from '../../domain/trips/vehicle';
import type { Coordinates, Trip, TripStop } from '../../domain/types';
import { formatLineName } from '../../i18n/formatTransit';
import { i18n } from '../../i18n/i18n';
import type { MapMarker, MapPolyline } from '../../services';
import { getLineColor, getVisibleStrokeColor, type Colors } from '../../theme';

const MIN_FRAMED_STOP_COUNT = 2;

interface MapOverlayInput {
  trip: Trip;
  route: TripRoute;
  selectedStop: TripStop | undefined;
  vehicle: Coordinates | null;
  colors: Colors;
}

interface MapOverlays {
  polylines: MapPolyline[];
  markers: MapMarker[];
}

export function getStopMarkerId(routeStopIndex: number): string {
  return `stop-${routeStopIndex}`;
}

/** Frames the vehicle with the traveller's stop while that is ahead, then with its next stops. */
export function getCameraCoordinates(
  route: TripRoute,
  selectedStop: TripStop | undefined,
  vehicle: Coordinates | null,
): Coordinates[] {
  if (vehicle === null) {
    return route.coordinates;
  }
  const vehicleProgress = calculateRouteProgress(route.coordinates, vehicle);
  const laterStops = route.stops.filter(
    ({ progress }) => progress >= vehicleProgress,
  );
  const selectedIndex = laterStops.findIndex(
    ({ stop }) => stop === selectedStop,
  );
  const framedStops = laterStops.slice(
    0,
    Math.max(MIN_FRAMED_STOP_COUNT, selectedIndex + 1),
  );
  return [vehicle, ...framedStops.map(({ stop }) => stop.coordinates)];
}

/** Returns the route, its stops and the vehicle; what the vehicle has passed is grey. */
export function createMapOverlays({
  trip,
  route,
  selectedStop,
  vehicle,
  colors,
}: MapOverlayInput): MapOverlays {
  const color = getVisibleStrokeColor(getLineColor(trip), colors);
  const passedColor = colors.captionText;
  const vehicleProgress = vehicle
    ? calculateRouteProgress(route.coordinates, vehicle)
    : 0;

  const stopMarkers = route.stops.map(
    ({ stop, progress }, index): MapMarker => ({
      id: getStopMarkerId(index),
      coordinates: stop.coordinates,
      accessibilityLabel: stop.name,
      symbol: {
        kind: 'routeStop',
        color:
          progress < vehicleProgress || stop.cancelled ? passedColor : color,
        label: stop === selectedStop ? stop.name : undefined,
        isLabelProminent: true,
      },
    }),
  );
  if (vehicle === null) {
    return {
      polylines: [{ id: 'ahead', coordinates: route.coordinates, color }],
      markers: stopMarkers,
    };
  }

  const splitIndex = Math.floor(vehicleProgress) + 1;
  return {
    polylines: [
      {
        id: 'passed',
        coordinates: [...route.coordinates.slice(0, splitIndex), vehicle],
        color: passedColor,
      },
      {
        id: 'ahead',
        coordinates: [vehicle, ...route.coordinates.slice(splitIndex)],
        color,
      },
    ],
    markers: [
      ...stopMarkers,
      {
        id: 'vehicle',
        coordinates: vehicle,
        accessibilityLabel: i18n.t('trips.vehicleMarker', {
          line: formatLineName(trip),
        }),
        symbol: { kind: 'vehicle', mode: trip.mode, color },
      },
    ],
  };
}
