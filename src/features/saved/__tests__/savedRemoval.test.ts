import { fireEventAsync, screen } from '@testing-library/react-native';
import {
  createSavedOptions,
  SAMPLE_JOURNEYS,
} from '../../../../dev/scenarios/journeysData';
import { renderApp } from '../../../../dev/testing/renderApp';
import { loadUserData } from '../../../store';

const { tomorrow, yesterday, old } = SAMPLE_JOURNEYS;
const SAVED = createSavedOptions([old, yesterday, tomorrow]);
const ROW_LABEL = /^Thuis naar Rotterdam Centraal/;

function deleteRow() {
  return fireEventAsync(
    screen.getByLabelText(ROW_LABEL),
    'accessibilityAction',
    { nativeEvent: { actionName: 'delete' } },
  );
}

test('a deleted journey disappears and stays deleted after a restart', async () => {
  const { restartApp } = await renderApp(SAVED);

  await deleteRow();
  expect(screen.queryByLabelText(ROW_LABEL)).toBeNull();
  await restartApp(SAVED.link);

  expect(screen.queryByLabelText(ROW_LABEL)).toBeNull();
  expect(screen.getByText('Werk → Thuis')).toBeOnTheScreen();
});

test('undo restores a deleted journey unchanged', async () => {
  const { services, runSteps } = await renderApp(SAVED);
  await deleteRow();

  await runSteps([{ press: 'Ongedaan maken' }, { waitFor: ROW_LABEL }]);

  expect((await loadUserData(services.storage)).savedJourneys).toEqual([
    old,
    yesterday,
    tomorrow,
  ]);
});

test('a failed deletion keeps the row and offers no undo', async () => {
  const { services } = await renderApp(SAVED);
  services.storage.setWritesFailing(true);

  await deleteRow();

  expect(screen.getByLabelText(ROW_LABEL)).toBeOnTheScreen();
  expect(screen.queryByText('Ongedaan maken')).toBeNull();
});

test('bulk removal deletes only the journeys older than 7 days', async () => {
  const { services, runSteps } = await renderApp(SAVED);

  await runSteps([
    { press: 'Verwijder 1 reis ouder dan 7 dagen' },
    { waitFor: 'Reis verwijderd' },
  ]);

  expect((await loadUserData(services.storage)).savedJourneys).toEqual([
    yesterday,
    tomorrow,
  ]);
});
