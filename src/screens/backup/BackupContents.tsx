import Route from 'lucide-react-native/icons/route';
import Settings from 'lucide-react-native/icons/settings';
import { ListCard } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { useTripCountLabel } from '../../hooks/useTripCountLabel';

export function BackupContents() {
  const tripCountLabel = useTripCountLabel();
  return (
    <Section title="One file holds everything">
      <ListCard>
        <ListRow
          icon={Route}
          title={tripCountLabel}
          subtitle="With routes, clients, notes and payments"
        />
        <ListRow
          icon={Settings}
          title="Your settings"
          subtitle="Places, vehicles, purposes and rates"
        />
      </ListCard>
    </Section>
  );
}
