import { createStylesHook, spacing } from '../../../theme';

export const useStyles = createStylesHook(colors => ({
  screen: { backgroundColor: colors.cardBackground },
  field: {
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    paddingBottom: spacing.sm,
  },
  rows: { marginHorizontal: -spacing.lg },
  hint: { padding: spacing.xl, textAlign: 'center' },
}));
