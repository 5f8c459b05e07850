import type {
  BottomSheetBackgroundProps,
  BottomSheetProps,
} from '@gorhom/bottom-sheet';
import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import {
  ANIMATION_DURATION_MS,
  createStylesHook,
  FLOATING_SHADOW,
  radii,
  spacing,
} from '../../theme';

/** The rounded surface of a sheet, or of a panel that looks like one. */
export function SheetSurface({ style, children }: ViewProps): ReactElement {
  return <View style={[style, useStyles().surface]}>{children}</View>;
}

function SheetBackground({ style }: BottomSheetBackgroundProps): ReactElement {
  return <SheetSurface style={[style, useStyles().background]} />;
}

export function SheetHandle(): ReactElement {
  return <View style={useStyles().handle} />;
}

/**
 * The props that every sheet shares. By default the library makes a sheet one
 * screen-reader element, and gives its parts English labels.
 */
export const COMMON_SHEET_PROPS = {
  accessible: false,
  accessibilityLabel: null,
  accessibilityRole: null,
  animationConfigs: { duration: ANIMATION_DURATION_MS },
  backgroundComponent: SheetBackground,
} satisfies Partial<BottomSheetProps>;

const useStyles = createStylesHook(colors => ({
  surface: {
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.cardBackground,
    // A shadow alone leaves no edge on a dark screen.
    boxShadow: `0 0 0 1px ${colors.border}, ${FLOATING_SHADOW}`,
  },
  background: { pointerEvents: 'none' },
  handle: {
    width: 40,
    height: 4,
    alignSelf: 'center',
    marginVertical: spacing.sm + 1,
    borderRadius: radii.pill,
    backgroundColor: colors.inactive,
  },
}));
