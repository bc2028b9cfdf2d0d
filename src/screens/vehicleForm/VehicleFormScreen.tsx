import { zodResolver } from '@hookform/resolvers/zod';
import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { z } from 'zod';
import { useCore } from '../../app/AppContext';
import type { ScreenProps } from '../../app/routes';
import { SwitchRow } from '../../components/content/SwitchRow';
import { Button } from '../../components/controls/Button';
import { DateTimeField } from '../../components/fields/DateTimeField';
import { TextField } from '../../components/fields/TextField';
import { ListCard } from '../../components/layout/Card';
import { FormScreen } from '../../components/layout/FormScreen';
import { Section } from '../../components/layout/Section';
import { createUniqueNameField } from '../../domain/forms/formFields';
import { type Vehicle, vehicleSchema } from '../../domain/records/vehicle';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import {
  createVehicle,
  getDefaultVehicle,
  saveVehicle,
} from '../../operations/settings/editVehicles';
import { ArchiveVehicleButton } from './ArchiveVehicleButton';
import { TaxYearSection } from './TaxYearSection';

function createVehicleFormSchema(otherVehicles: readonly Vehicle[]) {
  return vehicleSchema.pick({ placedInServiceDate: true }).extend({
    name: createUniqueNameField(
      otherVehicles.map((vehicle) => vehicle.name),
      'You already have a vehicle with this name.',
    ),
    becomesDefault: z.boolean(),
  });
}

export const VehicleFormScreen = observer(function VehicleFormScreen({
  route,
}: ScreenProps<'VehicleForm'>) {
  const core = useCore();
  const { vehicles } = core.settingsStore;
  const [newVehicle] = useState(() => createVehicle(core));
  const storedVehicle = vehicles.find(({ id }) => id === route.params?.vehicleId);
  const vehicle = storedVehicle ?? newVehicle;
  const otherVehicles = vehicles.filter(({ id }) => id !== vehicle.id);
  const form = useForm({
    resolver: zodResolver(createVehicleFormSchema(otherVehicles)),
    defaultValues: {
      name: vehicle.name,
      placedInServiceDate: vehicle.placedInServiceDate,
      becomesDefault: false,
    },
  });
  const { control } = form;
  const { value, onChange } = useController({ control, name: 'becomesDefault' }).field;
  const { submitForm, isSaving, closeForm } = useFormSubmit(form, ({ becomesDefault, ...fields }) =>
    saveVehicle(core, { ...vehicle, ...fields }, becomesDefault),
  );
  const canBecomeDefault =
    !vehicle.isArchived &&
    getDefaultVehicle(core)?.id !== vehicle.id &&
    otherVehicles.some((other) => !other.isArchived);

  return (
    <FormScreen footer={<Button label="Save" isLoading={isSaving} onPress={submitForm} />}>
      <Section footnote="In service is the day you first drove it for business. Schedule C asks for it.">
        <ListCard>
          <TextField
            control={control}
            name="name"
            label="Name"
            placeholder="Sedan"
            autoCapitalize="words"
            autoFocus={!storedVehicle}
          />
          <DateTimeField
            control={control}
            name="placedInServiceDate"
            label="In service"
            mode="date"
            maximumDate={core.deviceStore.today}
          />
          {canBecomeDefault && (
            <SwitchRow title="Use for new trips" value={value} onChange={onChange} />
          )}
        </ListCard>
      </Section>
      {storedVehicle && <TaxYearSection vehicle={storedVehicle} today={core.deviceStore.today} />}
      {storedVehicle && <ArchiveVehicleButton vehicle={storedVehicle} onRemoved={closeForm} />}
    </FormScreen>
  );
});
