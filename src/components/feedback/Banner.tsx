import ChevronRight from 'lucide-react-native/icons/chevron-right';
import X from 'lucide-react-native/icons/x';
import { StyleSheet, View } from 'react-native';
import { type Tone, TONES } from '../../theme/colors';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../theme/metrics';
import { useIsAccessibilityText } from '../../theme/useIsLargeText';
import { useTheme } from '../../theme/useTheme';
import { AppText } from '../content/AppText';
import { Icon, type IconComponent } from '../content/Icon';
import { IconButton } from '../controls/IconButton';
import type { LabeledAction } from '../controls/LabeledAction';
import { Touchable } from '../controls/Touchable';

interface BannerProps {
  icon: IconComponent;
  title?: string;
  message: string;
  tone?: Tone;
  action?: LabeledAction;
  onDismiss?: () => void;
}

export function Banner({ icon, title, message, tone = 'warning', action, onDismiss }: BannerProps) {
  const { colors } = useTheme();
  const hasIcon = !useIsAccessibilityText();
  const { foreground, background } = TONES[tone];
  return (
    <View style={[styles.banner, { backgroundColor: colors[background] }]}>
      {hasIcon && (
        <View style={styles.icon}>
          <Icon icon={icon} color={foreground} size={title === undefined ? 18 : 22} />
        </View>
      )}
      <View style={[styles.content, action && styles.contentWithAction]}>
        {title !== undefined && (
          <AppText
            variant="bodyStrong"
            color={foreground}
            style={[styles.title, onDismiss && styles.titleBesideDismiss]}
          >
            {title}
          </AppText>
        )}
        <AppText variant="caption" color={foreground}>
          {message}
        </AppText>
        {action && (
          <Touchable aria-label={action.label} onPress={action.onPress} style={styles.action}>
            <AppText variant="bodyStrong" color={foreground} style={styles.actionLabel}>
              {action.label}
            </AppText>
            <Icon icon={ChevronRight} color={foreground} size={16} />
          </Touchable>
        )}
      </View>
      {onDismiss && (
        <View style={title === undefined ? styles.dismiss : styles.cornerDismiss}>
          <IconButton icon={X} label="Dismiss" color={foreground} onPress={onDismiss} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { flexDirection: 'row', paddingHorizontal: SPACING.lg, borderRadius: RADIUS.card },
  icon: { paddingTop: SPACING.lg, paddingRight: SPACING.md },
  content: { flex: 1, paddingVertical: SPACING.lg },
  contentWithAction: { paddingBottom: SPACING.xs },
  title: { marginBottom: SPACING.xs },
  action: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    minHeight: MIN_TOUCH_SIZE,
    marginTop: -SPACING.xs,
    paddingVertical: SPACING.md,
  },
  actionLabel: { flexShrink: 1 },
  titleBesideDismiss: { paddingRight: SPACING.xl },
  cornerDismiss: { position: 'absolute', top: SPACING.xs, right: SPACING.xs },
  dismiss: { marginTop: SPACING.xs, marginRight: -SPACING.md },
});
