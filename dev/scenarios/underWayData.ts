import { isStreetLeg, isTransitLeg } from '../../src/domain/journeys/leg';
import type { Journey } from '../../src/domain/types';
import type {
  FakeServices,
  FakeServicesOptions,
} from '../fakes/createFakeServices';
import {
  injectDeviation,
  type TripDeviation,
} from '../fakes/travel/injectDeviation';
import { createIsoTime } from '../testing/factories';
import {
  createDetailOptions,
  createSavedJourney,
  SAMPLE_JOURNEYS,
} from './journeysData';

const STREET_NAMES = [
  'Kerkstraat',
  'Leidsestraat',
  'Singel',
  'Nieuwezijds Voorburgwal',
];

/** The indexes of the vehicles of SAMPLE_JOURNEYS.imminent. */
export const VEHICLE_INDEXES = { tram: 0, train: 1, bus: 2 };

function createBikeJourney(): Journey {
  const journey = createSavedJourney('Kerkstraat 1', 'Domplein 9', '10:02', 0, {
    from: 'bike',
    to: 'walk',
  });
  return {
    ...journey,
    legs: journey.legs.map((leg, index) =>
      index === 0 && isStreetLeg(leg)
        ? { ...leg, streetNames: STREET_NAMES }
        : leg,
    ),
  };
}

export const BIKE_JOURNEY = createBikeJourney();

/** Starts the app at `clockTime` on the detail of a saved journey. */
export function createUnderWayOptions(
  clockTime: string,
  journey = SAMPLE_JOURNEYS.imminent,
): FakeServicesOptions {
  return {
    ...createDetailOptions(journey),
    clockStartTime: createIsoTime(clockTime),
  };
}

/** Returns a callback that gives one vehicle of `journey` a deviation. */
export function injectVehicleDeviation(
  vehicleIndex: number,
  deviation: TripDeviation,
  journey = SAMPLE_JOURNEYS.imminent,
): (services: FakeServices) => void {
  const { tripId } = journey.legs.filter(isTransitLeg)[vehicleIndex];
  return ({ travelProvider }) =>
    injectDeviation(travelProvider, tripId, deviation);
}
