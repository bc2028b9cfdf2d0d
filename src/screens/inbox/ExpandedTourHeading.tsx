import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/content/AppText';
import { TextButton } from '../../components/controls/TextButton';
import { SPACING } from '../../theme/metrics';
import { useIsLargeText } from '../../theme/useIsLargeText';

interface ExpandedTourHeadingProps {
  tripCount: number;
  onCollapse: () => void;
}

export function ExpandedTourHeading({ tripCount, onCollapse }: ExpandedTourHeadingProps) {
  const isLargeText = useIsLargeText();
  return (
    <View style={isLargeText ? styles.column : styles.row}>
      <AppText role="heading" variant="captionStrong" color="textMuted" style={styles.title}>
        {tripCount} trips in a row, first to last
      </AppText>
      <TextButton label="Show as one" variant="captionStrong" onPress={onCollapse} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: SPACING.lg },
  column: { alignItems: 'flex-start', paddingHorizontal: SPACING.lg },
  title: { flexGrow: 1, flexShrink: 1, paddingHorizontal: SPACING.xs },
});
