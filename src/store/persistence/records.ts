import { z } from 'zod/v3';
import type { CollectionName, ItemByCollection } from '../UserData';
import { COLLECTIONS } from './collections';
import { migrateToFormat2 } from './migrateToFormat2';

/** The migration at index N converts format N + 1 to the next format. */
const MIGRATIONS = [migrateToFormat2];
const FORMAT_VERSION = MIGRATIONS.length + 1;

const recordSchema = z.object({
  version: z.number().int().min(1).max(FORMAT_VERSION),
  data: z.record(z.unknown()),
});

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

/** Returns null for a record that is malformed or has a newer format version. */
export function decodeRecord<Name extends CollectionName>(
  name: Name,
  json: string,
): ItemByCollection[Name] | null {
  try {
    const { version, data } = recordSchema.parse(JSON.parse(json));
    const item = MIGRATIONS.slice(version - 1).reduce(
      (fields, migrateItem) => migrateItem(name, fields),
      data,
    );
    return COLLECTIONS[name].schema.parse(item);
  } catch {
    return null;
  }
}
