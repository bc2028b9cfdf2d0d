import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme/metrics';
import { useIsAccessibilityText } from '../../theme/useIsLargeText';
import { AppText } from './AppText';

interface FigureRowProps {
  label: string;
  value: string;
  isTotal?: boolean;
}

/** A label and its right-aligned figure, inside a `Card`. */
export function FigureRow({ label, value, isTotal = false }: FigureRowProps) {
  const isStacked = useIsAccessibilityText();
  return (
    <View accessible aria-label={`${label}, ${value}`} style={!isStacked && styles.row}>
      <AppText
        variant={isTotal ? 'bodyStrong' : 'body'}
        color={isTotal ? 'text' : 'textMuted'}
        style={!isStacked && styles.label}
      >
        {label}
      </AppText>
      <AppText variant="bodyStrong" isTabular style={!isStacked && styles.value}>
        {value}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.md },
  label: { flexGrow: 1, flexBasis: '45%' },
  value: { marginLeft: 'auto', maxWidth: '100%', textAlign: 'right' },
});
