import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useCore } from '../../app/AppContext';
import type { TripDetailsValues } from '../../domain/forms/tripDetailsForm';
import { resolveVehicle } from '../../domain/records/vehicle';
import { PickerRow } from '../fields/PickerRow';
import { ListCard } from '../layout/Card';
import { OptionSheet } from '../sheets/OptionSheet';

/** Renders nothing unless there are two or more vehicles to choose from. */
export const VehicleField = observer(function VehicleField() {
  const { vehicles } = useCore().settingsStore;
  const { field, formState } = useController<TripDetailsValues, 'vehicleId'>({ name: 'vehicleId' });
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const storedVehicle = resolveVehicle(vehicles, formState.defaultValues?.vehicleId ?? null);
  const selectedVehicle = resolveVehicle(vehicles, field.value);
  const options = vehicles
    .filter((vehicle) => !vehicle.isArchived || vehicle === storedVehicle)
    .map(({ id, name }) => ({ value: id, label: name }));
  if (!selectedVehicle || options.length < 2) return null;
  return (
    <>
      <ListCard>
        <PickerRow
          label="Vehicle"
          value={selectedVehicle.name}
          onPress={() => {
            setIsSheetOpen(true);
          }}
        />
      </ListCard>
      <OptionSheet
        isOpen={isSheetOpen}
        title="Vehicle"
        options={options}
        selectedValue={selectedVehicle.id}
        onSelect={field.onChange}
        onClose={() => {
          setIsSheetOpen(false);
        }}
      />
    </>
  );
});
