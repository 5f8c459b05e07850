import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import type { LoadState } from '../../hooks/useLoadState';
import { formatDayAndTime } from '../../i18n/formatTime';
import { useServices } from '../../services';
import { createStylesHook, sizes, spacing, useTheme } from '../../theme';
import { Icon, Text, Touchable } from '../ui';
import { retryLoad } from './retryLoad';

/** Marks cached content whose refresh failed. Renders nothing without a failure. */
export function OfflineBanner({
  loadState,
}: {
  loadState: LoadState;
}): ReactElement | null {
  const { t } = useTranslation();
  const { clock } = useServices();
  const { colors } = useTheme();
  const styles = useStyles();
  const { errorKind, updatedAt, isRefreshing } = loadState;
  if (errorKind === null) {
    return null;
  }

  return (
    <View style={styles.banner}>
      <View style={styles.status}>
        {isRefreshing ? (
          <ActivityIndicator color={colors.warning} />
        ) : (
          <Icon icon={WifiOff} color="warning" />
        )}
        <Text
          variant="caption"
          weight="semiBold"
          color="warning"
          aria-live="polite"
          style={styles.statusText}
        >
          {updatedAt === null
            ? t('states.offline')
            : t('states.offlineSince', {
                time: formatDayAndTime(updatedAt, clock.getCurrentTime()),
              })}
        </Text>
      </View>
      <Touchable
        accessibilityLabel={t('common.retry')}
        disabled={isRefreshing}
        onPress={() => retryLoad(loadState)}
        style={styles.retryButton}
      >
        <Text
          variant="caption"
          weight="semiBold"
          color="warning"
          style={styles.retryText}
        >
          {t('common.retry')}
        </Text>
      </Touchable>
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    backgroundColor: colors.warningBackground,
  },
  status: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.xs,
  },
  statusText: { flex: 1 },
  retryButton: {
    maxWidth: '45%',
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
  },
  retryText: { textAlign: 'right', textDecorationLine: 'underline' },
}));
