import { useFormContext } from 'react-hook-form';
import { ListCard } from '../../components/Card';
import { Section } from '../../components/Section';
import { TextField } from '../../components/TextField';
import type { Trip } from '../../domain/trip';
import type { TripEditValues } from '../../domain/tripEditForm';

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
