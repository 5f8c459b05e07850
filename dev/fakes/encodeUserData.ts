import {
  encodeRecord,
  getRecordKey,
} from '../../src/store/persistence/records';
import type { CollectionName, UserData } from '../../src/store/UserData';

/** Returns the storage records that `loadUserData` reads back as `userData`. */
export function encodeUserData(
  userData: Partial<UserData>,
): Record<string, string> {
  const names = Object.keys(userData) as CollectionName[];
  return Object.fromEntries(
    names.flatMap(name =>
      (userData[name] ?? []).map(item => [
        getRecordKey(name, item),
        encodeRecord(item),
      ]),
    ),
  );
}
