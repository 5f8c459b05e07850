import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { spacing } from '../../theme';
import { Tag, type TagProps } from './Tag';

interface TagListProps {
  tags: TagProps[];
  style?: StyleProp<ViewStyle>;
}

/** Tags that wrap onto further lines. Renders nothing without a tag. */
export function TagList({ tags, style }: TagListProps): ReactElement | null {
  return tags.length === 0 ? null : (
    <View style={[styles.list, style]}>
      {tags.map((tag, index) => (
        <Tag key={index} {...tag} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
});
