import type { PropsWithChildren, ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { createStylesHook, spacing } from '../../../theme';

/** One scrolling row of chips above a list of journeys. */
export function ChipBar({ children }: PropsWithChildren): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.bar}>
      <ScrollView
        horizontal
        alwaysBounceHorizontal={false}
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.chips}
      >
        {children}
      </ScrollView>
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  bar: { borderBottomWidth: 1, borderBottomColor: colors.border },
  chips: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
  },
}));
