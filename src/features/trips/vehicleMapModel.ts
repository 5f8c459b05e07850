import { getRouteCoordinates } from '../../domain/places/geometry';
import type { Coordinates, Trip, TripStop } from '../../domain/types';
import {
  calculateRouteProgress,
  calculateStopProgress,
} from '../../domain/trips/vehicle';
import { formatLineName } from '../../i18n/formatTransit';
import { i18n } from '../../i18n/i18n';
import type { MapMarker, MapPolyline } from '../../services';
import { getLineColor, getVisibleStrokeColor, type Colors } from '../../theme';

interface RouteStop {
  stop: TripStop;
  coordinates: Coordinates;
  progress: number;
}

export interface TripRoute {
  coordinates: Coordinates[];
  /** The stops that have coordinates. */
  stops: RouteStop[];
}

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

export function createTripRoute(trip: Trip): TripRoute {
  const route = getRouteCoordinates(
    trip.geometry,
    trip.stops.map(stop => stop.coordinates),
  );
  const stops = trip.stops.flatMap(stop =>
    stop.coordinates ? [{ stop, coordinates: stop.coordinates }] : [],
  );
  const progressValues = calculateStopProgress(
    route,
    stops.map(stop => stop.coordinates),
  );
  return {
    coordinates: route,
    stops: stops.map((stop, index) => ({
      ...stop,
      progress: progressValues[index],
    })),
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
    ({ stop, coordinates, progress }, index): MapMarker => ({
      id: `stop-${index}`,
      coordinates,
      accessibilityLabel: stop.name,
      symbol: {
        kind: 'routeStop',
        color:
          progress < vehicleProgress || stop.cancelled ? passedColor : color,
        label: stop === selectedStop ? stop.name : undefined,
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
