import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { Tag, type TagProps } from './Tag';
import { Text } from './Text';

interface SectionTitleProps {
  title: string;
  tag?: TagProps;
  caption?: string;
}

export function SectionTitle({
  title,
  tag,
  caption,
}: SectionTitleProps): ReactElement {
  return (
    <View style={styles.row}>
      <View style={styles.heading}>
        <Text variant="section" accessibilityRole="header" style={styles.title}>
          {title}
        </Text>
        {tag && <Tag {...tag} />}
      </View>
      {caption ? (
        <Text variant="caption" color="captionText">
          {caption}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    paddingTop: spacing.sm,
  },
  heading: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  title: { flexShrink: 1 },
});
