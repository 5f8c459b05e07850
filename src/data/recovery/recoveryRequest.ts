import type { RecoveryPoint } from '../../domain/recovery/recoveryPoints';
import { formatIsoTime } from '../../domain/time/time';
import type { Journey, TravelOptions } from '../../domain/types';
import type { JourneyRequest } from '../plans/requestJourneyPage';

/** Ignores `isDirectOnly`, and the `excludedModes` that the journey already uses. */
export function createRecoveryRequest(
  { legs, to }: Journey,
  { location, streetMode, parkedBikeLeg }: RecoveryPoint,
  options: TravelOptions,
  time: number,
): JourneyRequest {
  return {
    from: location,
    to,
    dateTime: formatIsoTime(time),
    arriveBy: false,
    via: null,
    options: {
      ...options,
      excludedModes: options.excludedModes.filter(
        mode => !legs.some(leg => leg.mode === mode),
      ),
      isDirectOnly: false,
    },
    streetModes: { from: streetMode, to: parkedBikeLeg ? 'bike' : 'walk' },
    parkedBikeLeg,
  };
}
