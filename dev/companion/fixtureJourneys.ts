import { getTransitLegKey } from '../../src/domain/journeys/journey';
import { isTransitLeg } from '../../src/domain/journeys/leg';
import type { Fallback, Journey } from '../../src/domain/types';
import {
  createLocation,
  createTestJourney,
  createTransitLeg,
  createWalkLeg,
} from '../testing/factories';
import { createFixtureTime } from './fixtureData';

function createLegTimes(
  departure: string,
  arrival: string,
): { depPlanned: string; arrPlanned: string } {
  return {
    depPlanned: createFixtureTime(departure),
    arrPlanned: createFixtureTime(arrival),
  };
}

const lastRefreshedAt = createFixtureTime('09:56');

const endedJourney = createTestJourney(
  [createTransitLeg(createLegTimes('07:00', '07:27'))],
  { lastRefreshedAt: createFixtureTime('06:45') },
);

const currentJourney = createTestJourney(
  [
    createWalkLeg({
      ...createLegTimes('09:40', '09:46'),
      mode: 'bike',
      walkMeters: 1200,
      parkingMinutes: 1,
      toName: 'Rokin',
    }),
    createTransitLeg({
      ...createLegTimes('09:46', '09:49'),
      mode: 'metro',
      line: '52',
      trainCategory: null,
      direction: 'Noord',
      fromName: 'Rokin',
      toName: 'Centraal Station',
    }),
    createWalkLeg(createLegTimes('09:49', '09:54')),
    createTransitLeg({
      ...createLegTimes('10:02', '10:21'),
      depExpected: createFixtureTime('10:04'),
      arrExpected: createFixtureTime('10:21'),
      line: 'SPR',
      trainCategory: 'Sprinter',
      direction: 'Zandvoort aan Zee',
      toName: 'Haarlem',
      platform: '7a',
      plannedPlatform: '5',
      arrivalPlatform: '8',
    }),
    createWalkLeg({
      ...createLegTimes('10:21', '10:31'),
      toName: 'Grote Markt, Haarlem',
    }),
  ],
  {
    to: createLocation({
      label: 'Grote Markt, Haarlem',
      lat: 52.3813,
      lon: 4.636,
    }),
    lastRefreshedAt,
  },
);

const trainLeg = currentJourney.legs.filter(isTransitLeg)[1];
const fallback: Fallback = {
  legKey: getTransitLegKey(trainLeg),
  legs: [
    {
      ...trainLeg,
      ...createLegTimes('10:17', '10:36'),
      depExpected: null,
      arrExpected: null,
    },
  ],
  isLastConnection: false,
  plannedAt: lastRefreshedAt,
};

const cancelledJourney = createTestJourney(
  [createTransitLeg({ ...createLegTimes('17:10', '17:37'), cancelled: true })],
  { lastRefreshedAt },
);

export const savedJourneys: Journey[] = [
  endedJourney,
  { ...currentJourney, fallbacks: [fallback] },
  cancelledJourney,
];
