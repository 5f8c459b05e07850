import { z } from 'zod/v3';
import { groupItems } from '../../domain/collections';
import { isWithinDistance } from '../../domain/places/geometry';
import { createLocationLabel } from '../../domain/places/stop';
import { findPostcode } from '../../domain/search/postcode';
import {
  createStopResult,
  isSameResult,
} from '../../domain/search/searchResults';
import type { SearchResult, Stop, StreetAddress } from '../../domain/types';
import { parseRows } from '../http/validation';
import { cleanFeedText } from './feedText';
import { parseStopModes } from './modes';
import { coordinatesSchema } from './schemas';
import { convertStop, groupStopCopies, mergeStopCopies } from './stops';

/** The OpenStreetMap level of a Dutch town; the default area is its municipality. */
const TOWN_ADMIN_LEVEL = 10;
const MUNICIPALITY_ADMIN_LEVEL = 8;
const PROVINCE_ADMIN_LEVEL = 4;

/** The geocoder's categories for the entrances of a building, which carry its name. */
const ENTRANCE_CATEGORY_PATTERN = /^(rect|entrance)/;
const MAX_ENTRANCE_DISTANCE_METERS = 500;

/** A result, with what can distinguish it from another one of the same name. */
export interface SearchMatch {
  result: SearchResult;
  province: string | null;
  municipality: string | null;
  nearestAddress: StreetAddress | null;
  isEntrance: boolean;
}

const areaSchema = z.object({
  name: z.string(),
  adminLevel: z.number(),
  default: z.boolean().optional(),
});

const matchSchema = coordinatesSchema.extend({
  type: z.enum(['STOP', 'ADDRESS', 'PLACE']),
  id: z.string(),
  name: z.string().min(1),
  category: z.string().nullish(),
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

function getAreaName({ areas }: Match, adminLevel: number): string | null {
  return areas.find(area => area.adminLevel === adminLevel)?.name ?? null;
}

function getTown(match: Match): string {
  const town = isAbroad(match) ? null : getAreaName(match, TOWN_ADMIN_LEVEL);
  // Without a municipal boundary, the default area is the province or country.
  const defaultArea = match.areas.find(
    area => area.default && area.adminLevel > PROVINCE_ADMIN_LEVEL,
  );
  return town ?? defaultArea?.name ?? '';
}

function convertAddress(match: Match): StreetAddress {
  return {
    street: match.street || match.name,
    houseNumber: match.houseNumber || null,
    postcode: findPostcode(match.zip ?? ''),
  };
}

function convertStopMatch(match: Match): SearchResult {
  const modes = parseStopModes(match.modes ?? []);
  const stop = convertStop({ ...match, stopId: match.id }, modes);
  return createStopResult({ ...stop, town: stop.town || getTown(match) });
}

function convertPlaceMatch(match: Match): SearchResult {
  const { lat, lon } = match;
  // OpenStreetMap separates several values with a semicolon.
  const name = cleanFeedText(match.name).replace(/ ?; ?/g, ' / ');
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
    address: convertAddress(match),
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
export function parseSearchResponse(body: unknown): SearchMatch[] {
  return parseRows(matchSchema, body, 'geocoder matches')
    .filter(match => match.type === 'STOP' || !isAbroad(match))
    .map(match => ({
      result: CONVERTERS[match.type](match),
      province: getAreaName(match, PROVINCE_ADMIN_LEVEL),
      municipality: getAreaName(match, MUNICIPALITY_ADMIN_LEVEL),
      nearestAddress: match.street ? convertAddress(match) : null,
      isEntrance: ENTRANCE_CATEGORY_PATTERN.test(match.category ?? ''),
    }))
    .filter(({ result: { stop } }) => stop === null || stop.modes.length > 0);
}

function isSameMatch(first: SearchMatch, second: SearchMatch): boolean {
  return first.isEntrance || second.isEntrance
    ? isWithinDistance(
        first.result.location,
        second.result.location,
        MAX_ENTRANCE_DISTANCE_METERS,
      )
    : isSameResult(first.result, second.result);
}

/** Lists the copies of a stop, address or building once, at the index of the first. */
export function mergeSearchMatches(matches: SearchMatch[]): SearchMatch[] {
  const stops = matches.flatMap(({ result }) => result.stop ?? []);
  const mergedResultsByCopy = new Map<Stop | null, SearchResult>();
  for (const copies of groupStopCopies(stops)) {
    const mergedResult = createStopResult(mergeStopCopies(copies));
    copies.forEach(copy => mergedResultsByCopy.set(copy, mergedResult));
  }
  return groupItems(
    matches.map(match => ({
      ...match,
      result: mergedResultsByCopy.get(match.result.stop) ?? match.result,
    })),
    ({ result: { stop, category, location } }) =>
      stop?.id ?? `${category}|${location.label}`,
    (match, firstMatch) =>
      match.result.stop !== null || isSameMatch(match, firstMatch),
  ).map(([firstMatch]) => firstMatch);
}
