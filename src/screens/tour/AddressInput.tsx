import { useController, useFormContext, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { AppTextInput } from '../../components/fields/AppTextInput';
import { getItemAt } from '../../domain/arrays';
import type { TourValues } from '../../domain/forms/tourForm';
import { findSharedAddress, hasAddressInput, type Tour } from '../../domain/suggestions/tourStops';
import { SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';

export function AddressInput({ tour, index }: { tour: Tour; index: number }) {
  const { colors } = useTheme();
  const { control } = useFormContext<TourValues>();
  const { ref, ...field } = useController({ control, name: `addresses.${index}` }).field;
  const addresses = useWatch({ control, name: 'addresses' });
  const fallbackLabel =
    findSharedAddress(tour, index, addresses) ?? getItemAt(tour.stops, index).stop.label;
  return (
    <AppTextInput
      ref={ref}
      aria-label={`Address of stop ${index + 1}`}
      variant="bodyStrong"
      placeholder={fallbackLabel ?? 'Add address'}
      placeholderTextColor={fallbackLabel === null ? colors.accent : colors.textMuted}
      isWrapping
      autoCapitalize="words"
      autoCorrect={false}
      returnKeyType={tour.stops.slice(index + 1).some(hasAddressInput) ? 'next' : 'done'}
      value={field.value}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      style={styles.input}
    />
  );
}

const styles = StyleSheet.create({
  // The 44 pt input takes the height of one line, and receives the touches on the caption below it.
  input: { marginVertical: -SPACING.md, paddingVertical: SPACING.md },
});
