/** Writes to the system log. Nothing is sent off the device. */
export interface Logger {
  logError(message: string, error: unknown): void;
}
