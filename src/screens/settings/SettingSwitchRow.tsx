import { observer } from 'mobx-react-lite';
import { useCore } from '../../app/AppContext';
import type { ListRowProps } from '../../components/content/ListRow';
import { SwitchRow } from '../../components/content/SwitchRow';
import { useAsyncSwitch } from '../../hooks/useAsyncSwitch';
import { updateSettings } from '../../operations/settings/updateSettings';

interface SettingSwitchRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'icon'> {
  settingName: 'batterySaver' | 'autoClassify' | 'autoNameStops';
}

export const SettingSwitchRow = observer(function SettingSwitchRow({
  settingName,
  ...rowProps
}: SettingSwitchRowProps) {
  const core = useCore();
  const switchProps = useAsyncSwitch(core.settingsStore.settings[settingName], (value) =>
    updateSettings(core, { [settingName]: value }),
  );
  return <SwitchRow {...rowProps} {...switchProps} />;
});
