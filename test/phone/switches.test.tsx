// A native switch moves back at once if its `value` has not changed by the next render.
import { act } from '@testing-library/react-native';
import { mockErrorLog } from '../helpers/expectedErrors';
import { expectSwitch, setSwitch } from '../helpers/formControls';
import { pressDialogButton } from '../helpers/nativeControls';
import { renderApp } from '../helpers/renderApp';

const SWITCHES = [
  ['Auto-tracking', undefined],
  ['Battery saver', 'Settings'],
];

test.each(SWITCHES)('%s shows its new value during the write', async (label, route) => {
  const { core } = await renderApp({ route });
  const write = Promise.withResolvers();
  jest.spyOn(core.database.settings, 'updateSettings').mockReturnValue(write.promise);

  await setSwitch(label, true);

  await expectSwitch(label, true);
  await act(() => write.resolve());
});

test.each(SWITCHES)('%s shows its stored value after a failed write', async (label, route) => {
  const { core, services } = await renderApp({ route });
  mockErrorLog(services);
  jest.spyOn(core.database.settings, 'updateSettings').mockRejectedValue(new Error('disk is full'));

  await setSwitch(label, true);
  await pressDialogButton(services, 'OK');

  await expectSwitch(label, false);
});
