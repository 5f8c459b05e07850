import { z } from 'zod/v3';
import { MAX_SEARCH_TEXT_LENGTH } from './limits';
import type { Coordinates, StopReference } from './types';

export const LINK_PREFIX = 'zometeen://';

const tabSchema = z.enum(['departures', 'nearby', 'disruptions', 'saved']);
export type LinkTab = z.infer<typeof tabSchema>;

export interface LinkLocation extends Coordinates {
  label: string | null;
}

export type LinkTarget =
  | { kind: 'tab'; tab: LinkTab }
  | { kind: 'stop'; stop: StopReference }
  | { kind: 'savedJourney'; journeyId: string }
  | { kind: 'results'; from: LinkLocation; to: LinkLocation };

const textSchema = z.string().trim().max(MAX_SEARCH_TEXT_LENGTH);
const decimalSchema = z
  .string()
  .trim()
  .regex(/^-?\d+(\.\d+)?$/)
  .transform(Number);
const latitudeSchema = decimalSchema.pipe(z.number().min(-90).max(90));
const longitudeSchema = decimalSchema.pipe(z.number().min(-180).max(180));
const coordinatesTextSchema = z
  .string()
  .transform(text => text.split(','))
  .pipe(z.tuple([latitudeSchema, longitudeSchema]))
  .transform(([lat, lon]) => ({ lat, lon }));

const stopSchema = z.object({
  id: textSchema.min(1),
  name: textSchema.min(1),
  lat: latitudeSchema,
  lon: longitudeSchema,
});

const resultsSchema = z.object({
  from: coordinatesTextSchema,
  fromLabel: textSchema.nullish(),
  to: coordinatesTextSchema,
  toLabel: textSchema.nullish(),
});

/** Throws a URIError or a ZodError for an invalid link. */
function readLinkTarget(path: string): LinkTarget {
  const [pathname, queryText] = path.split('?');
  const query = Object.fromEntries(new URLSearchParams(queryText ?? ''));
  const [routeName, id] = pathname
    .split('/')
    .filter(Boolean)
    .map(decodeURIComponent);

  if (routeName === 'stop') {
    return { kind: 'stop', stop: stopSchema.parse({ ...query, id }) };
  }
  if (routeName === 'results') {
    const { from, fromLabel, to, toLabel } = resultsSchema.parse(query);
    return {
      kind: 'results',
      from: { ...from, label: fromLabel || null },
      to: { ...to, label: toLabel || null },
    };
  }
  if (routeName === 'saved' && id !== undefined) {
    return { kind: 'savedJourney', journeyId: z.string().uuid().parse(id) };
  }
  return { kind: 'tab', tab: tabSchema.parse(routeName) };
}

/** Returns null when `url` is not a valid link. */
export function parseLink(url: string): LinkTarget | null {
  if (!url.toLowerCase().startsWith(LINK_PREFIX)) {
    return null;
  }
  try {
    return readLinkTarget(url.slice(LINK_PREFIX.length));
  } catch {
    return null;
  }
}

export function createTabLink(tab: LinkTab): string {
  return LINK_PREFIX + tab;
}

export function createStopLink({ id, name, lat, lon }: StopReference): string {
  const query = `name=${encodeURIComponent(name)}&lat=${lat.toFixed(6)}&lon=${lon.toFixed(6)}`;
  return `${LINK_PREFIX}stop/${encodeURIComponent(id)}?${query}`;
}
