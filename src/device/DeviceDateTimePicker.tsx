import { DateTimePicker as NativePicker } from '@expo/ui/community/datetime-picker';
import { useState } from 'react';
import { Platform } from 'react-native';
import { Button } from '../components/controls/Button';
import { Sheet } from '../components/sheets/Sheet';
import {
  computeTimestamp,
  getLocalDate,
  getTimeOfDay,
  type LocalDate,
  resolveUtcOffsetMinutes,
  type TimeOfDay,
} from '../domain/dates/localDate';
import type { DateTimePickerProps } from '../services/DateTimePicker';
import { useTheme } from '../theme/useTheme';
import { systemClock } from './systemClock';

/** A day with no daylight saving transition, so that every time of day exists on it. */
const TIME_REFERENCE_DATE = '2027-01-15';

/** The native picker uses the phone's current time zone, which `Date` may not have. */
function createPickerDate(date: LocalDate, time: TimeOfDay): Date {
  return new Date(computeTimestamp(date, time, resolveUtcOffsetMinutes(date, time, systemClock)));
}

/** Android has a native dialog. iOS has only an inline picker, which is shown in a sheet. */
export function DeviceDateTimePicker(props: DateTimePickerProps) {
  const { title, value, onConfirm, onCancel } = props;
  const [selectedValue, setSelectedValue] = useState(value);
  if (Platform.OS === 'android') return <PickerControl {...props} onChange={onConfirm} />;
  return (
    <Sheet isOpen title={title} onClose={onCancel}>
      <PickerControl {...props} value={selectedValue} onChange={setSelectedValue} />
      <Button
        label="Done"
        onPress={() => {
          onConfirm(selectedValue);
        }}
      />
    </Sheet>
  );
}

function PickerControl(props: DateTimePickerProps & { onChange: (value: string) => void }) {
  const { mode, value, minimumDate, maximumDate, onChange, onCancel } = props;
  const { colors, isDark } = useTheme();
  const isDate = mode === 'date';
  const iosDisplay = isDate ? 'inline' : 'spinner';
  return (
    <NativePicker
      mode={mode}
      display={Platform.OS === 'ios' ? iosDisplay : 'default'}
      value={
        isDate ? createPickerDate(value, '12:00') : createPickerDate(TIME_REFERENCE_DATE, value)
      }
      minimumDate={minimumDate === undefined ? undefined : createPickerDate(minimumDate, '00:00')}
      maximumDate={maximumDate === undefined ? undefined : createPickerDate(maximumDate, '23:59')}
      is24Hour={false}
      // Android would fill the selected hour with this color, behind text of similar luminance.
      accentColor={isDate ? colors.accent : undefined}
      themeVariant={isDark ? 'dark' : 'light'}
      onValueChange={(_event, date) => {
        const timestamp = date.getTime();
        const getValue = isDate ? getLocalDate : getTimeOfDay;
        onChange(getValue(timestamp, systemClock.getUtcOffsetMinutes(timestamp)));
      }}
      onDismiss={onCancel}
    />
  );
}
