// Fails each test that prints a warning or an error.
import { format } from 'node:util';

let messages: string[] = [];

function recordMessage(...values: unknown[]): void {
  messages.push(format(...values));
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
