import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { FormProvider, useWatch } from 'react-hook-form';
import { useCore } from '../../app/AppContext';
import { Button } from '../../components/controls/Button';
import { FormScreen } from '../../components/layout/FormScreen';
import { ScheduleFields } from '../../components/tripForm/ScheduleFields';
import { TripDetailsFields } from '../../components/tripForm/TripDetailsFields';
import { createDraftTrip } from '../../domain/forms/tripEditForm';
import { computeTripAmounts } from '../../domain/money/deduction';
import { getEndStop, getStops } from '../../domain/records/trip';
import { describeClassificationRule } from '../../domain/trips/describeTrip';
import { useSuggestions } from '../../hooks/useSuggestions';
import type { TripDetail } from '../../operations/trips/observeTripDetail';
import { MemoryNote } from './MemoryNote';
import { MilesField } from './MilesField';
import { StopSheet } from './StopSheet';
import { TripBanner } from './TripBanner';
import { TripMenu } from './TripMenu';
import { TripSummary } from './TripSummary';
import { useTripEditor } from './useTripEditor';

interface TripDetailFormProps {
  detail: TripDetail;
  initialStopIndex: number | null;
}

export const TripDetailForm = observer(function TripDetailForm({
  detail,
  initialStopIndex,
}: TripDetailFormProps) {
  const { trip, memory } = detail;
  const { namedLocations, ratePeriods } = useCore().settingsStore;
  const editor = useTripEditor(detail);
  const suggestions = useSuggestions();
  const [stopIndex, setStopIndex] = useState(initialStopIndex);
  const editedStop = getStops(trip).find((_, index) => index === stopIndex);
  const [status, miles, schedule] = useWatch({
    control: editor.form.control,
    name: ['status', 'miles', 'schedule'],
  });
  const draftTrip = createDraftTrip(trip, { status, miles, schedule });
  const isRecording = trip.status === 'recording';
  return (
    <FormProvider {...editor.form}>
      <FormScreen
        footer={
          <>
            {memory && <MemoryNote trip={trip} memory={memory} />}
            <Button
              label="Save"
              isLoading={editor.isSaving}
              isDisabled={isRecording}
              onPress={editor.submitForm}
            />
          </>
        }
      >
        <TripBanner trip={trip} />
        <TripSummary trip={draftTrip} onStopPress={setStopIndex} />
        <TripDetailsFields
          classificationNote={
            status === trip.status ? describeClassificationRule(trip, namedLocations) : undefined
          }
          suggestions={suggestions}
          destination={getEndStop(trip)}
          deduction={computeTripAmounts(draftTrip, ratePeriods).potentialDeduction}
          onClientChange={editor.updateSuggestedPurpose}
        />
        <MilesField trip={trip} />
        {trip.source !== 'auto' && <ScheduleFields />}
        {!isRecording && (
          <Button label="Delete trip" variant="danger" onPress={editor.deleteTrip} />
        )}
      </FormScreen>
      {!isRecording && (
        <TripMenu detail={detail} onAction={editor.runWithSavedTrip} onDelete={editor.deleteTrip} />
      )}
      {editedStop && stopIndex !== null && (
        <StopSheet
          trip={trip}
          stop={editedStop}
          stopIndex={stopIndex}
          onClosed={() => {
            setStopIndex(null);
          }}
        />
      )}
    </FormProvider>
  );
});
