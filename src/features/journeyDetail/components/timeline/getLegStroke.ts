import type { RailStroke } from '../../../../components/transit';
import { isTransitLeg } from '../../../../domain/journeys/leg';
import type { Leg } from '../../../../domain/types';
import {
  getLineColor,
  getVisibleStrokeColor,
  type Colors,
} from '../../../../theme';

export function getWalkStroke(colors: Colors): RailStroke {
  return { color: colors.inactive, isDotted: true };
}

export function getLegStroke(
  leg: Leg,
  isPassed: boolean,
  colors: Colors,
): RailStroke {
  if (!isTransitLeg(leg)) {
    return getWalkStroke(colors);
  }
  return isPassed || leg.cancelled
    ? { color: colors.inactive }
    : { color: getVisibleStrokeColor(getLineColor(leg), colors) };
}
