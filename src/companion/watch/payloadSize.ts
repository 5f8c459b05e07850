import type { BoardSnapshot } from '../types';

// WatchConnectivity allows 262,144 bytes for the application context and 65,536
// bytes for a message. These values leave room for the enclosing fields.
export const MAX_STATE_BYTES = 250_000;
export const MAX_REPLY_BYTES = 60_000;
// Only Wear OS requests a glance, and its messages can have 100 KB.
export const MAX_GLANCE_BYTES = 95_000;

/**
 * Returns ASCII-only JSON, whose length is its size in bytes. A property list
 * stores a string with any other character as UTF-16, which doubles its size.
 */
export function serializePayload(payload: unknown): string {
  return JSON.stringify(payload).replace(
    /[\u0080-\uffff]/g,
    character => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );
}

/** Returns the leading items that fit in `maxBytes` as elements of a JSON array. */
export function limitItemsBySize<Item>(
  items: Item[],
  maxBytes: number,
): Item[] {
  let byteCount = 0;
  for (const [index, item] of items.entries()) {
    byteCount += serializePayload(item).length + ','.length;
    if (byteCount > maxBytes) {
      return items.slice(0, index);
    }
  }
  return items;
}

/** Keeps the leading rows of `board`, within both limits. */
export function limitRows(
  board: BoardSnapshot,
  maxBytes: number,
  maxRowCount: number = Infinity,
): BoardSnapshot {
  return {
    ...board,
    rows: limitItemsBySize(board.rows.slice(0, maxRowCount), maxBytes),
  };
}
