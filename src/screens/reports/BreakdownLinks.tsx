import { useNavigation } from '@react-navigation/native';
import House from 'lucide-react-native/icons/house';
import Tag from 'lucide-react-native/icons/tag';
import Users from 'lucide-react-native/icons/users';
import { ListCard } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { BREAKDOWN_TITLES } from '../../domain/breakdown';
import type { ReportCriteria } from '../../domain/reportCriteria';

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
