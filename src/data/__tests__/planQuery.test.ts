import { createFakeServices } from '../../../dev/fakes/createFakeServices';
import {
  createIsoTime,
  createTestJourney,
  createTransitLeg,
  createWalkLeg,
} from '../../../dev/testing/factories';
import { createWalkingJourney } from '../../../dev/testing/planFactories';
import { DEFAULT_TRAVEL_OPTIONS } from '../../domain/journeys/travelOptions';
import {
  createJourneySearch,
  CURRENT_LOCATION,
} from '../../domain/planning/planForm';
import { MINUTE_MS } from '../../domain/time/time';
import { createDataLayer } from '../createDataLayer';
import { createPlanQuery } from '../plans/planQuery';

const journey = createWalkingJourney(10, 40, 2);

function createPage(journeys) {
  return { journeys, earlierCursor: null, laterCursor: null };
}

/** Loads a plan that has `journey`, and returns a function that refreshes it. */
async function loadPlan(searchChanges = {}, serviceOptions = {}) {
  const services = createFakeServices(serviceOptions);
  const { travelProvider } = services;
  jest
    .spyOn(travelProvider, 'planJourney')
    .mockResolvedValue(createPage([journey]));
  jest.spyOn(travelProvider, 'refreshJourney').mockResolvedValue([]);
  const dataLayer = createDataLayer(services);
  await dataLayer.hydration;
  const { loadValue } = createPlanQuery(dataLayer, 'search-1', {
    search: {
      ...createJourneySearch(journey.from, journey.to),
      ...searchChanges,
    },
    options: DEFAULT_TRAVEL_OPTIONS,
    places: [],
  });
  const previousValue = await loadValue({});
  return { ...services, refreshPlan: () => loadValue({ previousValue }) };
}

test('a cancelled journey does not hide its replacement with a longer walk', async () => {
  const { travelProvider, refreshPlan } = await loadPlan();
  const replacement = createWalkingJourney(5, 45, 20);
  travelProvider.planJourney.mockResolvedValue(createPage([replacement]));
  travelProvider.refreshJourney.mockResolvedValue([
    { ...journey.legs[1], cancelled: true },
  ]);

  expect((await refreshPlan()).journeys).toContain(replacement);
});

test('a refresh without a position keeps the approximate one, marked', async () => {
  const { locationService, refreshPlan } = await loadPlan(
    { from: CURRENT_LOCATION },
    {
      position: { lat: 52.36, lon: 4.88, accuracyMeters: 2000 },
    },
  );
  locationService.setErrorKind('timeout');

  expect((await refreshPlan()).position).toMatchObject({
    lat: 52.36,
    isApproximate: true,
  });
});

describe('a search that ends by bike, after a saved ride to a stop', () => {
  const train = createTransitLeg({ depPlanned: createIsoTime('08:00') });
  const ride = createWalkLeg({ mode: 'bike', to: train.to });
  const savedJourneys = [
    createTestJourney([ride, train], { from: journey.to, to: journey.from }),
  ];

  async function getPlanRequest(from) {
    const { travelProvider } = await loadPlan(
      { from, streetModes: { to: 'bike' } },
      { userData: { savedJourneys } },
    );
    return travelProvider.planJourney.mock.calls[0][0];
  }

  test('is planned to that stop', async () => {
    expect((await getPlanRequest(journey.from)).to).toMatchObject(ride.to);
  });

  test('starts by bike from that stop', async () => {
    const { streetModes } = await getPlanRequest({
      ...journey.from,
      ...ride.to,
    });

    expect(streetModes).toEqual({ from: 'bike', to: 'walk' });
  });
});

describe('after 20 refreshes in a minute', () => {
  let context;

  beforeEach(async () => {
    context = await loadPlan();
    for (let index = 0; index < 20; index++) {
      await context.refreshPlan();
    }
  });

  test('the provider has received 9 plan requests', () => {
    expect(context.travelProvider.planJourney).toHaveBeenCalledTimes(9);
  });

  test('the listed journey is refreshed by itself', () => {
    expect(context.travelProvider.refreshJourney).toHaveBeenCalledTimes(1);
  });

  test('a refresh a minute later plans again', async () => {
    context.clock.advanceTime(MINUTE_MS);

    await context.refreshPlan();

    expect(context.travelProvider.planJourney).toHaveBeenCalledTimes(10);
  });
});
