import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { RADIUS } from '../../theme/metrics';
import { Icon } from '../content/Icon';

/** The round check mark of a selectable row. The row has the checkbox role. */
export function SelectionMark({ isSelected }: { isSelected: boolean }) {
  const styles = useStyles();
  return (
    <View style={[styles.mark, isSelected && styles.selected]}>
      {isSelected && <Icon icon={Check} color="onAccent" size={15} />}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  mark: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
    borderWidth: 1.5,
    borderColor: colors.switchOff,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.accent },
}));
