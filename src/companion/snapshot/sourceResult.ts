import { ProviderError } from '../../services/ProviderError';
import { i18n } from '../../i18n/i18n';
import type { WatchErrorCode } from '../types';

/** The outcome of one provider request; undefined when none was sent. */
export type SourceResult<Value> = PromiseSettledResult<Value> | undefined;

export function getErrorCode(error: unknown): WatchErrorCode {
  const kind = error instanceof ProviderError ? error.kind : null;
  if (kind === 'network') {
    return 'offline';
  }
  return kind === 'notFound' || kind === 'notConfigured' ? kind : 'unavailable';
}

/** Explains why a source has no data. */
export function formatMissingData(
  result: PromiseRejectedResult | undefined,
): string {
  if (result === undefined) {
    return i18n.t('companion.notLoaded');
  }
  // The cause of a failure, such as being offline, can end before the text is drawn.
  return getErrorCode(result.reason) === 'notConfigured'
    ? i18n.t('companion.errors.notConfigured')
    : i18n.t('companion.errors.unavailable');
}
