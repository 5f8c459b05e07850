import { getBounds } from 'geolib';
import type { Coordinates } from '../../domain/types';
import { spacing } from '../../theme/metrics';
import { estimateTextWidth } from '../../theme/textWidth';

type LabelSide = 'above' | 'below';

/** The length of a degree of longitude at 52° north, in degrees of latitude. */
const LONGITUDE_SCALE = 0.62;

// Estimates in dp: the map reports neither its projection nor the size of a marker.
const LABEL_HEIGHT = 26;
const LABEL_OFFSETS = { above: 28, below: -28 };
const MARKER_SIZE = 24;

/** The area, in dp, into which the map fits its coordinates. */
export interface MapFrame {
  width: number;
  height: number;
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

/**
 * Keeps each label within the width of `frame`, which clears the screen's edges and the
 * map buttons. A point gets no label when it overlaps an earlier labelled point, or when
 * both sides overlap such a point, its label or `pin`.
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
    const width = estimateTextWidth(name, 'tag') + 2 * spacing.sm;
    const maxX = Math.max(0, frame.width + spacing.sm - width) / 2;
    const x = Math.min(maxX, Math.max(-maxX, marker.x));
    const getLabelBox = (side: LabelSide): Box => ({
      x,
      y: marker.y + LABEL_OFFSETS[side],
      width,
      height: LABEL_HEIGHT,
    });
    const sides: LabelSide[] =
      marker.y < 0 ? ['below', 'above'] : ['above', 'below'];
    const freeSide = sides.find(side =>
      [pinBox, ...labelledBoxes].every(
        box => !areOverlapping(box, getLabelBox(side)),
      ),
    );
    if (!freeSide) {
      return undefined;
    }
    labelledBoxes.push(marker, getLabelBox(freeSide));
    return { side: freeSide, offsetX: Math.round(x - marker.x) };
  });
}
