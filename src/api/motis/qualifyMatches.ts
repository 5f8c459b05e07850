import { getCenterOfBounds, getRhumbLineBearing } from 'geolib';
import { groupItems } from '../../domain/collections';
import { getPrimaryMode } from '../../domain/places/stop';
import type { SearchResult } from '../../domain/types';
import { formatCoordinates } from './createMotisClient';
import type { SearchMatch } from './parseSearchResponse';

const COMPASS_POINTS = [
  'noord',
  'noordoost',
  'oost',
  'zuidoost',
  'zuid',
  'zuidwest',
  'west',
  'noordwest',
];

type QualifierGetter = (
  match: SearchMatch,
  group: SearchMatch[],
) => string | null;

function getCompassPoint(
  { result }: SearchMatch,
  group: SearchMatch[],
): string {
  const center = getCenterOfBounds(group.map(other => other.result.location));
  const turnFraction = getRhumbLineBearing(center, result.location) / 360;
  const index = Math.round(turnFraction * COMPASS_POINTS.length);
  return COMPASS_POINTS[index % COMPASS_POINTS.length];
}

/** In order of preference. */
const NAMED_QUALIFIERS: QualifierGetter[] = [
  ({ province }) => province,
  ({ nearestAddress }) => nearestAddress?.street ?? null,
  ({ nearestAddress: address }) =>
    address && `${address.street} ${address.houseNumber ?? ''}`.trim(),
  ({ municipality }) => municipality,
  ({ result }) => result.address?.postcode ?? null,
];

/** Returns the first qualifier that no other match of `group` has. */
function findUniqueQualifier(
  match: SearchMatch,
  group: SearchMatch[],
  qualifiers: QualifierGetter[],
): string | null {
  for (const getQualifier of qualifiers) {
    const qualifier = getQualifier(match, group);
    const isShared = (other: SearchMatch): boolean =>
      other !== match && getQualifier(other, group) === qualifier;
    if (qualifier && !group.some(isShared)) {
      return qualifier;
    }
  }
  return null;
}

/** Groups the matches whose rows would read the same. */
function groupAmbiguousMatches(matches: SearchMatch[]): SearchMatch[][] {
  return groupItems(matches, ({ result: { category, stop, name, town } }) =>
    [stop ? getPrimaryMode(stop.modes) : category, name, town].join('|'),
  ).filter(group => group.length > 1);
}

/** Returns the points of interest that only their address can distinguish. */
export function listAmbiguousPlaces(matches: SearchMatch[]): SearchMatch[] {
  return groupAmbiguousMatches(matches).flatMap(group =>
    group.filter(
      match =>
        match.result.category === 'pointOfInterest' &&
        findUniqueQualifier(match, group, NAMED_QUALIFIERS) === null,
    ),
  );
}

/** Returns the results, with a qualifier on those whose rows would read the same. */
export function qualifyMatches(matches: SearchMatch[]): SearchResult[] {
  const qualifiers = new Map(
    groupAmbiguousMatches(matches).flatMap(group =>
      group.map(match => [
        match,
        findUniqueQualifier(match, group, [
          ...NAMED_QUALIFIERS,
          getCompassPoint,
        ]) ?? formatCoordinates(match.result.location),
      ]),
    ),
  );
  return matches.map(match => {
    const { result } = match;
    const qualifier = qualifiers.get(match);
    if (qualifier === undefined) {
      return result;
    }
    const label = `${result.location.label} (${qualifier})`;
    return { ...result, qualifier, location: { ...result.location, label } };
  });
}
