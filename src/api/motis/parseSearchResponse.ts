import { z } from 'zod/v3';
import { findPostcode } from '../../domain/search/postcode';
import { createStopResult } from '../../domain/search/searchSuggestions';
import { createLocationLabel } from '../../domain/places/stop';
import type { SearchResult, Stop } from '../../domain/types';
import { removeDuplicates } from '../../domain/collections';
import { parseRows } from '../http/validation';
import { parseStopModes } from './modes';
import { coordinatesSchema } from './schemas';
import { convertStop, groupStopCopies, mergeStopCopies } from './stops';

/** The OpenStreetMap level of a Dutch town; the default area is its municipality. */
const TOWN_ADMIN_LEVEL = 10;
const COUNTRY_ADMIN_LEVEL = 2;

const areaSchema = z.object({
  name: z.string(),
  adminLevel: z.number(),
  default: z.boolean().optional(),
});

const matchSchema = coordinatesSchema.extend({
  type: z.enum(['STOP', 'ADDRESS', 'PLACE']),
  id: z.string(),
  name: z.string().min(1),
  street: z.string().nullish(),
  houseNumber: z.string().nullish(),
  zip: z.string().nullish(),
  country: z.string().nullish(),
  modes: z.array(z.string()).nullish(),
  areas: z.array(areaSchema).default([]),
});

type Match = z.infer<typeof matchSchema>;

function isAbroad({ country }: Match): boolean {
  return Boolean(country) && country !== 'NL';
}

function getTown(match: Match): string {
  const townArea = isAbroad(match)
    ? undefined
    : match.areas.find(area => area.adminLevel === TOWN_ADMIN_LEVEL);
  // Without a municipal boundary, the default area is the country.
  const defaultArea = match.areas.find(
    area => area.default && area.adminLevel > COUNTRY_ADMIN_LEVEL,
  );
  return (townArea ?? defaultArea)?.name ?? '';
}

function convertStopMatch(match: Match): SearchResult {
  const modes = parseStopModes(match.modes ?? []);
  const stop = convertStop({ ...match, stopId: match.id }, modes);
  return createStopResult({ ...stop, town: stop.town || getTown(match) });
}

function convertPlaceMatch(match: Match): SearchResult {
  const { name, lat, lon } = match;
  const town = getTown(match);
  const label = createLocationLabel(name, town);
  return {
    category: 'pointOfInterest',
    name,
    town,
    location: { label, type: 'address', lat, lon, stopId: null },
    stop: null,
    address: null,
  };
}

function convertAddressMatch(match: Match): SearchResult {
  return {
    ...convertPlaceMatch(match),
    category: match.houseNumber ? 'address' : 'street',
    address: {
      street: match.street || match.name,
      houseNumber: match.houseNumber || null,
      postcode: findPostcode(match.zip ?? ''),
    },
  };
}

const CONVERTERS: Record<Match['type'], (match: Match) => SearchResult> = {
  STOP: convertStopMatch,
  ADDRESS: convertAddressMatch,
  PLACE: convertPlaceMatch,
};

/**
 * Converts the parsed JSON body of either geocoder endpoint. Omits stops without
 * service, and the foreign addresses that the bounding box includes.
 */
export function parseSearchResponse(body: unknown): SearchResult[] {
  return parseRows(matchSchema, body, 'geocoder matches')
    .filter(match => match.type === 'STOP' || !isAbroad(match))
    .map(match => CONVERTERS[match.type](match))
    .filter(({ stop }) => stop === null || stop.modes.length > 0);
}

/** Lists the copies of a stop, and other results with one label, once. */
export function mergeSearchResults(results: SearchResult[]): SearchResult[] {
  const stops = results.flatMap(result => result.stop ?? []);
  const mergedResultsByCopy = new Map<Stop | null, SearchResult>();
  for (const copies of groupStopCopies(stops)) {
    const mergedResult = createStopResult(mergeStopCopies(copies));
    copies.forEach(copy => mergedResultsByCopy.set(copy, mergedResult));
  }
  return removeDuplicates(
    results.map(result => mergedResultsByCopy.get(result.stop) ?? result),
    ({ stop, category, location }) =>
      stop?.id ?? `${category}|${location.label}`,
  );
}
