import { join } from 'node:path';
import { PAYLOAD_VERSION } from '../../src/companion/types';
import { buildContract } from './buildContract';
import { buildWatchFixtures } from './buildWatchFixtures';
import { buildWidgetFixtures } from './buildWidgetFixtures';
import { recordGlanceCase } from './glanceCases/recordGlanceCase';
import { ROW_CASES } from './glanceCases/rowCases';
import { SOURCE_CASES } from './glanceCases/sourceCases';
import { runSimulatedDay } from './simulatedDay/runSimulatedDay';

export const FIXTURE_DIRECTORY = join(__dirname, 'fixtures');

/** Maps each file name, without its extension, to its payload. */
export async function buildFixtures(): Promise<Record<string, unknown>> {
  return {
    ...buildWidgetFixtures(),
    ...buildWatchFixtures(),
    contract: buildContract(),
    'glance-cases': {
      version: PAYLOAD_VERSION,
      cases: await Promise.all(
        [...ROW_CASES, ...SOURCE_CASES].map(recordGlanceCase),
      ),
    },
    'simulated-day': {
      version: PAYLOAD_VERSION,
      moments: await runSimulatedDay(),
    },
  };
}
