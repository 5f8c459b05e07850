import MapIcon from 'lucide-react-native/icons/map';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, Text } from '../../components/ui';
import type { MapViewProps } from '../../services';
import { createStylesHook, spacing } from '../../theme';

export function UnavailableMapView({ padding }: MapViewProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View
      style={[
        StyleSheet.absoluteFill,
        styles.surface,
        { paddingTop: padding.top, paddingBottom: padding.bottom },
      ]}
    >
      <Icon icon={MapIcon} size="xl" color="captionText" />
      <Text variant="label" color="secondaryText">
        {t('device.mapUnavailable')}
      </Text>
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  surface: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    backgroundColor: colors.screenBackground,
  },
}));
