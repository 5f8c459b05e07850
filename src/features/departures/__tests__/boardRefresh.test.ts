import { fireEventAsync, screen } from '@testing-library/react-native';
import type { ScenarioStep } from '../../../../dev/scenarios/Scenario';
import { LIVE_REFRESH_INTERVAL_MS } from '../../../data/providerQuery';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../../../domain/time/time';
import { getRows, renderBoard } from './renderBoard';

test('a visible board sends 1 request every 30 s', async () => {
  const { advanceClock, takeRequests } = await renderBoard();

  await advanceClock(29 * SECOND_MS);
  expect(takeRequests()).toHaveLength(1);

  await advanceClock(MINUTE_MS);
  expect(takeRequests()).toHaveLength(2);
});

test('a filtered board polls only its mode', async () => {
  const { advanceClock, runSteps, takeRequests } = await renderBoard();
  await runSteps([{ press: 'Bus' }]);
  takeRequests();

  await advanceClock(LIVE_REFRESH_INTERVAL_MS);

  expect(takeRequests().map(({ mode }) => mode)).toEqual(['bus']);
});

test.each<[string, ScenarioStep]>([
  ['another tab is open', { press: 'Bewaard' }],
  [
    'the app is in the background',
    { run: services => services.appStateMonitor.setActive(false) },
  ],
])('a board sends no request while %s', async (_, step) => {
  const { advanceClock, runSteps, takeRequests } = await renderBoard();
  takeRequests();

  await runSteps([step]);
  await advanceClock(MINUTE_MS);

  expect(takeRequests()).toEqual([]);
});

test('pull to refresh sends 1 request', async () => {
  const { advanceClock, takeRequests } = await renderBoard();
  takeRequests();

  await fireEventAsync(screen.getByTestId('board-list'), 'refresh');
  await advanceClock(0);

  expect(takeRequests()).toHaveLength(1);
});

test('pull to refresh says that the device is still offline', async () => {
  const { updateServices } = await renderBoard();
  await updateServices(({ networkMonitor }) => networkMonitor.setOnline(false));

  await fireEventAsync(screen.getByTestId('board-list'), 'refresh');

  expect(
    await screen.findByText('Je hebt nog geen verbinding'),
  ).toBeOnTheScreen();
});

test('a failed refresh keeps the rows, without live marks, under the Offline banner', async () => {
  const { advanceClock, services } = await renderBoard();
  services.travelProvider.setResponseMode('timeout');

  await advanceClock(LIVE_REFRESH_INTERVAL_MS);

  expect(screen.getByText('Offline · gegevens van 09:58')).toBeOnTheScreen();
  expect(getRows()).not.toHaveLength(0);
  expect(screen.queryAllByTestId('live-mark')).toHaveLength(0);
});

test('the retry button loads the board after a timeout', async () => {
  const { runSteps } = await renderBoard({
    configure: services => services.travelProvider.setResponseMode('timeout'),
  });

  await runSteps([
    { run: services => services.travelProvider.setResponseMode('normal') },
    { press: 'Opnieuw proberen' },
  ]);

  expect(
    await screen.findByLabelText(/^Tram 7 naar Azartplein, nu/),
  ).toBeOnTheScreen();
});

test('a board whose cached rows have all departed shows a skeleton until the response', async () => {
  const { runSteps } = await renderBoard();

  await runSteps([
    { run: services => services.appStateMonitor.setActive(false) },
    { run: services => services.clock.advanceTime(8 * HOUR_MS) },
    { run: services => services.travelProvider.setResponseMode('pending') },
    { run: services => services.appStateMonitor.setActive(true) },
  ]);

  expect(screen.getByLabelText('Bezig met laden')).toBeOnTheScreen();
});
