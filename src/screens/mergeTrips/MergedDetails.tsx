import { observer } from 'mobx-react-lite';
import { useCore } from '../../app/AppContext';
import { Card } from '../../components/Card';
import { FigureRow } from '../../components/FigureRow';
import { formatDollars } from '../../domain/formatNumber';
import type { Trip } from '../../domain/trip';
import { getFieldValue, MERGE_FIELDS } from '../../domain/tripMerge';
import { FIELD_LABELS, formatFieldValue } from './mergeText';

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
        value: value && formatFieldValue(field, value, settingsStore),
      };
    }),
    { label: 'Reimbursed', value: trip.reimbursedAmount && formatDollars(trip.reimbursedAmount) },
    { label: 'Parking', value: trip.parkingAmount && formatDollars(trip.parkingAmount) },
    { label: 'Tolls', value: trip.tollsAmount && formatDollars(trip.tollsAmount) },
    { label: 'Notes', value: trip.notes },
  ].flatMap(({ label, value }) =>
    value === null ? [] : <FigureRow key={label} label={label} value={value} />,
  );
  return rows.length > 0 && <Card>{rows}</Card>;
});
