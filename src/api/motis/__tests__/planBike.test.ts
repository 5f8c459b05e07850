import {
  createIsoTime,
  createLocation,
} from '../../../../dev/testing/factories';
import { setUpProvider } from '../../http/__tests__/setUpProvider';
import {
  createCall,
  createItinerary,
  createMotisLeg,
  createMotisWalk,
  createPlanRequest,
  createPlanResponse,
  DELFT,
  ROTTERDAM,
} from './motisFactories';

const context = setUpProvider();
const BIKE_FIRST = { streetModes: { from: 'bike', to: 'walk' } };
const BIKE_LAST = { streetModes: { from: 'walk', to: 'bike' } };

function createRide(start, end, overrides = {}) {
  return createMotisWalk(start, end, { mode: 'BIKE', ...overrides });
}

function planJourney(requestOverrides, legLists = [], direct = []) {
  const itineraries = legLists.map(legs => createItinerary(legs));
  context.serveBody(
    'plan',
    createPlanResponse(itineraries, { direct, nextPageCursor: '' }),
  );
  return context.provider.planJourney(
    createPlanRequest(requestOverrides),
    null,
  );
}

test.each([
  [BIKE_FIRST, { preTransitModes: 'BIKE', directModes: 'WALK,BIKE' }],
  [BIKE_LAST, { postTransitModes: 'BIKE' }],
  [BIKE_FIRST, { time: createIsoTime('10:01') }],
  [BIKE_LAST, { time: createIsoTime('10:00') }],
  [{ ...BIKE_LAST, arriveBy: true }, { time: createIsoTime('09:59') }],
  [{ ...BIKE_FIRST, isEarliestOnly: true }, { time: createIsoTime('10:05') }],
])('a request with %j sends %j', async (overrides, expectedQuery) => {
  await planJourney(overrides);
  expect(context.getQueries('plan')[0]).toMatchObject(expectedQuery);
});

test('a ride from a stop is requested by coordinates', async () => {
  const from = createLocation({ type: 'stop', stopId: 'nl_delft', ...DELFT });
  await planJourney({ ...BIKE_FIRST, from });
  expect(context.getQueries('plan')[0].fromPlace).toBe('52.00650,4.35650');
});

test.each([
  ['REGIONAL_RAIL', 'Delft', 5, '10:05'],
  ['BUS', 'Delft, Station Delft', 5, '10:05'],
  ['BUS', 'Delft, Stationsweg', 1, '10:09'],
])(
  'a 10-minute ride to the %s at %s allows %i minutes to park',
  async (mode, name, parkingMinutes, departure) => {
    const vehicle = createMotisLeg('10:20', '10:32', {
      mode,
      from: createCall('10:20', { name }),
    });
    const { journeys } = await planJourney(BIKE_FIRST, [
      [createRide('10:10', '10:20'), vehicle],
    ]);
    expect(journeys[0].legs[0]).toMatchObject({
      mode: 'bike',
      parkingMinutes,
      depPlanned: createIsoTime(departure),
      arrPlanned: createIsoTime('10:20'),
    });
  },
);

test('collecting the bike at a station delays the arrival by 5 minutes', async () => {
  const { journeys } = await planJourney(BIKE_LAST, [
    [createMotisLeg('10:00', '10:12'), createRide('10:12', '10:20')],
  ]);
  expect(journeys[0].arrival).toBe(createIsoTime('10:25'));
});

test('a train that leaves no time to park is on the earlier page', async () => {
  const page = await planJourney(BIKE_FIRST, [
    [createRide('10:04', '10:14'), createMotisLeg('10:14', '10:26')],
    [createRide('10:05', '10:15'), createMotisLeg('10:15', '10:27')],
  ]);
  expect(page).toMatchObject({
    journeys: [{ departure: createIsoTime('10:00') }],
    earlierCursor: { surplusJourneys: [{ departure: createIsoTime('09:59') }] },
  });
});

test.each([
  [false, ['10:01', '10:15'], ['10:00', '10:15']],
  [true, ['09:46', '10:00'], ['09:45', '10:00']],
])(
  'with arriveBy %s, a ride for the whole way at %j is listed as %j',
  async (arriveBy, rideTimes, expectedTimes) => {
    const direct = [createItinerary([createRide(...rideTimes)], '')];
    const { journeys } = await planJourney(
      { ...BIKE_FIRST, arriveBy },
      [],
      direct,
    );
    expect([journeys[0].departure, journeys[0].arrival]).toEqual(
      expectedTimes.map(createIsoTime),
    );
  },
);

test('a journey to a station has no ride from its own platform', async () => {
  const to = createLocation({
    type: 'stop',
    stopId: 'nl_rotterdam',
    ...ROTTERDAM,
  });
  const train = createMotisLeg();
  const { journeys } = await planJourney({ ...BIKE_LAST, to }, [
    [train, createRide('10:12', '10:14', { from: train.to })],
  ]);
  expect(journeys[0].legs).toMatchObject([{ mode: 'train' }]);
});

test('a street leg names each street once, without those that it only crosses', async () => {
  const steps = [
    ['', 90],
    ['Westvest', 20],
    ['Westvest', 20],
    ['Binnenwatersloot', 8],
    ['Phoenixstraat', 300],
  ].map(([streetName, distance]) => ({ streetName, distance }));
  const { journeys } = await planJourney(BIKE_LAST, [
    [createMotisLeg(), createRide('10:12', '10:20', { steps })],
  ]);
  expect(journeys[0].legs[1].streetNames).toEqual([
    'Westvest',
    'Phoenixstraat',
  ]);
});

test('a refresh repeats the street modes and returns only the vehicles', async () => {
  const legs = [createMotisLeg(), createRide('10:12', '10:20')];
  const { journeys } = await planJourney(BIKE_LAST, [legs]);
  context.serveBody('refreshItinerary', createItinerary(legs));

  expect(await context.provider.refreshJourney(journeys[0])).toHaveLength(1);
  expect(context.getQueries('refreshItinerary')[0].postTransitModes).toBe(
    'BIKE',
  );
});

test('a short page with a ride for the whole way is filled from the next page', async () => {
  const direct = [createItinerary([createRide('10:01', '10:15')], '')];
  context.serveSequence('plan', [
    [createPlanResponse([createItinerary()], { direct })],
    [createPlanResponse([createItinerary([createMotisLeg('10:30', '10:42')])])],
  ]);

  const { journeys } = await context.provider.planJourney(
    createPlanRequest(BIKE_FIRST),
    null,
  );

  expect(journeys).toHaveLength(3);
});
