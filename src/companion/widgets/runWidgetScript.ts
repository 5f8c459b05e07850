import { parseDisruptionsResponse } from '../../api/disruptions/parseDisruptionsResponse';
import { parseBoardResponse } from '../../api/motis/parseBoardResponse';
import { ProviderError } from '../../services/ProviderError';
import { SECOND_MS } from '../../domain/time/time';
import {
  createBoardRequest,
  createFavouriteQuery,
  getBoardKey,
} from '../snapshot/boardQuery';
import { buildWidgetSnapshot } from '../snapshot/buildWidgetSnapshot';
import type { SourceResult } from '../snapshot/sourceResult';
import {
  PAYLOAD_VERSION,
  type ExtensionResponse,
  type WidgetScriptInput,
  type WidgetScriptOutput,
} from '../types';
import { DISRUPTIONS_REQUEST_KEY } from './buildWidgetConfiguration';
import {
  getResponseStoreKey,
  parseConfiguration,
  parseSnapshot,
} from './parseDocuments';

/** Converts a WidgetScriptInput to a WidgetScriptOutput, both as JSON. */
export function runWidgetScript(inputJson: string): string {
  const input: WidgetScriptInput = JSON.parse(inputJson);
  const configuration = parseConfiguration(input.configurationJson);
  if (configuration === null) {
    throw new Error(
      `configurationJson is not a WidgetConfiguration of version ${PAYLOAD_VERSION}`,
    );
  }
  const { favourites, interests, requests } = configuration;
  const now = input.nowEpochSeconds * SECOND_MS;
  const responseJsons: WidgetScriptOutput['responseJsons'] = {};

  function parseResponse<Value>(
    key: string,
    parseBody: (body: unknown) => Value,
  ): SourceResult<Value> {
    const requestIndex = requests.findIndex(request => request.key === key);
    if (requestIndex === -1) {
      const message = `The configuration has no request with key "${key}"`;
      return {
        status: 'rejected',
        reason: new ProviderError('notConfigured', message),
      };
    }
    try {
      // A failed download has no body, for which JSON.parse throws too.
      const value = parseBody(JSON.parse(input.responseBodies[key]));
      const response: ExtensionResponse<Value> = {
        version: PAYLOAD_VERSION,
        key,
        value,
        receivedAt: now,
      };
      responseJsons[getResponseStoreKey(requestIndex)] =
        JSON.stringify(response);
      return { status: 'fulfilled', value: response };
    } catch (reason) {
      return { status: 'rejected', reason };
    }
  }

  const boards = new Map(
    favourites.map(createFavouriteQuery).map(query => {
      const key = getBoardKey(query);
      const request = createBoardRequest(query);
      return [
        key,
        parseResponse(key, body => parseBoardResponse(body, request, now)),
      ];
    }),
  );
  const disruptions = parseResponse(DISRUPTIONS_REQUEST_KEY, body =>
    parseDisruptionsResponse(body, now),
  );
  const snapshot = buildWidgetSnapshot({
    favourites,
    interests,
    results: { boards, disruptions },
    previousSnapshot: parseSnapshot(input.snapshotJson),
  });
  const output: WidgetScriptOutput = {
    snapshotJson: JSON.stringify(snapshot),
    responseJsons,
  };
  return JSON.stringify(output);
}
