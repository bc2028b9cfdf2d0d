import type { Ref } from 'react';
import {
  Platform,
  StyleSheet,
  TextInput,
  type TextInputInstance,
  type TextInputProps,
} from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';
import { MIN_TOUCH_SIZE } from '../../theme/metrics';
import { MAX_FONT_SCALES, type TextVariant, TYPOGRAPHY } from '../../theme/typography';
import { useTheme } from '../../theme/useTheme';

interface AppTextInputProps extends TextInputProps {
  variant?: TextVariant;
  /** Wraps a one-line value, such as an address. The return key submits, as on a single line. */
  isWrapping?: boolean;
  ref?: Ref<TextInputInstance>;
}

const NEXT_KEY_PROPS: TextInputProps = {
  submitBehavior: 'submit',
  onSubmitEditing: () => {
    KeyboardController.setFocusTo('next');
  },
};

/** A themed, borderless `TextInput`. With `returnKeyType="next"`, that key focuses the next input. */
export function AppTextInput({
  variant = 'bodyMedium',
  isWrapping = false,
  multiline = isWrapping,
  onChangeText,
  style,
  ...inputProps
}: AppTextInputProps) {
  const { colors } = useTheme();
  const { lineHeight, ...font } = TYPOGRAPHY[variant];
  return (
    <TextInput
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
      placeholderTextColor={colors.textMuted}
      cursorColor={colors.accent}
      selectionHandleColor={colors.accent}
      // iOS takes its caret's color from this prop. Android would fill the selection with it.
      selectionColor={Platform.OS === 'ios' ? colors.accent : undefined}
      // `lineHeight` would misalign the text of a single-line input on iOS.
      style={[styles.input, font, multiline && { lineHeight }, { color: colors.text }, style]}
      multiline={multiline}
      submitBehavior={isWrapping ? 'blurAndSubmit' : undefined}
      onChangeText={(text) => onChangeText?.(isWrapping ? text.replace(/[\r\n]+/g, ' ') : text)}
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
