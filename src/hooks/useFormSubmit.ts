import { useNavigation } from '@react-navigation/native';
import { useRef } from 'react';
import { type FieldValues, type UseFormReturn, useFormState } from 'react-hook-form';
import { useServices } from '../app/AppContext';
import { useAsyncAction } from './useAsyncAction';
import { useDiscardGuard } from './useDiscardGuard';

interface FormSubmit {
  submitForm: () => void;
  isSaving: boolean;
  /** Goes back without the discard prompt, such as after a delete. */
  closeForm: () => void;
}

/**
 * Validates `form`, runs `saveValues` once, and goes back. The form stays open if `saveValues`
 * rejects or resolves to false. Leaving it with unsaved edits asks first.
 */
export function useFormSubmit<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  saveValues: (values: Output) => Promise<unknown>,
): FormSubmit {
  const navigation = useNavigation();
  const { haptics } = useServices();
  const { isDirty } = useFormState({ control: form.control });
  const { allowLeave } = useDiscardGuard(isDirty);
  // Save can still be tapped during the closing transition.
  const isClosedRef = useRef(false);

  function closeForm(): void {
    isClosedRef.current = true;
    allowLeave();
    if (navigation.isFocused()) navigation.goBack();
  }

  async function saveAndClose(values: Output): Promise<void> {
    if (isClosedRef.current || (await saveValues(values)) === false) return;
    haptics.playSuccess();
    closeForm();
  }

  const { run, isPending } = useAsyncAction(() => form.handleSubmit(saveAndClose)());
  return { submitForm: run, isSaving: isPending, closeForm };
}
