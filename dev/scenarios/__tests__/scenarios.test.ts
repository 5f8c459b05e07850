import { SCENARIOS } from '..';
import { findAccessibilityViolations } from '../../testing/findAccessibilityViolations';
import { renderApp } from '../../testing/renderApp';

test('every scenario has a unique name', () => {
  const names = SCENARIOS.map(scenario => scenario.name);

  expect(names).toEqual([...new Set(names)]);
});

test.each(SCENARIOS)(
  'scenario $name shows expectedText, and each control has a role and a label',
  async scenario => {
    const { runSteps } = await renderApp(scenario);

    await runSteps([
      ...(scenario.steps ?? []),
      { waitFor: scenario.expectedText },
    ]);

    expect(findAccessibilityViolations()).toEqual([]);
  },
);
