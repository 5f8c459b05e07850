import { once } from 'node:events';
import {
  createServer,
  type IncomingHttpHeaders,
  type ServerResponse,
} from 'node:http';
import type { AddressInfo } from 'node:net';
import {
  createHttpTravelProvider,
  type HttpProviderConfig,
} from '../../src/api/createHttpTravelProvider';
import { MOTIS_PATHS } from '../../src/api/motis/createMotisClient';
import type { TravelProvider } from '../../src/services/TravelProvider';
import type { Clock } from '../../src/services/device';

/** The paths that a provider from `LoopbackServer.createProvider` requests. */
export const PROVIDER_PATHS = {
  ...MOTIS_PATHS,
  vehiclePositions: '/vehicle-positions.pb',
  disruptions: '/disruptions',
};

export interface ReceivedRequest {
  path: string;
  query: Record<string, string>;
  headers: IncomingHttpHeaders;
}

export type RequestHandler = (
  request: ReceivedRequest,
  response: ServerResponse,
) => void;

export interface LoopbackServer {
  url: string;
  /** Every request since the start, in order of arrival. */
  requests: ReceivedRequest[];
  /** Replaces the handler of `path`. A path without a handler returns status 501. */
  setHandler(path: string, handler: RequestHandler): void;
  /** Creates the real HTTP provider with all three sources on this server. */
  createProvider(
    clock: Clock,
    config?: Partial<HttpProviderConfig>,
  ): TravelProvider;
  close(): Promise<void>;
}

/** Sends a string or bytes unchanged, and any other `body` as JSON. */
export function createBodyHandler(
  body: unknown,
  status = 200,
  headers: Record<string, string> = {},
): RequestHandler {
  const isEncoded = typeof body === 'string' || ArrayBuffer.isView(body);
  return (_request, response) => {
    response.writeHead(status, headers);
    response.end(isEncoded ? body : JSON.stringify(body));
  };
}

/** Starts an HTTP server on a free port of 127.0.0.1. */
export async function startLoopbackServer(): Promise<LoopbackServer> {
  const requests: ReceivedRequest[] = [];
  const handlersByPath = new Map<string, RequestHandler>();
  const server = createServer((message, response) => {
    const { pathname, searchParams } = new URL(url + message.url);
    const request = {
      path: pathname,
      query: Object.fromEntries(searchParams),
      headers: message.headers,
    };
    requests.push(request);
    const handleRequest =
      handlersByPath.get(pathname) ?? createBodyHandler('', 501);
    handleRequest(request, response);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const url: string = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;

  return {
    url,
    requests,
    setHandler(path, handler) {
      handlersByPath.set(path, handler);
    },
    createProvider: (clock, config) =>
      createHttpTravelProvider(
        {
          motisUrl: url,
          vehiclePositionsUrl: url + PROVIDER_PATHS.vehiclePositions,
          disruptionsUrl: url + PROVIDER_PATHS.disruptions,
          disruptionsApiKey: null,
          userAgent: null,
          retryDelaysMs: [0, 0],
          ...config,
        },
        clock,
      ),
    async close() {
      server.close();
      server.closeAllConnections();
      await once(server, 'close');
    },
  };
}
