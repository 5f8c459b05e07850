import { isRecent, MINUTE_MS, SECOND_MS } from '../../domain/time/time';
import type { Clock } from '../../services/device';
import {
  ProviderError,
  type ProviderErrorKind,
} from '../../services/ProviderError';
import {
  sendRequest,
  type HttpRequest,
  type ResponseBodies,
} from './sendRequest';

const INITIAL_BACKOFF_MS = 2 * SECOND_MS;
const MAX_BACKOFF_MS = 5 * MINUTE_MS;

interface ClientRequest extends HttpRequest {
  /** Classifies a 4xx status other than 429, which is otherwise "rejected". */
  classifyClientError?: (status: number, body: string) => ProviderErrorKind;
}

export interface HttpClient {
  /** The headers that every request carries. */
  commonHeaders: Record<string, string>;
  getJson(request: ClientRequest): Promise<unknown>;
  getBytes(request: ClientRequest): Promise<Uint8Array>;
}

interface Backoff {
  startTime: number;
  durationMs: number;
  /** The number of consecutive responses with status 429. */
  responseCount: number;
}

function classifyError(
  { classifyClientError }: ClientRequest,
  status: number,
  body: string,
): ProviderErrorKind {
  if (status === 429) {
    return 'rateLimited';
  }
  return status >= 500
    ? 'server'
    : (classifyClientError?.(status, body) ?? 'rejected');
}

/** `retryAfter` holds seconds or an HTTP date. Without it, the delay doubles. */
function calculateBackoff(
  retryAfter: string,
  responseCount: number,
  now: number,
): Backoff {
  const requestedDelayMs = /^\d+$/.test(retryAfter)
    ? Number(retryAfter) * SECOND_MS
    : Date.parse(retryAfter) - now;
  const delayMs =
    requestedDelayMs >= 0
      ? requestedDelayMs
      : INITIAL_BACKOFF_MS * 2 ** (responseCount - 1);
  return {
    startTime: now,
    durationMs: Math.min(delayMs, MAX_BACKOFF_MS),
    responseCount,
  };
}

export function createHttpClient(
  userAgent: string | null,
  clock: Clock,
  retryDelaysMs: number[] | undefined,
): HttpClient {
  const commonHeaders: Record<string, string> = userAgent
    ? { 'User-Agent': userAgent }
    : {};
  // Servers limit each endpoint separately: a rate-limited plan must not block boards.
  const backoffsByEndpoint = new Map<string, Backoff>();

  async function getBody<Type extends keyof ResponseBodies>(
    request: ClientRequest,
    responseType: Type,
  ): Promise<ResponseBodies[Type]> {
    const { endpointName } = request;
    const backoff = backoffsByEndpoint.get(endpointName);
    if (
      backoff &&
      isRecent(backoff.startTime, backoff.durationMs, clock.getCurrentTime())
    ) {
      throw new ProviderError(
        'rateLimited',
        `GET ${endpointName} was not sent during the backoff after status 429`,
      );
    }

    const { status, headers, data } = await sendRequest(
      { ...request, headers: { ...commonHeaders, ...request.headers } },
      responseType,
      retryDelaysMs,
    );
    if (status >= 200 && status < 300) {
      backoffsByEndpoint.delete(endpointName);
      return data;
    }
    if (status === 429) {
      backoffsByEndpoint.set(
        endpointName,
        calculateBackoff(
          String(headers['retry-after'] ?? ''),
          (backoff?.responseCount ?? 0) + 1,
          clock.getCurrentTime(),
        ),
      );
    }
    throw new ProviderError(
      classifyError(request, status, String(data)),
      `GET ${endpointName} returned status ${status}`,
    );
  }

  return {
    commonHeaders,
    async getJson(request) {
      const body = await getBody(request, 'text');
      try {
        return JSON.parse(body);
      } catch {
        throw new ProviderError(
          'invalidResponse',
          `GET ${request.endpointName} returned a body that is not JSON`,
        );
      }
    },
    async getBytes(request) {
      return new Uint8Array(await getBody(request, 'arraybuffer'));
    },
  };
}
