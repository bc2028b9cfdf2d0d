import { type FieldValues, useController } from 'react-hook-form';
import { DateTimeRow, type DateTimeRowProps } from './DateTimeRow';
import type { FieldBinding } from './FieldBinding';

type DateTimeFieldProps<Values extends FieldValues, Output> = FieldBinding<Values, Output> &
  Omit<DateTimeRowProps, 'value' | 'errorMessage' | 'onChange'>;

/** A `DateTimeRow` bound to a form field. */
export function DateTimeField<Values extends FieldValues, Output>({
  control,
  name,
  ...rowProps
}: DateTimeFieldProps<Values, Output>) {
  const { field, fieldState } = useController({ control, name });
  return (
    <DateTimeRow
      {...rowProps}
      value={field.value}
      errorMessage={fieldState.error?.message}
      onChange={field.onChange}
    />
  );
}
