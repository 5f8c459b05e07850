import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Info from 'lucide-react-native/icons/info';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import type { Notice } from '../../domain/types';
import { joinSpokenParts } from '../../i18n/formatText';
import { spacing } from '../../theme';
import { Callout, Text } from '../ui';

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
  const [isExpanded, setIsExpanded] = useState(false);
  if (notices.length === 0) {
    return null;
  }

  const [firstNotice, ...otherNotices] = notices;
  const count = otherNotices.length;
  const countText = count > 0 ? t('common.moreNotices', { count }) : null;
  const detail = isExpanded ? firstNotice.text : countText;
  const expandedNotices = isExpanded ? otherNotices : [];

  return (
    <Callout
      icon={Info}
      severity="warning"
      text={firstNotice.title}
      numberOfLines={isExpanded ? undefined : 2}
      detail={detail}
      trailingIcon={isExpanded ? ChevronUp : ChevronDown}
      accessibilityLabel={joinSpokenParts([
        firstNotice.title,
        detail,
        ...expandedNotices.flatMap(({ title, text }) => [title, text]),
      ])}
      aria-expanded={isExpanded}
      onPress={() => setIsExpanded(!isExpanded)}
      style={style}
    >
      {expandedNotices.map(({ title, text }, index) => (
        <View key={index} style={styles.notice}>
          <Text variant="label" color="warning">
            {title}
          </Text>
          {text !== '' && (
            <Text variant="caption" color="secondaryText">
              {text}
            </Text>
          )}
        </View>
      ))}
    </Callout>
  );
}

const styles = StyleSheet.create({ notice: { marginTop: spacing.sm } });
