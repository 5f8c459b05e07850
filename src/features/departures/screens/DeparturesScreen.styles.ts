import { createStylesHook, spacing } from '../../../theme';

export const useStyles = createStylesHook(colors => ({
  searching: { backgroundColor: colors.cardBackground },
  searchField: { padding: spacing.lg, paddingBottom: spacing.sm },
}));
