import { z } from 'zod/v3';
import { parseJson } from '../parseJson';
import { PAYLOAD_VERSION, type ErrorReply, type WatchRequest } from '../types';
import { buildErrorReply } from './buildReplies';

const MAX_TEXT_LENGTH = 500;

const textSchema = z.string().min(1).max(MAX_TEXT_LENGTH);
const positionSchema = z.object({
  lat: z.number().min(-90).max(90),
  lon: z.number().min(-180).max(180),
});
const versionSchema = z.object({ version: z.number() });

const requestSchema: z.ZodType<WatchRequest> = versionSchema.and(
  z.discriminatedUnion('type', [
    z.object({
      type: z.literal('board'),
      stop: positionSchema.extend({ id: textSchema, name: textSchema }),
      direction: z.enum(['departures', 'arrivals']),
    }),
    z.object({ type: z.literal('nearby'), position: positionSchema }),
    z.object({ type: z.literal('disruptions') }),
    z.object({ type: z.literal('journey'), journeyId: textSchema }),
    z.object({
      type: z.literal('glance'),
      position: positionSchema
        .extend({ epochSeconds: z.number().int().safe() })
        .nullable(),
    }),
    z.object({ type: z.literal('state') }),
  ]),
);

/** Returns the request, or the reply that rejects it. */
export function parseWatchRequest(json: string): WatchRequest | ErrorReply {
  const message = parseJson(json);
  const version = versionSchema.safeParse(message).data?.version;
  if (version !== undefined && version !== PAYLOAD_VERSION) {
    return buildErrorReply('unsupportedVersion');
  }
  return (
    requestSchema.safeParse(message).data ?? buildErrorReply('invalidRequest')
  );
}
