import { useController, useFormContext, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/content/AppText';
import { Badge } from '../../components/content/Badge';
import { FieldError } from '../../components/fields/FieldError';
import { SuggestionChips } from '../../components/tripForm/SuggestionChips';
import { LastVisitBadge } from '../../components/trips/LastVisitBadge';
import { suggestStopPurposeId, type TourValues } from '../../domain/forms/tourForm';
import { filterSuggestions, type Suggestion } from '../../domain/suggestions/suggestions';
import type { TourStop } from '../../domain/suggestions/tourStops';
import { SPACING } from '../../theme/metrics';

interface AddressDetailProps {
  tourStop: TourStop;
  index: number;
  caption: string | undefined;
  properties: readonly Suggestion[];
}

/** The caption, badges, error and completions under an `AddressInput`. */
export function AddressDetail({ tourStop, index, caption, properties }: AddressDetailProps) {
  const { trip, memory } = tourStop;
  const { control } = useFormContext<TourValues>();
  const { field, fieldState } = useController({ control, name: `addresses.${index}` });
  const [clientName, isDefaultPurpose] = useWatch({
    control,
    name: ['clientName', 'isDefaultPurpose'],
  });
  const isSecondShowing = suggestStopPurposeId(tourStop, { clientName, isDefaultPurpose }) !== null;
  const isCompleting = fieldState.isDirty && field.value !== '';
  return (
    <View style={styles.detail}>
      <View style={styles.caption}>
        {caption !== undefined && (
          <AppText variant="caption" color="textMuted">
            {caption}
          </AppText>
        )}
        {memory && <LastVisitBadge visitDate={memory.lastVisitDate} tripDate={trip.localDate} />}
        {isSecondShowing && <Badge label="Second Showing" />}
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
  detail: { gap: SPACING.sm, pointerEvents: 'box-none' },
  caption: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACING.xs,
    pointerEvents: 'none',
  },
});
