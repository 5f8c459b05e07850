import type { DirectionsRequest, DirectionsService } from '../../src/services';

export interface FakeDirectionsService extends DirectionsService {
  getRequests(): DirectionsRequest[];
}

export function createFakeDirectionsService(): FakeDirectionsService {
  const requests: DirectionsRequest[] = [];
  return {
    async openDirections(request) {
      requests.push(request);
    },
    getRequests: () => [...requests],
  };
}
