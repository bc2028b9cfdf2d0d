import { StyleSheet, View } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';
import { AppText } from '../../components/content/AppText';
import { Icon } from '../../components/content/Icon';
import { CLASSIFICATION_ICONS } from '../../components/trips/tripIcons';
import type { Classification } from '../../domain/records/trip';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { RADIUS, SPACING } from '../../theme/metrics';

interface SwipeBackgroundProps {
  classification: Classification;
  detail: string;
  translateX: SharedValue<number>;
}

/** What a swipe toward `classification` reveals under the card. */
export function SwipeBackground({ classification, detail, translateX }: SwipeBackgroundProps) {
  const styles = useStyles();
  const isBusiness = classification === 'business';
  const direction = isBusiness ? 1 : -1;
  const visibilityStyle = useAnimatedStyle(() => ({
    opacity: translateX.get() * direction > 0 ? 1 : 0,
  }));
  return (
    <Animated.View
      aria-hidden
      style={[StyleSheet.absoluteFill, styles.background, styles[classification], visibilityStyle]}
    >
      <View style={styles.content}>
        <Icon icon={CLASSIFICATION_ICONS[classification]} color="onAccent" size={28} />
        <AppText variant="bodyStrong" color="onAccent">
          {isBusiness ? 'Business' : 'Personal'}
        </AppText>
        <AppText variant="heading" color="onAccent">
          {detail}
        </AppText>
      </View>
    </Animated.View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  background: { justifyContent: 'center', borderRadius: RADIUS.card },
  business: { alignItems: 'flex-start', backgroundColor: colors.accent },
  personal: { alignItems: 'flex-end', backgroundColor: colors.personal },
  content: { alignItems: 'center', gap: 2, minWidth: 108, paddingHorizontal: SPACING.md },
}));
