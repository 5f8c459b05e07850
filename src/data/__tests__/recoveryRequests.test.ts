import { createFakeServices } from '../../../dev/fakes/createFakeServices';
import {
  createIsoTime,
  createTestJourney,
  createTransitLeg,
} from '../../../dev/testing/factories';
import { setUpProvider } from '../../api/http/__tests__/setUpProvider';
import {
  createItinerary,
  createMotisLeg,
  createPlanResponse,
  TRIP_ID,
} from '../../api/motis/__tests__/motisFactories';
import { createRecoveryPoint } from '../../domain/journeys/recoveryPoints';
import { DEFAULT_TRAVEL_OPTIONS } from '../../domain/journeys/travelOptions';
import { createDataLayer } from '../createDataLayer';
import { fetchResponse } from '../providerQuery';
import { createAlternativesQuery } from '../recovery/alternativesQuery';
import { createFallbackQuery } from '../recovery/fallbackQuery';

const context = setUpProvider();
const leg = createTransitLeg({ tripId: TRIP_ID });
const journey = createTestJourney([leg]);

function createHttpDataLayer() {
  return createDataLayer({
    ...createFakeServices(),
    clock: context.clock,
    travelProvider: context.provider,
  });
}

async function fetchFallback() {
  const dataLayer = createHttpDataLayer();
  const query = createFallbackQuery(
    dataLayer,
    journey,
    { leg, legIndex: 0 },
    DEFAULT_TRAVEL_OPTIONS,
  );
  return (await fetchResponse(dataLayer, query)).value;
}

test('alternatives start at the coordinates of the platform, after the extra transfer time, with transfers allowed', async () => {
  context.serveBody('plan', createPlanResponse([]));
  const dataLayer = createHttpDataLayer();

  await fetchResponse(
    dataLayer,
    createAlternativesQuery(dataLayer, {
      journey,
      point: createRecoveryPoint(journey, [leg]),
      options: {
        ...DEFAULT_TRAVEL_OPTIONS,
        extraTransferMinutes: 5,
        isDirectOnly: true,
      },
      pageTime: null,
    }),
  );

  const [{ fromPlace, time, maxTransfers }] = context.getQueries('plan');
  expect({ fromPlace, time, maxTransfers }).toEqual({
    fromPlace: '52.08940,5.11000',
    time: createIsoTime('10:32'),
    maxTransfers: undefined,
  });
});

test('a fallback is one small request for the minute after the departure', async () => {
  context.serveBody('plan', createPlanResponse([]));

  await fetchFallback();

  expect(context.getQueries('plan')).toMatchObject([
    {
      fromPlace: '52.37890,4.90040',
      time: createIsoTime('10:01'),
      timetableView: 'false',
      detailedLegs: 'false',
    },
  ]);
});

test('a fallback is requested again when the response holds the delayed vehicle itself', async () => {
  const nextLeg = createMotisLeg('10:15', '10:42', {
    tripId: '20270108_09:55_nl_2',
  });
  context.serveSequence('plan', [
    [createPlanResponse([createItinerary([createMotisLeg('10:04', '10:31')])])],
    [createPlanResponse([createItinerary([nextLeg])])],
  ]);

  expect((await fetchFallback()).legs).toMatchObject([
    { depPlanned: createIsoTime('10:15') },
  ]);
});
