import { getBounds } from 'geolib';
import type { Coordinates } from '../../domain/types';
import { sizes, spacing } from '../../theme/metrics';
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
  /** The distance from the top edge up to the back and share buttons. */
  buttonGap: number;
}

export interface NamedPoint {
  name: string;
  coordinates: Coordinates;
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

/** The buttons lie beside the frame's top corners and its bottom right corner. */
function listButtonBoxes({ width, height, buttonGap }: MapFrame): Box[] {
  const size = { width: sizes.touchTarget, height: sizes.touchTarget };
  const x = (width + size.width) / 2;
  const y = (height + size.height) / 2 + buttonGap;
  return [
    { ...size, x: -x, y },
    { ...size, x, y },
    { ...size, x, y: -height / 2 },
  ];
}

/**
 * Returns the side for the label of each of `points`, preferably away from the centre.
 * It is undefined for a point that overlaps an earlier labelled point, and when both
 * sides overlap an earlier label, a labelled point, `pin` or a button.
 */
export function assignLabelSides(
  points: NamedPoint[],
  framedCoordinates: Coordinates[],
  pin: Coordinates,
  frame: MapFrame,
): (LabelSide | undefined)[] {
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
  const fixedBoxes = [getMarkerBox(pin), ...listButtonBoxes(frame)];
  const labelledBoxes: Box[] = [];

  return points.map(({ name, coordinates }) => {
    const marker = getMarkerBox(coordinates);
    if (labelledBoxes.some(box => areOverlapping(box, marker))) {
      return undefined;
    }
    const getLabelBox = (side: LabelSide): Box => ({
      x: marker.x,
      y: marker.y + LABEL_OFFSETS[side],
      width: estimateTextWidth(name, 'tag') + 2 * spacing.sm,
      height: LABEL_HEIGHT,
    });
    const sides: LabelSide[] =
      marker.y < 0 ? ['below', 'above'] : ['above', 'below'];
    const freeSide = sides.find(side =>
      [...fixedBoxes, ...labelledBoxes].every(
        box => !areOverlapping(box, getLabelBox(side)),
      ),
    );
    if (freeSide) {
      labelledBoxes.push(marker, getLabelBox(freeSide));
    }
    return freeSide;
  });
}
