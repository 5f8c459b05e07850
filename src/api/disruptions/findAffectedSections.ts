import { removeDuplicates } from '../../domain/collections';
import type {
  AffectedSection,
  SectionStation,
  TrainType,
} from '../../domain/types';
import type { SituationClause } from './parseSituation';
import type { Publication } from './schemas';

const TRAIN_TYPE_PATTERNS: [RegExp, TrainType][] = [
  [/internationa|eurostar/i, 'international'],
  [/hogesnelheidslijn|\bdirect\b/i, 'highSpeed'],
  [/(geen|minder) Intercity['’]s$/i, 'intercity'],
  [/(geen|minder) (Sprinters|stoptreinen)$/i, 'stopping'],
];

function getTrainType(effect: string, publications: Publication[]): TrainType {
  const isHighSpeedLine = publications.every(
    ({ sectionType }) => sectionType === 'HSL',
  );
  return (
    TRAIN_TYPE_PATTERNS.find(([pattern]) => pattern.test(effect))?.[1] ??
    (isHighSpeedLine ? 'highSpeed' : 'all')
  );
}

function getAffectedStations({
  section,
  consequence,
}: Publication): SectionStation[] {
  return (consequence?.section ?? section).stations;
}

/** Returns the stations from the first to the last of `names`, or none when one is absent. */
function sliceStations(
  stations: SectionStation[],
  names: string[],
): SectionStation[] {
  const [fromIndex, toIndex = fromIndex] = names.map(name =>
    stations.findIndex(station => station.name === name),
  );
  if (fromIndex === -1 || toIndex === -1) {
    return [];
  }
  return fromIndex <= toIndex
    ? stations.slice(fromIndex, toIndex + 1)
    : stations.slice(toIndex, fromIndex + 1).reverse();
}

/** Counts the `names` at which the affected part of `publication` ends. */
function countMatchingEnds(publication: Publication, names: string[]): number {
  const stations = getAffectedStations(publication);
  const endNames = [stations.at(0)?.name, stations.at(-1)?.name];
  return endNames.filter(name => name && names.includes(name)).length;
}

function findClauseSections(
  { stationNames, isOneWay, effect }: SituationClause,
  publications: Publication[],
): AffectedSection[] {
  const candidates = publications.map(publication => {
    const stations = sliceStations(publication.section.stations, stationNames);
    const endCount = countMatchingEnds(publication, stationNames);
    return {
      publication,
      stations,
      score: endCount + (stations.length > 0 ? 2 : 0),
    };
  });
  const bestScore = Math.max(...candidates.map(({ score }) => score));
  const matches = candidates.filter(({ score }) => score === bestScore);
  const trainType = getTrainType(
    effect,
    matches.map(({ publication }) => publication),
  );
  // The sentence translates foreign names, which the station list does not.
  return matches.map(({ publication, stations }) =>
    stations.length > 0
      ? { stations, isOneWay, trainType }
      : {
          stations: getAffectedStations(publication),
          isOneWay: false,
          trainType,
        },
  );
}

/** `publications` covers all timespans of an entry, and `clauses` selects from it. */
export function findAffectedSections(
  clauses: SituationClause[],
  publications: Publication[],
): AffectedSection[] {
  const sections =
    clauses.length > 0
      ? clauses.flatMap(clause => findClauseSections(clause, publications))
      : publications.map((publication): AffectedSection => ({
          stations: getAffectedStations(publication),
          isOneWay: false,
          trainType: 'all',
        }));
  return removeDuplicates(
    sections.filter(({ stations }) => stations.length > 0),
    ({ stations, trainType }) =>
      [trainType, ...stations.map(({ name }) => name)].join('|'),
  );
}
