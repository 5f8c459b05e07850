import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { hasPlatformChanged } from '../../domain/places/stop';
import type { PlatformFields } from '../../i18n/formatTransit';
import { createStylesHook, radii, spacing } from '../../theme';
import { Text } from '../ui';

/** The platform column of a station board. A changed platform is red. */
export function PlatformSign({
  mode,
  platform,
  plannedPlatform,
}: PlatformFields): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  if (!platform) {
    return null;
  }
  const hasChanged = hasPlatformChanged(platform, plannedPlatform);
  return (
    <View style={[styles.sign, hasChanged && styles.changed]}>
      <Text
        variant="tabLabel"
        color={hasChanged ? 'cardBackground' : 'captionText'}
      >
        {hasChanged
          ? t('board.row.plannedPlatform', { plannedPlatform })
          : t(mode === 'train' ? 'board.row.track' : 'board.row.platform')}
      </Text>
      <Text
        variant="section"
        color={hasChanged ? 'cardBackground' : 'text'}
        style={styles.platform}
      >
        {platform}
      </Text>
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  sign: {
    minWidth: 46,
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
    paddingVertical: 2,
    borderWidth: 1.5,
    borderColor: colors.secondaryText,
    borderRadius: radii.badge,
  },
  changed: { borderColor: colors.danger, backgroundColor: colors.danger },
  platform: { marginTop: -2 },
}));
