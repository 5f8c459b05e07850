import type { Location } from '../../../src/domain/types';
import { SEARCH_RESULTS } from './searchIndex';

export { getStop as getSampleStop, STOPS as SAMPLE_STOPS } from './network';

/** `label` may omit the town: "Domplein 9, Utrecht" or "Domplein 9". */
export function getSampleLocation(label: string): Location {
  const result = SEARCH_RESULTS.find(
    ({ name, location }) => location.label === label || name === label,
  );
  if (!result) {
    throw new Error(`No sample location has label "${label}"`);
  }
  return result.location;
}
