import type { Station } from '../../domain/types';
import { ProviderError } from '../../services/ProviderError';
import type { MotisClient } from './createMotisClient';
import { getMotisModes } from './modes';
import { parseStationsResponse } from './parseStationsResponse';
import { NETHERLANDS_BOUNDS } from './search';

export async function getStations(client: MotisClient): Promise<Station[]> {
  const stations = parseStationsResponse(
    await client.getJson('mapStops', {
      ...NETHERLANDS_BOUNDS,
      grouped: true,
      modes: getMotisModes('train'),
    }),
  );
  // An empty list would replace the cached one for weeks.
  if (stations.length === 0) {
    throw new ProviderError('invalidResponse', 'The station list is empty');
  }
  return stations;
}
