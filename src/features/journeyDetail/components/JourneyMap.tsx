import { memo, type ReactElement } from 'react';
import { TransitMap } from '../../../components/transit';
import { getRouteCoordinates } from '../../../domain/places/geometry';
import { isTransitLeg } from '../../../domain/journeys/leg';
import type { Leg } from '../../../domain/types';
import type { MapMarker, MapPolyline } from '../../../services';
import {
  getLineColor,
  getVisibleStrokeColor,
  useTheme,
  type Colors,
} from '../../../theme';

interface JourneyMapProps {
  journeyId: string;
  legs: Leg[];
  topPadding: number;
  bottomPadding: number;
}

function getLegColor(leg: Leg, colors: Colors): string {
  return isTransitLeg(leg)
    ? getVisibleStrokeColor(getLineColor(leg), colors)
    : colors.captionText;
}

function createPolylines(legs: Leg[], colors: Colors): MapPolyline[] {
  return legs.map((leg, index) => {
    const stops = isTransitLeg(leg) ? leg.stops : [];
    return {
      id: `leg-${index}`,
      coordinates: getRouteCoordinates(leg.geometry, [
        leg.from,
        ...stops.map(stop => stop.coordinates),
        leg.to,
      ]),
      color: getLegColor(leg, colors),
      isDotted: !isTransitLeg(leg),
    };
  });
}

/** Marks both ends of the journey and of each vehicle leg. */
function createMarkers(legs: Leg[], colors: Colors): MapMarker[] {
  return legs.flatMap((leg, index) =>
    (['from', 'to'] as const)
      .filter(
        end => isTransitLeg(leg) || leg === legs.at(end === 'from' ? 0 : -1),
      )
      .map(end => ({
        id: `${end}-${index}`,
        coordinates: leg[end],
        symbol: { kind: 'routeStop', color: getLegColor(leg, colors) },
        accessibilityLabel: leg[`${end}Name`],
      })),
  );
}

export const JourneyMap = memo(function JourneyMap({
  journeyId,
  legs,
  topPadding,
  bottomPadding,
}: JourneyMapProps): ReactElement {
  const { colors } = useTheme();
  const polylines = createPolylines(legs, colors);
  return (
    <TransitMap
      camera={{
        key: `${journeyId}-${bottomPadding}`,
        coordinates: polylines.flatMap(polyline => polyline.coordinates),
      }}
      polylines={polylines}
      markers={createMarkers(legs, colors)}
      padding={{ top: topPadding, bottom: bottomPadding }}
    />
  );
});
