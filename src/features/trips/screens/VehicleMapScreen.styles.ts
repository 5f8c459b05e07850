import {
  createStylesHook,
  FLOATING_SHADOW,
  radii,
  spacing,
} from '../../../theme';

export const useStyles = createStylesHook(colors => ({
  screen: { flex: 1, justifyContent: 'flex-end' },
  panel: {
    maxHeight: '80%',
    overflow: 'hidden',
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.cardBackground,
    boxShadow: FLOATING_SHADOW,
  },
  positionStatus: { paddingHorizontal: spacing.lg },
}));
