import type { TextStyle, ViewStyle } from 'react-native';
import { type Theme, useTheme } from './useTheme';

/** Returns a hook for the styles of the current theme. `createStyles` runs once per theme. */
export function createThemedStyles<const Styles extends Record<string, ViewStyle | TextStyle>>(
  createStyles: (theme: Theme) => Styles,
): () => Styles {
  const stylesByTheme = new Map<Theme, Styles>();

  function getStyles(theme: Theme): Styles {
    const styles = stylesByTheme.get(theme) ?? createStyles(theme);
    stylesByTheme.set(theme, styles);
    return styles;
  }

  return function useStyles() {
    return getStyles(useTheme());
  };
}
