import { useEffect } from 'react';
import type { DateTimePicker, DateTimePickerProps } from '../../src/services/DateTimePicker';

/** Returns a picker that renders nothing and exposes the props of the open instance. */
export function createFakeDateTimePicker() {
  const openPickers = new Set<DateTimePickerProps>();
  const FakeDateTimePicker: DateTimePicker = (props) => {
    useEffect(() => {
      openPickers.add(props);
      return () => {
        openPickers.delete(props);
      };
    }, [props]);
    return null;
  };
  return Object.assign(FakeDateTimePicker, {
    getOpenPicker: () => [...openPickers].at(-1) ?? null,
  });
}
