import { z } from 'zod/v3';
import { parseJson } from '../parseJson';
import {
  PAYLOAD_VERSION,
  type WidgetConfiguration,
  type WidgetSnapshot,
} from '../types';

const versionSchema = z.object({ version: z.literal(PAYLOAD_VERSION) });

/**
 * Only src/companion produces the documents and each write is atomic, so a
 * document with the current version has the current shape.
 */
export function parseDocument<Document>(json?: string | null): Document | null {
  const document = parseJson(json);
  return versionSchema.safeParse(document).success
    ? (document as Document)
    : null;
}

export const parseSnapshot = parseDocument<WidgetSnapshot>;
export const parseConfiguration = parseDocument<WidgetConfiguration>;

/** The shared-store key of an ExtensionResponse. An index keeps the number of keys fixed. */
export function getResponseStoreKey(
  { requests }: WidgetConfiguration,
  requestKey: string,
): string {
  return `widgetResponse${requests.findIndex(({ key }) => key === requestKey)}`;
}
