import { COMMUTER } from '../../dev/scenarios/commuter';
import {
  LEIDSEPLEIN_LINK,
  OPEN_TRAM_2,
  OPEN_VEHICLE_MAP,
} from '../../dev/scenarios/trips';
import { createTestJourney } from '../../dev/testing/factories';
import { renderApp } from '../../dev/testing/renderApp';
import { MINUTE_MS } from '../domain/time/time';

const POLLED_METHODS = [
  'getDepartures',
  'getAreaDepartures',
  'getNearbyStops',
  'planJourney',
  'refreshJourney',
  'getTrip',
  'getVehiclePositions',
  'getDisruptions',
];

const journey = createTestJourney();
const TAB_SCREENS = {
  Departures: { link: 'zometeen://departures' },
  Nearby: { link: 'zometeen://nearby' },
  Saved: { link: 'zometeen://saved' },
  Disruptions: { link: 'zometeen://disruptions' },
  StopBoard: { link: LEIDSEPLEIN_LINK },
  TripDetail: { link: LEIDSEPLEIN_LINK, steps: [OPEN_TRAM_2] },
  Plan: {},
};
const FULL_SCREENS = {
  VehicleMap: { link: LEIDSEPLEIN_LINK, steps: OPEN_VEHICLE_MAP },
  JourneyDetail: { link: `zometeen://saved/${journey.id}` },
};

async function openScreen({ link, steps = [] }) {
  const app = await renderApp({
    ...COMMUTER,
    link,
    userData: { ...COMMUTER.userData, savedJourneys: [journey] },
  });
  await app.runSteps(steps);
  await app.advanceClock(1000);
  return app;
}

/** Returns the methods that screens call in 6 minutes. */
async function recordPolledMethods({ services, advanceClock }) {
  const spies = POLLED_METHODS.map(name =>
    jest.spyOn(services.travelProvider, name),
  );
  await advanceClock(6 * MINUTE_MS);
  return POLLED_METHODS.filter(
    (_, index) => spies[index].mock.calls.length > 0,
  );
}

describe.each(Object.entries({ ...TAB_SCREENS, ...FULL_SCREENS }))(
  '%s',
  (_, setup) => {
    test('polls while it is visible', async () => {
      expect(await recordPolledMethods(await openScreen(setup))).not.toEqual(
        [],
      );
    });

    test('does not poll in the background', async () => {
      const app = await openScreen(setup);
      await app.updateServices(({ appStateMonitor }) =>
        appStateMonitor.setActive(false),
      );
      expect(await recordPolledMethods(app)).toEqual([]);
    });

    test('does not poll offline', async () => {
      const app = await openScreen(setup);
      await app.updateServices(({ networkMonitor }) =>
        networkMonitor.setOnline(false),
      );
      expect(await recordPolledMethods(app)).toEqual([]);
    });
  },
);

test.each(Object.entries(TAB_SCREENS))(
  '%s does not poll under Settings',
  async (_, setup) => {
    const app = await openScreen(setup);
    await app.runSteps([{ press: 'Plannen' }, { press: 'Instellingen' }]);
    // The fallback request that Plannen has started for the saved journey completes.
    await app.advanceClock(5000);
    expect(await recordPolledMethods(app)).toEqual([]);
  },
);

test.each([
  ['VehicleMap', OPEN_TRAM_2],
  ['JourneyDetail', { press: /^Intercity richting/ }],
])('%s does not poll under TripDetail', async (screenName, openTripDetail) => {
  const app = await openScreen(FULL_SCREENS[screenName]);
  await app.runSteps([openTripDetail]);
  expect(await recordPolledMethods(app)).toEqual(['getTrip']);
});
