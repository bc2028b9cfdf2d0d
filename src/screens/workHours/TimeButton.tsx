import { View } from 'react-native';
import { AppText } from '../../components/content/AppText';
import { Touchable } from '../../components/controls/Touchable';
import { formatTimeOfDay } from '../../domain/dates/formatDate';
import type { TimeOfDay } from '../../domain/dates/localDate';
import { useDateTimePicker } from '../../hooks/useDateTimePicker';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../theme/metrics';

interface TimeButtonProps {
  label: string;
  value: TimeOfDay;
  onChange: (value: TimeOfDay) => void;
}

export function TimeButton({ label, value, onChange }: TimeButtonProps) {
  const styles = useStyles();
  const { picker, openPicker } = useDateTimePicker({
    mode: 'time',
    title: label,
    value,
    onConfirm: onChange,
  });
  const timeText = formatTimeOfDay(value);
  return (
    <>
      <Touchable aria-label={`${label}, ${timeText}`} style={styles.target} onPress={openPicker}>
        <View style={styles.time}>
          <AppText variant="label" isTabular>
            {timeText}
          </AppText>
        </View>
      </Touchable>
      {picker}
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  target: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center', paddingVertical: SPACING.xs },
  time: { padding: SPACING.sm, borderRadius: RADIUS.control, backgroundColor: colors.sunken },
}));
