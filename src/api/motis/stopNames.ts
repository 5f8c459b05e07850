import { createLocationLabel } from '../../domain/places/stop';
import { capitalizeFirstLetter, normalizeText } from '../../domain/search/text';
import type { Stop } from '../../domain/types';
import { cleanFeedText, removeTranslation } from './feedText';

const PLACEHOLDER_NAME_PATTERN = /^(.*, )?\s*(onbekend|unknown)\s*$/i;
export const UNNAMED_STOP_NAME = 'Naamloze halte';

/** Matches the country and mode in "Maastricht (NL)", "Emmerich(D)" and "Station (Bus)". */
const QUALIFIER_PATTERN =
  / ?[([](NL|NLD|B|BE|BEL|D|DE|DEU|F|FR|L|LU|A|AT|CH|CZ|GB|UK|Nederland|Netherlands|Niederlande|Pays-Bas|Belgi[eë]|Belgium|Belgique|Duitsland|Deutschland|Germany|Bus)[)\]]/g;

/** Matches the end of "Station perron D", "Station (Perron D)" and "Gare - Quai 3". */
const PLATFORM_SUFFIX_PATTERN =
  /,?( -)? \(?(?:perron|platform|spoor|quai|gleis|(?:bus)?steig|bstg\.?|bus stop) ([a-z]{1,2}\d{0,2}|\d{1,2}[a-z]?)\)?$/i;

/** Matches the town in "MAASTRICHT Markt". A shorter word is an abbreviation. */
const UPPER_CASE_TOWN_PATTERN = /^[A-ZÀ-Þ]{5,}(?=,? .*[a-z])/;

export function isPlaceholderName(motisName: string): boolean {
  return PLACEHOLDER_NAME_PATTERN.test(motisName);
}

/** Returns a stop name or headsign without the additions of its feed. */
export function cleanStopName(motisName: string): string {
  return cleanFeedText(
    removeTranslation(motisName).replace(QUALIFIER_PATTERN, ''),
  )
    .replace(PLATFORM_SUFFIX_PATTERN, '')
    .replace(UPPER_CASE_TOWN_PATTERN, town =>
      capitalizeFirstLetter(town.toLowerCase()),
    );
}

/** Belgian feeds give the platform only in the stop name. */
export function extractPlatform(motisName: string): string | null {
  return PLATFORM_SUFFIX_PATTERN.exec(motisName)?.[2] ?? null;
}

/** Splits "Delft, Prinsenhof". A name without that prefix has an empty town. */
export function splitStopName(motisName: string): Pick<Stop, 'name' | 'town'> {
  const fullName = cleanStopName(motisName).replace(
    PLACEHOLDER_NAME_PATTERN,
    `$1${UNNAMED_STOP_NAME}`,
  );
  const separatorIndex = fullName.indexOf(', ');
  return separatorIndex === -1
    ? { name: fullName, town: '' }
    : {
        name: fullName.slice(separatorIndex + 2),
        town: fullName.slice(0, separatorIndex),
      };
}

/** Returns "Dorpsstraat" inside `localTown`, else "Dorpsstraat, Schipluiden". */
export function formatStopName(motisName: string, localTown: string): string {
  const { name, town } = splitStopName(motisName);
  return town === '' || town === localTown
    ? name
    : createLocationLabel(name, town);
}

/** Returns the town that both stops are in, or an empty string. */
export function getSharedTown(firstName: string, secondName: string): string {
  const { town } = splitStopName(firstName);
  return town === splitStopName(secondName).town ? town : '';
}

/** Returns equal keys for "Delft, Station Delft", "DELFT Gare" and "Delft Bf". */
export function getStopNameKey(name: string): string {
  const words = normalizeText(name)
    .replace(/\b(bahnhof|bf|gare)\b/g, 'station')
    .replace(/\bcentral\b/g, 'centraal')
    .replace(/\b(cs|hbf|hauptbahnhof)\b/g, 'centraal station')
    .replace(/str(asse)?\b/g, 'straat')
    .replace(/\bsint\b/g, 'st')
    .split(' ');
  return [...new Set(words)].sort().join(' ');
}
