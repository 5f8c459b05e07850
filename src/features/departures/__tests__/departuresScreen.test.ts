import { screen } from '@testing-library/react-native';
import { COMMUTER } from '../../../../dev/scenarios/commuter';
import {
  FULL_FAVOURITES,
  rejectLeidseplein,
} from '../../../../dev/scenarios/departures';
import type { ScenarioStep } from '../../../../dev/scenarios/Scenario';
import {
  createDeparture,
  createFavourite,
  createIsoTime,
  parseTestTime,
} from '../../../../dev/testing/factories';
import { renderApp } from '../../../../dev/testing/renderApp';
import { LIVE_REFRESH_INTERVAL_MS } from '../../../data/providerQuery';
import { createTabLink } from '../../../domain/links';
import { MINUTE_MS, SECOND_MS } from '../../../domain/time/time';
import { getRows, renderBoard } from './renderBoard';

const link = createTabLink('departures');
const CARD_LABEL = /^Leidseplein, Amsterdam\. Tram/;

function renderDepartures(favourites = [createFavourite()]) {
  return renderBoard({ link, userData: { favourites } });
}

test('a card shows a direction with its delay and its next three times', async () => {
  const lineFilter = [{ mode: 'tram', line: '2', destination: 'Nieuw Sloten' }];
  await renderDepartures([createFavourite({ lineFilter })]);

  expect(screen.getByLabelText(/^Leidseplein, Amsterdam/)).toHaveTextContent(
    /Mijn lijnen2Nieuw Sloten \+46\d+, \d+ min$/,
  );
});

test('a card finds a chosen line whose next departure lies beyond the first hour', async () => {
  const hourlyBus = createDeparture({
    mode: 'bus',
    line: '99',
    destination: 'Marken',
    plannedTime: createIsoTime('11:40'),
  });
  await renderApp({
    link,
    userData: { favourites: [createFavourite({ lineFilter: [hourlyBus] })] },
    configure: ({ travelProvider }) => {
      const { getDepartures } = travelProvider;
      travelProvider.getDepartures = async request => {
        const board = await getDepartures(request);
        return board.endTime > parseTestTime('11:40')
          ? { ...board, departures: [...board.departures, hourlyBus] }
          : board;
      };
    },
  });

  expect(
    await screen.findByLabelText(/Bus 99 naar Marken, om 11:40/),
  ).toBeOnTheScreen();
});

test('a card whose refresh fails is marked alone', async () => {
  const { advanceClock, services } = await renderApp({ ...COMMUTER, link });
  rejectLeidseplein(services);

  await advanceClock(LIVE_REFRESH_INTERVAL_MS);

  expect(screen.getAllByText(/^Offline/)).toHaveLength(1);
  expect(
    screen.getByLabelText(
      /^Leidseplein, Amsterdam, Offline · gegevens van 09:58/,
    ),
  ).toBeOnTheScreen();
});

test('a retry loads the cards whose first request failed', async () => {
  const { runSteps } = await renderApp({
    ...COMMUTER,
    link,
    configure: ({ travelProvider }) =>
      travelProvider.setResponseMode('timeout'),
  });

  await runSteps([
    { run: ({ travelProvider }) => travelProvider.setResponseMode('normal') },
    { press: 'Opnieuw proberen' },
    { waitFor: CARD_LABEL },
  ]);

  expect(screen.queryByText('Vertrektijden niet geladen')).toBeNull();
});

test('a card opens its board without a second request', async () => {
  const { runSteps, takeRequests } = await renderDepartures();
  takeRequests();

  await runSteps([{ press: CARD_LABEL }]);

  expect(getRows()).not.toHaveLength(0);
  expect(takeRequests()).toEqual([]);
});

test('a card and its board show cached rows after an offline restart', async () => {
  const { advanceClock, restartApp, runSteps, updateServices } =
    await renderDepartures();
  await advanceClock(2 * SECOND_MS);
  await updateServices(services => services.networkMonitor.setOnline(false));

  await restartApp(link);
  await runSteps([
    { waitFor: 'Offline · gegevens van 09:58' },
    { press: CARD_LABEL },
  ]);

  expect(getRows()[0]).toHaveTextContent(/Azartplein/);
});

test('only the cards in the viewport poll', async () => {
  const { advanceClock, takeRequests, user } =
    await renderDepartures(FULL_FAVOURITES);
  // In Jest, the list is 900 dp high and each card 100 dp.
  await user.scrollTo(screen.getByTestId('stored-stop-list'), {
    y: 500,
    momentumY: 1000,
  });
  await advanceClock(2 * SECOND_MS);
  takeRequests();

  await advanceClock(LIVE_REFRESH_INTERVAL_MS);

  const expectedIds = FULL_FAVOURITES.slice(10, 19).map(({ stopId }) => stopId);
  const requestedIds = takeRequests().map(({ stop }) => stop.id);
  expect(requestedIds.sort()).toEqual(expectedIds.sort());
});

test.each<[string, ScenarioStep]>([
  ['Settings is open', { press: 'Instellingen' }],
  [
    'the app is in the background',
    { run: services => services.appStateMonitor.setActive(false) },
  ],
])('a card sends no request while %s', async (_, step) => {
  const { advanceClock, runSteps, takeRequests } = await renderDepartures();
  takeRequests();

  await runSteps([step]);
  await advanceClock(MINUTE_MS);

  expect(takeRequests()).toEqual([]);
});

test('a successful retry removes the Offline banner', async () => {
  const { advanceClock, runSteps, services } = await renderDepartures();
  services.travelProvider.setResponseMode('failing');
  await advanceClock(LIVE_REFRESH_INTERVAL_MS);
  services.travelProvider.setResponseMode('normal');

  await runSteps([{ press: 'Opnieuw proberen' }]);
  await advanceClock(0);

  expect(screen.queryByText(/^Offline/)).toBeNull();
});

test('a stop that no longer exists is reported on its card, without a banner', async () => {
  await renderDepartures([createFavourite({ lat: 53.5 })]);

  expect(screen.getByText('Niet meer in de dienstregeling')).toBeOnTheScreen();
  expect(screen.queryByText(/^Offline/)).toBeNull();
});

test('a stop that is opened from the search becomes a recent stop', async () => {
  const { runSteps } = await renderDepartures([]);

  await runSteps([
    { type: 'neude', into: 'Zoek een halte of station' },
    { press: /^Neude/ },
    { waitFor: 'Meer opties' },
    { press: 'Vertrek', index: -1 },
    { waitFor: 'Recent bekeken' },
  ]);

  expect(screen.getByLabelText('Neude, Bushalte, Utrecht')).toBeOnTheScreen();
});

test('the empty state leads to Nearby', async () => {
  const { runSteps } = await renderDepartures([]);

  await runSteps([{ press: 'Haltes in de buurt' }]);

  expect(await screen.findByText(/haltes binnen 1 km/)).toBeOnTheScreen();
});
