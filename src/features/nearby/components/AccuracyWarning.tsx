import LocateOff from 'lucide-react-native/icons/locate-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, Callout } from '../../../components/ui';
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
    <View style={styles.warning}>
      <Callout
        icon={LocateOff}
        severity="warning"
        text={t('nearby.approximatePosition')}
      />
      {isPermissionLimited && (
        <Button
          variant="text"
          label={t('nearby.enablePrecisePosition')}
          onPress={() => permissionService.openSettings()}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  warning: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
});
