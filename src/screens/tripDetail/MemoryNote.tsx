import { useFormContext, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/content/AppText';
import { LastVisitBadge } from '../../components/trips/LastVisitBadge';
import { listSuggestedFields, type TripEditValues } from '../../domain/forms/tripEditForm';
import type { Trip } from '../../domain/records/trip';
import type { PropertyMemory } from '../../domain/suggestions/propertyMemory';
import { SPACING } from '../../theme/metrics';

/** Names the suggestions beside Save, which accepts them: their fields may be scrolled out of view. */
export function MemoryNote({ trip, memory }: { trip: Trip; memory: PropertyMemory }) {
  const { control } = useFormContext<TripEditValues>();
  const [status, purposeId, clientName, propertyAddress] = useWatch({
    control,
    name: ['status', 'purposeId', 'clientName', 'propertyAddress'],
  });
  const values = { purposeId, clientName, propertyAddress };
  const fields = listSuggestedFields(trip, memory, values);
  if (status !== 'business' || fields.length === 0) return null;
  const names = fields.filter((field) => field !== 'purposeId').map((field) => values[field]);
  return (
    <View accessible style={styles.note}>
      <View style={styles.heading}>
        <AppText variant="caption" color="textMuted" numberOfLines={1}>
          {fields.includes('purposeId') ? 'Suggested: Second Showing' : 'Suggested'}
        </AppText>
        <LastVisitBadge visitDate={memory.lastVisitDate} tripDate={trip.localDate} />
      </View>
      {names.length > 0 && (
        <AppText variant="labelStrong" numberOfLines={1}>
          {names.join(' · ')}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  note: { paddingHorizontal: SPACING.xs, paddingBottom: SPACING.xs },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
