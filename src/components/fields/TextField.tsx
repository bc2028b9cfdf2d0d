import type { ReactNode } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { StyleSheet, type TextInputProps } from 'react-native';
import { SPACING } from '../../theme/metrics';
import { useIsLargeText } from '../../theme/useIsLargeText';
import { AppText } from '../content/AppText';
import { AppTextInput } from './AppTextInput';
import type { FieldBinding } from './FieldBinding';
import { FieldRow } from './FieldRow';

interface TextFieldProps<Values extends FieldValues, Output>
  extends FieldBinding<Values, Output>, Omit<TextInputProps, 'value' | 'style'> {
  /** Shown before the input, such as `$`. */
  prefix?: string;
  /** Shown after the input, such as `mi`. */
  unit?: string;
  trailing?: ReactNode;
  /** See `AppTextInput`. */
  isWrapping?: boolean;
}

/** A text row of a form. `onChangeText` and `onBlur` run after the form has been updated. */
export function TextField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  prefix,
  unit,
  trailing,
  onChangeText,
  onBlur,
  ...inputProps
}: TextFieldProps<Values, Output>) {
  const {
    field: { ref, ...field },
    fieldState,
  } = useController({ control, name });
  // Aligns the first line with a label beside it.
  const paddingVertical = useIsLargeText() ? SPACING.sm : SPACING.lg;
  return (
    <FieldRow label={label} errorMessage={fieldState.error?.message}>
      {prefix !== undefined && (
        <AppText color="textMuted" style={styles.prefix}>
          {prefix}
        </AppText>
      )}
      <AppTextInput
        ref={ref}
        aria-label={label}
        variant={field.value === '' ? 'body' : 'bodyMedium'}
        returnKeyType={inputProps.multiline ? 'default' : 'done'}
        value={field.value}
        onChangeText={(text) => {
          field.onChange(text);
          onChangeText?.(text);
        }}
        onBlur={(event) => {
          field.onBlur();
          onBlur?.(event);
        }}
        style={[
          styles.input,
          (inputProps.multiline ?? inputProps.isWrapping) && [
            styles.multiline,
            { paddingVertical },
          ],
        ]}
        {...inputProps}
      />
      {unit !== undefined && <AppText color="textMuted">{unit}</AppText>}
      {trailing}
    </FieldRow>
  );
}

const styles = StyleSheet.create({
  prefix: { marginRight: -6 },
  input: { flex: 1, alignSelf: 'stretch' },
  multiline: { verticalAlign: 'top' },
});
