import type { FakeServices } from '../fakes/createFakeServices';
import type { ScenarioDriver } from '../scenarios/runScenarioSteps';
import type { TextMatcher } from '../scenarios/Scenario';

const POLL_INTERVAL_MS = 50;
const IDLE_TIMEOUT_MS = 2000;
const MAX_POLL_COUNT = 200;

function matchesText(text: string | null, matcher: TextMatcher): boolean {
  const normalizedText = (text ?? '').replace(/\s+/g, ' ').trim();
  return typeof matcher === 'string'
    ? normalizedText === matcher.replace(/\s+/g, ' ')
    : matcher.test(normalizedText);
}

function queryVisibleElements(selector: string): HTMLElement[] {
  return [...document.querySelectorAll<HTMLElement>(`.app ${selector}`)].filter(
    element =>
      element.checkVisibility() && !element.closest('[aria-hidden="true"]'),
  );
}

function queryByLabel(selector: string, matcher: TextMatcher): HTMLElement[] {
  return queryVisibleElements(selector).filter(element =>
    matchesText(element.ariaLabel, matcher),
  );
}

function queryByLabelOrText(matcher: TextMatcher): HTMLElement[] {
  const labelledElements = queryByLabel('[aria-label]', matcher);
  if (labelledElements.length > 0) {
    return labelledElements;
  }
  // react-native-web renders a Text with a dir attribute, and a nested Text as a span.
  const matches = queryVisibleElements(':is([dir="auto"], span)').filter(
    element => matchesText(element.textContent, matcher),
  );
  return matches.filter(
    (element, index) => !element.contains(matches[index + 1] ?? null),
  );
}

async function waitForElement(
  queryElement: () => HTMLElement | undefined,
  description: string,
): Promise<HTMLElement> {
  for (let pollCount = 0; pollCount < MAX_POLL_COUNT; pollCount += 1) {
    await new Promise(resolve => setTimeout(resolve, POLL_INTERVAL_MS));
    // When the browser is idle, React has run the effects that attach press handlers.
    await new Promise(resolve =>
      requestIdleCallback(resolve, { timeout: IDLE_TIMEOUT_MS }),
    );
    const element = queryElement();
    if (element) {
      return element;
    }
  }
  throw new Error(`Timeout while waiting for ${description}`);
}

export function createBrowserDriver(
  services: FakeServices,
): ScenarioDriver<HTMLElement> {
  return {
    findElement: (matcher, index) =>
      waitForElement(
        () => queryByLabelOrText(matcher).at(index),
        `an element with label or text "${matcher}" at index ${index}`,
      ),
    findInput: label =>
      waitForElement(
        () => queryByLabel(':is(input, textarea)', label).at(0),
        `an input with label "${label}"`,
      ),
    pressElement: async element => element.click(),
    async replaceText(input, text) {
      input.focus({ preventScroll: true });
      // React ignores a value that is assigned through the element's own setter.
      Reflect.set(Object.getPrototypeOf(input), 'value', text, input);
      input.dispatchEvent(new Event('input', { bubbles: true }));
    },
    updateServices: async update => update(services),
  };
}
