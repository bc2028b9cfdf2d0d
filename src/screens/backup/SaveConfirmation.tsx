import FileCheck from 'lucide-react-native/icons/file-check';
import Share from 'lucide-react-native/icons/share';
import { useCore, useServices } from '../../app/AppContext';
import type { BackupFile } from '../../backup/createBackup';
import { Button } from '../../components/controls/Button';
import { EmptyState } from '../../components/feedback/EmptyState';
import { Screen } from '../../components/layout/Screen';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { updateSettings } from '../../operations/settings/updateSettings';

interface SaveConfirmationProps {
  file: BackupFile;
  onClose: () => void;
}

/** A cancelled share resolves like a completed one, so only the user knows that `file` was saved. */
export function SaveConfirmation({ file, onClose }: SaveConfirmationProps) {
  const core = useCore();
  const { haptics, sharer } = useServices();
  const sharing = useAsyncAction(() => sharer.shareFile(file.uri, 'backup'), 'Couldn’t share');
  const confirmation = useAsyncAction(async () => {
    await updateSettings(core, { lastBackupAt: file.createdAt });
    haptics.playSuccess();
    onClose();
  });
  return (
    <Screen
      footer={
        <>
          <Button
            label="Yes, it’s saved"
            isLoading={confirmation.isPending}
            onPress={confirmation.run}
          />
          <Button label="No, not now" variant="neutral" onPress={onClose} />
        </>
      }
    >
      <EmptyState
        icon={FileCheck}
        title="Did you save the file?"
        message={`Check that “${file.title}” arrived in your cloud drive, email or computer.`}
        action={{ label: 'Share it again', icon: Share, onPress: sharing.run }}
      />
    </Screen>
  );
}
