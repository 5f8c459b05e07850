import { screen } from '@testing-library/react-native';
import { getSampleLocation } from '../../../../dev/fakes/travel/sampleData';
import { COMMUTER } from '../../../../dev/scenarios/commuter';
import { createSearchSteps } from '../../../../dev/scenarios/planner';
import { LEIDSEPLEIN_LINK } from '../../../../dev/scenarios/trips';
import { renderApp } from '../../../../dev/testing/renderApp';
import { renderPlanner } from './renderPlanner';

test('a search result fills the field that is edited', async () => {
  const { runSteps } = await renderApp();

  await runSteps([...createSearchSteps('neude 11'), { press: 'Neude 11' }]);

  expect(screen.getByLabelText('Naar, Neude 11, Utrecht')).toBeOnTheScreen();
});

test('a chip on the search screen fills the field that is edited', async () => {
  const { runSteps } = await renderApp(COMMUTER);

  await runSteps([{ press: /^Van,/ }, { press: 'Thuis' }]);

  expect(screen.getByLabelText('Van, Thuis')).toBeOnTheScreen();
});

test('the plan request holds the coordinates of a place under its name', async () => {
  const { submitPlan } = await renderPlanner();

  const request = await submitPlan();

  expect(request?.to).toEqual({
    ...getSampleLocation('Zuidplein 1'),
    label: 'Werk',
  });
});

test('the swap button exchanges the two ends', async () => {
  const { runSteps } = await renderPlanner();

  await runSteps([{ press: 'Van en naar omwisselen' }]);

  expect(screen.getByLabelText('Van, Werk')).toBeOnTheScreen();
  expect(screen.getByLabelText('Naar, Huidige locatie')).toBeOnTheScreen();
});

test('equal ends give a message and no request', async () => {
  const { runSteps, submitPlan } = await renderPlanner();
  await runSteps([{ press: /^Van,/ }, { press: 'Werk' }]);

  expect(await submitPlan()).toBeUndefined();
  expect(screen.getByText(/zijn hetzelfde/)).toBeOnTheScreen();
});

test('the validation message disappears when the form becomes valid', async () => {
  const { runSteps } = await renderApp(COMMUTER);
  await runSteps([
    { press: 'Plan je reis' },
    { waitFor: 'Kies waar je heen gaat.' },
  ]);

  await runSteps([{ press: 'Werk' }]);

  expect(screen.queryByText('Kies waar je heen gaat.')).toBeNull();
});

test('the plan button is disabled until the connection returns', async () => {
  const { updateServices } = await renderApp({ isOffline: true });
  expect(screen.getByLabelText('Plan je reis')).toBeDisabled();

  await updateServices(({ networkMonitor }) => networkMonitor.setOnline(true));

  expect(screen.getByLabelText('Plan je reis')).toBeEnabled();
});

test('after a restart, one press on a recent plan opens its results', async () => {
  const { submitPlan, restartApp, runSteps } = await renderPlanner();
  await submitPlan();
  await restartApp();

  await runSteps([{ press: 'Plan opnieuw van Huidige locatie naar Werk' }]);

  expect(await screen.findByText('Eerder')).toBeOnTheScreen();
});

test('a recent plan shows the address of a place that has been cleared', async () => {
  const { submitPlan, restartApp, runSteps } = await renderPlanner();
  await submitPlan();
  await restartApp();

  await runSteps([{ press: 'School instellen' }, { press: 'Werk wissen' }]);
  await restartApp();

  expect(
    screen.getByLabelText(/^Plan opnieuw .* naar Zuidplein 1, Amsterdam$/),
  ).toBeOnTheScreen();
});

test('"Plan vanaf" the previous destination empties Naar and resets the time', async () => {
  const { runSteps } = await renderApp({ link: LEIDSEPLEIN_LINK });
  await runSteps([
    { press: 'Meer opties' },
    { press: 'Plan naar deze halte' },
    { press: /^Datum en tijd/ },
    { press: 'Over 1 uur' },
    { press: /^Vertrek vandaag/ },
  ]);

  await runSteps([
    {
      run: ({ deepLinkService }) => deepLinkService.openLink(LEIDSEPLEIN_LINK),
    },
    { press: 'Meer opties' },
    { press: 'Plan vanaf deze halte' },
    { waitFor: /^Van, Leidseplein/ },
  ]);

  expect(screen.getByLabelText('Naar, Waar ga je heen?')).toBeOnTheScreen();
  expect(screen.getByLabelText('Datum en tijd, nu')).toBeOnTheScreen();
});
