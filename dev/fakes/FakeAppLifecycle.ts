import type { AppLifecycle } from '../../src/services/AppLifecycle';

export class FakeAppLifecycle implements AppLifecycle {
  private isInForeground = true;
  private readonly listeners = new Set<() => Promise<void>>();

  isForeground(): boolean {
    return this.isInForeground;
  }

  addForegroundListener(listener: () => Promise<void>): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  enterBackground(): void {
    this.isInForeground = false;
  }

  async enterForeground(): Promise<void> {
    this.isInForeground = true;
    await Promise.all([...this.listeners].map((listener) => listener()));
  }
}
