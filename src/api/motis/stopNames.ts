import { createLocationLabel } from '../../domain/places/stop';
import { normalizeText } from '../../domain/search/text';
import type { Stop } from '../../domain/types';

/** Splits "Delft, Prinsenhof". A name without that prefix has an empty town. */
export function splitStopName(motisName: string): Pick<Stop, 'name' | 'town'> {
  // Foreign feeds append the country to Dutch stations.
  const fullName = motisName.replace(' (NL)', '').trim();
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

/** Returns equal keys for "Station Delft" and "Delft Station". */
export function getStopNameKey(name: string): string {
  return normalizeText(name).split(' ').sort().join(' ');
}
