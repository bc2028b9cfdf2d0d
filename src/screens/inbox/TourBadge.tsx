import ChevronsUpDown from 'lucide-react-native/icons/chevrons-up-down';
import { StyleSheet } from 'react-native';
import { Badge } from '../../components/content/Badge';
import { Touchable } from '../../components/controls/Touchable';
import { SPACING } from '../../theme/metrics';

interface TourBadgeProps {
  tripCount: number;
  /** Undefined in selection mode, where the whole card is one control. */
  onExpand: (() => void) | undefined;
}

export function TourBadge({ tripCount, onExpand }: TourBadgeProps) {
  if (!onExpand) return <Badge label={`${tripCount} trips`} />;
  const label = `${tripCount} trips in a row`;
  return (
    <Touchable
      aria-label={label}
      aria-expanded={false}
      accessibilityHint="Shows each trip on its own card"
      onPress={onExpand}
      style={styles.target}
    >
      <Badge label={label} icon={ChevronsUpDown} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { paddingVertical: SPACING.md, marginVertical: -SPACING.md },
});
