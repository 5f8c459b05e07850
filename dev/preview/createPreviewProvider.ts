import { createHttpTravelProvider } from '../../src/api/createHttpTravelProvider';
import type { TravelProvider } from '../../src/services/TravelProvider';
import {
  parseProviderConfig,
  type ProviderVariables,
} from '../../src/platform/parseProviderConfig';
import type { FakeServices } from '../fakes/createFakeServices';
import { startScenarios } from '../scenarios/start';
import type { PreviewParameters } from './parsePreviewParameters';

/** Selects the addresses of the query, else those of .env, else the fake provider. */
export function createPreviewProvider(
  {
    scenario,
    motisUrl,
    vehiclePositionsUrl,
    disruptionsUrl,
  }: PreviewParameters,
  { clock, travelProvider }: FakeServices,
): TravelProvider {
  function createProvider(variables: ProviderVariables): TravelProvider {
    return createHttpTravelProvider(
      parseProviderConfig(variables, null),
      clock,
    );
  }

  if (motisUrl) {
    // The API key of .env is never sent to an address from the query.
    return createProvider({
      MOTIS_URL: motisUrl,
      VEHICLE_POSITIONS_URL: vehiclePositionsUrl,
      DISRUPTIONS_URL: disruptionsUrl,
    });
  }
  if (vehiclePositionsUrl || disruptionsUrl) {
    throw new Error(
      'The query parameters vehiclePositionsUrl and disruptionsUrl require motisUrl.',
    );
  }
  const variables = import.meta.env as ProviderVariables;
  return variables.MOTIS_URL && startScenarios.includes(scenario)
    ? createProvider(variables)
    : travelProvider;
}
