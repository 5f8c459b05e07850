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

/** Splits the route at the vehicle and at the last served stop. */
function splitRoute(
  { coordinates, stops }: TripRoute,
  vehicle: Coordinates | null,
  vehicleProgress: number,
): Record<'passed' | 'ahead' | 'cancelled', Coordinates[]> {
  const terminus = stops.filter(({ stop }) => !stop.cancelled).at(-1);
  const endIndex =
    terminus === stops.at(-1)
      ? coordinates.length
      : Math.round(terminus?.progress ?? 0);
  const startIndex = vehicle ? Math.floor(vehicleProgress) + 1 : 0;
  const vehiclePoints = vehicle ? [vehicle] : [];
  return {
    passed: [...coordinates.slice(0, startIndex), ...vehiclePoints],
    ahead: [...vehiclePoints, ...coordinates.slice(startIndex, endIndex + 1)],
    cancelled: coordinates.slice(endIndex),
  };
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
        // The label leaves the route to the stop in view.
        isLabelBelow:
          index > 0 &&
          route.stops[index - 1].stop.coordinates.lat > stop.coordinates.lat,
        isLabelProminent: true,
      },
    }),
  );
  const sections = splitRoute(route, vehicle, vehicleProgress);
  const polylines = [
    { id: 'passed', coordinates: sections.passed, color: passedColor },
    {
      id: 'cancelled',
      coordinates: sections.cancelled,
      color: passedColor,
      isDotted: true,
    },
    { id: 'ahead', coordinates: sections.ahead, color },
  ].filter(polyline => polyline.coordinates.length > 1);
  if (vehicle === null) {
    return { polylines, markers: stopMarkers };
  }
  return {
    polylines,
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
