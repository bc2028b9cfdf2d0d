import { useNavigation } from '@react-navigation/native';
import House from 'lucide-react-native/icons/house';
import Tag from 'lucide-react-native/icons/tag';
import Users from 'lucide-react-native/icons/users';
import { ListRow } from '../../components/content/ListRow';
import { ListCard } from '../../components/layout/Card';
import { Section } from '../../components/layout/Section';
import { BREAKDOWN_TITLES } from '../../domain/reports/breakdown';
import type { ReportCriteria } from '../../domain/reports/reportCriteria';

const LINKS = [
  { kind: 'client', icon: Users },
  { kind: 'property', icon: House },
  { kind: 'purpose', icon: Tag },
] as const;

export function BreakdownLinks({ criteria }: { criteria: ReportCriteria }) {
  const navigation = useNavigation();
  const businessCriteria: ReportCriteria = { ...criteria, classification: 'business' };
  return (
    <Section title="Where your business miles went">
      <ListCard>
        {LINKS.map(({ kind, icon }) => (
          <ListRow
            key={kind}
            icon={icon}
            title={BREAKDOWN_TITLES[kind]}
            onPress={() => {
              navigation.navigate('Breakdown', { criteria: businessCriteria, kind });
            }}
          />
        ))}
      </ListCard>
    </Section>
  );
}
