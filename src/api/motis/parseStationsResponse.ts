import { z } from 'zod/v3';
import type { Station } from '../../domain/types';
import { parseRows } from '../http/validation';
import { parseStopModes } from './modes';
import { stopSchema } from './schemas';
import { convertStop, groupStopCopies, mergeStopCopies } from './stops';

const stationSchema = stopSchema.extend({
  // Foreign feeds have numbers here, which no traveller types.
  stopCode: z
    .string()
    .toLowerCase()
    .regex(/^[a-z]+$/)
    .nullable()
    .catch(null),
  importance: z.number().catch(0),
});

export function parseStationsResponse(body: unknown): Station[] {
  const rowsByStop = new Map(
    parseRows(stationSchema, body, 'stations').map(row => [
      convertStop(row, parseStopModes(row.modes ?? [])),
      row,
    ]),
  );
  const stops = [...rowsByStop.keys()].filter(stop => stop.kind === 'station');
  return groupStopCopies(stops).map(copies => {
    const rows = copies.flatMap(copy => rowsByStop.get(copy) ?? []);
    return {
      stop: mergeStopCopies(copies),
      code: rows.find(row => row.stopCode)?.stopCode ?? null,
      importance: Math.max(...rows.map(row => row.importance)),
    };
  });
}
