import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { LastVisitBadge } from '../../components/LastVisitBadge';
import type { PropertyMemory } from '../../domain/propertyMemory';
import type { Trip } from '../../domain/trip';
import { hasSuggestedDetails } from '../../domain/tripEditForm';
import { SPACING } from '../../theme/metrics';

export function MemoryNote({ trip, memory }: { trip: Trip; memory: PropertyMemory }) {
  return (
    <View accessible style={styles.row}>
      <AppText variant="caption" color="textMuted">
        {hasSuggestedDetails(trip, memory) ? 'Suggested. Save to keep.' : 'Return visit'}
      </AppText>
      <LastVisitBadge visitDate={memory.lastVisitDate} tripDate={trip.localDate} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
});
