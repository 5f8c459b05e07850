import { createStylesHook, spacing } from '../../../theme';

export const useStyles = createStylesHook(() => ({
  alerts: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xl,
  },
}));
