import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg from 'react-native-svg';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { RADIUS } from '../../theme/metrics';

const CANVAS_WIDTH = 390;
const CANVAS_HEIGHT = 330;
const MIN_HEIGHT = 140;
/** The height of a step's text and buttons at the default text size. */
const RESERVED_HEIGHT = 430;

/** Scales an illustration to the height that the text leaves. Shapes may extend past the canvas. */
export function OnboardingHero({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const window = useWindowDimensions();
  const availableHeight =
    window.height - insets.top - insets.bottom - RESERVED_HEIGHT * window.fontScale;
  const fullHeight = (window.width * CANVAS_HEIGHT) / CANVAS_WIDTH;
  const height = Math.max(MIN_HEIGHT, Math.min(availableHeight, fullHeight));
  return (
    <View aria-hidden style={styles.hero}>
      <Svg width="100%" height={height} viewBox={`0 0 ${CANVAS_WIDTH} ${CANVAS_HEIGHT}`}>
        {children}
      </Svg>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  hero: {
    overflow: 'hidden',
    borderBottomLeftRadius: RADIUS.sheet,
    borderBottomRightRadius: RADIUS.sheet,
    backgroundColor: colors.header,
  },
}));
