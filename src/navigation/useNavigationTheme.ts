import type { Theme } from '@react-navigation/native';
import { useMemo } from 'react';
import { fontFamilies, useTheme } from '../theme';

// Each family has one weight; any other fontWeight selects a system font on Android.
const FONTS: Theme['fonts'] = {
  regular: { fontFamily: fontFamilies.regular, fontWeight: 'normal' },
  medium: { fontFamily: fontFamilies.medium, fontWeight: 'normal' },
  bold: { fontFamily: fontFamilies.semiBold, fontWeight: 'normal' },
  heavy: { fontFamily: fontFamilies.bold, fontWeight: 'normal' },
};

export function useNavigationTheme(): Theme {
  const { isDark, colors } = useTheme();
  return useMemo(
    () => ({
      dark: isDark,
      fonts: FONTS,
      colors: {
        // The tint of the header's back button.
        primary: colors.text,
        background: colors.screenBackground,
        card: colors.cardBackground,
        text: colors.text,
        border: colors.border,
        notification: colors.danger,
      },
    }),
    [colors, isDark],
  );
}
