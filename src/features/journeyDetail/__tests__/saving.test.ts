import { screen } from '@testing-library/react-native';
import type { FakeServices } from '../../../../dev/fakes/createFakeServices';
import {
  createDetailOptions,
  SAMPLE_JOURNEYS,
} from '../../../../dev/scenarios/journeysData';
import {
  MAX_SAVED_JOURNEYS,
  OPEN_RESULT,
} from '../../../../dev/scenarios/journeysDetail';
import { RESULTS_LINK } from '../../../../dev/scenarios/journeysResults';
import { renderApp } from '../../../../dev/testing/renderApp';
import { loadUserData } from '../../../store';

const SAVE_RESULT = [OPEN_RESULT, { press: 'Bewaar' }];
const OPEN_SAVED = [{ press: 'Terug' }, { press: 'Bewaard' }];
const SAVED_LABEL = /Domplein 9/;

async function countStoredJourneys({ storage }: FakeServices) {
  return (await loadUserData(storage)).savedJourneys.length;
}

test('a saved journey opens offline with the Offline banner', async () => {
  const { runSteps, updateServices, restartApp } = await renderApp({
    link: RESULTS_LINK,
  });
  await runSteps(SAVE_RESULT);
  await updateServices(({ networkMonitor }) => networkMonitor.setOnline(false));
  await restartApp();

  await runSteps([{ press: 'Bewaard' }, { press: SAVED_LABEL }]);

  expect(screen.getByText('Intercity richting Nijmegen')).toBeOnTheScreen();
  expect(screen.getByText('Offline · gegevens van 09:58')).toBeOnTheScreen();
});

test('saving a journey twice gives 1 entry', async () => {
  const { runSteps } = await renderApp({ link: RESULTS_LINK });

  await runSteps([
    ...SAVE_RESULT,
    { press: 'Bewaard' },
    { waitFor: 'Deze reis is al bewaard' },
    ...OPEN_SAVED,
  ]);

  expect(await screen.findAllByLabelText(SAVED_LABEL)).toHaveLength(1);
});

test('a result with new delays is recognized as the saved journey', async () => {
  const { runSteps } = await renderApp({
    link: RESULTS_LINK,
    userData: { savedJourneys: [SAMPLE_JOURNEYS.imminent] },
  });

  await runSteps([OPEN_RESULT]);

  expect(await screen.findByText('Verwijder uit Bewaard')).toBeOnTheScreen();
});

test('at 50 saved journeys, saving stores nothing and leads to Saved', async () => {
  const { services, runSteps } = await renderApp({
    link: RESULTS_LINK,
    userData: { savedJourneys: MAX_SAVED_JOURNEYS },
  });

  await runSteps([
    ...SAVE_RESULT,
    { press: 'Naar bewaarde reizen' },
    { waitFor: 'Afgelopen' },
  ]);

  expect(await countStoredJourneys(services)).toBe(50);
});

test('a failed write is not confirmed as saved', async () => {
  const { services, runSteps } = await renderApp({ link: RESULTS_LINK });
  services.storage.setWritesFailing(true);

  await runSteps([...SAVE_RESULT, { waitFor: /^Opslaan is niet gelukt/ }]);

  expect(screen.getByLabelText('Bewaar')).toBeOnTheScreen();
  expect(screen.queryByText(/^Reis bewaard/)).toBeNull();
});

test('a removed journey stays on the screen', async () => {
  const { services, runSteps } = await renderApp({
    ...createDetailOptions(SAMPLE_JOURNEYS.imminent),
    isOffline: true,
  });

  await runSteps([{ press: 'Verwijder uit Bewaard' }, { waitFor: 'Bewaar' }]);

  expect(screen.getByText('10:03 – 11:02')).toBeOnTheScreen();
  expect(await countStoredJourneys(services)).toBe(0);
});
