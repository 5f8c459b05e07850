import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { LocationMessage } from '../../../components/states';
import { DialogSheet } from '../../../components/ui';
import { useTheme } from '../../../theme';
import type { DeviceLocator } from '../hooks/useDeviceLocator';

/** Explains why `locator` has no position. Renders nothing without a problem. */
export function LocationProblemSheet({
  locator,
}: {
  locator: DeviceLocator;
}): ReactElement | null {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { problem, isLocating, locateDevice, dismissProblem } = locator;
  if (problem === null) {
    return null;
  }

  return (
    <DialogSheet title={t('common.currentLocation')} onClose={dismissProblem}>
      <View>
        <LocationMessage isInline problem={problem} onRetry={locateDevice} />
        {/* An overlay keeps the sheet's height during a retry. */}
        {isLocating && (
          <ActivityIndicator
            size="large"
            color={colors.primaryText}
            accessibilityLabel={t('states.loading')}
            style={[
              StyleSheet.absoluteFill,
              { backgroundColor: colors.cardBackground },
            ]}
          />
        )}
      </View>
    </DialogSheet>
  );
}
