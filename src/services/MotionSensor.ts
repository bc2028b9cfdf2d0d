export interface MotionSensor {
  /**
   * Calls `listener` when the platform reports automotive activity, which it does only in the
   * foreground and with motion permission. Resolves to a function that stops the watch.
   */
  watchAutomotiveActivity(listener: () => Promise<void>): Promise<() => void>;
  /** Samples the accelerometer for about 2 s. Resolves to false if no reading arrives. */
  detectMovement(): Promise<boolean>;
}
