import {
  MODES,
  type Mode,
  type StopReference,
  type TravelOptions,
} from '../types';

export const EXTRA_TRANSFER_MINUTE_CHOICES = [0, 5, 10, 15];

/** Includes or excludes `mode`. Returns null when no mode would remain. */
export function toggleMode(
  options: TravelOptions,
  mode: Mode,
): TravelOptions | null {
  // A fixed order gives equal choices the same query key.
  const excludedModes = MODES.filter(otherMode => {
    const isExcluded = options.excludedModes.includes(otherMode);
    return otherMode === mode ? !isExcluded : isExcluded;
  });
  return excludedModes.length === MODES.length
    ? null
    : { ...options, excludedModes };
}

/** Counts the kinds of option that differ from the default. */
export function countActiveOptions(
  options: TravelOptions,
  via: StopReference | null,
): number {
  return [
    options.excludedModes.length > 0,
    options.extraTransferMinutes > 0,
    via !== null,
  ].filter(Boolean).length;
}
