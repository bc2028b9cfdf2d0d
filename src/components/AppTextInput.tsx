import type { Ref } from 'react';
import {
  Platform,
  StyleSheet,
  TextInput,
  type TextInputInstance,
  type TextInputProps,
} from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';
import { MIN_TOUCH_SIZE } from '../theme/metrics';
import { MAX_FONT_SCALES, type TextVariant, TYPOGRAPHY } from '../theme/typography';
import { useTheme } from '../theme/useTheme';

interface AppTextInputProps extends TextInputProps {
  variant?: TextVariant;
  ref?: Ref<TextInputInstance>;
}

const NEXT_KEY_PROPS: TextInputProps = {
  submitBehavior: 'submit',
  onSubmitEditing: () => {
    KeyboardController.setFocusTo('next');
  },
};

/** A themed, borderless `TextInput`. With `returnKeyType="next"`, that key focuses the next input. */
export function AppTextInput({ variant = 'bodyMedium', style, ...inputProps }: AppTextInputProps) {
  const { colors } = useTheme();
  // `lineHeight` is omitted because it misaligns the text of a single-line input on iOS.
  const { fontFamily, fontSize, letterSpacing } = TYPOGRAPHY[variant];
  return (
    <TextInput
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
      placeholderTextColor={colors.textMuted}
      cursorColor={colors.accent}
      selectionHandleColor={colors.accent}
      // iOS takes its caret's color from this prop. Android would fill the selection with it.
      selectionColor={Platform.OS === 'ios' ? colors.accent : undefined}
      style={[styles.input, { fontFamily, fontSize, letterSpacing, color: colors.text }, style]}
      {...(inputProps.returnKeyType === 'next' && NEXT_KEY_PROPS)}
      {...inputProps}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    padding: 0,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
