import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { readEnvironment } from '../../scripts/read-environment';

const directory = mkdtempSync(join(tmpdir(), 'environment-'));

afterAll(() => rmSync(directory, { recursive: true }));

test('readEnvironment returns the variable after a line of spaces', () => {
  writeFileSync(join(directory, '.env.example'), 'FIRST=\nSECOND=\n');
  writeFileSync(join(directory, '.env'), 'FIRST=1\n   \nSECOND=2\n');

  expect(readEnvironment(directory)).toEqual({ FIRST: '1', SECOND: '2' });
});
