import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../theme/metrics';
import { AppText } from '../content/AppText';
import { Icon, type IconComponent } from '../content/Icon';
import { Touchable } from '../controls/Touchable';
import { FieldRow } from './FieldRow';

interface PickerRowProps {
  label: string;
  /** Null shows `placeholder`. */
  value: string | null;
  placeholder?: string;
  icon?: IconComponent;
  errorMessage?: string;
  onPress: () => void;
}

/** A form row that shows a chosen value and opens its picker. */
export function PickerRow({
  label,
  value,
  placeholder = 'Choose',
  icon = ChevronRight,
  errorMessage,
  onPress,
}: PickerRowProps) {
  return (
    <Touchable
      aria-label={`${label}, ${value ?? placeholder}`}
      accessibilityHint={errorMessage}
      onPress={onPress}
    >
      <FieldRow label={label} errorMessage={errorMessage}>
        <AppText
          variant={value === null ? 'body' : 'bodyMedium'}
          color={value === null ? 'textMuted' : 'text'}
          style={styles.value}
        >
          {value ?? placeholder}
        </AppText>
        <Icon icon={icon} />
      </FieldRow>
    </Touchable>
  );
}

const styles = StyleSheet.create({ value: { flex: 1, paddingVertical: SPACING.sm } });
