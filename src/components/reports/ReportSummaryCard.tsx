import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Fragment, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { listReportFigures } from '../../domain/reports/formatReport';
import { getRateNotice, type Report } from '../../domain/reports/report';
import { MIN_TOUCH_SIZE, SPACING } from '../../theme/metrics';
import { AppText } from '../content/AppText';
import { FigureRow } from '../content/FigureRow';
import { Icon } from '../content/Icon';
import { Touchable } from '../controls/Touchable';
import { Card, Separator } from '../layout/Card';
import { ReportHeadline } from './ReportHeadline';

interface ReportSummaryCardProps {
  report: Report;
  /** Shown between the deduction and the other figures. */
  children?: ReactNode;
}

export function ReportSummaryCard({ report, children }: ReportSummaryCardProps) {
  const rateNotice = getRateNotice(report);
  return (
    <Card>
      <ReportHeadline report={report} />
      {children}
      {listReportFigures(report).map((figures, index) => (
        <Fragment key={index}>
          <Separator />
          {figures.map((figure) => (
            <FigureRow key={figure.label} {...figure} />
          ))}
        </Fragment>
      ))}
      {rateNotice !== null && <RateNoticeLink notice={rateNotice} />}
    </Card>
  );
}

function RateNoticeLink({ notice }: { notice: string }) {
  const navigation = useNavigation();
  return (
    <Touchable
      aria-label={notice}
      accessibilityHint="Opens the IRS rates"
      style={styles.notice}
      onPress={() => {
        navigation.navigate('Rates');
      }}
    >
      <AppText variant="caption" color="warning" style={styles.noticeText}>
        {notice}
      </AppText>
      <Icon icon={ChevronRight} color="warning" size={16} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: MIN_TOUCH_SIZE,
    marginVertical: -SPACING.sm,
    paddingVertical: SPACING.sm,
  },
  noticeText: { flex: 1 },
});
