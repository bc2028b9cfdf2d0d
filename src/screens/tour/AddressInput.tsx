import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { AppTextInput } from '../../components/AppTextInput';
import { FieldError } from '../../components/FieldError';
import { SuggestionChips } from '../../components/SuggestionChips';
import { filterSuggestions, type Suggestion } from '../../domain/suggestions';
import type { TourValues } from '../../domain/tourForm';
import { SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';

function useAddressField(tripIndex: number) {
  return useController<TourValues, `addresses.${number}`>({ name: `addresses.${tripIndex}` });
}

interface AddressInputProps {
  tripIndex: number;
  /** The stop's current label, which an empty input keeps. */
  stopLabel: string | null;
  isLast: boolean;
}

export function AddressInput({ tripIndex, stopLabel, isLast }: AddressInputProps) {
  const { colors } = useTheme();
  const { ref, ...field } = useAddressField(tripIndex).field;
  return (
    <AppTextInput
      ref={ref}
      aria-label={`Address of stop ${tripIndex + 1}`}
      variant="bodyStrong"
      placeholder={stopLabel ?? 'Add address'}
      placeholderTextColor={stopLabel === null ? colors.accent : colors.textMuted}
      autoCapitalize="words"
      autoCorrect={false}
      returnKeyType={isLast ? 'done' : 'next'}
      value={field.value}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      style={styles.input}
    />
  );
}

interface AddressDetailProps {
  tripIndex: number;
  caption: string | undefined;
  properties: readonly Suggestion[];
  /** Shown beside `caption`. */
  children: ReactNode;
}

/** The caption, error and completions under an `AddressInput`. */
export function AddressDetail({ tripIndex, caption, properties, children }: AddressDetailProps) {
  const { field, fieldState } = useAddressField(tripIndex);
  const isCompleting = fieldState.isDirty && field.value !== '';
  return (
    <View style={styles.detail}>
      <View style={styles.caption}>
        {caption !== undefined && (
          <AppText variant="caption" color="textMuted">
            {caption}
          </AppText>
        )}
        {children}
      </View>
      <FieldError message={fieldState.error?.message} />
      <SuggestionChips
        isInset={false}
        suggestions={isCompleting ? filterSuggestions(properties, field.value) : []}
        onSelect={({ text }) => {
          field.onChange(text);
        }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // The 44 pt input takes the height of one line, and receives the touches on the caption below it.
  input: { marginVertical: -SPACING.md, paddingVertical: SPACING.md },
  detail: { gap: SPACING.sm, pointerEvents: 'box-none' },
  caption: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACING.xs,
    pointerEvents: 'none',
  },
});
