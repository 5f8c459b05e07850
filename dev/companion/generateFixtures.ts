// Writes the payloads that the TypeScript, Swift and Kotlin tests read.
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { format } from 'prettier';
import { buildFixtures, FIXTURE_DIRECTORY } from './buildFixtures';

async function writeFixtures(): Promise<void> {
  for (const [name, payload] of Object.entries(await buildFixtures())) {
    const filepath = join(FIXTURE_DIRECTORY, `${name}.json`);
    const json = JSON.stringify(payload, null, 2);
    await writeFile(filepath, await format(json, { filepath }));
  }
}

void writeFixtures();
