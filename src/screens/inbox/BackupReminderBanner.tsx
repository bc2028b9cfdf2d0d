import { useNavigation } from '@react-navigation/native';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import { observer } from 'mobx-react-lite';
import { useCore } from '../../app/AppContext';
import { getBackupReminderTime } from '../../backup/backupReminder';
import { Banner } from '../../components/feedback/Banner';
import { formatDate } from '../../domain/dates/formatDate';
import { getLocalDateIn } from '../../domain/dates/localDate';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useCreationRange } from '../../hooks/useCreationRange';
import { getCurrentInstant } from '../../operations/currentTime';
import { updateSettings } from '../../operations/settings/updateSettings';

/** Renders nothing unless a backup is due. */
export const BackupReminderBanner = observer(function BackupReminderBanner() {
  const core = useCore();
  const navigation = useNavigation();
  const { clock } = core.services;
  const { settings } = core.settingsStore;
  const dueAt = getBackupReminderTime(useCreationRange(), settings);
  const dismissal = useAsyncAction(() =>
    updateSettings(core, { backupReminderDismissedAt: getCurrentInstant(clock) }),
  );
  if (dueAt === null || getLocalDateIn(clock, dueAt) > core.deviceStore.today) return null;

  const subject =
    settings.lastBackupAt === null
      ? 'Your trips are'
      : `Your trips since ${formatDate(getLocalDateIn(clock, settings.lastBackupAt))} are`;
  return (
    <Banner
      icon={ShieldAlert}
      title="Time to back up"
      message={`${subject} only on this phone. If it’s lost, so are they.`}
      action={{
        label: 'Back up',
        onPress: () => {
          navigation.navigate('Backup');
        },
      }}
      onDismiss={dismissal.run}
    />
  );
});
