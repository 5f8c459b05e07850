import { SECOND_MS } from '../../domain/time/time';

export const REQUEST_TIMEOUT_MS = 10 * SECOND_MS;
export const MAX_RESPONSE_BYTES = 8_000_000;
