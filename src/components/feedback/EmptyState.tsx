import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { type Tone, TONES } from '../../theme/colors';
import { RADIUS, SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';
import { AppText } from '../content/AppText';
import { Icon, type IconComponent } from '../content/Icon';
import { Button } from '../controls/Button';
import type { LabeledAction } from '../controls/LabeledAction';

interface EmptyStateProps {
  icon: IconComponent;
  title: string;
  message: string;
  tone?: Tone;
  action?: LabeledAction & { icon?: IconComponent };
}

export function EmptyState({ icon, title, message, tone = 'accent', action }: EmptyStateProps) {
  const { colors } = useTheme();
  const { foreground, background } = TONES[tone];
  const isError = tone === 'danger' || tone === 'warning';
  useAnnouncement(isError ? `${title}. ${message}` : undefined);
  return (
    <View style={styles.container}>
      <View style={[styles.circle, { backgroundColor: colors[background] }]}>
        <Icon icon={icon} color={foreground} size={38} />
      </View>
      <AppText role="heading" variant="figure" align="center">
        {title}
      </AppText>
      <AppText color="textMuted" align="center" style={styles.message}>
        {message}
      </AppText>
      {action && <Button variant="soft" style={styles.action} {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xxl,
  },
  circle: {
    width: 88,
    height: 88,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: SPACING.sm,
    borderRadius: RADIUS.round,
  },
  message: { maxWidth: 300 },
  action: { marginTop: SPACING.sm },
});
