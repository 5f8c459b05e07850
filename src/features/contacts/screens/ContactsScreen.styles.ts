import { createStylesHook, radii, spacing } from '../../../theme';

export const useStyles = createStylesHook(colors => ({
  screen: { backgroundColor: colors.cardBackground, paddingTop: spacing.md },
  field: {
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.sm,
  },
  limitedNotice: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: spacing.lg,
    marginBottom: spacing.xs,
    padding: spacing.xs,
    paddingLeft: spacing.md,
    borderRadius: radii.input,
    backgroundColor: colors.primaryBackground,
  },
  limitedText: { flex: 1 },
  limitedButton: { maxWidth: '45%' },
}));
