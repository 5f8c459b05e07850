import type { LoadState } from '../../data/hooks/useLoadState';
import { i18n } from '../../i18n/i18n';
import { showToast } from '../ui';

/** Offline or during a backoff no request is sent, so a toast answers the tap. */
export async function retryLoad({
  refreshData,
}: Pick<LoadState, 'refreshData'>): Promise<void> {
  const errorKind = await refreshData();
  if (errorKind === 'offline') {
    showToast({ message: i18n.t('states.stillOffline'), severity: 'warning' });
  } else if (errorKind === 'rateLimited') {
    showToast({
      message: i18n.t('states.stillRateLimited'),
      severity: 'warning',
    });
  }
}
