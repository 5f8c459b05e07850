import {
  MODES,
  type Mode,
  type StopReference,
  type TravelOptions,
  type WalkingSpeed,
} from '../types';

export const DEFAULT_TRAVEL_OPTIONS: TravelOptions = {
  excludedModes: [],
  extraTransferMinutes: 0,
  walkingSpeed: 'normal',
  isDirectOnly: false,
};

export const WALKING_METERS_PER_SECOND: Record<WalkingSpeed, number> = {
  slow: 0.9,
  normal: 1.2,
  fast: 1.5,
};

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
    options.walkingSpeed !== 'normal',
    options.isDirectOnly,
    via !== null,
  ].filter(Boolean).length;
}
