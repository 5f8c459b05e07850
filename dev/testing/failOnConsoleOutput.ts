// Fails each test that prints a warning or an error.
import { format } from 'node:util';

// @gorhom/bottom-sheet passes Reanimated the dependency arrays that the web needs.
const IGNORED_PREFIX =
  '[Reanimated] Dependencies should only be used on the web';

let messages: string[] = [];

function recordMessage(...values: unknown[]): void {
  const message = format(...values);
  if (!message.startsWith(IGNORED_PREFIX)) {
    messages.push(message);
  }
}

beforeEach(() => {
  messages = [];
  jest.spyOn(console, 'warn').mockImplementation(recordMessage);
  jest.spyOn(console, 'error').mockImplementation(recordMessage);
});

afterEach(() => {
  if (messages.length > 0) {
    throw new Error(`Unexpected console output:\n${messages.join('\n')}`);
  }
});
