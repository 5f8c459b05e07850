import { createStylesHook } from '../../../theme';

export const useStyles = createStylesHook(colors => ({
  screen: { flex: 1, backgroundColor: colors.cardBackground },
}));
