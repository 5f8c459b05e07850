import type { Journey, TransitLeg } from '../../src/domain/types';
import {
  createIsoTime,
  createTestJourney,
  createTransitLeg,
  createTripStop,
  createWalkLeg,
} from './factories';

/** A journey with one train between two clock times. */
export function createDirectJourney(
  departure: string,
  arrival: string,
  overrides: Partial<TransitLeg> = {},
): Journey {
  return createTestJourney([
    createTransitLeg({
      depPlanned: createIsoTime(departure),
      arrPlanned: createIsoTime(arrival),
      ...overrides,
    }),
  ]);
}

/** A walk from 09:42, tram 2 from 09:45 to 10:00, a 3-minute walk, and a train from 10:05 to 10:27. */
export function createTransferJourney(
  tramOverrides: Partial<TransitLeg> = {},
  trainOverrides: Partial<TransitLeg> = {},
): Journey {
  return createTestJourney([
    createWalkLeg(),
    createTransitLeg({
      mode: 'tram',
      line: '2',
      trainCategory: null,
      fromName: 'Leidseplein',
      toName: 'Centraal Station',
      depPlanned: createIsoTime('09:45'),
      arrPlanned: createIsoTime('10:00'),
      stops: [
        createTripStop({ name: 'Spui', time: createIsoTime('09:50') }),
        createTripStop({ name: 'Dam', time: createIsoTime('09:55') }),
      ],
      ...tramOverrides,
    }),
    createWalkLeg({
      fromName: 'Centraal Station',
      toName: 'Amsterdam Centraal',
    }),
    createTransitLeg({ depPlanned: createIsoTime('10:05'), ...trainOverrides }),
  ]);
}
