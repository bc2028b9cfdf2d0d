import { DateTimePicker as NativePicker } from '@expo/ui/community/datetime-picker';
import { act, render, screen, userEvent } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { changeTimeZone } from '../../test/helpers/changeTimeZone';
import { DeviceDateTimePicker } from './DeviceDateTimePicker';

jest.mock('@expo/ui/community/datetime-picker', () => ({ DateTimePicker: jest.fn(() => null) }));

const isIos = Platform.OS === 'ios';

async function renderPicker(props) {
  const callbacks = { onConfirm: jest.fn(), onCancel: jest.fn() };
  await render(<DeviceDateTimePicker title="Date" {...callbacks} {...props} />);
  return { ...callbacks, nativeProps: NativePicker.mock.lastCall[0] };
}

test.each([
  ['date', '2026-12-31', new Date(2026, 11, 31, 12)],
  ['time', '02:30', new Date(2027, 0, 15, 2, 30)],
])('shows the %s %s in local time', async (mode, value, expectedDate) => {
  const { nativeProps } = await renderPicker({ mode, value });

  expect(nativeProps.value).toEqual(expectedDate);
});

test.each([
  ['date', '2026-03-10', '2026-06-30'],
  ['time', '09:00', '23:05'],
])('confirms the picked %s once', async (mode, value, expectedValue) => {
  const { nativeProps, onConfirm } = await renderPicker({ mode, value });

  await act(() => nativeProps.onValueChange({}, new Date(2026, 5, 30, 23, 5)));
  if (isIos) await userEvent.press(screen.getByRole('button', { name: 'Done' }));

  expect(onConfirm.mock.calls).toEqual([[expectedValue]]);
});

test('shows a time in the zone that the phone has moved to', async () => {
  changeTimeZone('America/Denver');

  const { nativeProps } = await renderPicker({ mode: 'time', value: '09:00' });

  expect(nativeProps.value.toISOString()).toBe('2027-01-15T16:00:00.000Z');
});

test('a value on both limits is within the range', async () => {
  const value = '2026-03-10';

  const { nativeProps } = await renderPicker({
    mode: 'date',
    value,
    minimumDate: value,
    maximumDate: value,
  });

  expect(nativeProps.value.getTime()).toBeGreaterThan(nativeProps.minimumDate.getTime());
  expect(nativeProps.value.getTime()).toBeLessThan(nativeProps.maximumDate.getTime());
});

test('the time picker keeps the system colors', async () => {
  const { nativeProps } = await renderPicker({ mode: 'time', value: '09:00' });

  expect(nativeProps.accentColor).toBeUndefined();
});

test('closing the picker cancels', async () => {
  const { nativeProps, onCancel } = await renderPicker({ mode: 'date', value: '2026-03-10' });

  if (isIos) await userEvent.press(screen.getByRole('button', { name: 'Close' }));
  else nativeProps.onDismiss();

  expect(onCancel).toHaveBeenCalledTimes(1);
});
