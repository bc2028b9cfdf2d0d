import { AppState } from 'react-native';
import type { AppLifecycle } from '../services/AppLifecycle';
import type { Logger } from '../services/Logger';

export class DeviceAppLifecycle implements AppLifecycle {
  private readonly logger: Logger;

  constructor(logger: Logger) {
    this.logger = logger;
  }

  isForeground(): boolean {
    return AppState.currentState === 'active';
  }

  addForegroundListener(listener: () => Promise<void>): () => void {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state !== 'active') return;
      listener().catch((error: unknown) => {
        this.logger.logError('foreground listener failed', error);
      });
    });
    return () => {
      subscription.remove();
    };
  }
}
