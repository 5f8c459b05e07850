import { WALKING_MODES } from '../../src/domain/journeys/bike';
import { createJourney, hasVehicle } from '../../src/domain/journeys/journey';
import { isTransitLeg } from '../../src/domain/journeys/leg';
import { DEFAULT_TRAVEL_OPTIONS } from '../../src/domain/journeys/travelOptions';
import { LINK_PREFIX } from '../../src/domain/links';
import { DAY_MS, formatIsoTime } from '../../src/domain/time/time';
import type { Journey, StreetModes, TransitLeg } from '../../src/domain/types';
import type {
  FakeServices,
  FakeServicesOptions,
} from '../fakes/createFakeServices';
import { planJourney } from '../fakes/travel/planner/planJourney';
import { getSampleLocation } from '../fakes/travel/sampleData';
import { parseTestTime } from '../testing/factories';
import { COMMUTER } from './commuter';

interface SavedJourneyRequest {
  fromLabel: string;
  toLabel: string;
  time: number;
  saveTime: number;
  streetModes: StreetModes;
}

/** Returns the first sample journey at or after `time`, with the data of `saveTime`. */
export function planSavedJourney({
  fromLabel,
  toLabel,
  time,
  saveTime,
  streetModes,
}: SavedJourneyRequest): Journey {
  const request = {
    from: getSampleLocation(fromLabel),
    to: getSampleLocation(toLabel),
    dateTime: formatIsoTime(time),
    arriveBy: false,
    options: DEFAULT_TRAVEL_OPTIONS,
    streetModes,
    via: null,
  };
  const { journeys } = planJourney(request, null, saveTime);
  const journey = journeys.find(hasVehicle) ?? journeys[0];
  return { ...journey, savedAt: formatIsoTime(saveTime) };
}

/** Saved on an earlier evening, and so without real-time data until a refresh. */
export function createSavedJourney(
  fromLabel: string,
  toLabel: string,
  clockTime: string,
  dayOffset = 0,
  streetModes = WALKING_MODES,
): Journey {
  return planSavedJourney({
    fromLabel,
    toLabel,
    time: parseTestTime(clockTime) + dayOffset * DAY_MS,
    saveTime: parseTestTime('20:15') + (Math.min(dayOffset, 0) - 1) * DAY_MS,
    streetModes,
  });
}

/** Their states at the default clock time, 09:58, after a refresh. */
export const SAMPLE_JOURNEYS = {
  /** Between metro 52 and the 10:04 Intercity. */
  underWay: createSavedJourney('Ferdinand Bolstraat 24', 'Haarlem', '09:45'),
  /** Leaves at 10:03; its Intercity is 2 minutes late, from another platform. */
  imminent: createSavedJourney('Kerkstraat 1', 'Domplein 9', '10:03'),
  /** A 12-minute delay breaks the transfer to metro D. */
  missedTransfer: createSavedJourney(
    'Utrecht Centraal',
    'Wilhelminakade 179',
    '09:48',
  ),
  /** The 10:23 Sprinter does not run. */
  cancelled: createSavedJourney('Utrecht Centraal', 'Woerden', '10:23'),
  /** Leaves at 11:25, with 1 spare minute in Utrecht. */
  tightTransfer: createSavedJourney('Amsterdam Centraal', 'Woerden', '11:25'),
  tomorrow: createSavedJourney(
    'Kerkstraat 1',
    'Rotterdam Centraal',
    '08:10',
    1,
  ),
  yesterday: createSavedJourney('Zuidplein 1', 'Kerkstraat 1', '17:35', -1),
  old: createSavedJourney('Kerkstraat 1', 'Nijmegen', '10:05', -13),
};

export function createResultsLink(fromLabel: string, toLabel: string): string {
  const from = getSampleLocation(fromLabel);
  const to = getSampleLocation(toLabel);
  const query = new URLSearchParams({
    from: `${from.lat},${from.lon}`,
    fromLabel,
    to: `${to.lat},${to.lon}`,
    toLabel,
  });
  return `${LINK_PREFIX}results?${query}`;
}

/** Starts the app on Saved. */
export function createSavedOptions(
  savedJourneys: Journey[],
): FakeServicesOptions {
  return {
    userData: { places: COMMUTER.userData.places, savedJourneys },
    link: `${LINK_PREFIX}saved`,
  };
}

/** Starts the app on the detail of a saved journey. */
export function createDetailOptions(journey: Journey): FakeServicesOptions {
  return {
    ...createSavedOptions([journey]),
    link: `${LINK_PREFIX}saved/${journey.id}`,
  };
}

/** Returns a callback that applies `changes` to one vehicle leg of every refresh. */
export function overrideRefreshedLeg(
  legIndex: number,
  changes: Partial<TransitLeg>,
): (services: FakeServices) => void {
  return ({ travelProvider }) => {
    const { refreshJourney } = travelProvider;
    travelProvider.refreshJourney = async journey => {
      const legs = await refreshJourney(journey);
      return legs.map((leg, index) =>
        index === legIndex ? { ...leg, ...changes } : leg,
      );
    };
  };
}

/** The tram continues as another line at Centraal Station; no sample line does so. */
export function createStaySeatedJourney(): Journey {
  const first = createSavedJourney(
    'Prinsengracht',
    'Centraal Station',
    '10:06',
  );
  const second = createSavedJourney('Centraal Station', 'Dam', '10:15');
  const legs = [
    ...first.legs.filter(isTransitLeg),
    ...second.legs
      .filter(isTransitLeg)
      .map(leg => ({ ...leg, isStaySeated: true })),
  ];
  return {
    ...createJourney({ ...first, to: second.to, legs }),
    savedAt: first.savedAt,
  };
}
