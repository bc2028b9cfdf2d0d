import { type ReactNode, useState } from 'react';
import { Keyboard } from 'react-native';
import { useServices } from '../app/AppContext';
import type { DateTimePickerProps } from '../services/DateTimePicker';

/** Returns the system picker for the caller to render, and the function that opens it. */
export function useDateTimePicker({
  onConfirm,
  ...pickerProps
}: Omit<DateTimePickerProps, 'onCancel'>): { picker: ReactNode; openPicker: () => void } {
  const { DateTimePicker } = useServices();
  const [isOpen, setIsOpen] = useState(false);

  function openPicker(): void {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  const picker = isOpen && (
    <DateTimePicker
      {...pickerProps}
      onConfirm={(value) => {
        setIsOpen(false);
        onConfirm(value);
      }}
      onCancel={() => {
        setIsOpen(false);
      }}
    />
  );
  return { picker, openPicker };
}
