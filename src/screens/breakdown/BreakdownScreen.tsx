import { useNavigation } from '@react-navigation/native';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import { useLayoutEffect, useMemo } from 'react';
import type { ScreenProps } from '../../app/routes';
import { EmptyState } from '../../components/feedback/EmptyState';
import { ReadFallback } from '../../components/feedback/ReadFallback';
import { Card } from '../../components/layout/Card';
import { CardList } from '../../components/layout/CardList';
import { ScreenFrame } from '../../components/layout/ScreenFrame';
import { ReportHeadline } from '../../components/reports/ReportHeadline';
import { BREAKDOWN_TITLES, computeBreakdown } from '../../domain/reports/breakdown';
import type { Report } from '../../domain/reports/report';
import type { BreakdownKind } from '../../domain/reports/reportCriteria';
import { useReport } from '../../hooks/useReport';
import { BreakdownRow } from './BreakdownRow';

export function BreakdownScreen({ navigation, route }: ScreenProps<'Breakdown'>) {
  const { criteria, kind } = route.params;
  const read = useReport(criteria);

  useLayoutEffect(() => {
    navigation.setOptions({ title: BREAKDOWN_TITLES[kind] });
  }, [navigation, kind]);

  return (
    <ScreenFrame>
      {read.value ? <GroupList report={read.value} kind={kind} /> : <ReadFallback read={read} />}
    </ScreenFrame>
  );
}

function GroupList({ report, kind }: { report: Report; kind: BreakdownKind }) {
  const navigation = useNavigation();
  const { rows, lookups, criteria } = report;
  const groups = useMemo(
    () => computeBreakdown(rows, kind, lookups.purposes),
    [rows, kind, lookups],
  );
  if (groups.length === 0) {
    return (
      <EmptyState
        icon={ChartColumn}
        tone="neutral"
        title="No business trips in this range"
        message="Go back to pick other dates."
      />
    );
  }
  const maxDeduction = groups.reduce(
    (max, { totals }) => Math.max(max, totals.deduction.toNumber()),
    0,
  );
  return (
    <CardList
      items={groups}
      getKey={(group) => group.groupKey ?? ''}
      header={
        <Card>
          <ReportHeadline report={report} />
        </Card>
      }
      renderRow={(group) => (
        <BreakdownRow
          group={group}
          maxDeduction={maxDeduction}
          onPress={() => {
            navigation.navigate('BreakdownTrips', { criteria, kind, groupKey: group.groupKey });
          }}
        />
      )}
    />
  );
}
