import { useCore } from '../../app/AppContext';
import { Button } from '../../components/controls/Button';
import type { NamedLocation } from '../../domain/records/namedLocation';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useConfirm } from '../../hooks/useConfirm';
import { deleteNamedLocation } from '../../operations/settings/editNamedLocations';

interface DeleteLocationButtonProps {
  location: NamedLocation;
  onDeleted: () => void;
}

export function DeleteLocationButton({ location, onDeleted }: DeleteLocationButtonProps) {
  const core = useCore();
  const confirm = useConfirm();
  const { run, isPending } = useAsyncAction(async () => {
    const isConfirmed = await confirm({
      title: `Delete ${location.name}?`,
      message: 'Your past trips keep its name.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await deleteNamedLocation(core, location.id);
    onDeleted();
  }, 'Couldn’t delete');
  return (
    <Button
      label="Delete location"
      variant="danger"
      size="regular"
      isLoading={isPending}
      onPress={run}
    />
  );
}
