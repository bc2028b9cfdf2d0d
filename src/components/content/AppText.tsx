import { StyleSheet, Text, type TextProps } from 'react-native';
import type { ColorName } from '../../theme/colors';
import { MAX_FONT_SCALES, type TextVariant, TYPOGRAPHY } from '../../theme/typography';
import { useTheme } from '../../theme/useTheme';

const SPACE_BEFORE_UNIT = /(\d) (?=(?:mi|min|hr|m|trips?|AM|PM)\b)/g;

/** Keeps each number on the same line as its unit. */
function insertNoBreakSpaces(text: string): string {
  return text.replace(SPACE_BEFORE_UNIT, '$1\u00a0');
}

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'center' | 'right';
  /** Gives all digits one width, for figures in a column. */
  isTabular?: boolean;
}

export function AppText({
  variant = 'body',
  color = 'text',
  align,
  isTabular = false,
  style,
  children,
  ...textProps
}: AppTextProps) {
  const { colors } = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
      style={[
        TYPOGRAPHY[variant],
        { color: colors[color], textAlign: align },
        isTabular && styles.tabular,
        style,
      ]}
      {...textProps}
    >
      {typeof children === 'string' ? insertNoBreakSpaces(children) : children}
    </Text>
  );
}

const styles = StyleSheet.create({ tabular: { fontVariant: ['tabular-nums'] } });
