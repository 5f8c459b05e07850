import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, type ScrollViewProps } from 'react-native';
import { useBottomInset } from '../../hooks/useBottomInset';
import { spacing } from '../../theme';

/** A scrolling column of cards with the standard margins. */
export function ScreenScrollView(
  props: Omit<ScrollViewProps, 'contentContainerStyle'>,
): ReactElement {
  const paddingBottom = useBottomInset() + spacing.lg;
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      {...props}
      contentContainerStyle={[styles.content, { paddingBottom }]}
    />
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, padding: spacing.lg },
});
