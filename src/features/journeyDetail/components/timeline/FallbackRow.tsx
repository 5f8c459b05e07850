import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CornerDownRight from 'lucide-react-native/icons/corner-down-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, TagList, Text, Touchable } from '../../../../components/ui';
import type { Fallback, TransitLeg } from '../../../../domain/types';
import { describeFallbackConnection } from '../../../../i18n/describeFallback';
import {
  joinSpokenParts,
  preventLineBreaks,
} from '../../../../i18n/formatText';
import { createStylesHook, radii, sizes, spacing } from '../../../../theme';

interface FallbackRowProps {
  leg: TransitLeg;
  fallback: Fallback;
  onPress: () => void;
}

/** The next connection for a traveller who misses `leg`. */
export function FallbackRow({
  leg,
  fallback,
  onPress,
}: FallbackRowProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  if (fallback.isLastConnection) {
    return (
      <TagList
        tags={[
          { label: t('guidance.fallback.lastConnection'), severity: 'warning' },
        ]}
        style={styles.tag}
      />
    );
  }
  const { question, departure, difference, arrival } =
    describeFallbackConnection(fallback, leg);
  return (
    <Touchable
      accessibilityLabel={joinSpokenParts([
        `${question} ${departure}`,
        difference,
        arrival,
      ])}
      accessibilityHint={t('journeyDetail.timeline.fallbackHint')}
      onPress={onPress}
      style={styles.touchTarget}
    >
      <View style={styles.surface}>
        <Icon icon={CornerDownRight} size="sm" color="captionText" />
        <Text variant="caption" color="secondaryText" style={styles.text}>
          {`${question} `}
          <Text variant="caption" weight="bold" color="secondaryText">
            {departure}
          </Text>
          {` · ${preventLineBreaks(arrival)}`}
          {difference !== '' && `\n${difference}`}
        </Text>
        <Icon icon={ChevronRight} size="sm" color="captionText" />
      </View>
    </Touchable>
  );
}

/** Reserves the height of a FallbackRow, so that no row moves when it arrives. */
export function PendingFallbackRow(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.touchTarget}>
      <View style={styles.surface}>
        <Icon icon={CornerDownRight} size="sm" color="captionText" />
        <Text variant="caption" color="captionText" style={styles.text}>
          {t('journeyDetail.timeline.pendingFallback')}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  touchTarget: {
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingVertical: spacing.xs,
  },
  surface: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs + 2,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.sm - 1,
    borderRadius: radii.badge,
    backgroundColor: colors.inputBackground,
  },
  text: { flex: 1 },
  tag: { paddingVertical: spacing.sm },
}));
