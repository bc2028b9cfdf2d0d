import { useNavigation } from '@react-navigation/native';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import { ListRow } from '../../components/content/ListRow';
import { ListCard } from '../../components/layout/Card';
import type { Filing } from '../../domain/filing/filing';
import { formatCount } from '../../domain/numbers/formatNumber';
import { useFiling } from '../../hooks/useFiling';

function formatSubtitle(filing: Filing | undefined): string {
  if (!filing) return 'Check your log for your accountant';
  const { problems, report, year } = filing;
  if (problems.length > 0) return `${formatCount(problems.length, 'thing')} to fix first`;
  return report.rows.length > 0 ? 'Nothing to fix' : `No business trips in ${year}`;
}

export function ReadyToFileRow({ year }: { year: number }) {
  const navigation = useNavigation();
  const { value } = useFiling(year);
  const filing = value?.year === year ? value : undefined;
  return (
    <ListCard>
      <ListRow
        icon={ClipboardCheck}
        tone={filing && filing.problems.length > 0 ? 'warning' : 'accent'}
        title={`Get ${year} ready to file`}
        subtitle={formatSubtitle(filing)}
        onPress={() => {
          navigation.navigate('ReadyToFile', { year });
        }}
      />
    </ListCard>
  );
}
