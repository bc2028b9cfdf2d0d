import { zodResolver } from '@hookform/resolvers/zod';
import { useMemo } from 'react';
import { useForm } from 'react-hook-form';
import { useCore } from '../../app/AppContext';
import {
  createTripEditSchema,
  getTripEditValues,
  type TripEditOutput,
} from '../../domain/forms/tripEditForm';
import type { Trip } from '../../domain/records/trip';
import { suggestPurposeId } from '../../domain/suggestions/propertyMemory';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useConfirm } from '../../hooks/useConfirm';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { useResumeGuard } from '../../hooks/useResumeGuard';
import { deleteTrips } from '../../operations/trips/deleteTrips';
import type { TripDetail } from '../../operations/trips/observeTripDetail';
import { saveTripEdit } from '../../operations/trips/saveTripForms';

const DELETE_PROMPT = {
  title: 'Delete this trip?',
  message: 'It will be removed from your log and reports. This can’t be undone.',
  confirmLabel: 'Delete',
  isDestructive: true,
};
const SAVE_PROMPT = { title: 'Save your changes first?', confirmLabel: 'Save' };

/** The form of `trip` and the actions that depend on its state. */
export function useTripEditor({ trip, memory }: TripDetail) {
  const core = useCore();
  const confirm = useConfirm();
  const form = useForm({
    resolver: useMemo(() => zodResolver(createTripEditSchema(trip)), [trip]),
    // Fields follow the stored trip, such as after Undo, until the user edits them.
    values: getTripEditValues(trip, memory),
    resetOptions: {
      keepDirtyValues: true,
      keepTouched: true,
      keepErrors: true,
      keepIsSubmitted: true,
    },
  });
  // `keepDirtyValues` needs a subscription to `dirtyFields`.
  const isDirty = Object.keys(form.formState.dirtyFields).length > 0;
  useResumeGuard(trip, isDirty);
  const saveOutput = (output: TripEditOutput) => saveTripEdit(core, trip, memory, output);
  const { submitForm, isSaving, closeForm } = useFormSubmit(form, saveOutput);

  const deleteTrip = useAsyncAction(async () => {
    if (!(await confirm(DELETE_PROMPT))) return;
    await deleteTrips(core, [trip.id]);
    closeForm();
  }, 'Couldn’t delete').run;

  const runWithSavedTrip = useAsyncAction(async (action: (savedTrip: Trip) => void) => {
    if (!isDirty) {
      action(trip);
    } else if (await confirm(SAVE_PROMPT)) {
      await form.handleSubmit(async (output) => {
        const savedTrip = await saveOutput(output);
        form.reset(getTripEditValues(savedTrip, memory), { keepDirtyValues: false });
        action(savedTrip);
      })();
    }
  }).run;

  /** Second Showing is suggested only while the client is one who has seen the property. */
  function updateSuggestedPurpose(clientName: string): void {
    if (!memory || trip.purposeId !== null || form.getFieldState('purposeId').isTouched) return;
    form.setValue('purposeId', suggestPurposeId(memory, clientName), { shouldDirty: true });
  }

  return { form, submitForm, isSaving, deleteTrip, runWithSavedTrip, updateSuggestedPurpose };
}
