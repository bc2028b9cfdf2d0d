import { useCore } from '../../app/AppContext';
import { Button } from '../../components/Button';
import type { Vehicle } from '../../domain/vehicle';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useConfirm } from '../../hooks/useConfirm';
import { hasVehicleTrips, removeVehicle, saveVehicle } from '../../operations/editVehicles';

interface ArchiveVehicleButtonProps {
  vehicle: Vehicle;
  onRemoved: () => void;
}

/** Archives a vehicle that has trips, deletes one that has none, and restores an archived one. */
export function ArchiveVehicleButton({ vehicle, onRemoved }: ArchiveVehicleButtonProps) {
  const core = useCore();
  const confirm = useConfirm();
  const restore = useAsyncAction(() => saveVehicle(core, { ...vehicle, isArchived: false }));
  const remove = useAsyncAction(async () => {
    const hasTrips = await hasVehicleTrips(core, vehicle);
    const confirmLabel = hasTrips ? 'Archive' : 'Delete';
    const isConfirmed = await confirm({
      title: `${confirmLabel} ${vehicle.name}?`,
      message: hasTrips
        ? 'It has trips, so it stays in your log and reports.'
        : 'It has no trips. Its odometer readings are deleted too.',
      confirmLabel,
      isDestructive: !hasTrips,
    });
    if (!isConfirmed) return;
    await removeVehicle(core, vehicle);
    onRemoved();
  });
  if (vehicle.isArchived)
    return <Button label="Unarchive" variant="soft" size="regular" onPress={restore.run} />;
  return (
    <Button
      label="Remove vehicle"
      variant="danger"
      size="regular"
      isLoading={remove.isPending}
      onPress={remove.run}
    />
  );
}
