import { useWindowDimensions } from 'react-native';

const LARGE_FONT_SCALE = 1.3;
const ACCESSIBILITY_FONT_SCALE = 1.5;

/** Returns true at system text sizes where side-by-side text must stack. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale >= LARGE_FONT_SCALE;
}

/** Returns true at system text sizes where one long word can need a row's whole width. */
export function useIsAccessibilityText(): boolean {
  return useWindowDimensions().fontScale >= ACCESSIBILITY_FONT_SCALE;
}
