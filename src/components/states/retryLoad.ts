import type { LoadState } from '../../hooks/useLoadState';
import { i18n } from '../../i18n/i18n';
import { showToast } from '../ui';

/** Offline, no request is sent, so a toast acknowledges the tap. */
export function retryLoad({ errorKind, refreshData }: LoadState): void {
  if (errorKind === 'offline') {
    showToast({ message: i18n.t('states.stillOffline'), severity: 'warning' });
  } else {
    refreshData();
  }
}
