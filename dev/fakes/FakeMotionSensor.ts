import type { MotionSensor } from '../../src/services/MotionSensor';

export class FakeMotionSensor implements MotionSensor {
  isMoving = false;
  sampleCount = 0;
  private readonly listeners = new Set<() => Promise<void>>();

  watchAutomotiveActivity(listener: () => Promise<void>): Promise<() => void> {
    this.listeners.add(listener);
    return Promise.resolve(() => this.listeners.delete(listener));
  }

  detectMovement(): Promise<boolean> {
    this.sampleCount += 1;
    return Promise.resolve(this.isMoving);
  }

  async reportAutomotiveActivity(): Promise<void> {
    await Promise.all([...this.listeners].map((listener) => listener()));
  }
}
