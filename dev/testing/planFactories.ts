import { formatIsoTime, MINUTE_MS } from '../../src/domain/time/time';
import type {
  Journey,
  Location,
  OwnPlace,
  Place,
  PlaceSlot,
  StreetMode,
  TransitLeg,
} from '../../src/domain/types';
import {
  createIsoTime,
  createTestJourney,
  createTransitLeg,
  createWalkLeg,
  parseTestTime,
} from './factories';

export function createTestPlace(
  slot: PlaceSlot,
  location: Location,
  streetMode: StreetMode = 'walk',
): Place {
  return { slot, location, streetMode, updatedAt: createIsoTime('00:00') };
}

export function createOwnPlace(
  name: string,
  location: Location,
  index = 0,
): OwnPlace {
  return { ...createTestPlace('home', location), slot: `own-${index}`, name };
}

/** A walk and then a train. `startMinute` and `endMinute` count from 10:00. */
export function createWalkingJourney(
  startMinute: number,
  endMinute: number,
  walkMinutes: number,
  trainOverrides: Partial<TransitLeg> = {},
): Journey {
  const [departure, boarding, arrival] = [
    startMinute,
    startMinute + walkMinutes,
    endMinute,
  ].map(minute => formatIsoTime(parseTestTime('10:00') + minute * MINUTE_MS));
  return createTestJourney([
    createWalkLeg({ depPlanned: departure, arrPlanned: boarding }),
    createTransitLeg({
      depPlanned: boarding,
      arrPlanned: arrival,
      ...trainOverrides,
    }),
  ]);
}
