import Calculator from 'lucide-react-native/icons/calculator';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import { useLayoutEffect, useState } from 'react';
import { useServices } from '../../app/AppContext';
import type { ScreenProps } from '../../app/routes';
import { HeaderButton } from '../../components/controls/HeaderButton';
import { EmptyState } from '../../components/feedback/EmptyState';
import { ReadFallback } from '../../components/feedback/ReadFallback';
import { Screen } from '../../components/layout/Screen';
import { ReportExportBar } from '../../components/reports/ReportExportBar';
import { ReportSummaryCard } from '../../components/reports/ReportSummaryCard';
import { getYear, getYearRange } from '../../domain/dates/localDate';
import { isFilingSeason, selectFilingYear } from '../../domain/filing/filing';
import { createReportCriteria, type ReportCriteria } from '../../domain/reports/reportCriteria';
import { useReport } from '../../hooks/useReport';
import { getToday } from '../../operations/currentTime';
import { BreakdownLinks } from './BreakdownLinks';
import { RangeChips } from './RangeChips';
import { ReadyToFileRow } from './ReadyToFileRow';
import { ReportChart } from './ReportChart';
import { ReportOptions } from './ReportOptions';

export function ReportsScreen({ navigation }: ScreenProps<'Reports'>) {
  const today = getToday(useServices().clock);
  const [criteria, setCriteria] = useState(createReportCriteria(getYearRange(getYear(today))));
  const read = useReport(criteria);
  const report = read.value;

  useLayoutEffect(() => {
    navigation.setOptions({
      headerRight: () => (
        <HeaderButton
          label="Rate calculator"
          icon={Calculator}
          onPress={() => {
            navigation.navigate('RateCalculator');
          }}
        />
      ),
    });
  }, [navigation]);

  function updateCriteria(changes: Partial<ReportCriteria>): void {
    setCriteria((currentCriteria) => ({ ...currentCriteria, ...changes }));
  }

  const readyToFileRow = <ReadyToFileRow year={selectFilingYear(today, criteria.range)} />;
  return (
    <Screen footer={<ReportExportBar read={read} />}>
      {isFilingSeason(today) && readyToFileRow}
      <RangeChips
        today={today}
        range={criteria.range}
        onChange={(range) => {
          updateCriteria({ range });
        }}
      />
      {report === undefined ? (
        <ReadFallback read={read} />
      ) : (
        <>
          <ReportSummaryCard report={report}>
            {report.rows.length > 0 ? (
              <ReportChart report={report} />
            ) : (
              <EmptyState
                icon={ChartColumn}
                tone="neutral"
                title="No trips in this range"
                message="Pick other dates, or change which trips to include."
              />
            )}
          </ReportSummaryCard>
          {!isFilingSeason(today) && readyToFileRow}
          <ReportOptions criteria={criteria} onChange={updateCriteria} />
          {report.totals.businessTripCount > 0 && <BreakdownLinks criteria={criteria} />}
        </>
      )}
    </Screen>
  );
}
