// Stop ids change between timetable feeds, and an old id can be reused elsewhere.
import type { Stop, StopReference } from '../../domain/types';
import { ProviderError } from '../../services/ProviderError';
import type { MotisClient } from './createMotisClient';
import { getNearbyStops } from './getNearbyStops';
import {
  createUnknownStopError,
  findMatchingStop,
  MAX_STOP_OFFSET_METERS,
} from './stops';

/** Looks a stop up by its coordinates. Returns null when it no longer exists. */
export async function findCurrentStop(
  client: MotisClient,
  reference: StopReference,
): Promise<Stop | null> {
  const stops = await getNearbyStops(client, reference, MAX_STOP_OFFSET_METERS);
  return findMatchingStop(reference, stops);
}

/** Like findCurrentStop, but throws "notFound" instead of returning null. */
export async function getCurrentStop(
  client: MotisClient,
  reference: StopReference,
): Promise<Stop> {
  const stop = await findCurrentStop(client, reference);
  if (stop === null) {
    throw createUnknownStopError(reference.id);
  }
  return stop;
}

/** Calls `load`, and after "notFound" once more with the result of `resolveIds`. */
export async function loadWithCurrentIds<Input, Result>(
  input: Input,
  load: (input: Input) => Promise<Result>,
  resolveIds: () => Promise<Input>,
): Promise<Result> {
  try {
    return await load(input);
  } catch (error) {
    if (error instanceof ProviderError && error.kind === 'notFound') {
      return load(await resolveIds());
    }
    throw error;
  }
}
