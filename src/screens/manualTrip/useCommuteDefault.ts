import { useEffect } from 'react';
import { type UseFormReturn, useWatch } from 'react-hook-form';
import { useCore } from '../../app/AppContext';
import {
  type ManualTripOutput,
  type ManualTripValues,
  resolvePlace,
} from '../../domain/forms/manualTripForm';
import { isCommuteRoute } from '../../domain/trips/isCommuteRoute';

/**
 * Presets the classification to commute while the places are home and office, unless the user or
 * the prefill has chosen one. Returns true for such places.
 */
export function useCommuteDefault(
  { control, getFieldState, setValue }: UseFormReturn<ManualTripValues, unknown, ManualTripOutput>,
  hasPrefilledStatus: boolean,
): boolean {
  const [start, end] = useWatch({ control, name: ['start', 'end'] });
  const isCommute = isCommuteRoute(resolvePlace(start), resolvePlace(end), useCore().settingsStore);

  useEffect(() => {
    if (hasPrefilledStatus || getFieldState('status').isTouched) return;
    setValue('status', isCommute ? 'personal' : 'business');
    setValue('isCommute', isCommute);
  }, [isCommute, hasPrefilledStatus, getFieldState, setValue]);

  return isCommute;
}
