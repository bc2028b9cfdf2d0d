import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import { useServices } from '../../app/AppContext';
import { formatDate, formatTimeOfDay } from '../../domain/dates/formatDate';
import { useDateTimePicker } from '../../hooks/useDateTimePicker';
import { getToday } from '../../operations/currentTime';
import type { DateTimePickerProps } from '../../services/DateTimePicker';
import { PickerRow } from './PickerRow';

const DEFAULT_TIME = '12:00';

export interface DateTimeRowProps extends Pick<
  DateTimePickerProps,
  'mode' | 'minimumDate' | 'maximumDate'
> {
  label: string;
  /** A `LocalDate` in `date` mode and a `TimeOfDay` in `time` mode. */
  value: string | null;
  placeholder?: string;
  errorMessage?: string;
  onChange: (value: string) => void;
}

/** A form row that opens the system date or time picker. */
export function DateTimeRow({
  label,
  value,
  placeholder,
  errorMessage,
  onChange,
  ...pickerProps
}: DateTimeRowProps) {
  const { clock } = useServices();
  const isDate = pickerProps.mode === 'date';
  const formatValue = isDate ? formatDate : formatTimeOfDay;
  const { picker, openPicker } = useDateTimePicker({
    ...pickerProps,
    title: label,
    value: value ?? (isDate ? getToday(clock) : DEFAULT_TIME),
    onConfirm: onChange,
  });
  return (
    <>
      <PickerRow
        label={label}
        value={value === null ? null : formatValue(value)}
        placeholder={placeholder}
        icon={isDate ? Calendar : Clock}
        errorMessage={errorMessage}
        onPress={openPicker}
      />
      {picker}
    </>
  );
}
