import { useTranslation } from 'react-i18next';
import { showToast } from '../../../components/ui';
import { useAlightingAlerts } from '../../../data/hooks/useAlightingAlerts';
import { useServices } from '../../../services';

/** Vibrates before each stop to get off at, with a message that says why. Mount it once. */
export function useAlightingVibration(): void {
  const { t } = useTranslation();
  const { vibrationService } = useServices();
  useAlightingAlerts(({ toName }) => {
    vibrationService.vibrateDevice();
    showToast({
      message: t('guidance.alightingAlert', { name: toName }),
      severity: 'warning',
    });
  });
}
