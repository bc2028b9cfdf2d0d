import type { ComponentType } from 'react';
import type { LocalDate } from '../domain/dates/localDate';

export interface DateTimePickerProps {
  mode: 'date' | 'time';
  title: string;
  /** A `LocalDate` in `date` mode and a `TimeOfDay` in `time` mode. */
  value: string;
  minimumDate?: LocalDate;
  maximumDate?: LocalDate;
  onConfirm: (value: string) => void;
  onCancel: () => void;
}

/** A modal picker that is open for as long as it is mounted. */
export type DateTimePicker = ComponentType<DateTimePickerProps>;
