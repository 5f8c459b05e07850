import { screen } from '@testing-library/react-native';
import { renderApp } from '../../../../dev/testing/renderApp';

test('an open DialogSheet hides the screen from screen readers', async () => {
  const { runSteps } = await renderApp();

  await runSteps([{ press: /^Reisopties/ }, { waitFor: 'Toepassen' }]);

  expect(screen.queryByRole('button', { name: 'Plan je reis' })).toBeNull();
});

test('closing a DialogSheet exposes the screen to screen readers', async () => {
  const { runSteps } = await renderApp();

  await runSteps([{ press: /^Reisopties/ }, { press: 'Sluiten' }]);

  expect(
    screen.getByRole('button', { name: 'Plan je reis' }),
  ).toBeOnTheScreen();
});
