import ClockAlert from 'lucide-react-native/icons/clock-alert';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import type { LoadState } from '../../data/hooks/useLoadState';
import { useBottomInset } from '../../hooks/useBottomInset';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { useServices } from '../../services';
import {
  createStylesHook,
  MAX_FIXED_FONT_SCALE,
  sizes,
  spacing,
  useTheme,
} from '../../theme';
import { Icon, Text, Touchable, type TextProps } from '../ui';
import { createDataAgeTag } from './createDataAgeTag';
import { ERROR_ICONS } from './LoadErrorMessage';
import { retryLoad } from './retryLoad';

interface DataAgeBannerProps {
  loadState: LoadState;
  /**
   * "bottom" follows a list, and "overlay" covers the bottom of a sheet; neither
   * moves a row. "inline" is for a position away from the screen's bottom edge.
   */
  position?: 'bottom' | 'overlay' | 'inline';
  /** True for a list that stays on screen without data, and so has no error message of its own. */
  showsError?: boolean;
}

/** Gives the time of content that is offline or stale. Otherwise it renders nothing. */
export function DataAgeBanner({
  loadState,
  position = 'bottom',
  showsError = false,
}: DataAgeBannerProps): ReactElement | null {
  const { t } = useTranslation();
  const { clock } = useServices();
  const { colors } = useTheme();
  const styles = useStyles();
  const bottomInset = useBottomInset();
  const hasLargeText = useHasLargeText();
  // An unknown stop concerns only its own row.
  const label =
    showsError &&
    loadState.status === 'error' &&
    loadState.errorKind !== 'notFound'
      ? t(`states.error.${loadState.errorKind}.title`)
      : createDataAgeTag(loadState, clock.getCurrentTime())?.label;
  if (label === undefined) {
    return null;
  }
  const { errorKind } = loadState;
  const isOffline = errorKind !== null;
  const color = isOffline ? 'warning' : 'secondaryText';
  const actionLabel = isOffline ? t('common.retry') : t('states.refresh');

  const textProps: TextProps = {
    variant: 'caption',
    weight: 'semiBold',
    color,
    maxFontSizeMultiplier: MAX_FIXED_FONT_SCALE,
  };

  return (
    <View
      style={[
        styles.banner,
        isOffline && styles.offline,
        position === 'overlay' && styles.overlay,
        position !== 'inline' && { paddingBottom: bottomInset },
      ]}
    >
      {loadState.isRefreshing ? (
        <ActivityIndicator color={colors[color]} />
      ) : (
        <Icon
          icon={isOffline ? ERROR_ICONS[errorKind] : ClockAlert}
          color={color}
        />
      )}
      <Text
        {...textProps}
        accessibilityLiveRegion="polite"
        style={styles.label}
      >
        {label}
      </Text>
      <Touchable
        accessibilityLabel={actionLabel}
        disabled={loadState.isRefreshing}
        onPress={() => retryLoad(loadState)}
        style={styles.retryButton}
      >
        {hasLargeText ? (
          <Icon icon={RefreshCw} size="lg" color={color} />
        ) : (
          <Text {...textProps} style={styles.retryText}>
            {actionLabel}
          </Text>
        )}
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
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.inputBackground,
  },
  offline: { backgroundColor: colors.warningBackground },
  overlay: { position: 'absolute', right: 0, bottom: 0, left: 0 },
  label: { flex: 1, paddingVertical: spacing.xs },
  retryButton: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
  retryText: { textDecorationLine: 'underline' },
}));
