import { act, renderHook } from '@testing-library/react-native';
import { createTestCore } from '../../test/helpers/createTestCore';
import { CoreContext } from '../app/AppContext';
import { useTrackingSelector } from './useTrackingSelector';

const selectIsRecording = (conditions) => conditions.isRecording;

test('renders when the selected value changes, and not at each fix', async () => {
  const { core } = await createTestCore();
  const renderedValues = [];
  await renderHook(() => renderedValues.push(useTrackingSelector(selectIsRecording)), {
    wrapper: ({ children }) => <CoreContext value={core}>{children}</CoreContext>,
  });

  for (const miles of [1, 2, 3]) {
    const status = { recording: { startedAt: 0, miles }, lastSignalAt: miles };
    await act(() => core.trackerStore.updateStatus(status));
  }

  expect(renderedValues).toEqual([false, true]);
});
