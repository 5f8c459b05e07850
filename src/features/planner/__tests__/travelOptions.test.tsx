import { screen } from '@testing-library/react-native';
import { ADD_VIA_STEPS } from '../../../../dev/scenarios/planner';
import { renderPlanner } from './renderPlanner';

test('applied options are sent with a request after a restart', async () => {
  const { runSteps, restartApp, submitPlan } = await renderPlanner();
  await runSteps([
    { press: 'Reisopties' },
    { press: 'Bus' },
    { press: '+5 min' },
    { press: 'Rustig' },
    { press: 'Alleen rechtstreeks' },
    { press: 'Toepassen' },
  ]);

  await restartApp();
  await runSteps([{ press: 'Werk' }, { waitFor: 'Reisopties, 4 actief' }]);

  expect((await submitPlan())?.options).toEqual({
    excludedModes: ['bus'],
    extraTransferMinutes: 5,
    walkingSpeed: 'slow',
    isDirectOnly: true,
  });
});

test('closing the sheet discards its changes', async () => {
  const { runSteps, submitPlan } = await renderPlanner();

  await runSteps([
    { press: 'Reisopties' },
    { press: 'Bus' },
    { press: 'Sluiten' },
  ]);

  expect((await submitPlan())?.options.excludedModes).toEqual([]);
});

test('the last selected mode stays selected', async () => {
  const { runSteps } = await renderPlanner();

  await runSteps(
    ['Reisopties', 'Bus', 'Tram', 'Metro', 'Veer', 'Trein'].map(label => ({
      press: label,
    })),
  );

  expect(screen.getByLabelText('Trein')).toBeSelected();
  expect(screen.getByText(/minstens één vervoermiddel/)).toBeOnTheScreen();
});

test('the via search keeps the other choices in the sheet', async () => {
  const { runSteps } = await renderPlanner();

  await runSteps([
    { press: 'Reisopties' },
    { press: 'Veer' },
    { press: '+10 min' },
    ...ADD_VIA_STEPS,
  ]);

  expect(await screen.findByLabelText('+10 min')).toBeChecked();
  expect(screen.getByLabelText('Veer')).not.toBeSelected();
});

test('closing the sheet also discards its via stop and street modes', async () => {
  const { runSteps, submitPlan } = await renderPlanner();

  await runSteps([
    { press: 'Reisopties' },
    { press: 'Naar Werk, Fiets' },
    ...ADD_VIA_STEPS,
    { press: 'Sluiten' },
  ]);

  expect(await submitPlan()).toMatchObject({
    via: null,
    streetModes: { to: 'walk' },
  });
});

test('a via stop stays after a search and a change of time', async () => {
  const { runSteps, submitPlan } = await renderPlanner();
  await runSteps([
    { press: 'Reisopties' },
    ...ADD_VIA_STEPS,
    { press: 'Toepassen' },
  ]);
  await submitPlan();

  await runSteps([
    { press: 'Terug' },
    { press: /^Datum en tijd/ },
    { press: 'Over 1 uur' },
    { press: /^Vertrek vandaag/ },
    { waitFor: 'Via Gouda' },
  ]);

  expect((await submitPlan())?.via?.name).toBe('Gouda');
});

test('the bike is remembered for a place after a restart', async () => {
  const { runSteps, restartApp, submitPlan } = await renderPlanner();
  await runSteps([
    { press: 'Reisopties' },
    { press: 'Naar Werk, Fiets' },
    { press: 'Toepassen' },
  ]);

  await restartApp();
  await runSteps([{ press: 'Werk' }, { press: 'Van en naar omwisselen' }]);

  expect((await submitPlan())?.streetModes).toEqual({
    from: 'bike',
    to: 'walk',
  });
});
