import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { SPACING } from '../../theme/metrics';
import { SwipeBackground } from './SwipeBackground';
import type { useCardSwipe } from './useCardSwipe';

const CARD_GAP = SPACING.md;

interface SwipeableCardProps {
  testID: string;
  swipe: ReturnType<typeof useCardSwipe>;
  /** The formatted deduction that a swipe to the right adds. */
  deductionText: string;
  children: ReactNode;
}

export function SwipeableCard({ testID, swipe, deductionText, children }: SwipeableCardProps) {
  const { gesture, translateX, collapseFraction } = swipe;
  const height = useSharedValue(0);
  // A negative margin shrinks the list cell without a new layout of the card's content.
  const collapseStyle = useAnimatedStyle(() => ({
    marginBottom: CARD_GAP - collapseFraction.get() * (height.get() + CARD_GAP),
    opacity: 1 - collapseFraction.get(),
  }));
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateX: translateX.get() }] }));
  return (
    <Animated.View
      testID={testID}
      style={[styles.container, collapseStyle]}
      onLayout={(event) => {
        height.set(event.nativeEvent.layout.height);
      }}
    >
      <SwipeBackground
        classification="business"
        detail={`+${deductionText}`}
        translateX={translateX}
      />
      <SwipeBackground classification="personal" detail="$0.00" translateX={translateX} />
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <Animated.View testID={`${testID}-content`} style={slideStyle}>
          {children}
        </Animated.View>
      </GestureDetector>
    </Animated.View>
  );
}

const styles = StyleSheet.create({ container: { marginHorizontal: SPACING.lg } });
