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
import type { ScenarioStep } from '../../../../dev/scenarios/Scenario';
import { renderApp } from '../../../../dev/testing/renderApp';
import { loadUserData } from '../../../store';

const SAVE_RESULT = [OPEN_RESULT, { press: 'Bewaar en volg' }];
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

  expect(screen.getByText('richting Nijmegen')).toBeOnTheScreen();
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

describe('at 50 saved journeys', () => {
  const DELETE_JOURNEY = { press: /^Verwijder, / };

  async function exceedSaveLimit(steps: ScenarioStep[]) {
    const { services, runSteps } = await renderApp({
      link: RESULTS_LINK,
      userData: { savedJourneys: MAX_SAVED_JOURNEYS },
    });
    await runSteps([...SAVE_RESULT, ...steps]);
    return (await loadUserData(services.storage)).savedJourneys;
  }

  test('saving stores nothing until a journey is deleted', async () => {
    expect(
      await exceedSaveLimit([{ waitFor: 'Je hebt al 50 reizen bewaard' }]),
    ).toEqual(MAX_SAVED_JOURNEYS);
  });

  test('deleting a journey saves the new one', async () => {
    const journeys = await exceedSaveLimit([
      DELETE_JOURNEY,
      { waitFor: 'Verwijder uit Bewaard' },
    ]);

    expect(journeys).toMatchObject([
      ...MAX_SAVED_JOURNEYS.slice(1),
      { departure: SAMPLE_JOURNEYS.imminent.departure },
    ]);
  });

  test('undo restores the deleted journey', async () => {
    const journeys = await exceedSaveLimit([
      DELETE_JOURNEY,
      { press: 'Ongedaan maken' },
      { waitFor: 'Bewaar en volg' },
    ]);

    expect(new Set(journeys)).toEqual(new Set(MAX_SAVED_JOURNEYS));
  });
});

test('a failed write is not confirmed as saved', async () => {
  const { services, runSteps } = await renderApp({ link: RESULTS_LINK });
  services.storage.setWritesFailing(true);

  await runSteps([...SAVE_RESULT, { waitFor: /^Opslaan is niet gelukt/ }]);

  expect(screen.getByLabelText('Bewaar en volg')).toBeOnTheScreen();
  expect(screen.queryByText(/^Reis bewaard/)).toBeNull();
});

test('a removed journey stays on the screen', async () => {
  const { services, runSteps } = await renderApp({
    ...createDetailOptions(SAMPLE_JOURNEYS.imminent),
    isOffline: true,
  });

  await runSteps([
    { press: 'Verwijder uit Bewaard' },
    { waitFor: 'Bewaar en volg' },
  ]);

  expect(screen.getByText('10:03 – 11:02')).toBeOnTheScreen();
  expect(await countStoredJourneys(services)).toBe(0);
});
