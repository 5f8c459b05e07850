import MapIcon from 'lucide-react-native/icons/map';
import type { PropsWithChildren, ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useServices, type MapViewProps } from '../../services';
import { createStylesHook, spacing } from '../../theme';
import { Icon, Text } from '../ui';

export function useIsMapAvailable(): boolean {
  return useServices().MapView !== null;
}

/**
 * The injected map, with its controls as `children`. Without a map, or when it
 * fails, a notice replaces both and the rest of the screen keeps working.
 */
export function TransitMap({
  children,
  ...mapProps
}: PropsWithChildren<MapViewProps>): ReactElement {
  const { t } = useTranslation();
  const { MapView } = useServices();
  const styles = useStyles();
  const { top, bottom } = mapProps.padding;
  const notice = (
    <View
      style={[
        StyleSheet.absoluteFill,
        styles.notice,
        { paddingTop: top, paddingBottom: bottom },
      ]}
    >
      <Icon icon={MapIcon} size="xl" color="captionText" />
      <Text variant="label" color="secondaryText">
        {t('device.mapUnavailable')}
      </Text>
    </View>
  );

  if (MapView === null) {
    return notice;
  }
  return (
    <ErrorBoundary fallback={notice}>
      <MapView {...mapProps} />
      {children}
    </ErrorBoundary>
  );
}

const useStyles = createStylesHook(colors => ({
  notice: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    backgroundColor: colors.screenBackground,
  },
}));
