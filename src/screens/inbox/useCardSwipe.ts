import { useLayoutEffect } from 'react';
import { useWindowDimensions } from 'react-native';
import { usePanGesture } from 'react-native-gesture-handler';
import { useSharedValue, withDelay, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useServices } from '../../app/AppContext';
import type { Classification } from '../../domain/records/trip';
import { useAsyncAction } from '../../hooks/useAsyncAction';

const SWIPE_THRESHOLD = 104;
/** A release counts the distance that its velocity would add in this time. */
const FLICK_PROJECTION_SECONDS = 0.08;
const MIN_FLICK_DISTANCE = 40;
/** The movement that decides between a swipe and a scroll. */
const DIRECTION_LOCK_DISTANCE = 12;
const ANIMATION = { duration: 180 };
const COLLAPSE_DELAY_MS = 120;

interface CardSwipeOptions {
  /** The key of the list item. FlashList reuses a card for other items. */
  itemKey: string;
  testID: string;
  isEnabled: boolean;
  saveClassification: (classification: Classification) => Promise<void>;
}

function getSwipeClassification(translationX: number, velocityX: number): Classification | null {
  'worklet';
  const projectedX = translationX + velocityX * FLICK_PROJECTION_SECONDS;
  if (translationX >= MIN_FLICK_DISTANCE && projectedX >= SWIPE_THRESHOLD) return 'business';
  if (translationX <= -MIN_FLICK_DISTANCE && projectedX <= -SWIPE_THRESHOLD) return 'personal';
  return null;
}

/** The gesture and exit animation of a card. Reanimated skips animations under Reduce Motion. */
export function useCardSwipe({ itemKey, testID, isEnabled, saveClassification }: CardSwipeOptions) {
  const { haptics } = useServices();
  const { width } = useWindowDimensions();
  const translateX = useSharedValue(0);
  const collapseFraction = useSharedValue(0);

  useLayoutEffect(() => {
    translateX.set(0);
    collapseFraction.set(0);
  }, [itemKey, translateX, collapseFraction]);

  function animateExit(classification: Classification): Promise<void> {
    translateX.set(withTiming(classification === 'business' ? width : -width, ANIMATION));
    return new Promise((resolve) => {
      const collapse = withTiming(1, ANIMATION, () => {
        scheduleOnRN(resolve);
      });
      collapseFraction.set(withDelay(COLLAPSE_DELAY_MS, collapse));
    });
  }

  const { run: classifyCard } = useAsyncAction(async (classification: Classification) => {
    await animateExit(classification);
    try {
      await saveClassification(classification);
    } catch (error) {
      collapseFraction.set(withTiming(0, ANIMATION));
      translateX.set(withTiming(0, ANIMATION));
      throw error;
    }
  });

  const playThresholdHaptic = () => {
    haptics.playSelection();
  };

  const gesture = usePanGesture({
    testID,
    enabled: isEnabled,
    activeOffsetX: [-DIRECTION_LOCK_DISTANCE, DIRECTION_LOCK_DISTANCE],
    failOffsetY: [-DIRECTION_LOCK_DISTANCE, DIRECTION_LOCK_DISTANCE],
    onUpdate: ({ translationX }) => {
      'worklet';
      if (getSwipeClassification(translationX, 0) !== getSwipeClassification(translateX.get(), 0)) {
        scheduleOnRN(playThresholdHaptic);
      }
      translateX.set(translationX);
    },
    onDeactivate: ({ translationX, velocityX, canceled }) => {
      'worklet';
      const classification = canceled ? null : getSwipeClassification(translationX, velocityX);
      if (classification) scheduleOnRN(classifyCard, classification);
      else translateX.set(withTiming(0, ANIMATION));
    },
  });

  /** A control moves with the card, so the release of a drag can arrive as its press. */
  function ignoreWhileMoving<Argument>(handler: (argument: Argument) => void) {
    return (argument: Argument) => {
      if (translateX.get() === 0) handler(argument);
    };
  }

  return { gesture, translateX, collapseFraction, classifyCard, ignoreWhileMoving };
}
