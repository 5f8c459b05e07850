export type ProviderErrorKind =
  /** No response: no connection, an unknown host or a reset. */
  | 'network'
  | 'timeout'
  /** The stop, trip or journey is unknown to the provider. */
  | 'notFound'
  /** The requested date is not in the provider's timetable. */
  | 'outsideTimetable'
  /** Status 429. */
  | 'rateLimited'
  /** Any other 4xx status. */
  | 'rejected'
  /** A 5xx status. */
  | 'server'
  /** A body that is oversized, malformed or without any valid row. */
  | 'invalidResponse'
  /** The optional source has no address in `.env`. */
  | 'notConfigured';

export class ProviderError extends Error {
  readonly kind: ProviderErrorKind;

  constructor(kind: ProviderErrorKind, message: string) {
    super(message);
    this.name = 'ProviderError';
    this.kind = kind;
  }
}
