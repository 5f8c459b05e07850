import type { ProviderVariables } from '../../src/platform/parseProviderConfig';
import { startScenarios } from '../scenarios/start';
import type { PreviewParameters } from './parsePreviewParameters';

/** Returns the addresses of the query, else those of .env. Null selects the fake provider. */
export function getProviderVariables({
  scenario,
  motisUrl,
  vehiclePositionsUrl,
  disruptionsUrl,
}: PreviewParameters): ProviderVariables | null {
  if (motisUrl) {
    // The API key of .env is never sent to an address from the query.
    return {
      MOTIS_URL: motisUrl,
      VEHICLE_POSITIONS_URL: vehiclePositionsUrl,
      DISRUPTIONS_URL: disruptionsUrl,
    };
  }
  if (vehiclePositionsUrl || disruptionsUrl) {
    throw new Error(
      'The query parameters vehiclePositionsUrl and disruptionsUrl require motisUrl.',
    );
  }
  const variables = import.meta.env as ProviderVariables;
  return variables.MOTIS_URL && startScenarios.includes(scenario)
    ? variables
    : null;
}
