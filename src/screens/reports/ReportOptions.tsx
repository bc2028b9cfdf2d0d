import { observer } from 'mobx-react-lite';
import { useCore } from '../../app/AppContext';
import { SwitchRow } from '../../components/content/SwitchRow';
import { ListCard } from '../../components/layout/Card';
import { CLASSIFICATION_LABELS, type ReportCriteria } from '../../domain/reports/reportCriteria';
import { OptionRow } from './OptionRow';

const CLASSIFICATION_OPTIONS = (['business', 'personal', 'unclassified', 'all'] as const).map(
  (value) => ({ value, label: CLASSIFICATION_LABELS[value] }),
);

interface ReportOptionsProps {
  criteria: ReportCriteria;
  onChange: (changes: Partial<ReportCriteria>) => void;
}

export const ReportOptions = observer(function ReportOptions({
  criteria,
  onChange,
}: ReportOptionsProps) {
  const { vehicles } = useCore().settingsStore;
  const vehicleOptions = [
    { value: null, label: 'All vehicles' },
    ...vehicles.map(({ id, name }) => ({ value: id, label: name })),
  ];
  return (
    <ListCard>
      <OptionRow
        title="Trips to include"
        options={CLASSIFICATION_OPTIONS}
        value={criteria.classification}
        onChange={(classification) => {
          onChange({ classification });
        }}
      />
      {vehicles.length > 1 && (
        <OptionRow
          title="Vehicle"
          options={vehicleOptions}
          value={criteria.vehicleId}
          onChange={(vehicleId) => {
            onChange({ vehicleId });
          }}
        />
      )}
      <SwitchRow
        title="Reimbursement columns"
        subtitle="Adds them to the PDF"
        value={criteria.includesReimbursements}
        onChange={(includesReimbursements) => {
          onChange({ includesReimbursements });
        }}
      />
      <SwitchRow
        title="Leave out client names"
        subtitle="Notes are left out too"
        value={!criteria.includesClientNames}
        onChange={(omitsClientNames) => {
          onChange({ includesClientNames: !omitsClientNames });
        }}
      />
    </ListCard>
  );
});
