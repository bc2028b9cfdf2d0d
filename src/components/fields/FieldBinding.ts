import type { Control, FieldPath, FieldValues } from 'react-hook-form';

/** The props that bind a labeled control to one react-hook-form field. */
export interface FieldBinding<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  label: string;
}
