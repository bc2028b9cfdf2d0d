import { useNavigation } from '@react-navigation/native';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import Share from 'lucide-react-native/icons/share';
import type { ScreenProps } from '../../app/routes';
import { Button } from '../../components/controls/Button';
import { EmptyState } from '../../components/feedback/EmptyState';
import { ReadFallback } from '../../components/feedback/ReadFallback';
import { Screen } from '../../components/layout/Screen';
import { ExportProgress } from '../../components/reports/ExportProgress';
import type { Filing } from '../../domain/filing/filing';
import { useExport } from '../../hooks/useExport';
import { useFiling } from '../../hooks/useFiling';
import type { FocusedRead } from '../../hooks/useFocusedTripRead';
import { exportAccountantPdf } from '../../operations/reports/exportReport';
import { FilingStatusCard } from './FilingStatusCard';
import { PartIvSection } from './PartIvSection';
import { ProblemList } from './ProblemList';
import { YearPicker } from './YearPicker';

export function ReadyToFileScreen({ navigation, route }: ScreenProps<'ReadyToFile'>) {
  const read = useFiling(route.params.year);
  return (
    <Screen footer={<SendButton read={read} />}>
      {read.value ? <FilingDetails filing={read.value} /> : <ReadFallback read={read} />}
      <YearPicker
        year={route.params.year}
        onChange={(year) => {
          navigation.setParams({ year });
        }}
      />
    </Screen>
  );
}

function FilingDetails({ filing }: { filing: Filing }) {
  const navigation = useNavigation();
  if (!filing.hasTrips) {
    return (
      <EmptyState
        icon={ClipboardCheck}
        title={`No trips in ${filing.year}`}
        message="If you kept that year’s log in another app or a spreadsheet, bring it in here."
        action={{
          label: 'Import trips',
          onPress: () => {
            navigation.navigate('Import');
          },
        }}
      />
    );
  }
  return (
    <>
      <FilingStatusCard filing={filing} />
      <ProblemList filing={filing} />
      {filing.vehicleUsages.map((usage) => (
        <PartIvSection key={usage.vehicle?.id ?? ''} usage={usage} year={filing.year} />
      ))}
    </>
  );
}

function SendButton({ read }: { read: FocusedRead<Filing> }) {
  const { startExport, progressFraction } = useExport(read);
  if (progressFraction !== null) return <ExportProgress fraction={progressFraction} />;
  return (
    <Button
      label="Send to my accountant"
      icon={Share}
      isDisabled={read.value === undefined || read.value.report.rows.length === 0}
      onPress={() => {
        startExport(exportAccountantPdf);
      }}
    />
  );
}
