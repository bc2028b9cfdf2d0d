import BatteryMedium from 'lucide-react-native/icons/battery-medium';
import MapPinned from 'lucide-react-native/icons/map-pinned';
import Milestone from 'lucide-react-native/icons/milestone';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { observer } from 'mobx-react-lite';
import { useCore } from '../../app/AppContext';
import { ListRow } from '../../components/content/ListRow';
import { ListCard } from '../../components/layout/Card';
import { Section } from '../../components/layout/Section';
import { formatCount } from '../../domain/numbers/formatNumber';
import { useTrackingProblemCount } from '../../hooks/useTrackingProblemCount';
import { MinimumTripRow } from './MinimumTripRow';
import { NavigationRow } from './NavigationRow';
import { SettingSwitchRow } from './SettingSwitchRow';

export const TrackingSection = observer(function TrackingSection() {
  const { autoTracking } = useCore().settingsStore.settings;
  const problemCount = useTrackingProblemCount();
  const hasProblems = problemCount > 0;
  const statusText = autoTracking ? 'Everything is working' : 'Auto-tracking is off';
  return (
    <Section title="Tracking">
      <ListCard>
        <NavigationRow
          routeName="TrackingCheck"
          icon={hasProblems ? ShieldAlert : ShieldCheck}
          tone={hasProblems ? 'warning' : 'accent'}
          title="Tracking check"
          subtitle={hasProblems ? `${formatCount(problemCount, 'thing')} to check` : statusText}
        />
        <SettingSwitchRow
          settingName="batterySaver"
          icon={BatteryMedium}
          title="Battery saver"
          subtitle="Checks your position less often"
        />
        <MinimumTripRow />
        <SettingSwitchRow
          settingName="autoNameStops"
          icon={MapPinned}
          title="Name stops automatically"
          subtitle="Sends each stop’s position to Apple or Google to look up its address"
        />
        <ListRow icon={Milestone} title="Distance unit" value="Miles" />
      </ListCard>
    </Section>
  );
});
