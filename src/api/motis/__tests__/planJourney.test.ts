import { createLocation } from '../../../../dev/testing/factories';
import { setUpProvider } from '../../http/__tests__/setUpProvider';
import {
  createCall,
  createItinerary,
  createMotisLeg,
  createPlace,
  createPlanRequest,
  createPlanResponse,
  DELFT,
  GRONINGEN,
  moveNorth,
} from './motisFactories';
import { DEFAULT_TRAVEL_OPTIONS } from '../../../domain/journeys/travelOptions';

const context = setUpProvider();
const STOP_END = createLocation({
  type: 'stop',
  label: 'Bolwerk, Delft',
  stopId: 'nl_old',
  ...DELFT,
});

function planJourney(requestOverrides = {}, cursor = null) {
  return context.provider.planJourney(
    createPlanRequest(requestOverrides),
    cursor,
  );
}

async function getPlanQuery(requestOverrides) {
  context.serveBody('plan', createPlanResponse([]));
  await planJourney(requestOverrides);
  return context.getQueries('plan')[0];
}

test('planJourney sends coordinates, the UTC time and 30-minute access walks', async () => {
  expect(await getPlanQuery({ dateTime: '2027-04-05T09:00:00+02:00' })).toEqual(
    {
      fromPlace: '52.00650,4.35650',
      toPlace: '51.92440,4.46970',
      time: '2027-04-05T07:00:00.000Z',
      arriveBy: 'false',
      numItineraries: '6',
      joinInterlinedLegs: 'false',
      maxPreTransitTime: '1800',
      maxPostTransitTime: '1800',
      maxDirectTime: '3600',
      language: 'nl',
    },
  );
});

test('planJourney sends the ids of a stop end and a via stop', async () => {
  const via = { id: 'nl_via', name: 'Groningen', ...GRONINGEN };
  expect(await getPlanQuery({ from: STOP_END, via })).toMatchObject({
    fromPlace: 'nl_old',
    via: 'nl_via',
  });
});

test('planJourney sends the travel options', async () => {
  const options = {
    ...DEFAULT_TRAVEL_OPTIONS,
    excludedModes: ['bus', 'train'],
    extraTransferMinutes: 5,
  };
  expect(await getPlanQuery({ options })).toMatchObject({
    transitModes: 'TRAM,SUBWAY,FERRY',
    additionalTransferTime: '5',
  });
});

test.each([
  [{ isDirectOnly: true }, { maxTransfers: '0' }],
  [
    { walkingSpeed: 'slow' },
    { pedestrianSpeed: '0.9', transferTimeFactor: '1.5' },
  ],
  [{ walkingSpeed: 'fast' }, { pedestrianSpeed: '1.5' }],
])('planJourney sends the option %j as %j', async (option, expectedQuery) => {
  const options = { ...DEFAULT_TRAVEL_OPTIONS, ...option };
  expect(await getPlanQuery({ options })).toMatchObject(expectedQuery);
});

test('planJourney with isEarliestOnly requests neither a timetable nor shapes', async () => {
  expect(await getPlanQuery({ isEarliestOnly: true })).toMatchObject({
    timetableView: 'false',
    detailedLegs: 'false',
  });
});

test.each([
  ['laterCursor', 'LATER|2'],
  ['earlierCursor', 'EARLIER|1'],
])(
  'planJourney follows %s with pageCursor "%s"',
  async (cursorName, pageCursor) => {
    context.serveBody('plan', createPlanResponse());
    await planJourney({}, (await planJourney())[cursorName]);
    expect(context.getQueries('plan')[1].pageCursor).toBe(pageCursor);
  },
);

test('planJourney returns no cursors when there is no journey', async () => {
  context.serveBody('plan', createPlanResponse([]));
  expect(await planJourney()).toEqual({
    journeys: [],
    earlierCursor: null,
    laterCursor: null,
  });
});

test('planJourney rejects with "outsideTimetable" for a date beyond the timetable', async () => {
  context.serveBody(
    'plan',
    { error: 'query time is outside of loaded timetable window' },
    400,
  );
  await expect(planJourney()).rejects.toMatchObject({
    kind: 'outsideTimetable',
  });
});

test.each([
  ['is unknown', ['', 404]],
  [
    'is reused in Groningen',
    [createPlanResponse([createItinerary()], { from: GRONINGEN })],
  ],
])(
  'planJourney returns the current id when the id of an end %s',
  async (_name, firstResponse) => {
    context.serveSequence('plan', [firstResponse, [createPlanResponse()]]);
    context.serveBody('mapStops', [
      createPlace(),
      createPlace({
        name: 'Delft, Bolwerk',
        stopId: 'nl_new',
        ...moveNorth(DELFT, 10),
      }),
    ]);

    const { journeys } = await planJourney({ from: STOP_END });
    expect(journeys[0].from).toEqual({ ...STOP_END, stopId: 'nl_new' });
    expect(context.getQueries('plan')[1].fromPlace).toBe('nl_new');
  },
);

test('planJourney uses the coordinates of a stop that no longer exists', async () => {
  context.serveSequence('plan', [['', 404], [createPlanResponse()]]);
  context.serveBody('mapStops', []);
  await planJourney({ from: STOP_END });
  expect(context.getQueries('plan')[1].fromPlace).toBe('52.00650,4.35650');
});

test('planJourney resolves the via stop again when no journey passes it', async () => {
  const schiedam = { name: 'Schiedam Centrum', lat: 51.9212, lon: 4.4089 };
  const viaLeg = createMotisLeg('10:00', '10:12', {
    intermediateStops: [createCall('10:07', schiedam)],
  });
  context.serveSequence('plan', [
    [createPlanResponse()],
    [createPlanResponse([createItinerary([viaLeg])])],
  ]);
  context.serveBody('mapStops', [
    createPlace({ ...schiedam, stopId: 'nl_new' }),
  ]);

  await planJourney({ via: { ...schiedam, id: 'nl_old' } });
  expect(context.getQueries('plan')).toMatchObject([
    { via: 'nl_old' },
    { via: 'nl_new' },
  ]);
});
