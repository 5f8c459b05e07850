import { convertStopTimes } from '../convertStopTimes';
import { stopTimeSchema } from '../schemas';
import { createStopTime } from './motisFactories';

/** Returns the departures for one board row per element of `rowOverrides`. */
export function convertRows(rowOverrides, direction = 'departures') {
  const stopTimes = rowOverrides.map(overrides =>
    stopTimeSchema.parse(createStopTime(overrides)),
  );
  return convertStopTimes(stopTimes, direction).map(entry => entry.departure);
}
