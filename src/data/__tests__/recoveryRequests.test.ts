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
  createMotisWalk,
  createPlanResponse,
  DELFT,
  TRIP_ID,
} from '../../api/motis/__tests__/motisFactories';
import { DEFAULT_TRAVEL_OPTIONS } from '../../domain/journeys/travelOptions';
import { createRecoveryPoint } from '../../domain/recovery/recoveryPoints';
import { createDataLayer } from '../createDataLayer';
import { fetchResponse } from '../providerQuery';
import { createAlternativesQuery } from '../recovery/alternativesQuery';
import { createFallbackQuery } from '../recovery/fallbackQuery';

const context = setUpProvider();
const PLATFORM = { stopId: 'nl_delft', ...DELFT };
const leg = createTransitLeg({ tripId: TRIP_ID, from: PLATFORM, to: PLATFORM });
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

async function fetchAlternatives(options = DEFAULT_TRAVEL_OPTIONS) {
  const dataLayer = createHttpDataLayer();
  const point = createRecoveryPoint(journey, [leg]);
  await fetchResponse(
    dataLayer,
    createAlternativesQuery(dataLayer, {
      journey,
      point,
      options,
      pageTime: null,
    }),
  );
  return context.getQueries('plan');
}

test('alternatives start at the coordinates of the platform, after the extra transfer time', async () => {
  const walk = createMotisWalk('10:32', '10:36');
  context.serveBody(
    'plan',
    createPlanResponse([
      createItinerary([walk, createMotisLeg('10:36', '10:50')]),
    ]),
  );

  const queries = await fetchAlternatives({
    ...DEFAULT_TRAVEL_OPTIONS,
    extraTransferMinutes: 5,
  });

  expect(queries).toMatchObject([
    { fromPlace: '52.00650,4.35650', time: createIsoTime('10:32') },
  ]);
});

test('alternatives are also requested by stop id when the coordinates give no walk', async () => {
  context.serveBody('plan', createPlanResponse([]));

  expect(await fetchAlternatives()).toMatchObject([
    {},
    { fromPlace: 'nl_delft' },
  ]);
});

test('alternatives ignore isDirectOnly', async () => {
  context.serveBody('plan', createPlanResponse([]));

  const [query] = await fetchAlternatives({
    ...DEFAULT_TRAVEL_OPTIONS,
    isDirectOnly: true,
  });

  expect(query.maxTransfers).toBeUndefined();
});

test('a fallback is one small request for the minute after the departure', async () => {
  context.serveBody('plan', createPlanResponse([]));

  await fetchFallback();

  expect(context.getQueries('plan')).toMatchObject([
    {
      fromPlace: 'nl_delft',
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
