import { zodResolver } from '@hookform/resolvers/zod';
import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { FormProvider, useForm, useWatch } from 'react-hook-form';
import { useCore } from '../../app/AppContext';
import type { ScreenProps } from '../../app/routes';
import { Button } from '../../components/controls/Button';
import { useSnackbar } from '../../components/feedback/SnackbarProvider';
import { FormScreen } from '../../components/layout/FormScreen';
import { ScheduleFields } from '../../components/tripForm/ScheduleFields';
import { TripDetailsFields } from '../../components/tripForm/TripDetailsFields';
import {
  getManualTripValues,
  manualTripSchema,
  parseTotalMiles,
  resolvePlace,
} from '../../domain/forms/manualTripForm';
import { computeDeduction } from '../../domain/money/deduction';
import { formatMiles } from '../../domain/numbers/formatNumber';
import { findRate } from '../../domain/records/ratePeriod';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { useSuggestions } from '../../hooks/useSuggestions';
import { addManualTrip } from '../../operations/trips/saveTripForms';
import { LastVisitSuggestion } from './LastVisitSuggestion';
import { MilesCard } from './MilesCard';
import { PlacesCard } from './PlacesCard';
import { useCommuteDefault } from './useCommuteDefault';

const COMMUTE_NOTE = 'Driving between home and your office is a commute, which isn’t deductible.';

export const ManualTripScreen = observer(function ManualTripScreen({
  route,
}: ScreenProps<'ManualTrip'>) {
  const core = useCore();
  const { clock } = core.services;
  const { settings, ratePeriods } = core.settingsStore;
  const { showSnackbar } = useSnackbar();
  const suggestions = useSuggestions();
  const [defaultValues] = useState(() =>
    getManualTripValues(
      route.params?.prefill ?? {},
      settings.defaultVehicleId,
      clock.getTimestamp(),
      clock,
    ),
  );
  const form = useForm({ resolver: zodResolver(manualTripSchema), defaultValues });
  const { submitForm, isSaving } = useFormSubmit(form, async (output) => {
    const trip = await addManualTrip(core, output);
    showSnackbar(`Added ${formatMiles(trip.distanceMiles)} mi as ${trip.status}`);
  });
  const [status, miles, isRoundTrip, schedule, end] = useWatch({
    control: form.control,
    name: ['status', 'miles', 'isRoundTrip', 'schedule', 'end'],
  });
  const isCommute = useCommuteDefault(form, route.params?.prefill.status !== undefined);
  const totalMiles = parseTotalMiles(miles, isRoundTrip);
  const { centsPerMile } = findRate(ratePeriods, schedule.date).period;
  const deduction = totalMiles && computeDeduction(totalMiles, centsPerMile);
  return (
    <FormProvider {...form}>
      <FormScreen footer={<Button label="Save trip" isLoading={isSaving} onPress={submitForm} />}>
        <PlacesCard recentTrips={suggestions.recentTrips} />
        <MilesCard
          recentTrips={suggestions.recentTrips}
          totalMiles={totalMiles}
          deduction={status === 'business' ? deduction : null}
        />
        <ScheduleFields />
        <LastVisitSuggestion />
        <TripDetailsFields
          classificationNote={isCommute ? COMMUTE_NOTE : undefined}
          suggestions={suggestions}
          destination={resolvePlace(end)}
          deduction={deduction}
        />
      </FormScreen>
    </FormProvider>
  );
});
