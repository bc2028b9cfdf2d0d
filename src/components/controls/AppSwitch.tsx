import { Switch } from 'react-native';
import { useTheme } from '../../theme/useTheme';

export interface AppSwitchProps {
  /** Read by screen readers. */
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

export function AppSwitch({ label, value, onChange }: AppSwitchProps) {
  const { colors } = useTheme();
  return (
    <Switch
      // Unlike `View`, `Switch` does not map `aria-label` to this prop.
      accessibilityLabel={label}
      value={value}
      onValueChange={onChange}
      trackColor={{ false: colors.switchOff, true: colors.switchOn }}
      thumbColor={colors.switchThumb}
      ios_backgroundColor={colors.switchOff}
    />
  );
}
