import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { LocationMessage } from '../../../components/states';
import { DialogSheet } from '../../../components/ui';
import type { DeviceLocator } from '../../../hooks/useDeviceLocator';
import { useTheme } from '../../../theme';

/** Explains why `locator` has no position. Renders nothing without an error. */
export function LocationErrorSheet({
  locator,
}: {
  locator: DeviceLocator;
}): ReactElement | null {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { errorKind, isLocating, locateDevice, dismissError } = locator;
  if (errorKind === null) {
    return null;
  }

  return (
    <DialogSheet title={t('common.currentLocation')} onClose={dismissError}>
      <View>
        <LocationMessage
          isInline
          errorKind={errorKind}
          onRetry={locateDevice}
        />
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
