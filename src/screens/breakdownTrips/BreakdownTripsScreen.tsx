import { useNavigation } from '@react-navigation/native';
import Route from 'lucide-react-native/icons/route';
import { useLayoutEffect } from 'react';
import type { ScreenProps } from '../../app/routes';
import { AppText } from '../../components/content/AppText';
import { EmptyState } from '../../components/feedback/EmptyState';
import { ReadFallback } from '../../components/feedback/ReadFallback';
import { CardList } from '../../components/layout/CardList';
import { ScreenFrame } from '../../components/layout/ScreenFrame';
import { ReportExportBar } from '../../components/reports/ReportExportBar';
import { ReportSummaryCard } from '../../components/reports/ReportSummaryCard';
import { TripRow } from '../../components/trips/TripRow';
import type { Report } from '../../domain/reports/report';
import type { BreakdownKind } from '../../domain/reports/reportCriteria';
import { useReport } from '../../hooks/useReport';

const TITLES: Record<BreakdownKind, string> = {
  client: 'Client',
  property: 'Property',
  purpose: 'Purpose',
};

export function BreakdownTripsScreen({ navigation, route }: ScreenProps<'BreakdownTrips'>) {
  const { criteria, kind } = route.params;
  const read = useReport(criteria, route.params);

  useLayoutEffect(() => {
    navigation.setOptions({ title: TITLES[kind] });
  }, [navigation, kind]);

  return (
    <ScreenFrame footer={<ReportExportBar read={read} />}>
      {read.value ? <GroupTripList report={read.value} /> : <ReadFallback read={read} />}
    </ScreenFrame>
  );
}

function GroupTripList({ report }: { report: Report }) {
  const navigation = useNavigation();
  if (!report.group) {
    return (
      <EmptyState
        icon={Route}
        tone="neutral"
        title="No trips left here"
        message="They were changed or deleted. Go back to see the new totals."
      />
    );
  }
  return (
    <CardList
      items={report.rows}
      getKey={({ trip }) => trip.id}
      header={
        <>
          <AppText role="heading" variant="figure">
            {report.group.label}
          </AppText>
          <ReportSummaryCard report={report} />
        </>
      }
      renderRow={({ trip }) => (
        <TripRow
          trip={trip}
          onPress={() => {
            navigation.navigate('TripDetail', { tripId: trip.id });
          }}
        />
      )}
    />
  );
}
