// The iOS widget extension reads each response in a context of its own, because
// three boards of an hour in one context would come close to its memory limit.
import { parseDisruptionsResponse } from '../../api/disruptions/parseDisruptionsResponse';
import { parseBoardResponse } from '../../api/motis/parseBoardResponse';
import { SECOND_MS } from '../../domain/time/time';
import { ProviderError } from '../../services/ProviderError';
import {
  createBoardRequest,
  createFavouriteQuery,
  getBoardKey,
} from '../snapshot/boardQuery';
import { buildBoardSnapshot } from '../snapshot/buildBoardSnapshot';
import { buildDisruptionSummary } from '../snapshot/buildDisruptionSummary';
import { buildWidgetSnapshot } from '../snapshot/buildWidgetSnapshot';
import { getErrorCode } from '../snapshot/sourceResult';
import {
  PAYLOAD_VERSION,
  type BoardSnapshot,
  type DisruptionSummary,
  type ExtensionResponse,
  type ResponseScriptInput,
  type ResponseScriptOutput,
  type SnapshotScriptInput,
  type WidgetConfiguration,
} from '../types';
import { DISRUPTIONS_REQUEST_KEY } from './buildWidgetConfiguration';
import {
  getResponseStoreKey,
  parseConfiguration,
  parseSnapshot,
} from './parseDocuments';

interface ReadResult {
  part: BoardSnapshot | DisruptionSummary;
  response: ExtensionResponse<unknown> | null;
}

function readConfiguration(configurationJson: string): WidgetConfiguration {
  const configuration = parseConfiguration(configurationJson);
  if (configuration === null) {
    throw new Error(
      `configurationJson is not a WidgetConfiguration of version ${PAYLOAD_VERSION}`,
    );
  }
  return configuration;
}

function parseResponse<Value>(
  { key, body, nowEpochSeconds }: ResponseScriptInput,
  parseBody: (body: unknown, now: number) => Value,
): ExtensionResponse<Value> {
  const receivedAt = nowEpochSeconds * SECOND_MS;
  const value = parseBody(JSON.parse(body), receivedAt);
  return { version: PAYLOAD_VERSION, key, value, receivedAt };
}

function readDisruptions(
  input: ResponseScriptInput,
  { interests }: WidgetConfiguration,
): ReadResult {
  const response = parseResponse(input, parseDisruptionsResponse);
  return {
    part: buildDisruptionSummary(
      { status: 'fulfilled', value: response },
      interests,
    ),
    response,
  };
}

function readBoard(
  input: ResponseScriptInput,
  { favourites }: WidgetConfiguration,
): ReadResult {
  const query = favourites
    .map(createFavouriteQuery)
    .find(item => getBoardKey(item) === input.key);
  if (query === undefined) {
    throw new Error(`The configuration has no board with key "${input.key}"`);
  }
  try {
    const response = parseResponse(input, (body, now) =>
      parseBoardResponse(body, createBoardRequest(query), now),
    );
    return {
      part: buildBoardSnapshot(query, { status: 'fulfilled', value: response }),
      response,
    };
  } catch (reason) {
    if (getErrorCode(reason) !== 'notFound') {
      throw reason;
    }
    return {
      part: buildBoardSnapshot(query, { status: 'rejected', reason }),
      response: null,
    };
  }
}

/** Converts a ResponseScriptInput to a ResponseScriptOutput, as JSON. Throws for an invalid body. */
export function readWidgetResponse(inputJson: string): string {
  const input: ResponseScriptInput = JSON.parse(inputJson);
  const configuration = readConfiguration(input.configurationJson);
  const { part, response } =
    input.key === DISRUPTIONS_REQUEST_KEY
      ? readDisruptions(input, configuration)
      : readBoard(input, configuration);
  const output: ResponseScriptOutput = {
    partJson: JSON.stringify(part),
    responseJson: response && JSON.stringify(response),
    storeKey: getResponseStoreKey(configuration, input.key),
  };
  return JSON.stringify(output);
}

/** Converts a SnapshotScriptInput to a WidgetSnapshot, as JSON. */
export function joinWidgetSnapshot(inputJson: string): string {
  const input: SnapshotScriptInput = JSON.parse(inputJson);
  const { favourites, interests, requests } = readConfiguration(
    input.configurationJson,
  );

  function createRejection(key: string): PromiseRejectedResult {
    const kind = requests.some(request => request.key === key)
      ? 'network'
      : 'notConfigured';
    return {
      status: 'rejected',
      reason: new ProviderError(kind, `No response has the key "${key}"`),
    };
  }

  function readPart<Part>(key: string, fallback: Part): Part {
    const partJson = input.partJsons[key];
    return partJson ? JSON.parse(partJson) : fallback;
  }

  // The snapshot for the case that every request has failed.
  const boardKeys = favourites.map(createFavouriteQuery).map(getBoardKey);
  const fallback = buildWidgetSnapshot({
    favourites,
    interests,
    results: {
      boards: new Map(boardKeys.map(key => [key, createRejection(key)])),
      disruptions: createRejection(DISRUPTIONS_REQUEST_KEY),
    },
    previousSnapshot: parseSnapshot(input.snapshotJson),
  });
  return JSON.stringify({
    ...fallback,
    boards: fallback.boards.map(board => readPart(board.key, board)),
    disruptions: readPart(DISRUPTIONS_REQUEST_KEY, fallback.disruptions),
  });
}
