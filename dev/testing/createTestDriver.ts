import { screen, waitFor, type userEvent } from '@testing-library/react-native';
import type { ReactTestInstance } from 'react-test-renderer';
import type { ScenarioDriver } from '../scenarios/runScenarioSteps';
import type { TextMatcher } from '../scenarios/Scenario';

export type TestUser = ReturnType<typeof userEvent.setup>;
export type TestDriver = ScenarioDriver<ReactTestInstance>;

function getElement(matcher: TextMatcher, index: number): ReactTestInstance {
  const labelledElements = screen.queryAllByLabelText(matcher);
  const elements =
    labelledElements.length > 0
      ? labelledElements
      : screen.queryAllByText(matcher);
  const element = elements.at(index);
  if (!element) {
    throw new Error(
      `No element with label or text "${matcher}" at index ${index}`,
    );
  }
  return element;
}

function getInput(label: TextMatcher): ReactTestInstance {
  const input = screen
    .queryAllByLabelText(label)
    .find(element => String(element.type) === 'TextInput');
  if (!input) {
    throw new Error(`No input with label "${label}"`);
  }
  return input;
}

function appendScreenText(error: Error): Error {
  const texts = screen
    .queryAllByText(/./)
    .flatMap(element => element.children)
    .filter(child => typeof child === 'string');
  return new Error(
    `${error.message}. Text on the screen: ${texts.join(' | ')}`,
  );
}

export function createTestDriver(
  user: TestUser,
  updateServices: TestDriver['updateServices'],
): TestDriver {
  const waitOptions = { onTimeout: appendScreenText };
  return {
    findElement: (matcher, index) =>
      waitFor(() => getElement(matcher, index), waitOptions),
    findInput: label => waitFor(() => getInput(label), waitOptions),
    pressElement: element => user.press(element),
    async replaceText(input, text) {
      await user.clear(input);
      await user.type(input, text, { skipBlur: true });
    },
    updateServices,
  };
}
