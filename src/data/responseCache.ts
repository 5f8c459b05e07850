import { hashKey } from '@tanstack/react-query';
import { z } from 'zod/v3';
import { DAY_MS, isRecent, MINUTE_MS } from '../domain/time/time';
import type { Services } from '../services/Services';

const STORAGE_KEY_PREFIX = 'queryCache';
/** The minimum time between two writes of one record while the app is active. */
const WRITE_INTERVAL_MS = 5 * MINUTE_MS;

export type ResponseKey = readonly [group: string, ...parameters: unknown[]];

export interface Timestamped<Value> {
  value: Value;
  receivedAt: number;
}

export interface CachePolicy<Value> {
  /** A stored value that does not match is discarded. */
  schema: z.ZodType<Value, z.ZodTypeDef, unknown>;
  /** The number of unpinned responses that the key's group keeps. */
  maxCount: number;
  isPinned?: (key: ResponseKey) => boolean;
  /** The default is DAY_MS. */
  maxAgeMs?: number;
  /** The default is WRITE_INTERVAL_MS. */
  writeIntervalMs?: number;
}

/** Provider responses in storage, one record each. A storage error loses only cached data. */
export interface ResponseCache {
  loadRecords(): Promise<void>;
  /** Returns the keys of a group, the latest response first. */
  listKeys(group: string): ResponseKey[];
  readResponse<Value>(
    key: ResponseKey,
    schema: z.ZodType<Value, z.ZodTypeDef, unknown>,
  ): Timestamped<Value> | undefined;
  writeResponse<Value>(
    key: ResponseKey,
    response: Timestamped<Value>,
    policy: CachePolicy<Value>,
  ): void;
  removeGroup(group: string): void;
  removeAll(): void;
}

const recordSchema = z.object({
  key: z.tuple([z.string()]).rest(z.unknown()).readonly(),
  value: z.unknown(),
  receivedAt: z.number(),
  expiresAt: z.number(),
});

type CacheRecord = z.infer<typeof recordSchema>;

function parseRecord(json: string | null): CacheRecord | null {
  try {
    return recordSchema.parse(JSON.parse(json ?? ''));
  } catch {
    return null;
  }
}

function getStorageKey(key: ResponseKey): string {
  return `${STORAGE_KEY_PREFIX}/${hashKey(key)}`;
}

function ignoreError(): void {}

export function createResponseCache({
  storage,
  clock,
  appStateMonitor,
}: Pick<Services, 'storage' | 'clock' | 'appStateMonitor'>): ResponseCache {
  // Each collection is indexed by storage key. `records` is in order of arrival.
  const records = new Map<string, CacheRecord>();
  const writeTimes = new Map<string, number>();
  const unwrittenKeys = new Set<string>();

  function writeRecord(storageKey: string): void {
    unwrittenKeys.delete(storageKey);
    writeTimes.set(storageKey, clock.getCurrentTime());
    const json = JSON.stringify(records.get(storageKey));
    storage.setItem(storageKey, json).catch(ignoreError);
  }

  function removeRecord(storageKey: string): void {
    records.delete(storageKey);
    writeTimes.delete(storageKey);
    unwrittenKeys.delete(storageKey);
    storage.removeItem(storageKey).catch(ignoreError);
  }

  async function loadRecords(): Promise<void> {
    const storageKeys = (await storage.getAllKeys()).filter(storageKey =>
      storageKey.startsWith(STORAGE_KEY_PREFIX),
    );
    Object.values(await storage.getMany(storageKeys))
      .flatMap(json => parseRecord(json) ?? [])
      .filter(({ expiresAt }) => expiresAt > clock.getCurrentTime())
      .sort((first, second) => first.receivedAt - second.receivedAt)
      .forEach(record => records.set(getStorageKey(record.key), record));
    storageKeys
      .filter(storageKey => !records.has(storageKey))
      .forEach(removeRecord);
  }

  function listKeys(group: string): ResponseKey[] {
    const keys = [...records.values()].map(({ key }) => key);
    return keys.filter(key => key[0] === group).reverse();
  }

  appStateMonitor.addListener(() => unwrittenKeys.forEach(writeRecord));

  return {
    loadRecords: () => loadRecords().catch(ignoreError),
    listKeys,

    readResponse(key, schema) {
      const record = records.get(getStorageKey(key));
      if (!record) {
        return undefined;
      }
      const result = schema.safeParse(record.value);
      if (!result.success || record.expiresAt <= clock.getCurrentTime()) {
        removeRecord(getStorageKey(key));
        return undefined;
      }
      return { value: result.data, receivedAt: record.receivedAt };
    },

    writeResponse(
      key,
      response,
      {
        maxCount,
        isPinned,
        maxAgeMs = DAY_MS,
        writeIntervalMs = WRITE_INTERVAL_MS,
      },
    ) {
      const storageKey = getStorageKey(key);
      const now = clock.getCurrentTime();
      records.delete(storageKey);
      records.set(storageKey, { ...response, key, expiresAt: now + maxAgeMs });

      const writeTime = writeTimes.get(storageKey) ?? -Infinity;
      if (
        appStateMonitor.isActive() &&
        isRecent(writeTime, writeIntervalMs, now)
      ) {
        unwrittenKeys.add(storageKey);
      } else {
        writeRecord(storageKey);
      }
      listKeys(key[0])
        .filter(groupKey => !isPinned?.(groupKey))
        .slice(maxCount)
        .map(getStorageKey)
        .forEach(removeRecord);
    },

    removeGroup: group =>
      listKeys(group).map(getStorageKey).forEach(removeRecord),
    removeAll: () => [...records.keys()].forEach(removeRecord),
  };
}
