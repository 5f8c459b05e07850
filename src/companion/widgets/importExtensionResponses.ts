import type { DataLayer } from '../../data/DataLayer';
import { createDisruptionsQuery } from '../../data/disruptions/disruptionsQuery';
import { importResponse } from '../../data/providerQuery';
import type { Timestamped } from '../../data/responseCache';
import { truncateToMinute } from '../../domain/time/time';
import type { Board, DisruptionList } from '../../domain/types';
import { createFavouriteQuery, getBoardKey } from '../snapshot/boardQuery';
import type { ExtensionResponse, WidgetConfiguration } from '../types';
import { DISRUPTIONS_REQUEST_KEY } from './buildWidgetConfiguration';
import { getResponseStoreKey, parseDocument } from './parseDocuments';

/**
 * Moves what the iOS extension has downloaded for `configuration` into the data
 * layer, so that a widget's link opens the widget's data, also offline.
 */
export async function importExtensionResponses(
  dataLayer: DataLayer,
  configuration: WidgetConfiguration,
): Promise<void> {
  const { sharedStore } = dataLayer.services;

  async function takeResponse<Value>(
    key: string,
  ): Promise<Timestamped<Value> | null> {
    const storeKey = getResponseStoreKey(configuration, key);
    const response = parseDocument<ExtensionResponse<Value>>(
      await sharedStore.readItem(storeKey),
    );
    if (response?.key !== key) {
      return null;
    }
    await sharedStore.writeItem(storeKey, 'null');
    return { value: response.value, receivedAt: response.receivedAt };
  }

  for (const query of configuration.favourites.map(createFavouriteQuery)) {
    const board = await takeResponse<Board>(getBoardKey(query));
    if (board) {
      const startTime = truncateToMinute(board.receivedAt);
      dataLayer.boardStore.importResponse(
        query,
        { ...board.value, mode: null, startTime, isPartial: false },
        board.receivedAt,
      );
    }
  }
  const disruptions = await takeResponse<DisruptionList>(
    DISRUPTIONS_REQUEST_KEY,
  );
  if (disruptions) {
    importResponse(
      dataLayer,
      createDisruptionsQuery(dataLayer, 'active'),
      disruptions,
    );
  }
}
