import { join } from 'node:path';
import { buildWatchFixtures } from './buildWatchFixtures';
import { buildWidgetFixtures } from './buildWidgetFixtures';

export const FIXTURE_DIRECTORY = join(__dirname, 'fixtures');

/** Maps each file name, without its extension, to its payload. */
export function buildFixtures(): Record<string, unknown> {
  return { ...buildWidgetFixtures(), ...buildWatchFixtures() };
}
