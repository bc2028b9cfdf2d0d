import type { ReactNode } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { filterSuggestions, type Suggestion } from '../../domain/suggestions/suggestions';
import type { FieldBinding } from '../fields/FieldBinding';
import { TextField } from '../fields/TextField';
import { SuggestionChips } from './SuggestionChips';

export interface NameFieldProps<Values extends FieldValues, Output> extends FieldBinding<
  Values,
  Output
> {
  suggestions: readonly Suggestion[];
  /** Offered while the field is empty. Defaults to `suggestions`. */
  initialSuggestions?: readonly Suggestion[];
  placeholder?: string;
  returnKeyType?: 'next' | 'done';
  autoFocus?: boolean;
  trailing?: ReactNode;
  /** Runs after the user types or chooses a suggestion. */
  onChangeText?: (text: string) => void;
}

/** A text row for a proper name, with the earlier names that complete it as chips. */
export function NameField<Values extends FieldValues, Output>({
  suggestions,
  initialSuggestions = suggestions,
  ...fieldProps
}: NameFieldProps<Values, Output>) {
  const { field } = useController({ control: fieldProps.control, name: fieldProps.name });
  const text = String(field.value);
  return (
    <>
      <TextField isWrapping autoCapitalize="words" autoCorrect={false} {...fieldProps} />
      <SuggestionChips
        suggestions={filterSuggestions(text === '' ? initialSuggestions : suggestions, text)}
        onSelect={(suggestion) => {
          field.onChange(suggestion.text);
          fieldProps.onChangeText?.(suggestion.text);
        }}
      />
    </>
  );
}
