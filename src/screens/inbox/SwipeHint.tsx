import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import { observer } from 'mobx-react-lite';
import { View } from 'react-native';
import { useCore } from '../../app/AppContext';
import { AppText } from '../../components/content/AppText';
import { Icon } from '../../components/content/Icon';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { RADIUS, SPACING } from '../../theme/metrics';

/** Explains the swipe until the user has classified a card. */
export const SwipeHint = observer(function SwipeHint() {
  const styles = useStyles();
  if (useCore().settingsStore.settings.hasSeenSwipeHint) return null;
  return (
    <View style={styles.hint}>
      <Icon icon={ArrowLeft} color="personal" />
      <AppText variant="caption" align="center" style={styles.text}>
        Swipe left for{' '}
        <AppText variant="captionStrong" color="personal">
          personal
        </AppText>
        , right for{' '}
        <AppText variant="captionStrong" color="accent">
          business
        </AppText>
      </AppText>
      <Icon icon={ArrowRight} color="accent" />
    </View>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  hint: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    marginHorizontal: SPACING.lg,
    marginBottom: SPACING.md,
    padding: SPACING.md,
    borderRadius: RADIUS.control,
    backgroundColor: colors.sunken,
  },
  text: { flex: 1 },
}));
