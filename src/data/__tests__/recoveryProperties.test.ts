import { createList, createRandom } from '../../../dev/benchmark/inputs/random';
import { createFakeServices } from '../../../dev/fakes/createFakeServices';
import {
  injectDeviation,
  type TripDeviation,
} from '../../../dev/fakes/travel/injectDeviation';
import { createSavedJourney } from '../../../dev/scenarios/journeysData';
import { findRecoveryViolations } from '../../../dev/testing/findRecoveryViolations';
import { isJourneyFeasible } from '../../domain/journeys/journeyStatus';
import { isTransitLeg } from '../../domain/journeys/leg';
import { DEFAULT_TRAVEL_OPTIONS } from '../../domain/journeys/travelOptions';
import { isSamePosition } from '../../domain/places/geometry';
import {
  createAlternative,
  replaceRemainingLegs,
} from '../../domain/recovery/recovery';
import {
  findBoardedLeg,
  listRecoveryPoints,
} from '../../domain/recovery/recoveryPoints';
import { formatIsoTime, MINUTE_MS } from '../../domain/time/time';
import { loadUserData } from '../../store';
import { createDataLayer } from '../createDataLayer';
import { fetchLiveJourney } from '../journeys/journeyQuery';
import { fetchResponse } from '../providerQuery';
import { createAlternativesQuery } from '../recovery/alternativesQuery';

const CASE_COUNT = 90;
const JOURNEYS = [
  createSavedJourney('Kerkstraat 1', 'Domplein 9', '10:03'),
  createSavedJourney('Ferdinand Bolstraat 24', 'Haarlem', '09:45'),
  createSavedJourney('Utrecht Centraal', 'Wilhelminakade 179', '10:10'),
  createSavedJourney('Zuidplein 1', 'Kerkstraat 1', '17:35'),
  createSavedJourney('Kerkstraat 1', 'Domplein 9', '08:00', 0, {
    from: 'bike',
    to: 'walk',
  }),
  createSavedJourney('Domplein 9', 'Kerkstraat 1', '17:00', 0, {
    from: 'walk',
    to: 'bike',
  }),
];

const random = createRandom();

/** A deviation of one vehicle, learned at any time before that vehicle arrives. */
function generateCase(index: number) {
  const journey = random.selectItem(JOURNEYS);
  const leg = random.selectItem(journey.legs.filter(isTransitLeg));
  const deviation = random.selectItem<TripDeviation>([
    { delayMinutes: 1 + random.getInteger(30) },
    { isCancelled: true },
    { skippedStopId: leg.from.stopId },
    { skippedStopId: leg.to.stopId },
  ]);
  const startTime = Date.parse(journey.departure) - 10 * MINUTE_MS;
  const now =
    startTime +
    random.getInteger((Date.parse(leg.arrPlanned) - startTime) / MINUTE_MS) *
      MINUTE_MS;
  return {
    index,
    journey,
    tripId: leg.tripId,
    deviation,
    now,
    extraTransferMinutes: random.selectItem([0, 5]),
  };
}

test.each(createList(CASE_COUNT, generateCase))(
  'case $index: every alternative after $deviation of $tripId has the recovery properties',
  async ({
    journey: savedJourney,
    tripId,
    deviation,
    now,
    extraTransferMinutes,
  }) => {
    jest.useFakeTimers();
    const services = createFakeServices({
      clockStartTime: formatIsoTime(now),
      userData: { savedJourneys: [savedJourney] },
    });
    injectDeviation(services.travelProvider, tripId, deviation);
    const dataLayer = createDataLayer(services);
    const { updateSavedJourney } = dataLayer.userDataStore.getState().actions;
    const options = { ...DEFAULT_TRAVEL_OPTIONS, extraTransferMinutes };
    const journey = await fetchLiveJourney(dataLayer, savedJourney);
    const boardedLeg = findBoardedLeg(journey, now);
    const trip = boardedLeg
      ? await services.travelProvider.getTrip(boardedLeg.tripId)
      : undefined;

    const replacements = [];
    for (const point of listRecoveryPoints(journey, trip, now)) {
      const query = createAlternativesQuery(dataLayer, {
        journey,
        point,
        options,
        pageTime: null,
      });
      for (const result of (await fetchResponse(dataLayer, query)).value) {
        const alternative = createAlternative(
          journey,
          point,
          result,
          extraTransferMinutes,
          now,
        );
        if (alternative) {
          replacements.push(
            replaceRemainingLegs(
              journey,
              point.retainedLegs,
              alternative.legs,
              now,
            ),
          );
        }
      }
    }

    expect(replacements.length > 0 || isJourneyFeasible(journey.legs)).toBe(
      true,
    );
    for (const replacement of replacements) {
      expect(findRecoveryViolations(journey, replacement, now)).toEqual([]);
      expect(isSamePosition(replacement.legs.at(-1)!.to, journey.to)).toBe(
        true,
      );

      services.clock.advanceTime(MINUTE_MS);
      await updateSavedJourney(journey.id, () => replacement);
      await fetchLiveJourney(dataLayer, replacement);
      const [{ legs }] = (await loadUserData(services.storage)).savedJourneys;
      const refreshTime = formatIsoTime(services.clock.getCurrentTime());
      expect(
        legs
          .filter(isTransitLeg)
          .filter(leg => leg.refreshedAt !== refreshTime),
      ).toEqual([]);

      await updateSavedJourney(journey.id, () => journey);
      expect((await loadUserData(services.storage)).savedJourneys).toEqual([
        journey,
      ]);
    }
  },
);
