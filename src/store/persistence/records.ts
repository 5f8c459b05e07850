import type { CollectionName, ItemByCollection } from '../UserData';
import { COLLECTIONS } from './collections';

const FORMAT_VERSION = 1;

export const RECORD_KEY_PREFIX = 'userData/';

export function getCollectionPrefix(name: CollectionName): string {
  return `${RECORD_KEY_PREFIX}${name}/`;
}

export function getRecordKey<Name extends CollectionName>(
  name: Name,
  item: ItemByCollection[Name],
): string {
  return getCollectionPrefix(name) + COLLECTIONS[name].getItemKey(item);
}

export function encodeRecord(item: ItemByCollection[CollectionName]): string {
  return JSON.stringify({ version: FORMAT_VERSION, data: item });
}

/** Returns null for a record that is malformed or has another format version. */
export function decodeRecord<Name extends CollectionName>(
  name: Name,
  json: string,
): ItemByCollection[Name] | null {
  try {
    const { version, data } = JSON.parse(json);
    return version === FORMAT_VERSION
      ? COLLECTIONS[name].schema.parse(data)
      : null;
  } catch {
    return null;
  }
}
