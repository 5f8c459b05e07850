import { normalizeText } from '../search/text';
import type { StopReference } from '../types';
import { calculateDistanceMeters } from './geometry';

/** The stops of a station's buses, trams and metros lie up to 281 m from its centre. */
export const STATION_RADIUS_METERS = 300;
/** Whatever lies this close to a stop is part of it, under any name. */
export const STOP_RADIUS_METERS = 50;
/** A stop inside STATION_RADIUS_METERS can have a boarding point outside it. */
const MAX_BOARDING_POINT_DISTANCE_METERS = 450;

/** Also matches a stop without a name, as some metro platforms are in the feed. */
const STATION_WORD_PATTERN =
  /\b((bus|trein|metro|hoofd|noorder)?station|stationsplein|cs|ns|bahnhof|hbf|gare)\b|^(onbekend|naamloze halte)$/;

type NamedPosition = Omit<StopReference, 'id'>;

/** Reduces "Laan van NOI perron A" and "Laan v NOI" to "laan v noi", and "Amstelstation" to "amstel". */
function getCoreName(name: string): string {
  return normalizeText(name.replace(/[/(].*/, ''))
    .replace(/ (perron|halte|spoor) .*| \w+zijde\b.*/, '')
    .replace(/station$/, '')
    .replace(/\bvan\b/g, 'v');
}

/**
 * Reports whether a stop or boarding point serves `station`: it lies near it and
 * is named after it, as "Centraal Station" or as "Blaak" at "Rotterdam Blaak".
 * `stop.name` has no town prefix.
 */
export function isPartOfStation(
  stop: NamedPosition,
  station: NamedPosition,
): boolean {
  const distanceMeters = calculateDistanceMeters(stop, station);
  if (distanceMeters > MAX_BOARDING_POINT_DISTANCE_METERS) {
    return false;
  }
  return (
    distanceMeters <= STOP_RADIUS_METERS ||
    STATION_WORD_PATTERN.test(normalizeText(stop.name)) ||
    ` ${getCoreName(station.name)}`.endsWith(` ${getCoreName(stop.name)}`)
  );
}
