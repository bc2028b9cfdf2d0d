import type { ReactNode } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { StyleSheet, type TextInputProps, View } from 'react-native';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { SPACING } from '../../theme/metrics';
import { MAX_FONT_SCALES } from '../../theme/typography';
import { AppText } from '../content/AppText';
import { Card } from '../layout/Card';
import { AppTextInput } from './AppTextInput';
import type { FieldBinding } from './FieldBinding';
import { FieldError } from './FieldError';

interface FigureFieldProps<Values extends FieldValues, Output>
  extends
    FieldBinding<Values, Output>,
    Pick<TextInputProps, 'autoFocus' | 'placeholder' | 'returnKeyType'> {
  /** Shown before the figure, such as `$`. */
  prefix?: string;
  /** Shown after the figure, such as `mi`. */
  unit?: string;
  trailing?: ReactNode;
  /** Shown in the card, under the figure. */
  children?: ReactNode;
}

/** A card with one large number input. `label` is read by screen readers and is not shown. */
export function FigureField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  prefix,
  unit,
  trailing,
  children,
  placeholder = '0.0',
  ...inputProps
}: FigureFieldProps<Values, Output>) {
  const styles = useStyles();
  const {
    field: { ref, ...field },
    fieldState: { error },
  } = useController({ control, name });
  return (
    <Card style={error && styles.invalid}>
      <View style={styles.row}>
        {prefix !== undefined && <AppText variant="display">{prefix}</AppText>}
        <View style={styles.figure}>
          {/* An invisible copy of the text positions `unit` right after the last digit. */}
          <AppText aria-hidden variant="display" numberOfLines={1} style={styles.invisibleText}>
            {field.value === '' ? placeholder : field.value}
          </AppText>
          {unit !== undefined && (
            <AppText color="textMuted" maxFontSizeMultiplier={MAX_FONT_SCALES.display}>
              {unit}
            </AppText>
          )}
          <AppTextInput
            ref={ref}
            aria-label={label}
            variant="display"
            inputMode="decimal"
            returnKeyType="done"
            placeholder={placeholder}
            value={field.value}
            onChangeText={field.onChange}
            onBlur={field.onBlur}
            style={StyleSheet.absoluteFill}
            {...inputProps}
          />
        </View>
        {trailing}
      </View>
      <FieldError message={error?.message} />
      {children}
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  invalid: { borderColor: colors.danger },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  figure: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: 128,
    flexDirection: 'row',
    alignItems: 'baseline',
    gap: SPACING.sm,
    paddingVertical: SPACING.xs,
  },
  invisibleText: { flexShrink: 1, opacity: 0 },
}));
