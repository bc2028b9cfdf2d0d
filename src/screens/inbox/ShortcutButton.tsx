import { AppText } from '../../components/content/AppText';
import { Icon, type IconComponent } from '../../components/content/Icon';
import { Touchable } from '../../components/controls/Touchable';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../theme/metrics';

interface ShortcutButtonProps {
  label: string;
  icon: IconComponent | null;
  isPrimary?: boolean;
  onPress: () => void;
}

/** A button on the Inbox's dark header. */
export function ShortcutButton({ label, icon, isPrimary = false, onPress }: ShortcutButtonProps) {
  const styles = useStyles();
  const color = isPrimary ? 'header' : 'headerText';
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      style={[styles.button, isPrimary && styles.primary]}
    >
      {icon && <Icon icon={icon} color={color} size={17} />}
      <AppText variant="labelStrong" color={color}>
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: MIN_TOUCH_SIZE,
    padding: SPACING.sm,
    borderRadius: RADIUS.control,
    backgroundColor: colors.headerRaised,
  },
  primary: { backgroundColor: colors.headerAccent },
}));
