import { Alert, Platform } from 'react-native';
import { deviceDialogs } from './deviceDialogs';

function openDialog() {
  const alertSpy = jest.spyOn(Alert, 'alert').mockImplementation();
  const result = deviceDialogs.showDialog({
    title: 'Delete?',
    actions: [
      { label: 'Back up', value: 'backUp' },
      { label: 'Delete', value: 'delete', isDestructive: true },
    ],
  });
  const [, , buttons, options] = alertSpy.mock.lastCall;
  return { result, buttons, options };
}

test.each([
  ['Delete', 'delete'],
  ['Cancel', null],
])('pressing %s resolves to %j', async (label, expectedValue) => {
  const { result, buttons } = openDialog();

  buttons.find((button) => button.text === label).onPress();

  expect(await result).toBe(expectedValue);
});

test('dismissing the alert resolves to null', async () => {
  const { result, options } = openDialog();

  options.onDismiss();

  expect(await result).toBeNull();
});

test('the first action has the primary position of the platform', () => {
  const { buttons } = openDialog();

  expect(buttons.at(Platform.OS === 'android' ? -1 : 0).text).toBe('Back up');
});
