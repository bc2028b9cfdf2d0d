import { useCore } from '../../app/AppContext';
import { Button } from '../../components/controls/Button';
import type { Vehicle } from '../../domain/records/vehicle';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useConfirm } from '../../hooks/useConfirm';
import {
  removeVehicle,
  saveVehicle,
  selectRemovalMethod,
} from '../../operations/settings/editVehicles';

const REMOVAL_PROMPTS = {
  archive: {
    message:
      'It has trips, so it stays in your log and reports. If you sold it, enter its last odometer reading for that year.',
    confirmLabel: 'Archive',
  },
  delete: {
    message: 'It has no trips. Its odometer readings are deleted too.',
    confirmLabel: 'Delete',
    isDestructive: true,
  },
};

interface ArchiveVehicleButtonProps {
  vehicle: Vehicle;
  onRemoved: () => void;
}

/** Archives a vehicle that has trips, deletes one that has none, and restores an archived one. */
export function ArchiveVehicleButton({ vehicle, onRemoved }: ArchiveVehicleButtonProps) {
  const core = useCore();
  const confirm = useConfirm();
  const unarchiveAction = useAsyncAction(() =>
    saveVehicle(core, { ...vehicle, isArchived: false }),
  );
  const removeAction = useAsyncAction(async () => {
    const prompt = REMOVAL_PROMPTS[await selectRemovalMethod(core, vehicle)];
    if (!(await confirm({ title: `${prompt.confirmLabel} ${vehicle.name}?`, ...prompt }))) return;
    await removeVehicle(core, vehicle);
    onRemoved();
  }, 'Couldn’t remove the vehicle');
  if (vehicle.isArchived) {
    return <Button label="Unarchive" variant="soft" size="regular" onPress={unarchiveAction.run} />;
  }
  return (
    <Button
      label="Remove vehicle"
      variant="danger"
      size="regular"
      isLoading={removeAction.isPending}
      onPress={removeAction.run}
    />
  );
}
