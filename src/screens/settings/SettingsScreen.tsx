import { Screen } from '../../components/layout/Screen';
import { ClassificationSection } from './ClassificationSection';
import { DataSection } from './DataSection';
import { TaxSection } from './TaxSection';
import { TrackingSection } from './TrackingSection';

export function SettingsScreen() {
  return (
    <Screen>
      <TrackingSection />
      <ClassificationSection />
      <TaxSection />
      <DataSection />
    </Screen>
  );
}
