import Share from 'lucide-react-native/icons/share';
import { StyleSheet, View } from 'react-native';
import type { Report } from '../../domain/reports/report';
import { useExport } from '../../hooks/useExport';
import type { FocusedRead } from '../../hooks/useFocusedTripRead';
import { exportCsv, exportPdf } from '../../operations/reports/exportReport';
import { SPACING } from '../../theme/metrics';
import { Button } from '../controls/Button';
import { ExportProgress } from './ExportProgress';

export function ReportExportBar({ read }: { read: FocusedRead<Report> }) {
  const { startExport, progressFraction } = useExport(read);
  if (progressFraction !== null) return <ExportProgress fraction={progressFraction} />;
  const isDisabled = read.value === undefined || read.value.rows.length === 0;
  return (
    <View style={styles.bar}>
      <Button
        label="CSV"
        variant="soft"
        size="large"
        isDisabled={isDisabled}
        onPress={() => {
          startExport(exportCsv);
        }}
      />
      <Button
        label="Export PDF"
        icon={Share}
        isDisabled={isDisabled}
        style={styles.primaryButton}
        onPress={() => {
          startExport(exportPdf);
        }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: SPACING.sm },
  primaryButton: { flex: 1 },
});
