import { useCore } from '../../app/AppContext';
import { Button } from '../../components/controls/Button';
import { TextEntrySheet } from '../../components/sheets/TextEntrySheet';
import { createUniqueNameField } from '../../domain/forms/formFields';
import type { Purpose } from '../../domain/records/purpose';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useConfirm } from '../../hooks/useConfirm';
import { addPurpose, deletePurpose, renamePurpose } from '../../operations/settings/editPurposes';

interface PurposeSheetProps {
  isOpen: boolean;
  /** Null adds a purpose. */
  purpose: Purpose | null;
  onClose: () => void;
}

export function PurposeSheet({ isOpen, purpose, onClose }: PurposeSheetProps) {
  const core = useCore();
  const confirm = useConfirm();
  // Adding an archived purpose's label restores that purpose, so only a rename conflicts with it.
  const existingLabels = core.settingsStore.purposes
    .filter((other) => (purpose ? other.id !== purpose.id : !other.isArchived))
    .map((other) => other.label);
  const deleteAction = useAsyncAction(async (deletedPurpose: Purpose) => {
    const isConfirmed = await confirm({
      title: `Delete ${deletedPurpose.label}?`,
      message: 'Trips that already have this purpose keep it.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await deletePurpose(core, deletedPurpose);
    onClose();
  }, 'Couldn’t delete');

  return (
    <TextEntrySheet
      isOpen={isOpen}
      title={purpose ? 'Edit purpose' : 'New purpose'}
      input={{ label: 'Name', placeholder: 'Appraisal', autoCapitalize: 'words' }}
      initialText={purpose?.label ?? ''}
      field={createUniqueNameField(existingLabels, 'You already have this purpose.')}
      footnote={purpose ? 'A new name also shows on past trips.' : undefined}
      onSave={(label) => (purpose ? renamePurpose(core, purpose, label) : addPurpose(core, label))}
      onClose={onClose}
    >
      {purpose && (
        <Button
          label="Delete purpose"
          variant="danger"
          size="regular"
          isLoading={deleteAction.isPending}
          onPress={() => {
            deleteAction.run(purpose);
          }}
        />
      )}
    </TextEntrySheet>
  );
}
