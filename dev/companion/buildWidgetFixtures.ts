import {
  ProviderError,
  type ProviderErrorKind,
} from '../../src/services/ProviderError';
import {
  createFavouriteQuery,
  getBoardKey,
} from '../../src/companion/snapshot/boardQuery';
import {
  buildWidgetSnapshot,
  NO_RESULTS,
  type WidgetResults,
  type WidgetSnapshotInput,
} from '../../src/companion/snapshot/buildWidgetSnapshot';
import { convertToEpochSeconds } from '../../src/companion/snapshot/payloadTime';
import type {
  WidgetScriptInput,
  WidgetSnapshot,
} from '../../src/companion/types';
import {
  buildWidgetConfiguration,
  DISRUPTIONS_REQUEST_KEY,
} from '../../src/companion/widgets/buildWidgetConfiguration';
import { restoreStop } from '../../src/domain/places/stop';
import type { Departure, Disruption } from '../../src/domain/types';
import { createDeparture } from '../testing/factories';
import {
  createFixtureTime,
  departuresByStopId,
  disruptions,
  favourites,
  FIXTURE_TIME,
  tramStop,
} from './fixtureData';

function createRejection(kind: ProviderErrorKind): PromiseRejectedResult {
  const reason = new ProviderError(kind, `Simulated failure of kind ${kind}`);
  return { status: 'rejected', reason };
}

/** A stop that is absent from `boards` fails, as do null `activeDisruptions`. */
function createResults(
  boards: Record<string, Departure[]>,
  activeDisruptions: Disruption[] | null,
  errorKind: ProviderErrorKind = 'server',
): WidgetResults {
  const rejection = createRejection(errorKind);
  const results: WidgetResults = {
    boards: new Map(),
    disruptions: activeDisruptions
      ? { status: 'fulfilled', value: activeDisruptions }
      : rejection,
  };
  for (const favourite of favourites) {
    const departures = boards[favourite.stopId];
    const value = {
      stop: restoreStop(favourite),
      departures,
      notices: [],
      endTime: null,
    };
    results.boards.set(
      getBoardKey(createFavouriteQuery(favourite)),
      departures ? { status: 'fulfilled', value } : rejection,
    );
  }
  return results;
}

export function buildFixtureSnapshot(
  overrides: Partial<WidgetSnapshotInput> = {},
): WidgetSnapshot {
  return buildWidgetSnapshot({
    favourites,
    results: createResults(departuresByStopId, disruptions),
    previousSnapshot: null,
    now: FIXTURE_TIME,
    ...overrides,
  });
}

export function buildWidgetFixtures(): Record<string, unknown> {
  const snapshot = buildFixtureSnapshot();
  const lastDeparture = createDeparture({
    plannedTime: createFixtureTime('23:50'),
  });
  const configuration = buildWidgetConfiguration(
    {
      prepareBoardRequest: ({ stop }) => ({
        url: `https://motis.example/api/v6/stoptimes?stopId=${stop.id}`,
        headers: { 'User-Agent': 'Zometeen/1.0.0' },
      }),
      prepareDisruptionsRequest: () => ({
        url: 'https://disruptions.example/v3?isActive=true',
        headers: {},
      }),
    },
    favourites,
  );
  const scriptInput: WidgetScriptInput = {
    nowEpochSeconds: convertToEpochSeconds(FIXTURE_TIME),
    configurationJson: JSON.stringify(configuration),
    snapshotJson: null,
    responseBodies: { [DISRUPTIONS_REQUEST_KEY]: '[]' },
  };

  return {
    configuration,
    'script-input': scriptInput,
    'snapshot-live': snapshot,
    'snapshot-no-favourites': buildFixtureSnapshot({ favourites: [] }),
    'snapshot-empty': buildFixtureSnapshot({
      results: createResults(
        Object.fromEntries(favourites.map(({ stopId }) => [stopId, []])),
        [],
      ),
    }),
    'snapshot-not-loaded': buildFixtureSnapshot({ results: NO_RESULTS }),
    'snapshot-unavailable': buildFixtureSnapshot({
      results: createResults({}, null),
    }),
    'snapshot-not-configured': buildFixtureSnapshot({
      results: createResults({}, null, 'notConfigured'),
    }),
    'snapshot-partial-failure': buildFixtureSnapshot({
      results: createResults(
        { [tramStop.id]: departuresByStopId[tramStop.id] },
        null,
      ),
      previousSnapshot: snapshot,
      now: Date.parse(createFixtureTime('10:06')),
    }),
    'snapshot-late-evening': buildFixtureSnapshot({
      favourites: favourites.slice(0, 1),
      results: createResults({ [tramStop.id]: [lastDeparture] }, []),
      now: Date.parse(createFixtureTime('23:40')),
    }),
  };
}
