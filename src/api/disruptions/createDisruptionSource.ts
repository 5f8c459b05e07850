import type { Clock } from '../../services/device';
import { ProviderError } from '../../services/ProviderError';
import type {
  DisruptionScope,
  PreparedRequest,
  TravelProvider,
} from '../../services/TravelProvider';
import { buildUrl, type QueryParameters } from '../http/buildUrl';
import type { HttpClient } from '../http/createHttpClient';
import { parseDisruptionsResponse } from './parseDisruptionsResponse';

// An undefined value removes that filter from the configured URL.
const PARAMETERS_BY_SCOPE: Record<DisruptionScope, QueryParameters> = {
  active: { isActive: true, type: undefined },
  planned: { isActive: undefined, type: 'maintenance' },
};

export function createDisruptionSource(
  httpClient: HttpClient,
  clock: Clock,
  { url, apiKey }: { url: string | null; apiKey: string | null },
): Pick<TravelProvider, 'getDisruptions' | 'prepareDisruptionsRequest'> {
  function prepareRequest(scope: DisruptionScope): PreparedRequest | null {
    if (!url) {
      return null;
    }
    return {
      url: buildUrl(url, '', PARAMETERS_BY_SCOPE[scope]),
      headers: {
        ...httpClient.commonHeaders,
        'Accept-Language': 'nl',
        ...(apiKey ? { 'Ocp-Apim-Subscription-Key': apiKey } : {}),
      },
    };
  }

  return {
    prepareDisruptionsRequest: () => prepareRequest('active'),
    async getDisruptions(scope, signal) {
      const request = prepareRequest(scope);
      if (request === null) {
        throw new ProviderError('notConfigured', 'DISRUPTIONS_URL is not set');
      }
      const body = await httpClient.getJson({
        ...request,
        endpointName: 'DISRUPTIONS_URL',
        signal,
      });
      return parseDisruptionsResponse(body, clock.getCurrentTime(), scope);
    },
  };
}
