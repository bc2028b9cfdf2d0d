import type { Theme as NavigationTheme } from '@react-navigation/native';
import { useMemo } from 'react';
import { FONT_FAMILIES } from './typography';
import { useTheme } from './useTheme';

const NAVIGATION_FONTS: NavigationTheme['fonts'] = {
  regular: { fontFamily: FONT_FAMILIES.regular, fontWeight: 'normal' },
  medium: { fontFamily: FONT_FAMILIES.semibold, fontWeight: 'normal' },
  bold: { fontFamily: FONT_FAMILIES.semibold, fontWeight: 'normal' },
  heavy: { fontFamily: FONT_FAMILIES.bold, fontWeight: 'normal' },
};

export function useNavigationTheme(): NavigationTheme {
  const { isDark, colors } = useTheme();
  return useMemo(
    () => ({
      dark: isDark,
      fonts: NAVIGATION_FONTS,
      colors: {
        primary: colors.accent,
        background: colors.background,
        card: colors.background,
        text: colors.text,
        border: colors.border,
        notification: colors.danger,
      },
    }),
    [isDark, colors],
  );
}
