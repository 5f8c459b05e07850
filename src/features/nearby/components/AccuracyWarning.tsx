import ChevronRight from 'lucide-react-native/icons/chevron-right';
import LocateOff from 'lucide-react-native/icons/locate-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Callout } from '../../../components/ui';
import { useServices } from '../../../services';
import { spacing } from '../../../theme';

const MAX_PRECISE_ACCURACY_METERS = 250;

interface AccuracyWarningProps {
  accuracyMeters: number;
  isPermissionLimited: boolean;
}

/** Renders nothing while the position is precise. */
export function AccuracyWarning({
  accuracyMeters,
  isPermissionLimited,
}: AccuracyWarningProps): ReactElement | null {
  const { t } = useTranslation();
  const { permissionService } = useServices();
  if (!isPermissionLimited && accuracyMeters <= MAX_PRECISE_ACCURACY_METERS) {
    return null;
  }

  return (
    <Callout
      icon={LocateOff}
      severity="warning"
      text={t('nearby.approximatePosition')}
      {...(isPermissionLimited && {
        detail: t('nearby.enablePrecisePosition'),
        trailingIcon: ChevronRight,
        onPress: () => permissionService.openSettings(),
      })}
      style={styles.warning}
    />
  );
}

const styles = StyleSheet.create({
  warning: { marginHorizontal: spacing.lg, marginTop: spacing.xs },
});
