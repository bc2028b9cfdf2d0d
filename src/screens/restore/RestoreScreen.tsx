import { usePreventRemove } from '@react-navigation/native';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import FileX from 'lucide-react-native/icons/file-x';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { Button } from '../../components/controls/Button';
import { Banner } from '../../components/feedback/Banner';
import { EmptyState } from '../../components/feedback/EmptyState';
import { ProgressScreen } from '../../components/feedback/ProgressScreen';
import { useSnackbar } from '../../components/feedback/SnackbarProvider';
import { Screen } from '../../components/layout/Screen';
import { PreviewStep } from './PreviewStep';
import { RestoredStep } from './RestoredStep';
import { useRestoreFlow } from './useRestoreFlow';

export function RestoreScreen() {
  const { step, progress, canUndo, chooseFile, confirmRestore, requestUndo } = useRestoreFlow();
  const { showSnackbar } = useSnackbar();
  usePreventRemove(progress !== null, () => {
    showSnackbar('One moment, this is almost done');
  });

  if (progress) return <ProgressScreen {...progress} />;
  if (step.name === 'restored') return <RestoredStep onUndo={requestUndo} />;
  if (step.name === 'preview') {
    return (
      <PreviewStep preview={step.preview} onConfirm={confirmRestore} onChooseFile={chooseFile} />
    );
  }
  const isRejected = step.name === 'rejected';
  return (
    <Screen
      footer={
        <Button
          label={isRejected ? 'Choose another file' : 'Choose a backup'}
          icon={FolderOpen}
          onPress={chooseFile}
        />
      }
    >
      {canUndo && (
        <Banner
          icon={Undo2}
          tone="accent"
          title="You restored a backup"
          message="You can go back to your earlier log until the app restarts."
          action={{ label: 'Undo restore', onPress: requestUndo }}
        />
      )}
      {isRejected ? (
        <EmptyState
          icon={FileX}
          tone="warning"
          title="Can’t restore this file"
          message={`${step.message} Your log hasn’t changed.`}
        />
      ) : (
        <EmptyState
          icon={ArchiveRestore}
          title="Bring back your log"
          message="Choose a “Mileage Backup” file that you saved. You’ll see what’s in it before anything changes."
        />
      )}
    </Screen>
  );
}
