import type Big from 'big.js';
import { useController, useFormContext } from 'react-hook-form';
import type { TripDetailsValues } from '../../domain/forms/tripDetailsForm';
import type { Stop } from '../../domain/records/stop';
import { createSuggestions } from '../../domain/suggestions/suggestions';
import type { Suggestions } from '../../operations/trips/suggestions';
import { ListCard } from '../layout/Card';
import { Section } from '../layout/Section';
import { AmountField } from './AmountField';
import { ClientField } from './ClientField';
import { NameField } from './NameField';
import { NotesField } from './NotesField';
import { PurposePicker } from './PurposePicker';
import { ReimbursementFields } from './ReimbursementFields';

export interface BusinessFieldsProps {
  suggestions: Suggestions;
  /** Its label is offered as the property, unless it is a named location. */
  destination: Stop;
  /** Null while the miles are not valid. */
  deduction: Big | null;
  onClientChange?: (clientName: string) => void;
}

export function BusinessFields({
  suggestions,
  destination,
  deduction,
  onClientChange,
}: BusinessFieldsProps) {
  const { control } = useFormContext<TripDetailsValues>();
  const { field: purpose } = useController({ control, name: 'purposeId' });
  return (
    <>
      <Section title="Purpose">
        <PurposePicker
          value={purpose.value}
          onChange={(purposeId) => {
            purpose.onChange(purposeId);
            // Marks the purpose as the user's choice, which no suggestion replaces.
            purpose.onBlur();
          }}
        />
      </Section>
      <ListCard>
        <ClientField
          control={control}
          name="clientName"
          suggestions={suggestions.clients}
          returnKeyType="next"
          onChangeText={onClientChange}
        />
        <NameField
          control={control}
          name="propertyAddress"
          label="Property"
          placeholder="Optional"
          suggestions={suggestions.properties}
          initialSuggestions={createSuggestions(
            destination.locationId === null ? [{ text: destination.label }] : [],
          )}
          returnKeyType="next"
        />
        <NotesField />
      </ListCard>
      <Section title="Parking and tolls">
        <ListCard>
          <AmountField name="parkingAmount" label="Parking" returnKeyType="next" />
          <AmountField name="tollsAmount" label="Tolls" />
        </ListCard>
      </Section>
      <ReimbursementFields deduction={deduction} />
    </>
  );
}
