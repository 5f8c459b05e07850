import axios, { type AxiosResponse } from 'axios';
import { SECOND_MS } from '../../domain/time/time';
import { ProviderError } from '../../services/ProviderError';

export const REQUEST_TIMEOUT_MS = 10 * SECOND_MS;
export const MAX_RESPONSE_BYTES = 8_000_000;

export interface HttpRequest {
  /** Identifies the endpoint in error messages, since `url` can hold a secret. */
  endpointName: string;
  url: string;
  headers?: Record<string, string>;
  signal?: AbortSignal;
}

export interface ResponseBodies {
  text: string;
  arraybuffer: ArrayBuffer;
}

function getBodySize(body: string | ArrayBuffer | null): number {
  return typeof body === 'string' ? body.length : (body?.byteLength ?? 0);
}

function createSizeError(endpointName: string): ProviderError {
  return new ProviderError(
    'invalidResponse',
    `GET ${endpointName} returned more than ${MAX_RESPONSE_BYTES} bytes`,
  );
}

/**
 * Sends a GET request and resolves with a response of any status.
 *
 * Both limits use an AbortController, because axios's XHR adapter ignores
 * `maxContentLength`, and on iOS its `timeout` restarts with each received chunk.
 */
export async function sendRequest<Type extends keyof ResponseBodies>(
  { endpointName, url, headers, signal }: HttpRequest,
  responseType: Type,
): Promise<AxiosResponse<ResponseBodies[Type]>> {
  if (signal?.aborted) {
    throw new axios.CanceledError();
  }
  const controller = new AbortController();
  const abortRequest = (): void => controller.abort();
  let error = new ProviderError(
    'network',
    `GET ${endpointName} received no complete response`,
  );
  const timeoutId = setTimeout(() => {
    error = new ProviderError(
      'timeout',
      `GET ${endpointName} did not complete within ${REQUEST_TIMEOUT_MS} ms`,
    );
    abortRequest();
  }, REQUEST_TIMEOUT_MS);
  signal?.addEventListener('abort', abortRequest);

  const response = await axios
    .get<ResponseBodies[Type]>(url, {
      headers,
      responseType,
      signal: controller.signal,
      validateStatus: () => true,
      onDownloadProgress: ({ loaded, total = 0 }) => {
        if (Math.max(loaded, total) > MAX_RESPONSE_BYTES) {
          error = createSizeError(endpointName);
          abortRequest();
        }
      },
    })
    .catch(() => {
      // The axios error is discarded, because it holds the request's headers.
      throw signal?.aborted ? new axios.CanceledError() : error;
    })
    .finally(() => {
      clearTimeout(timeoutId);
      signal?.removeEventListener('abort', abortRequest);
    });

  // Progress events are throttled, and on Android they count no bytes of text.
  if (getBodySize(response.data) > MAX_RESPONSE_BYTES) {
    throw createSizeError(endpointName);
  }
  return response;
}
