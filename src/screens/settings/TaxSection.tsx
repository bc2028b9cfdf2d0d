import Calculator from 'lucide-react-native/icons/calculator';
import CarFront from 'lucide-react-native/icons/car-front';
import IdCard from 'lucide-react-native/icons/id-card';
import Landmark from 'lucide-react-native/icons/landmark';
import { observer } from 'mobx-react-lite';
import { useCore } from '../../app/AppContext';
import { ListCard } from '../../components/layout/Card';
import { Section } from '../../components/layout/Section';
import { formatDate } from '../../domain/dates/formatDate';
import { formatRate } from '../../domain/numbers/formatNumber';
import { useCurrentRate } from '../../hooks/useCurrentRate';
import { formatNameList } from './formatNameList';
import { NavigationRow } from './NavigationRow';

export const TaxSection = observer(function TaxSection() {
  const { settings, vehicles } = useCore().settingsStore;
  const { period, notice } = useCurrentRate();
  const rateText = `${formatRate(period.centsPerMile)} a mile since ${formatDate(period.effectiveFrom)}`;
  return (
    <Section title="Taxes">
      <ListCard>
        <NavigationRow
          routeName="Rates"
          icon={Landmark}
          tone={notice === null ? 'accent' : 'warning'}
          title="IRS rates"
          subtitle={notice ?? rateText}
        />
        <NavigationRow
          routeName="Vehicles"
          icon={CarFront}
          title="Vehicles"
          subtitle={
            formatNameList(vehicles.filter((vehicle) => !vehicle.isArchived)) ??
            'Your cars and their odometers'
          }
        />
        <NavigationRow
          routeName="Profile"
          icon={IdCard}
          title="Name on reports"
          subtitle={settings.agentName ?? settings.brokerageName ?? 'Your name and brokerage'}
        />
        <NavigationRow routeName="RateCalculator" icon={Calculator} title="Rate calculator" />
      </ListCard>
    </Section>
  );
});
