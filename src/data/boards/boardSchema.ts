import { z } from 'zod/v3';
import {
  isoTimeSchema,
  lineSchema,
  noticeSchema,
  stopSchema,
} from '../../store/persistence/commonSchemas';

const departureSchema = lineSchema.extend({
  stopId: z.string(),
  tripId: z.string(),
  destination: z.string(),
  plannedTime: isoTimeSchema,
  expectedTime: isoTimeSchema.nullable(),
  delayMin: z.number(),
  platform: z.string().nullable(),
  plannedPlatform: z.string().nullable(),
  cancelled: z.boolean(),
  realtime: z.boolean(),
  isAdded: z.boolean(),
});

export const boardSchema = z.object({
  stop: stopSchema,
  departures: z.array(departureSchema),
  notices: z.array(noticeSchema),
  nextCursor: z.string().nullable(),
});
