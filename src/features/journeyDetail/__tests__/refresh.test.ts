import { screen } from '@testing-library/react-native';
import {
  createDetailOptions,
  overrideRefreshedLeg,
  SAMPLE_JOURNEYS,
} from '../../../../dev/scenarios/journeysData';
import { OPEN_RESULT } from '../../../../dev/scenarios/journeysDetail';
import { RESULTS_LINK } from '../../../../dev/scenarios/journeysResults';
import { renderApp } from '../../../../dev/testing/renderApp';
import { LIVE_REFRESH_INTERVAL_MS } from '../../../data/providerQuery';
import { DAY_MS } from '../../../domain/time/time';
import { loadUserData } from '../../../store';

const { imminent, tomorrow, yesterday } = SAMPLE_JOURNEYS;
const DETAIL = createDetailOptions(imminent);

test('a refreshed platform is still shown after an offline restart', async () => {
  const { updateServices, restartApp } = await renderApp(DETAIL);
  await updateServices(({ networkMonitor }) => networkMonitor.setOnline(false));

  await restartApp(DETAIL.link);

  expect(screen.getByText('Spoor 5b (was 4)')).toBeOnTheScreen();
});

test('a refreshed platform reaches the watch', async () => {
  const { services, advanceClock } = await renderApp(DETAIL);

  await advanceClock(LIVE_REFRESH_INTERVAL_MS);

  expect(services.watchChannel.getSentStates().at(-1)).toContain(
    'Spoor 5b (was 4)',
  );
});

test.each(['failing', 'empty'] as const)(
  'a refresh in response mode %s leaves the stored copy and its time',
  async responseMode => {
    const { services } = await renderApp({
      ...DETAIL,
      configure: ({ travelProvider }) =>
        travelProvider.setResponseMode(responseMode),
    });

    expect((await loadUserData(services.storage)).savedJourneys).toEqual([
      imminent,
    ]);
    expect(screen.getByText('Bijgewerkt gisteren 20:15')).toBeOnTheScreen();
  },
);

test('a cancellation that the detail receives also shows on Results', async () => {
  const { runSteps, advanceClock } = await renderApp({
    link: RESULTS_LINK,
    configure: overrideRefreshedLeg(1, { cancelled: true }),
  });
  await runSteps([OPEN_RESULT]);
  await advanceClock(LIVE_REFRESH_INTERVAL_MS);

  await runSteps([{ press: 'Terug' }]);

  expect(
    await screen.findByLabelText(/^Vertrek 10:03.*Intercity rijdt niet$/),
  ).toBeOnTheScreen();
});

test('a plan response updates the stored copy', async () => {
  const { services } = await renderApp({ ...DETAIL, link: RESULTS_LINK });

  const [storedJourney] = (await loadUserData(services.storage)).savedJourneys;
  expect(storedJourney.legs[3]).toMatchObject({ platform: '5b' });
});

test.each([
  { name: 'imminent', journey: imminent, expectedCount: 3 },
  { name: 'distant', journey: tomorrow, expectedCount: 1 },
  { name: 'past', journey: yesterday, expectedCount: 0 },
])(
  'an open $name journey is refreshed $expectedCount times in 60 s',
  async ({ journey, expectedCount }) => {
    const { services, advanceClock } = await renderApp({
      ...createDetailOptions(journey),
      configure: ({ travelProvider }) =>
        jest.spyOn(travelProvider, 'refreshJourney'),
    });

    await advanceClock(2 * LIVE_REFRESH_INTERVAL_MS);

    expect(services.travelProvider.refreshJourney).toHaveBeenCalledTimes(
      expectedCount,
    );
  },
);

test('an unsaved journey stays open after the cache has expired in the background', async () => {
  const { runSteps } = await renderApp({ link: RESULTS_LINK });

  await runSteps([
    OPEN_RESULT,
    { run: ({ appStateMonitor }) => appStateMonitor.setActive(false) },
    { run: () => jest.advanceTimersByTime(2 * DAY_MS) },
    { run: ({ appStateMonitor }) => appStateMonitor.setActive(true) },
  ]);

  expect(screen.getByText('Plan de terugreis')).toBeOnTheScreen();
});
