import type { KeyValueStorage } from '../../services/device';
import type { CollectionName, ItemByCollection, UserData } from '../UserData';
import { sortItems } from './collections';
import {
  decodeRecord,
  encodeRecord,
  getCollectionPrefix,
  getRecordKey,
  RECORD_KEY_PREFIX,
} from './records';

function decodeCollection<Name extends CollectionName>(
  name: Name,
  records: Record<string, string | null>,
): ItemByCollection[Name][] {
  const items = Object.entries(records)
    .filter(([key]) => key.startsWith(getCollectionPrefix(name)))
    .map(([, json]) => (json === null ? null : decodeRecord(name, json)))
    .filter(item => item !== null);
  return sortItems(name, items);
}

/** Reads every record. An unreadable record is skipped and stays in storage. */
export async function loadUserData(
  storage: KeyValueStorage,
): Promise<UserData> {
  const keys = await storage.getAllKeys();
  const records = await storage.getMany(
    keys.filter(key => key.startsWith(RECORD_KEY_PREFIX)),
  );
  return {
    favourites: decodeCollection('favourites', records),
    places: decodeCollection('places', records),
    addressCorrections: decodeCollection('addressCorrections', records),
    savedJourneys: decodeCollection('savedJourneys', records),
    recentStops: decodeCollection('recentStops', records),
    recentLocations: decodeCollection('recentLocations', records),
    recentPlans: decodeCollection('recentPlans', records),
    travelOptions: decodeCollection('travelOptions', records),
  };
}

/**
 * Writes the new and changed items, and only then removes the absent ones, so
 * that an interrupted replacement loses nothing.
 */
export async function writeCollectionChanges<Name extends CollectionName>(
  storage: KeyValueStorage,
  name: Name,
  previousItems: ItemByCollection[Name][],
  nextItems: ItemByCollection[Name][],
): Promise<void> {
  const changedItems = nextItems.filter(item => !previousItems.includes(item));
  for (const item of changedItems) {
    await storage.setItem(getRecordKey(name, item), encodeRecord(item));
  }

  const nextKeys = new Set(nextItems.map(item => getRecordKey(name, item)));
  const removedKeys = previousItems
    .map(item => getRecordKey(name, item))
    .filter(key => !nextKeys.has(key));
  for (const key of removedKeys) {
    await storage.removeItem(key);
  }
}
