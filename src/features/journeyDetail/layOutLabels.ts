import { getBounds } from 'geolib';
import {
  METERS_PER_LATITUDE_DEGREE,
  METERS_PER_LONGITUDE_DEGREE,
} from '../../domain/places/geometry';
import type { Coordinates } from '../../domain/types';
import { MAP_EDGE_PADDING } from '../../theme/mapStyles';
import { sizes, spacing } from '../../theme/metrics';
import { estimateTextWidth } from '../../theme/textWidth';

type LabelSide = 'above' | 'below';

/** The length of a degree of longitude at 52° north, in degrees of latitude. */
const LONGITUDE_SCALE =
  METERS_PER_LONGITUDE_DEGREE / METERS_PER_LATITUDE_DEGREE;

// Estimates in dp: the map reports neither its projection nor the size of a marker.
const LABEL_HEIGHT = 26;
const LABEL_OFFSETS = { above: 28, below: -28 };
const MARKER_SIZE = 24;

/** The area, in dp, into which the map fits its coordinates. */
export interface MapFrame {
  width: number;
  height: number;
  /** The font scale of the labels. */
  fontScale: number;
}

export interface NamedPoint {
  name: string;
  coordinates: Coordinates;
}

export interface LabelLayout {
  side: LabelSide;
  /** The distance in dp to the right of its point. */
  offsetX: number;
}

/** `x` and `y` are the centre, from the centre of the frame; `y` grows upwards. */
interface Box {
  x: number;
  y: number;
  width: number;
  height: number;
}

function areOverlapping(first: Box, second: Box): boolean {
  return (
    2 * Math.abs(first.x - second.x) < first.width + second.width &&
    2 * Math.abs(first.y - second.y) < first.height + second.height
  );
}

/** Moves the label inwards as far as a screen edge or a map button requires. */
function getLabelBox(
  name: string,
  marker: Box,
  side: LabelSide,
  frame: MapFrame,
): Box {
  const width =
    estimateTextWidth(name, 'tag') * frame.fontScale + 2 * spacing.sm;
  const y = marker.y + LABEL_OFFSETS[side];
  // The buttons lie beside the top corners and the bottom right corner of the frame.
  const isBesideButton =
    y + LABEL_HEIGHT > frame.height / 2 ||
    (marker.x > 0 && y - sizes.touchTarget < -frame.height / 2);
  const margin = isBesideButton ? 0 : MAP_EDGE_PADDING.left - spacing.sm;
  const maxX = Math.max(0, (frame.width - width) / 2 + margin);
  const x = Math.min(maxX, Math.max(-maxX, marker.x));
  return { x, y, width, height: LABEL_HEIGHT };
}

/**
 * Prefers the side away from the centre. A point gets no label when it overlaps an earlier
 * labelled point, or when both sides overlap such a point, its label or `pin`.
 */
export function layOutLabels(
  points: NamedPoint[],
  framedCoordinates: Coordinates[],
  pin: Coordinates,
  frame: MapFrame,
): (LabelLayout | undefined)[] {
  const { minLat, minLng, maxLat, maxLng } = getBounds(framedCoordinates);
  const degreesPerDp = Math.max(
    ((maxLng - minLng) * LONGITUDE_SCALE) / frame.width,
    (maxLat - minLat) / frame.height,
    Number.EPSILON,
  );
  const getMarkerBox = ({ lat, lon }: Coordinates): Box => ({
    x: ((lon - (minLng + maxLng) / 2) * LONGITUDE_SCALE) / degreesPerDp,
    y: (lat - (minLat + maxLat) / 2) / degreesPerDp,
    width: MARKER_SIZE,
    height: MARKER_SIZE,
  });
  const pinBox = getMarkerBox(pin);
  const labelledBoxes: Box[] = [];

  return points.map(({ name, coordinates }) => {
    const marker = getMarkerBox(coordinates);
    if (labelledBoxes.some(box => areOverlapping(box, marker))) {
      return undefined;
    }
    const sides: LabelSide[] =
      marker.y < 0 ? ['below', 'above'] : ['above', 'below'];
    for (const side of sides) {
      const label = getLabelBox(name, marker, side, frame);
      if (![pinBox, ...labelledBoxes].some(box => areOverlapping(box, label))) {
        labelledBoxes.push(marker, label);
        return { side, offsetX: Math.round(label.x - marker.x) };
      }
    }
    return undefined;
  });
}
