import { isStreetLeg } from '../../domain/journeys/leg';
import { isSamePosition } from '../../domain/places/geometry';
import type { Journey, Leg, Place } from '../../domain/types';
import { formatLegEndName } from '../../i18n/formatLeg';
import { formatPlaceName } from '../../i18n/formatPlaceName';

/** Returns a copy for display, in which the street legs at both ends use the names of `places`. */
export function applyEndNames(journey: Journey, places: Place[]): Journey {
  function formatName(leg: Leg, field: 'from' | 'to'): string {
    const end = journey[field];
    const place = places.find(({ location }) => isSamePosition(location, end));
    if (place) {
      return formatPlaceName(place);
    }
    if (end.type !== 'gps') {
      return end.label;
    }
    // A saved journey can be opened far from where it was planned.
    return journey.savedAt ? formatLegEndName(leg, field) : leg[`${field}Name`];
  }

  const lastIndex = journey.legs.length - 1;
  const legs = journey.legs.map((leg, index) =>
    isStreetLeg(leg)
      ? {
          ...leg,
          fromName: index === 0 ? formatName(leg, 'from') : leg.fromName,
          toName: index === lastIndex ? formatName(leg, 'to') : leg.toName,
        }
      : leg,
  );
  return { ...journey, legs };
}
