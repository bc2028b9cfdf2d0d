import * as Haptics from 'expo-haptics';
import type { Logger } from '../services/Logger';
import type { Services } from '../services/Services';

export function createDeviceHaptics(logger: Logger): Services['haptics'] {
  function logFailure(error: unknown): void {
    logger.logError('haptic feedback failed', error);
  }

  return {
    playSelection() {
      Haptics.selectionAsync().catch(logFailure);
    },
    playSuccess() {
      Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success).catch(logFailure);
    },
  };
}
