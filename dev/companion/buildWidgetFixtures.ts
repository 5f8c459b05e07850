import type { BoardRows } from '../../src/companion/snapshot/buildBoardSnapshot';
import type { SourceResult } from '../../src/companion/snapshot/sourceResult';
import { readWidgetResponse } from '../../src/companion/widgets/widgetScript';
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
  ResponseScriptInput,
  SnapshotScriptInput,
  WidgetSnapshot,
} from '../../src/companion/types';
import {
  buildWidgetConfiguration,
  DISRUPTIONS_REQUEST_KEY,
} from '../../src/companion/widgets/buildWidgetConfiguration';
import type { Departure, Disruption } from '../../src/domain/types';
import { createDeparture } from '../testing/factories';
import { createClosedPhone } from './createClosedPhone';
import {
  conditionDepartures,
  createFixtureTime,
  departuresByStopId,
  disruptions,
  favourites,
  FIXTURE_TIME,
  tramStop,
} from './fixtureData';

function createRejection(kind: ProviderErrorKind): PromiseRejectedResult {
  const reason = new ProviderError(kind, `Simulated error of kind ${kind}`);
  return { status: 'rejected', reason };
}

export function createBoardResult(
  departures: Departure[],
  receivedAt: number = FIXTURE_TIME,
): SourceResult<BoardRows> {
  return {
    status: 'fulfilled',
    value: { value: { departures, endTime: null }, receivedAt },
  };
}

/** A stop that is absent from `boards` fails, as do null `activeDisruptions`. */
function createResults(
  boards: Record<string, Departure[]>,
  activeDisruptions: Disruption[] | null,
  { errorKind = 'server' as ProviderErrorKind, clockTime = '09:56' } = {},
): WidgetResults {
  const rejection = createRejection(errorKind);
  const receivedAt = Date.parse(createFixtureTime(clockTime));
  return {
    boards: new Map(
      favourites.map(favourite => [
        getBoardKey(createFavouriteQuery(favourite)),
        boards[favourite.stopId]
          ? createBoardResult(boards[favourite.stopId], receivedAt)
          : rejection,
      ]),
    ),
    disruptions: activeDisruptions
      ? {
          status: 'fulfilled',
          value: {
            value: { disruptions: activeDisruptions, isComplete: true },
            receivedAt,
          },
        }
      : rejection,
  };
}

export function buildFixtureSnapshot(
  overrides: Partial<WidgetSnapshotInput> = {},
): WidgetSnapshot {
  return buildWidgetSnapshot({
    favourites,
    interests: { favourites, savedJourneys: [] },
    results: createResults(departuresByStopId, disruptions),
    previousSnapshot: null,
    ...overrides,
  });
}

export function buildWidgetFixtures(): Record<string, unknown> {
  const snapshot = buildFixtureSnapshot();
  const lastDeparture = createDeparture({
    plannedTime: createFixtureTime('23:50'),
  });
  const configuration = buildWidgetConfiguration(
    createClosedPhone().dataLayer.services.travelProvider,
    { favourites, savedJourneys: [] },
    FIXTURE_TIME,
  );
  const configurationJson = JSON.stringify(configuration);
  const responseInput: ResponseScriptInput = {
    nowEpochSeconds: convertToEpochSeconds(FIXTURE_TIME),
    configurationJson,
    key: DISRUPTIONS_REQUEST_KEY,
    body: '[]',
  };
  const snapshotInput: SnapshotScriptInput = {
    configurationJson,
    snapshotJson: null,
    partJsons: {},
  };

  return {
    configuration,
    'script-response-input': responseInput,
    'script-response-output': JSON.parse(
      readWidgetResponse(JSON.stringify(responseInput)),
    ),
    'script-snapshot-input': snapshotInput,
    'snapshot-live': snapshot,
    'snapshot-no-favourites': buildFixtureSnapshot({ favourites: [] }),
    'snapshot-empty': buildFixtureSnapshot({
      results: createResults(
        Object.fromEntries(favourites.map(({ stopId }) => [stopId, []])),
        [],
      ),
    }),
    'snapshot-conditions': buildFixtureSnapshot({
      favourites: favourites.slice(1, 2),
      results: createResults(
        { [favourites[1].stopId]: conditionDepartures },
        [],
      ),
    }),
    'snapshot-stop-gone': buildFixtureSnapshot({
      results: createResults({}, [], { errorKind: 'notFound' }),
      previousSnapshot: snapshot,
    }),
    'snapshot-not-loaded': buildFixtureSnapshot({ results: NO_RESULTS }),
    'snapshot-unavailable': buildFixtureSnapshot({
      results: createResults({}, null),
    }),
    'snapshot-not-configured': buildFixtureSnapshot({
      results: createResults({}, null, { errorKind: 'notConfigured' }),
    }),
    'snapshot-partial-error': buildFixtureSnapshot({
      results: createResults(
        { [tramStop.id]: departuresByStopId[tramStop.id] },
        null,
        { clockTime: '10:06' },
      ),
      previousSnapshot: snapshot,
    }),
    'snapshot-late-evening': buildFixtureSnapshot({
      favourites: favourites.slice(0, 1),
      results: createResults({ [tramStop.id]: [lastDeparture] }, [], {
        clockTime: '23:40',
      }),
    }),
  };
}
