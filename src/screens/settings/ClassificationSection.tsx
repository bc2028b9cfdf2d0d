import Clock from 'lucide-react-native/icons/clock';
import MapPin from 'lucide-react-native/icons/map-pin';
import Tag from 'lucide-react-native/icons/tag';
import WandSparkles from 'lucide-react-native/icons/wand-sparkles';
import { observer } from 'mobx-react-lite';
import { useCore } from '../../app/AppContext';
import { ListCard } from '../../components/layout/Card';
import { Section } from '../../components/layout/Section';
import { formatWorkHours } from '../../domain/dates/workweek';
import { formatNameList } from './formatNameList';
import { NavigationRow } from './NavigationRow';
import { SettingSwitchRow } from './SettingSwitchRow';

export const ClassificationSection = observer(function ClassificationSection() {
  const { settings, namedLocations } = useCore().settingsStore;
  return (
    <Section title="Sorting trips">
      <ListCard>
        <SettingSwitchRow
          settingName="autoClassify"
          icon={WandSparkles}
          title="Auto-classify"
          subtitle="By work hours and locations"
        />
        <NavigationRow
          routeName="WorkHours"
          icon={Clock}
          title="Work hours"
          subtitle={formatWorkHours(settings.workHours)}
        />
        <NavigationRow
          routeName="NamedLocations"
          icon={MapPin}
          title="Named locations"
          subtitle={formatNameList(namedLocations) ?? 'Add your home and office'}
        />
        <NavigationRow
          routeName="Purposes"
          icon={Tag}
          title="Purposes"
          subtitle="Built-in ones and your own"
        />
      </ListCard>
    </Section>
  );
});
