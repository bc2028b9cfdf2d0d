import { act } from '@testing-library/react-native';

/** Passes each of `fixes` to the rendered app's location task at its own timestamp. */
export async function replayFixes({ clock, location }, fixes) {
  await act(async () => {
    for (const fix of fixes) {
      clock.setTimestamp(fix.timestamp);
      await location.getTaskHandlers().handleFixes([fix]);
    }
  });
}
