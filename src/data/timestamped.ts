import type { Clock } from '../services/device';
import type { Services } from '../services/Services';

/** The services that query options need. */
export type QueryServices = Pick<Services, 'travelProvider' | 'clock'>;

/** A response with its time on the injected clock, which `dataUpdatedAt` ignores. */
export interface Timestamped<Value> {
  value: Value;
  receivedAt: number;
}

export async function addTimestamp<Value>(
  response: Promise<Value>,
  clock: Clock,
): Promise<Timestamped<Value>> {
  const value = await response;
  return { value, receivedAt: clock.getCurrentTime() };
}
