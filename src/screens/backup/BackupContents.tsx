import Route from 'lucide-react-native/icons/route';
import Settings from 'lucide-react-native/icons/settings';
import { ListRow } from '../../components/content/ListRow';
import { ListCard } from '../../components/layout/Card';
import { Section } from '../../components/layout/Section';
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
