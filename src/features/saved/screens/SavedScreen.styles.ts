import { createStylesHook, spacing } from '../../../theme';

export const useStyles = createStylesHook(() => ({
  list: { paddingVertical: spacing.md },
  heading: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
}));
