import { type ComponentProps, useEffect } from 'react';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

const SLIDE_DURATION_MS = 240;

type SlideInViewProps = ComponentProps<typeof Animated.View> & { distance: number };

/** Moves up by `distance` when it mounts. Reanimated skips the animation under Reduce Motion. */
export function SlideInView({ distance, style, ...viewProps }: SlideInViewProps) {
  const translateY = useSharedValue(distance);
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ translateY: translateY.get() }] }));

  useEffect(() => {
    translateY.set(
      withTiming(0, { duration: SLIDE_DURATION_MS, easing: Easing.out(Easing.cubic) }),
    );
  }, [translateY]);

  return <Animated.View style={[style, animatedStyle]} {...viewProps} />;
}
