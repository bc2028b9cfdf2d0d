import type { ComponentType } from 'react';
import { View } from 'react-native';
import type { ColorName } from '../../theme/colors';
import { useTheme } from '../../theme/useTheme';

/** The default export of `lucide-react-native/icons/<name>`. */
export type IconComponent = ComponentType<{ color?: string; size?: number }>;

interface IconProps {
  icon: IconComponent;
  color?: ColorName;
  size?: number;
}

/** A decorative icon, hidden from screen readers. */
export function Icon({ icon: Glyph, color = 'textMuted', size = 18 }: IconProps) {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Glyph color={colors[color]} size={size} />
    </View>
  );
}
