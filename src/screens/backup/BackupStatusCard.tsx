import { observer } from 'mobx-react-lite';
import { useCore } from '../../app/AppContext';
import { hasTripsSinceBackup } from '../../backup/backupReminder';
import { AppText } from '../../components/content/AppText';
import { Card } from '../../components/layout/Card';
import { formatRelativeDate } from '../../domain/dates/formatDate';
import { getLocalDateIn } from '../../domain/dates/localDate';
import { useCreationRange } from '../../hooks/useCreationRange';

export const BackupStatusCard = observer(function BackupStatusCard() {
  const { services, settingsStore, deviceStore } = useCore();
  const { lastBackupAt } = settingsStore.settings;
  const hasNewTrips = hasTripsSinceBackup(useCreationRange(), lastBackupAt);
  return (
    <Card>
      <AppText variant="captionStrong" color="textMuted">
        Last backup
      </AppText>
      <AppText role="heading" variant="title">
        {lastBackupAt === null
          ? 'None yet'
          : formatRelativeDate(getLocalDateIn(services.clock, lastBackupAt), deviceStore.today)}
      </AppText>
      <AppText color="textMuted">
        {lastBackupAt !== null && hasNewTrips
          ? 'The trips you’ve added since then are only on this phone.'
          : 'Your log isn’t in your phone’s cloud backup. A file you save here is its only other copy.'}
      </AppText>
    </Card>
  );
});
