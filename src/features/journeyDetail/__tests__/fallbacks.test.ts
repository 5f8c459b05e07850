import { screen } from '@testing-library/react-native';
import {
  createDetailOptions,
  SAMPLE_JOURNEYS,
} from '../../../../dev/scenarios/journeysData';
import { OPEN_RESULT } from '../../../../dev/scenarios/journeysDetail';
import { RESULTS_LINK } from '../../../../dev/scenarios/journeysResults';
import {
  renderApp,
  type RenderAppOptions,
} from '../../../../dev/testing/renderApp';
import { MINUTE_MS, SECOND_MS } from '../../../domain/time/time';

const DETAIL = createDetailOptions(SAMPLE_JOURNEYS.imminent);
const FALLBACK_LABEL = /^Gemist\?/;

async function renderSpiedApp(options: RenderAppOptions) {
  const app = await renderApp(options);
  const planJourney = jest.spyOn(app.services.travelProvider, 'planJourney');
  return { ...app, planJourney };
}

test('each boarding gets a fallback from one small request', async () => {
  const { advanceClock, planJourney } = await renderSpiedApp(DETAIL);

  await advanceClock(4 * MINUTE_MS);

  expect(screen.getAllByLabelText(FALLBACK_LABEL)).toHaveLength(3);
  expect(
    planJourney.mock.calls.map(([request]) => request.isEarliestOnly),
  ).toEqual([true, true, true]);
});

test('the fallbacks of a saved journey show after an offline restart', async () => {
  const { advanceClock, updateServices, restartApp } = await renderApp(DETAIL);
  await advanceClock(SECOND_MS);
  await updateServices(({ networkMonitor }) => networkMonitor.setOnline(false));

  await restartApp(DETAIL.link);

  expect(screen.getAllByLabelText(FALLBACK_LABEL)).toHaveLength(3);
});

test('pressing a fallback replaces the vehicle and what follows it', async () => {
  const { runSteps } = await renderApp(DETAIL);

  await runSteps([
    { press: FALLBACK_LABEL, index: 1 },
    { waitFor: 'Je reis is aangepast' },
  ]);

  expect(screen.getByLabelText(/^Intercity richting/)).toHaveAccessibleName(
    /Amsterdam Centraal, 10:40/,
  );
});

test('a result that is closed at once requests no fallback', async () => {
  const { runSteps, advanceClock, planJourney } = await renderSpiedApp({
    link: RESULTS_LINK,
  });

  await runSteps([OPEN_RESULT, { press: 'Terug' }]);
  await advanceClock(SECOND_MS);

  expect(planJourney).toHaveBeenCalledTimes(0);
});

test('opening 5 results in a row sends 8 fallback requests', async () => {
  const { runSteps, advanceClock, planJourney } = await renderSpiedApp({
    link: RESULTS_LINK,
  });

  for (let index = 0; index < 5; index++) {
    await runSteps([{ press: /^Vertrek \d/, index }]);
    await advanceClock(SECOND_MS);
    await runSteps([{ press: 'Terug' }]);
  }

  expect(planJourney).toHaveBeenCalledTimes(8);
});

test('fallbacks wait after 9 searches in a minute', async () => {
  const { runSteps, advanceClock } = await renderApp({ link: RESULTS_LINK });
  await runSteps([{ waitFor: /^Vertrek \d/ }]);
  for (let index = 0; index < 8; index++) {
    await runSteps([{ press: 'Later' }]);
    await advanceClock(0);
  }

  await runSteps([{ press: /^Vertrek \d/, index: 0 }]);
  await advanceClock(SECOND_MS);

  expect(screen.queryAllByLabelText(FALLBACK_LABEL)).toEqual([]);
});

test('a failed request does not claim "Laatste verbinding"', async () => {
  const { advanceClock } = await renderApp({
    ...DETAIL,
    configure: ({ travelProvider }) =>
      travelProvider.setResponseMode('failing'),
  });

  await advanceClock(SECOND_MS);

  expect(screen.queryByText('Laatste verbinding')).toBeNull();
});
