import { SCENARIOS } from '..';
import { findAccessibilityViolations } from '../../testing/findAccessibilityViolations';
import { findRawTextNodes } from '../../testing/findRawTextNodes';
import { renderApp } from '../../testing/renderApp';

test('every scenario has a unique name', () => {
  const names = SCENARIOS.map(scenario => scenario.name);

  expect(names).toEqual([...new Set(names)]);
});

test.each(SCENARIOS)(
  'scenario $name shows expectedText, with labelled controls and all text inside Text',
  async scenario => {
    const { runSteps } = await renderApp(scenario);

    await runSteps([
      ...(scenario.steps ?? []),
      { waitFor: scenario.expectedText },
    ]);

    expect(findAccessibilityViolations()).toEqual([]);
    expect(findRawTextNodes()).toEqual([]);
  },
);
