import { observer } from 'mobx-react-lite';
import { useCore } from '../../app/AppContext';
import { AppText } from '../../components/content/AppText';
import { FigureRow } from '../../components/content/FigureRow';
import { Card } from '../../components/layout/Card';
import { formatDollars } from '../../domain/numbers/formatNumber';
import type { Trip } from '../../domain/records/trip';
import { getFieldValue, MERGE_FIELDS } from '../../domain/trips/tripMerge';
import { FIELD_LABELS, formatFieldValue } from './mergeText';

const AMOUNT_FIELDS = [
  { field: 'reimbursedAmount', label: 'Reimbursed' },
  { field: 'parkingAmount', label: 'Parking' },
  { field: 'tollsAmount', label: 'Tolls' },
] as const;

/** Lists the details that the merged `trip` will have. */
export const MergedDetails = observer(function MergedDetails({ trip }: { trip: Trip }) {
  const { settingsStore } = useCore();
  const { vehicles } = settingsStore;
  const fields = MERGE_FIELDS.filter((field) => field !== 'vehicleId' || vehicles.length > 1);
  const rows = [
    ...fields.map((field) => {
      const value = getFieldValue(trip, field, vehicles);
      return {
        label: FIELD_LABELS[field],
        value: value === null ? null : formatFieldValue(field, value, settingsStore),
      };
    }),
    ...AMOUNT_FIELDS.map(({ field, label }) => ({
      label,
      value: trip[field] === null ? null : formatDollars(trip[field]),
    })),
  ].flatMap(({ label, value }) =>
    value === null ? [] : <FigureRow key={label} label={label} value={value} />,
  );
  if (rows.length === 0 && trip.notes === null) return null;
  return (
    <Card>
      {rows}
      {trip.notes !== null && (
        <AppText color="textMuted">
          Notes: <AppText>{trip.notes}</AppText>
        </AppText>
      )}
    </Card>
  );
});
