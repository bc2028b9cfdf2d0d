import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { FigureRow } from '../../components/content/FigureRow';
import { ListRow } from '../../components/content/ListRow';
import { ListCard } from '../../components/layout/Card';
import { Section } from '../../components/layout/Section';
import { PART_IV_LINES } from '../../domain/filing/partIvLines';
import type { VehicleUsage } from '../../domain/filing/vehicleUsage';
import { SPACING } from '../../theme/metrics';

export function PartIvSection({ usage, year }: { usage: VehicleUsage; year: number }) {
  const navigation = useNavigation();
  const { vehicle } = usage;
  return (
    <Section title={vehicle ? `Schedule C, Part IV · ${vehicle.name}` : 'Schedule C, Part IV'}>
      <ListCard>
        <PartIvFigures usage={usage} />
        {vehicle?.placedInServiceDate === null && (
          <ListRow
            title="Add the date placed in service"
            onPress={() => {
              navigation.navigate('VehicleForm', { vehicleId: vehicle.id });
            }}
          />
        )}
        {vehicle ? (
          <ListRow
            title="Odometer and answers"
            onPress={() => {
              navigation.navigate('VehicleYear', { vehicleId: vehicle.id, year });
            }}
          />
        ) : (
          <ListRow
            title="Add your car"
            subtitle="Optional. Fills in lines 43 and 45 to 47."
            onPress={() => {
              navigation.navigate('VehicleForm');
            }}
          />
        )}
      </ListCard>
    </Section>
  );
}

/** Without a vehicle, only the lines that the log alone can fill are shown. */
function PartIvFigures({ usage }: { usage: VehicleUsage }) {
  const lines = PART_IV_LINES.filter(
    (line) => usage.vehicle !== null || line.formatValue(usage) !== null,
  );
  return (
    <View style={styles.figures}>
      {lines.map(({ lineNumber, label, formatValue, getNote }) => {
        const note = getNote?.(usage) ?? null;
        return (
          <FigureRow
            key={lineNumber}
            label={`${lineNumber} · ${label}${note === null ? '' : ` (${note})`}`}
            value={formatValue(usage) ?? 'Not entered'}
          />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({ figures: { padding: SPACING.lg, gap: SPACING.sm } });
