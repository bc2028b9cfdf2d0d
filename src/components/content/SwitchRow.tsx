import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme/metrics';
import { useIsAccessibilityText } from '../../theme/useIsLargeText';
import { AppSwitch, type AppSwitchProps } from '../controls/AppSwitch';
import { ListRow, type ListRowProps } from './ListRow';

type SwitchRowProps = Pick<ListRowProps, 'title' | 'subtitle' | 'icon'> &
  Pick<AppSwitchProps, 'value' | 'onChange'>;

export function SwitchRow({ value, onChange, ...rowProps }: SwitchRowProps) {
  const isStacked = useIsAccessibilityText();
  const control = <AppSwitch label={rowProps.title} value={value} onChange={onChange} />;
  return (
    <ListRow {...rowProps} trailing={!isStacked && control}>
      {isStacked && <View style={styles.stackedControl}>{control}</View>}
    </ListRow>
  );
}

const styles = StyleSheet.create({
  stackedControl: { flexDirection: 'row', paddingTop: SPACING.sm },
});
