import type { FieldValues } from 'react-hook-form';
import { NameField, type NameFieldProps } from './NameField';

/** Pass `useSuggestions().clients` as `suggestions`. */
export function ClientField<Values extends FieldValues, Output>(
  props: Omit<NameFieldProps<Values, Output>, 'label'>,
) {
  return <NameField label="Client" placeholder="Optional" {...props} />;
}
