import { readdirSync, readFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import { buildFixtures, FIXTURE_DIRECTORY } from '../buildFixtures';

test('the committed fixtures equal the output of `npm run fixtures`', async () => {
  const committedFixtures = Object.fromEntries(
    readdirSync(FIXTURE_DIRECTORY)
      .filter(fileName => fileName.endsWith('.json'))
      .map(fileName => [
        basename(fileName, '.json'),
        JSON.parse(readFileSync(join(FIXTURE_DIRECTORY, fileName), 'utf8')),
      ]),
  );
  expect(committedFixtures).toEqual(await buildFixtures());
});
