import type { FakeServices } from '../fakes/createFakeServices';
import type { ScenarioStep, TextMatcher } from './Scenario';

/** The user actions of one renderer: the browser's DOM or Jest's element tree. */
export interface ScenarioDriver<Element> {
  /** Resolves with the match at `index`, and rejects after a timeout. */
  findElement(matcher: TextMatcher, index: number): Promise<Element>;
  findInput(label: TextMatcher): Promise<Element>;
  pressElement(element: Element): Promise<void>;
  replaceText(input: Element, text: string): Promise<void>;
  updateServices(
    update: (services: FakeServices) => void | Promise<void>,
  ): Promise<void>;
}

export async function runScenarioSteps<Element>(
  steps: ScenarioStep[],
  driver: ScenarioDriver<Element>,
): Promise<void> {
  for (const step of steps) {
    if ('press' in step) {
      const element = await driver.findElement(step.press, step.index ?? 0);
      await driver.pressElement(element);
    } else if ('type' in step) {
      await driver.replaceText(await driver.findInput(step.into), step.type);
    } else if ('waitFor' in step) {
      await driver.findElement(step.waitFor, 0);
    } else {
      await driver.updateServices(step.run);
    }
  }
}
