import { getBounds } from 'geolib';
import type { Coordinates } from '../../domain/types';

type LabelSide = 'above' | 'below';

/** The length of a degree of longitude at 52° north, in degrees of latitude. */
const LONGITUDE_SCALE = 0.62;

// Estimates in dp: the map reports neither its projection nor the size of a label.
const LABEL_SIZE = { width: 130, height: 26 };
const LABEL_OFFSETS = { above: 28, below: -28 };

/** The area, in dp, into which the map fits its coordinates. */
export interface FrameSize {
  width: number;
  height: number;
}

interface Point {
  x: number;
  y: number;
}

/**
 * Returns the side for the label of each of `points`, preferably away from the centre.
 * It is undefined when both sides are taken by an earlier label, `pin` or a button.
 */
export function assignLabelSides(
  points: Coordinates[],
  framedCoordinates: Coordinates[],
  pin: Coordinates,
  frame: FrameSize,
): (LabelSide | undefined)[] {
  const { minLat, minLng, maxLat, maxLng } = getBounds(framedCoordinates);
  const degreesPerDp = Math.max(
    ((maxLng - minLng) * LONGITUDE_SCALE) / frame.width,
    (maxLat - minLat) / frame.height,
    Number.EPSILON,
  );
  const projectCoordinates = ({ lat, lon }: Coordinates): Point => ({
    x: ((lon - (minLng + maxLng) / 2) * LONGITUDE_SCALE) / degreesPerDp,
    y: (lat - (minLat + maxLat) / 2) / degreesPerDp,
  });
  const obstacles = [projectCoordinates(pin)];

  function isFree({ x, y }: Point): boolean {
    // The back and share buttons touch the top corners of the frame.
    const isUnderButton =
      2 * y + LABEL_SIZE.height > frame.height &&
      2 * Math.abs(x) + LABEL_SIZE.width > frame.width;
    return (
      !isUnderButton &&
      obstacles.every(
        obstacle =>
          Math.abs(obstacle.x - x) >= LABEL_SIZE.width ||
          Math.abs(obstacle.y - y) >= LABEL_SIZE.height,
      )
    );
  }

  return points.map(projectCoordinates).map(({ x, y }) => {
    const sides: LabelSide[] = y < 0 ? ['below', 'above'] : ['above', 'below'];
    const side = sides.find(candidate =>
      isFree({ x, y: y + LABEL_OFFSETS[candidate] }),
    );
    if (side) {
      obstacles.push({ x, y: y + LABEL_OFFSETS[side] });
    }
    return side;
  });
}
