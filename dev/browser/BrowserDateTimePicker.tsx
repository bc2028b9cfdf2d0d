import { useState } from 'react';
import type { DateTimePickerProps } from '../../src/services/DateTimePicker';
import { SystemDialog } from './SystemDialog';

export function BrowserDateTimePicker(props: DateTimePickerProps) {
  const { mode, title, minimumDate, maximumDate, onConfirm, onCancel } = props;
  const [value, setValue] = useState(props.value);
  return (
    <SystemDialog title={title} onCancel={onCancel}>
      <form
        action={() => {
          onConfirm(value);
        }}
      >
        <input
          required
          type={mode}
          aria-label={title}
          min={minimumDate}
          max={maximumDate}
          value={value}
          onChange={(event) => {
            setValue(event.target.value);
          }}
        />
        <button type="submit">Done</button>
        <button type="button" onClick={onCancel}>
          Cancel
        </button>
      </form>
    </SystemDialog>
  );
}
