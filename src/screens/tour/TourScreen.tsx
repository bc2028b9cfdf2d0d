import { zodResolver } from '@hookform/resolvers/zod';
import { useCallback, useLayoutEffect } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useCore } from '../../app/AppContext';
import type { ScreenProps } from '../../app/routes';
import { Button } from '../../components/controls/Button';
import { ReadFallback } from '../../components/feedback/ReadFallback';
import { useSnackbar } from '../../components/feedback/SnackbarProvider';
import { ListCard } from '../../components/layout/Card';
import { FormScreen } from '../../components/layout/FormScreen';
import { Screen } from '../../components/layout/Screen';
import { ClientField } from '../../components/tripForm/ClientField';
import { MissingTripState } from '../../components/trips/MissingTripState';
import { RouteCard } from '../../components/trips/RouteCard';
import { getItemAt } from '../../domain/arrays';
import {
  formatTourTitle,
  getTourValues,
  listTourValues,
  tourSchema,
} from '../../domain/forms/tourForm';
import { formatCount } from '../../domain/numbers/formatNumber';
import { createSuggestions } from '../../domain/suggestions/suggestions';
import type { Tour } from '../../domain/suggestions/tourStops';
import { useAsyncRead } from '../../hooks/useAsyncRead';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { useResumeGuard } from '../../hooks/useResumeGuard';
import { useSuggestions } from '../../hooks/useSuggestions';
import { getToday } from '../../operations/currentTime';
import { loadTour } from '../../operations/trips/loadTour';
import { saveTour } from '../../operations/trips/saveTripForms';
import { PurposeRow } from './PurposeRow';
import { TourStops } from './TourStops';

const UNCHANGED_LABEL = 'Keep each trip’s own';

export function TourScreen({ navigation, route }: ScreenProps<'Tour'>) {
  const core = useCore();
  const { tripIds } = route.params;
  // Read once: the form's addresses are matched to these stops by index.
  const read = useAsyncRead(useCallback(() => loadTour(core, tripIds), [core, tripIds]));
  const date = read.value?.trips[0]?.localDate;

  useLayoutEffect(() => {
    if (date === undefined) return;
    navigation.setOptions({ title: formatTourTitle(date, getToday(core.services.clock)) });
  }, [navigation, core, date]);

  if (read.value && date !== undefined) return <TourForm tour={read.value} />;
  return <Screen>{read.value ? <MissingTripState /> : <ReadFallback read={read} />}</Screen>;
}

function TourForm({ tour }: { tour: Tour }) {
  const { trips, stops } = tour;
  const core = useCore();
  const { showSnackbar } = useSnackbar();
  const { clients, properties } = useSuggestions();
  const tripCountText = formatCount(trips.length, 'trip');
  const form = useForm({
    resolver: zodResolver(tourSchema),
    defaultValues: getTourValues(tour),
  });
  const { submitForm, isSaving } = useFormSubmit(form, async (output) => {
    await saveTour(core, tour, output);
    showSnackbar(`Saved ${tripCountText}`);
  });
  useResumeGuard(getItemAt(trips, -1), form.formState.isDirty);
  const earlierClients = stops.map(({ memory }) => ({ text: memory?.clientName ?? null }));
  const hasSeveralClients = listTourValues(tour, 'clientName').length > 1;
  return (
    <FormProvider {...form}>
      <FormScreen
        footer={
          <Button label={`Save ${tripCountText}`} isLoading={isSaving} onPress={submitForm} />
        }
      >
        <RouteCard trips={trips} />
        <ListCard>
          <ClientField
            control={form.control}
            name="clientName"
            placeholder={hasSeveralClients ? UNCHANGED_LABEL : 'Who was it for?'}
            suggestions={clients}
            initialSuggestions={createSuggestions([...earlierClients, ...clients])}
          />
          <PurposeRow emptyLabel={UNCHANGED_LABEL} />
        </ListCard>
        <TourStops tour={tour} properties={properties} />
      </FormScreen>
    </FormProvider>
  );
}
