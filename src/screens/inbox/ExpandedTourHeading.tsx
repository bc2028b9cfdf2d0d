import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { TextButton } from '../../components/TextButton';
import { SPACING } from '../../theme/metrics';

interface ExpandedTourHeadingProps {
  tripCount: number;
  onCollapse: () => void;
}

export function ExpandedTourHeading({ tripCount, onCollapse }: ExpandedTourHeadingProps) {
  return (
    <View style={styles.row}>
      <AppText role="heading" variant="captionStrong" color="textMuted" style={styles.title}>
        {tripCount} trips in a row, first to last
      </AppText>
      <TextButton label="Show as one" variant="captionStrong" onPress={onCollapse} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: SPACING.lg },
  title: { flex: 1, paddingHorizontal: SPACING.xs },
});
