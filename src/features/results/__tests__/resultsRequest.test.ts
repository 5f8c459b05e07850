import { screen } from '@testing-library/react-native';
import { getSampleLocation } from '../../../../dev/fakes/travel/sampleData';
import { COMMUTER } from '../../../../dev/scenarios/commuter';
import {
  PLAN_HOME_FROM_HERE,
  RESULT_LABEL,
  RESULTS_LINK,
} from '../../../../dev/scenarios/journeysResults';
import { createIsoTime } from '../../../../dev/testing/factories';
import { renderApp } from '../../../../dev/testing/renderApp';
import { HOUR_MS } from '../../../domain/time/time';
import type { JourneyEnd } from '../../../domain/types';
import { loadUserData } from '../../../store';
import { DEFAULT_TRAVEL_OPTIONS } from '../../../domain/journeys/travelOptions';

const PLAN_RECENT = { press: /Domplein 9/ };

function createRecentPlanData(from: JourneyEnd) {
  return {
    recentPlans: [
      {
        from,
        to: getSampleLocation('Domplein 9'),
        usedAt: createIsoTime('08:00'),
      },
    ],
  };
}

test('a current location 20 m from the destination shows the validation message', async () => {
  const home = getSampleLocation('Kerkstraat 1');
  const { runSteps } = await renderApp({
    ...COMMUTER,
    position: { lat: home.lat + 0.00018, lon: home.lon },
  });

  await runSteps(PLAN_HOME_FROM_HERE);

  expect(
    await screen.findByText('Je vertrekpunt en bestemming zijn hetzelfde.'),
  ).toBeOnTheScreen();
});

test('the first plan asks for the location permission and shows journeys', async () => {
  const { services, runSteps } = await renderApp({
    userData: createRecentPlanData({ type: 'currentLocation' }),
  });

  await runSteps([PLAN_RECENT, { waitFor: RESULT_LABEL }]);

  expect(services.permissionService.getPromptCount('location')).toBe(1);
});

test('granting the location permission on Results plans the journey', async () => {
  const { services, runSteps } = await renderApp({
    userData: createRecentPlanData({ type: 'currentLocation' }),
  });
  services.permissionService.setPromptResult('location', 'requestable');
  await runSteps([PLAN_RECENT, { waitFor: 'Locatie toestaan' }]);
  services.permissionService.setPromptResult('location', 'granted');

  await runSteps([{ press: 'Locatie toestaan' }]);

  expect(await screen.findAllByLabelText(RESULT_LABEL)).toHaveLength(6);
});

test('a response with a changed stop id repairs the stored id', async () => {
  const from = {
    ...getSampleLocation('Amsterdam Zuid'),
    stopId: 'outdated-id',
  };
  const { services, runSteps } = await renderApp({
    userData: createRecentPlanData(from),
  });

  await runSteps([PLAN_RECENT, { waitFor: RESULT_LABEL }]);

  const { recentPlans } = await loadUserData(services.storage);
  expect(recentPlans[0].from).toMatchObject({ stopId: 'amsterdam-zuid' });
});

test('a search for "Nu" is planned again after 7 hours in the background', async () => {
  const { services, updateServices } = await renderApp({ link: RESULTS_LINK });
  const planJourney = jest.spyOn(services.travelProvider, 'planJourney');

  await updateServices(({ appStateMonitor }) =>
    appStateMonitor.setActive(false),
  );
  jest.setSystemTime(Date.now() + 7 * HOUR_MS);
  await updateServices(({ appStateMonitor }) =>
    appStateMonitor.setActive(true),
  );

  expect(planJourney.mock.calls.map(([request]) => request.dateTime)).toEqual([
    createIsoTime('16:58'),
  ]);
});

test('an offline search is planned when the connection returns', async () => {
  const { updateServices } = await renderApp({
    link: RESULTS_LINK,
    isOffline: true,
  });

  await updateServices(({ networkMonitor }) => networkMonitor.setOnline(true));

  expect(screen.getAllByLabelText(RESULT_LABEL)).toHaveLength(6);
});

test('the offline message leads to Saved', async () => {
  const { runSteps } = await renderApp({ link: RESULTS_LINK, isOffline: true });

  await runSteps([{ press: 'Naar bewaarde reizen' }]);

  expect(await screen.findByText('Nog geen reizen bewaard')).toBeOnTheScreen();
});

test('"Zoek zonder reisopties" finds the journeys that the options exclude', async () => {
  const { runSteps } = await renderApp({
    link: RESULTS_LINK,
    userData: {
      travelOptions: [
        {
          ...DEFAULT_TRAVEL_OPTIONS,
          excludedModes: ['train'],
          extraTransferMinutes: 0,
        },
      ],
    },
  });

  await runSteps([{ press: 'Zoek zonder reisopties' }]);

  expect(await screen.findAllByLabelText(RESULT_LABEL)).toHaveLength(6);
});
