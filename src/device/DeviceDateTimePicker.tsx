import { DateTimePicker as NativePicker } from '@expo/ui/community/datetime-picker';
import { endOfDay } from 'date-fns/endOfDay';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { useState } from 'react';
import { Platform } from 'react-native';
import { Button } from '../components/Button';
import { Sheet } from '../components/Sheet';
import { convertToLocalDate } from '../domain/localDate';
import type { DateTimePickerProps } from '../services/DateTimePicker';
import { useTheme } from '../theme/useTheme';

/** A day with no daylight saving transition, so that every time of day exists on it. */
const TIME_REFERENCE_DATE = '2001-01-15';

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
      value={parseISO(isDate ? `${value}T12:00` : `${TIME_REFERENCE_DATE}T${value}`)}
      minimumDate={minimumDate === undefined ? undefined : parseISO(minimumDate)}
      maximumDate={maximumDate === undefined ? undefined : endOfDay(parseISO(maximumDate))}
      is24Hour={false}
      accentColor={colors.accent}
      themeVariant={isDark ? 'dark' : 'light'}
      onValueChange={(_event, date) => {
        onChange(isDate ? convertToLocalDate(date) : lightFormat(date, 'HH:mm'));
      }}
      onDismiss={onCancel}
    />
  );
}
