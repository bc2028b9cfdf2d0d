import { observer } from 'mobx-react-lite';
import { useCore } from '../../app/AppContext';
import type { ListRowProps } from '../../components/ListRow';
import { SwitchRow } from '../../components/SwitchRow';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { updateSettings } from '../../operations/updateSettings';

interface SettingSwitchRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'icon'> {
  settingName: 'batterySaver' | 'autoClassify' | 'autoNameStops';
}

export const SettingSwitchRow = observer(function SettingSwitchRow({
  settingName,
  ...rowProps
}: SettingSwitchRowProps) {
  const core = useCore();
  const saveAction = useAsyncAction((value: boolean) =>
    updateSettings(core, { [settingName]: value }),
  );
  return (
    <SwitchRow
      {...rowProps}
      value={core.settingsStore.settings[settingName]}
      onChange={saveAction.run}
    />
  );
});
