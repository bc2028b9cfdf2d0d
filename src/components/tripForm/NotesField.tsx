import { useFormContext } from 'react-hook-form';
import type { TripDetailsValues } from '../../domain/forms/tripDetailsForm';
import { TextField } from '../fields/TextField';

export function NotesField() {
  const { control } = useFormContext<TripDetailsValues>();
  return (
    <TextField control={control} name="notes" label="Notes" placeholder="Optional" multiline />
  );
}
