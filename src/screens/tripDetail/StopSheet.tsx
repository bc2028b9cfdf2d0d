import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { useCore } from '../../app/AppContext';
import { Button } from '../../components/controls/Button';
import { TextField } from '../../components/fields/TextField';
import { ListCard } from '../../components/layout/Card';
import { Section } from '../../components/layout/Section';
import { Sheet } from '../../components/sheets/Sheet';
import { optionalLabelField } from '../../domain/forms/formFields';
import { getExportLabel, type Stop } from '../../domain/records/stop';
import type { Trip } from '../../domain/records/trip';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useConfirmedClose } from '../../hooks/useDiscardGuard';
import { relabelStops } from '../../operations/trips/relabelStops';
import { StopPositionActions } from './StopPositionActions';

const recordedStopSchema = z.object({ label: optionalLabelField });
/** The label is all that is known of a stop without a position. */
const typedStopSchema = recordedStopSchema.refine(({ label }) => label !== null, {
  path: ['label'],
  error: 'Enter a name or an address.',
});

interface StopSheetProps {
  trip: Trip;
  stop: Stop;
  stopIndex: number;
  onClosed: () => void;
}

/** Edits the label of one stop. The sheet opens when it mounts. */
export function StopSheet({ trip, stop, stopIndex, onClosed }: StopSheetProps) {
  const core = useCore();
  const navigation = useNavigation();
  const [isOpen, setIsOpen] = useState(true);
  const isLocationFormNextRef = useRef(false);
  const { position } = stop;
  const form = useForm({
    resolver: zodResolver(position ? recordedStopSchema : typedStopSchema),
    defaultValues: { label: stop.label ?? '' },
  });
  const { isDirty } = form.formState;

  const save = useAsyncAction(() =>
    form.handleSubmit(async ({ label }) => {
      if (label !== stop.label) {
        await relabelStops(core, [trip], [{ trip, stopIndex, stop, label }]);
      }
      setIsOpen(false);
    })(),
  );
  const requestClose = useConfirmedClose(isDirty, () => {
    setIsOpen(false);
  });

  function handleClosed(): void {
    onClosed();
    if (!isLocationFormNextRef.current || !position) return;
    const prefill = { address: form.getValues('label').trim(), position };
    navigation.navigate('NamedLocationForm', { prefill });
  }

  return (
    <Sheet
      isOpen={isOpen}
      title={getExportLabel(stop)}
      onClose={requestClose}
      onClosed={handleClosed}
    >
      <Section footnote={position ? 'Future stops at this spot get the same name.' : undefined}>
        <ListCard>
          <TextField
            control={form.control}
            name="label"
            label="Name"
            placeholder="Address or place"
            autoCapitalize="words"
            autoCorrect={false}
            onSubmitEditing={save.run}
          />
        </ListCard>
      </Section>
      {position && (
        <StopPositionActions
          position={position}
          onAddressFound={(address) => {
            form.setValue('label', address, { shouldDirty: true, shouldValidate: true });
          }}
          onSaveAsLocation={() => {
            isLocationFormNextRef.current = true;
            setIsOpen(false);
          }}
        />
      )}
      <Button label="Save name" isLoading={save.isPending} onPress={save.run} />
    </Sheet>
  );
}
