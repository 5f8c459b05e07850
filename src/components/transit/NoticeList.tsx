import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Info from 'lucide-react-native/icons/info';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import type { Notice } from '../../domain/types';
import { joinSpokenParts } from '../../i18n/formatText';
import { createStylesHook, radii, sizes, spacing } from '../../theme';
import { Icon, Text, Touchable } from '../ui';

interface NoticeListProps {
  notices: Notice[];
  style?: StyleProp<ViewStyle>;
}

/** Shows the first notice's title; a tap shows all notices in full. */
export function NoticeList({
  notices,
  style,
}: NoticeListProps): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isExpanded, setIsExpanded] = useState(false);
  if (notices.length === 0) {
    return null;
  }

  const visibleNotices = isExpanded
    ? notices
    : [{ title: notices[0].title, text: '' }];
  const hiddenCount = notices.length - visibleNotices.length;
  const hiddenCountText =
    hiddenCount > 0 && t('common.moreNotices', { count: hiddenCount });

  return (
    <Touchable
      accessibilityLabel={joinSpokenParts([
        ...visibleNotices.flatMap(({ title, text }) => [title, text]),
        hiddenCountText,
      ])}
      aria-expanded={isExpanded}
      onPress={() => setIsExpanded(!isExpanded)}
      style={[styles.container, style]}
    >
      <Icon icon={Info} color="warning" />
      <View style={styles.notices}>
        {visibleNotices.map(({ title, text }, index) => (
          <View key={index}>
            <Text
              variant="caption"
              weight="semiBold"
              color="warning"
              numberOfLines={isExpanded ? undefined : 2}
            >
              {title}
            </Text>
            {text ? (
              <Text variant="caption" color="secondaryText">
                {text}
              </Text>
            ) : null}
          </View>
        ))}
        {hiddenCountText && (
          <Text variant="caption" color="secondaryText">
            {hiddenCountText}
          </Text>
        )}
      </View>
      <Icon icon={isExpanded ? ChevronUp : ChevronDown} color="warning" />
    </Touchable>
  );
}

const useStyles = createStylesHook(colors => ({
  container: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.lg - 1,
    borderRadius: radii.input,
    backgroundColor: colors.warningBackground,
  },
  notices: { flex: 1, gap: spacing.xs },
}));
