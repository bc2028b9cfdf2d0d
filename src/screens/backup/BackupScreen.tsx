import { useNavigation } from '@react-navigation/native';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Lock from 'lucide-react-native/icons/lock';
import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';
import { useCore } from '../../app/AppContext';
import { type BackupFile, createBackup } from '../../backup/createBackup';
import { ListRow } from '../../components/content/ListRow';
import { Button } from '../../components/controls/Button';
import { Banner } from '../../components/feedback/Banner';
import { ProgressBar } from '../../components/feedback/ProgressBar';
import { ListCard } from '../../components/layout/Card';
import { Screen } from '../../components/layout/Screen';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { BackupContents } from './BackupContents';
import { BackupStatusCard } from './BackupStatusCard';
import { SaveConfirmation } from './SaveConfirmation';

export function BackupScreen() {
  const core = useCore();
  const navigation = useNavigation();
  const [fraction, setFraction] = useState(0);
  const [sharedFile, setSharedFile] = useState<BackupFile | null>(null);
  const backup = useAsyncAction(async () => {
    setFraction(0);
    const file = await createBackup(core, setFraction);
    await core.services.sharer.shareFile(file.uri, 'backup');
    setSharedFile(file);
  }, 'Couldn’t back up');

  if (sharedFile) {
    return (
      <SaveConfirmation
        file={sharedFile}
        onClose={() => {
          setSharedFile(null);
        }}
      />
    );
  }
  return (
    <Screen
      footer={
        <>
          {backup.isPending && <ProgressBar label="Backup progress" fraction={fraction} />}
          <Button
            label={backup.isPending ? 'Preparing backup…' : 'Back up now'}
            icon={Share}
            isLoading={backup.isPending}
            onPress={backup.run}
          />
        </>
      }
    >
      <BackupStatusCard />
      <BackupContents />
      <Banner
        icon={Lock}
        tone="neutral"
        message="The file holds your locations and clients, and has no password. Keep it somewhere private, off this phone."
      />
      <ListCard>
        <ListRow
          icon={ArchiveRestore}
          title="Restore from a backup"
          onPress={() => {
            navigation.navigate('Restore');
          }}
        />
      </ListCard>
    </Screen>
  );
}
