import WandSparkles from 'lucide-react-native/icons/wand-sparkles';
import { observer } from 'mobx-react-lite';
import { useCore } from '../../app/AppContext';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { updateSettings } from '../../operations/settings/updateSettings';
import { Banner } from '../feedback/Banner';

/** Shown on a screen whose rule has no effect while `autoClassify` is off. */
export const AutoClassifyBanner = observer(function AutoClassifyBanner({
  message,
}: {
  message: string;
}) {
  const core = useCore();
  const enable = useAsyncAction(() => updateSettings(core, { autoClassify: true }));
  if (core.settingsStore.settings.autoClassify) return null;
  return (
    <Banner
      icon={WandSparkles}
      title="Auto-classify is off"
      message={message}
      action={{ label: 'Turn it on', onPress: enable.run }}
    />
  );
});
