import { StyleSheet, View } from 'react-native';
import { SPACING } from '../theme/metrics';
import { AppText } from './AppText';

interface FigureRowProps {
  label: string;
  value: string;
  isTotal?: boolean;
}

/** A label and its right-aligned figure, inside a `Card`. */
export function FigureRow({ label, value, isTotal = false }: FigureRowProps) {
  return (
    <View accessible aria-label={`${label}, ${value}`} style={styles.row}>
      <AppText
        variant={isTotal ? 'bodyStrong' : 'body'}
        color={isTotal ? 'text' : 'textMuted'}
        style={styles.label}
      >
        {label}
      </AppText>
      <AppText variant="bodyStrong" align="right" isTabular style={styles.value}>
        {value}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.md },
  label: { flexGrow: 1, flexBasis: '45%' },
  value: { marginLeft: 'auto', maxWidth: '100%' },
});
