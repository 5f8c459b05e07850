import type { Timestamped } from '../../data/responseCache';
import { i18n } from '../../i18n/i18n';
import { ProviderError } from '../../services/ProviderError';
import type { UpdateTime, WatchErrorCode } from '../types';

/** The outcome of one provider request; undefined when none was sent. */
export type SourceResult<Value> =
  PromiseSettledResult<Timestamped<Value>> | undefined;

interface SourceSnapshot {
  updatedAt: UpdateTime | null;
  refreshErrorText: string | null;
}

export function getErrorCode(error: unknown): WatchErrorCode {
  const kind = error instanceof ProviderError ? error.kind : null;
  if (kind === 'network') {
    return 'offline';
  }
  return kind === 'notFound' || kind === 'notConfigured' ? kind : 'unavailable';
}

/** Keeps the previous data of a source without a new response, unless the source is gone. */
export function buildSnapshotWithoutResponse<Snapshot extends SourceSnapshot>(
  result: PromiseRejectedResult | undefined,
  previousSnapshot: Snapshot | undefined,
  buildWithoutData: (explanation: string) => Snapshot,
): Snapshot {
  if (result === undefined) {
    return previousSnapshot ?? buildWithoutData(i18n.t('companion.notLoaded'));
  }
  const errorCode = getErrorCode(result.reason);
  if (errorCode === 'notFound' || errorCode === 'notConfigured') {
    return buildWithoutData(i18n.t(`companion.errors.${errorCode}`));
  }
  // The text omits the cause, such as being offline, which can end before it is drawn.
  return previousSnapshot?.updatedAt
    ? {
        ...previousSnapshot,
        refreshErrorText: i18n.t('companion.refreshError'),
      }
    : buildWithoutData(i18n.t('companion.errors.unavailable'));
}
