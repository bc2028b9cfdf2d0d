import { useFormContext } from 'react-hook-form';
import { TextField } from '../../components/fields/TextField';
import { ListCard } from '../../components/layout/Card';
import { Section } from '../../components/layout/Section';
import type { TripEditValues } from '../../domain/forms/tripEditForm';
import type { Trip } from '../../domain/records/trip';

export function MilesField({ trip }: { trip: Trip }) {
  const { control } = useFormContext<TripEditValues>();
  const isRecorded = trip.source === 'auto';
  return (
    <Section
      title="Distance"
      footnote={isRecorded ? 'Leave this empty to use the recorded miles.' : undefined}
    >
      <ListCard>
        <TextField
          control={control}
          name="miles"
          label={isRecorded ? 'Miles override' : 'Total miles'}
          placeholder={trip.distanceMiles}
          inputMode="decimal"
          unit="mi"
        />
      </ListCard>
    </Section>
  );
}
