import { screen } from '@testing-library/react-native';
import { ADD_VIA_STEPS } from '../../../../dev/scenarios/planner';
import { renderPlanner } from './renderPlanner';
import { DEFAULT_TRAVEL_OPTIONS } from '../../../domain/journeys/travelOptions';

test('applied options are sent with a request after a restart', async () => {
  const { runSteps, restartApp, submitPlan } = await renderPlanner();
  await runSteps([
    { press: 'Reisopties' },
    { press: 'Bus' },
    { press: '+5 min' },
    { press: 'Toepassen' },
  ]);

  await restartApp();
  await runSteps([{ press: 'Werk' }, { waitFor: 'Reisopties, 2 actief' }]);

  expect((await submitPlan())?.options).toEqual({
    ...DEFAULT_TRAVEL_OPTIONS,
    excludedModes: ['bus'],
    extraTransferMinutes: 5,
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

test('a via stop applies to one search', async () => {
  const { runSteps, submitPlan } = await renderPlanner();
  await runSteps([
    { press: 'Reisopties' },
    ...ADD_VIA_STEPS,
    { press: 'Toepassen' },
  ]);

  const firstRequest = await submitPlan();
  await runSteps([{ press: 'Plannen' }]);
  const secondRequest = await submitPlan();

  expect(firstRequest?.via?.name).toBe('Gouda');
  expect(secondRequest?.via).toBeNull();
});
