import { StyleSheet, View } from 'react-native';
import { type Tone, TONES } from '../../theme/colors';
import { RADIUS } from '../../theme/metrics';
import { useIsAccessibilityText } from '../../theme/useIsLargeText';
import { useTheme } from '../../theme/useTheme';
import { Icon, type IconComponent } from './Icon';

interface IconTileProps {
  icon: IconComponent;
  tone?: Tone;
  size?: number;
}

/** Renders nothing where the text beside it needs its width. */
export function IconTile({ icon, tone = 'accent', size = 40 }: IconTileProps) {
  const { colors } = useTheme();
  if (useIsAccessibilityText()) return null;
  const { foreground, background } = TONES[tone];
  return (
    <View style={[styles.tile, { width: size, height: size, backgroundColor: colors[background] }]}>
      <Icon icon={icon} color={foreground} size={20} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.control },
});
