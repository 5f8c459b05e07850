import axios, { type AxiosResponse } from 'axios';
import { SECOND_MS } from '../../domain/time/time';
import { ProviderError } from '../../services/ProviderError';
import { MAX_RESPONSE_BYTES, REQUEST_TIMEOUT_MS } from './limits';

const DEFAULT_RETRY_DELAYS_MS = [300, SECOND_MS];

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

function waitForDelay(delayMs: number, signal: AbortSignal): Promise<void> {
  return new Promise(resolve => {
    const timerId = setTimeout(resolve, delayMs);
    signal.addEventListener('abort', () => {
      clearTimeout(timerId);
      resolve();
    });
  });
}

/**
 * Sends a GET request and resolves with a response of any status. A reset or a
 * 5xx status is retried after each of `retryDelaysMs`, within REQUEST_TIMEOUT_MS.
 *
 * Both limits use an AbortController, because axios's XHR adapter ignores
 * `maxContentLength`, and on iOS its `timeout` restarts with each received chunk.
 */
export async function sendRequest<Type extends keyof ResponseBodies>(
  { endpointName, url, headers, signal }: HttpRequest,
  responseType: Type,
  retryDelaysMs: number[] = DEFAULT_RETRY_DELAYS_MS,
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

  function sendAttempt(): Promise<AxiosResponse<ResponseBodies[Type]> | null> {
    return (
      axios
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
        // The axios error is discarded, because it holds the request's headers.
        .catch(() => null)
    );
  }

  let response = await sendAttempt();
  for (const delayMs of retryDelaysMs) {
    if (controller.signal.aborted || (response && response.status < 500)) {
      break;
    }
    await waitForDelay(delayMs, controller.signal);
    response = await sendAttempt();
  }
  clearTimeout(timeoutId);
  signal?.removeEventListener('abort', abortRequest);

  if (response === null) {
    throw signal?.aborted ? new axios.CanceledError() : error;
  }
  // Progress events are throttled, and on Android they count no bytes of text.
  if (getBodySize(response.data) > MAX_RESPONSE_BYTES) {
    throw createSizeError(endpointName);
  }
  return response;
}
