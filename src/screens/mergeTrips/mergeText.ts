import { formatDate } from '../../domain/dates/formatDate';
import type { MergeField } from '../../domain/trips/tripMerge';
import type { SettingsStore } from '../../stores/SettingsStore';

export const FIELD_LABELS: Record<MergeField, string> = {
  classification: 'Classification',
  purposeId: 'Purpose',
  clientName: 'Client',
  propertyAddress: 'Property',
  vehicleId: 'Vehicle',
  reimbursedAt: 'Payment date',
};

export function formatFieldValue(
  field: MergeField,
  value: string,
  { purposes, vehicles }: SettingsStore,
): string {
  switch (field) {
    case 'classification':
      return value.charAt(0).toUpperCase() + value.slice(1);
    case 'purposeId':
      return purposes.find(({ id }) => id === value)?.label ?? 'Deleted purpose';
    case 'vehicleId':
      return vehicles.find(({ id }) => id === value)?.name ?? 'Deleted vehicle';
    case 'reimbursedAt':
      return formatDate(value);
    case 'clientName':
    case 'propertyAddress':
      return value;
  }
}
