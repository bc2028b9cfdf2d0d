import { useFormContext } from 'react-hook-form';
import type { TripDetailsValues } from '../../domain/forms/tripDetailsForm';
import { TextField } from '../fields/TextField';

interface AmountFieldProps {
  name: 'parkingAmount' | 'tollsAmount' | 'reimbursedAmount';
  label: string;
  returnKeyType?: 'next' | 'done';
}

export function AmountField(props: AmountFieldProps) {
  const { control } = useFormContext<TripDetailsValues>();
  return (
    <TextField
      control={control}
      prefix="$"
      placeholder="0.00"
      inputMode="decimal"
      selectTextOnFocus
      {...props}
    />
  );
}
