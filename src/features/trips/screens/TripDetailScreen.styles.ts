import { createStylesHook, spacing } from '../../../theme';

export const useStyles = createStylesHook(colors => ({
  screen: { flex: 1, backgroundColor: colors.cardBackground },
  mapButton: { marginHorizontal: spacing.lg, marginVertical: spacing.md },
}));
