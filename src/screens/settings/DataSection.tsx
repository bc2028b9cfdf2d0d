import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import FileDown from 'lucide-react-native/icons/file-down';
import HardDriveUpload from 'lucide-react-native/icons/hard-drive-upload';
import Info from 'lucide-react-native/icons/info';
import Trash from 'lucide-react-native/icons/trash';
import { observer } from 'mobx-react-lite';
import { useCore } from '../../app/AppContext';
import { ListCard } from '../../components/layout/Card';
import { Section } from '../../components/layout/Section';
import { formatDate } from '../../domain/dates/formatDate';
import { getLocalDateIn } from '../../domain/dates/localDate';
import { NavigationRow } from './NavigationRow';

export const DataSection = observer(function DataSection() {
  const { services, settingsStore } = useCore();
  const { lastBackupAt } = settingsStore.settings;
  const backupText =
    lastBackupAt === null
      ? 'No backup yet'
      : `Last backup ${formatDate(getLocalDateIn(services.clock, lastBackupAt))}`;
  return (
    <>
      <Section title="Your data">
        <ListCard>
          <NavigationRow
            routeName="Backup"
            icon={HardDriveUpload}
            title="Back up"
            subtitle={backupText}
          />
          <NavigationRow
            routeName="Restore"
            icon={ArchiveRestore}
            title="Restore"
            subtitle="From a backup file"
          />
          <NavigationRow
            routeName="Import"
            icon={FileDown}
            title="Import trips"
            subtitle="From another app or a spreadsheet"
          />
          <NavigationRow routeName="About" icon={Info} title="About and privacy" />
        </ListCard>
      </Section>
      <ListCard>
        <NavigationRow
          routeName="DeleteAllData"
          icon={Trash}
          tone="danger"
          title="Delete all data"
        />
      </ListCard>
    </>
  );
});
