import type { JourneyProgress } from '../../domain/guidance/journeyProgress';
import {
  calculateLegMinutes,
  isStreetLeg,
  isTransitLeg,
} from '../../domain/journeys/leg';
import { getRouteCoordinates } from '../../domain/places/geometry';
import type { Coordinates, Leg } from '../../domain/types';
import { removeTownSuffix } from '../../i18n/formatJourney';
import { formatLegEndName } from '../../i18n/formatLeg';
import type { MapMarker, MapMarkerSymbol, MapPolyline } from '../../services';
import type { Colors } from '../../theme/colors';
import { getLineColor, getVisibleStrokeColor } from '../../theme/lineColors';
import { layOutLabels, type MapFrame, type NamedPoint } from './layOutLabels';

/** The legs from `startIndex` up to `endIndex`. Without a leg, it is the start of `legs[startIndex]`. */
export interface MapFocus {
  startIndex: number;
  endIndex: number;
}

interface JourneyMapModel {
  framedCoordinates: Coordinates[];
  polylines: MapPolyline[];
  markers: MapMarker[];
}

type Label = Pick<
  MapMarkerSymbol,
  'label' | 'labelOffsetX' | 'isLabelBelow' | 'isLabelProminent'
>;

/** A traveller who waits for a vehicle needs the way to its stop, not its route. */
export function getStepFocus(
  legs: Leg[],
  { legIndex, isOnBoard }: JourneyProgress,
): MapFocus {
  if (isOnBoard || isStreetLeg(legs[legIndex])) {
    return { startIndex: legIndex, endIndex: legIndex + 1 };
  }
  const hasApproach = legIndex > 0 && isStreetLeg(legs[legIndex - 1]);
  return {
    startIndex: hasApproach ? legIndex - 1 : legIndex,
    endIndex: legIndex,
  };
}

/** Returns the start of `legs[index]`; after the last leg, the destination. */
function getJunction(legs: Leg[], index: number): NamedPoint {
  const leg = legs[Math.min(index, legs.length - 1)];
  const end = index < legs.length ? 'from' : 'to';
  return { name: formatLegEndName(leg, end), coordinates: leg[end] };
}

/** Returns the junctions to label, in order of priority. */
function listLabelIndexes(legs: Leg[], focus: MapFocus | null): number[] {
  if (focus) {
    return [...new Set([focus.endIndex, focus.startIndex])];
  }
  const boardingIndexes = legs
    .flatMap((leg, index) =>
      isTransitLeg(leg) && !leg.isStaySeated ? index : [],
    )
    .sort(
      (first, second) =>
        calculateLegMinutes(legs[second]) - calculateLegMinutes(legs[first]),
    );
  return [legs.length, ...boardingIndexes];
}

function createLabels(
  legs: Leg[],
  focus: MapFocus | null,
  framedCoordinates: Coordinates[],
  frame: MapFrame,
): Map<number, Label> {
  const indexes = listLabelIndexes(legs, focus);
  const junctions = indexes.map(index => getJunction(legs, index));
  const layouts = layOutLabels(
    junctions,
    framedCoordinates,
    getJunction(legs, legs.length).coordinates,
    frame,
  );
  return new Map(
    indexes.map((junctionIndex, index) => [
      junctionIndex,
      {
        label: layouts[index] && removeTownSuffix(junctions[index].name),
        labelOffsetX: layouts[index]?.offsetX,
        isLabelBelow: layouts[index]?.side === 'below',
        isLabelProminent: junctionIndex === focus?.endIndex,
      },
    ]),
  );
}

/** Without `focus` the map shows the whole journey. The first `passedLegCount` legs are grey. */
export function buildJourneyMapModel(
  legs: Leg[],
  focus: MapFocus | null,
  passedLegCount: number,
  colors: Colors,
  frame: MapFrame,
): JourneyMapModel {
  const polylines = legs.map((leg, index) => ({
    id: `leg-${index}`,
    coordinates: getRouteCoordinates(leg.geometry, [
      leg.from,
      ...(isTransitLeg(leg) ? leg.stops.map(stop => stop.coordinates) : []),
      leg.to,
    ]),
    color:
      isTransitLeg(leg) && !leg.cancelled && index >= passedLegCount
        ? getVisibleStrokeColor(getLineColor(leg), colors)
        : colors.captionText,
    isDotted: isStreetLeg(leg),
  }));
  const { startIndex = 0, endIndex = legs.length } = focus ?? {};
  const framedCoordinates = [
    getJunction(legs, endIndex).coordinates,
    ...polylines
      .slice(startIndex, endIndex)
      .flatMap(({ coordinates }) => coordinates),
  ];
  const labels = createLabels(legs, focus, framedCoordinates, frame);

  function createJunctionMarker(
    index: number,
    symbol: MapMarkerSymbol,
  ): MapMarker {
    const { name, coordinates } = getJunction(legs, index);
    return {
      id: `junction-${index}`,
      coordinates,
      symbol: { ...symbol, ...labels.get(index) },
      accessibilityLabel: name,
    };
  }

  const junctionMarkers = legs.map((leg, index) => {
    const { color } =
      polylines[isStreetLeg(leg) ? Math.max(0, index - 1) : index];
    return createJunctionMarker(index, { kind: 'routeStop', color });
  });
  const focusedStops = focus
    ? legs
        .slice(startIndex, endIndex)
        .filter(isTransitLeg)
        .flatMap(leg => leg.stops)
    : [];
  const stopMarkers = focusedStops.flatMap(
    ({ name, coordinates, cancelled }, index): MapMarker[] =>
      coordinates && !cancelled
        ? [
            {
              id: `stop-${index}`,
              coordinates,
              symbol: { kind: 'routeStop', color: polylines[startIndex].color },
              accessibilityLabel: name,
            },
          ]
        : [],
  );
  return {
    framedCoordinates,
    polylines,
    markers: [
      ...stopMarkers,
      ...junctionMarkers,
      createJunctionMarker(legs.length, { kind: 'destination' }),
    ],
  };
}
