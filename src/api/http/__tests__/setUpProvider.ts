import { parseTestTime } from '../../../../dev/testing/factories';
import {
  createBodyHandler,
  PROVIDER_PATHS,
  startLoopbackServer,
  type LoopbackServer,
} from '../../../../dev/testing/loopbackServer';
import type { TravelProvider } from '../../../services/TravelProvider';

type Endpoint = keyof typeof PROVIDER_PATHS;

export const START_TIME = parseTestTime('09:58');

/** Gives each test of a file a new loopback server, provider and clock. */
export function setUpProvider() {
  const context = {
    now: START_TIME,
    clock: { getCurrentTime: (): number => context.now },
    server: {} as LoopbackServer,
    provider: {} as TravelProvider,

    serveBody(
      endpoint: Endpoint,
      ...response: Parameters<typeof createBodyHandler>
    ) {
      context.serveSequence(endpoint, [response]);
    },
    /** Serves the [body, status, headers] tuples in order and repeats the last one. */
    serveSequence(
      endpoint: Endpoint,
      responses: Parameters<typeof createBodyHandler>[],
    ) {
      let requestCount = 0;
      context.server.setHandler(
        PROVIDER_PATHS[endpoint],
        (request, response) => {
          const index = Math.min(requestCount++, responses.length - 1);
          createBodyHandler(...responses[index])(request, response);
        },
      );
    },
    getQueries(endpoint: Endpoint) {
      return context.server.requests
        .filter(request => request.path === PROVIDER_PATHS[endpoint])
        .map(request => request.query);
    },
  };

  beforeEach(async () => {
    context.now = START_TIME;
    context.server = await startLoopbackServer();
    context.provider = context.server.createProvider(context.clock);
  });
  afterEach(() => context.server.close());
  return context;
}
