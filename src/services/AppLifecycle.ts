export interface AppLifecycle {
  isForeground(): boolean;
  /** Calls `listener` at each return to the foreground. Returns a function that unsubscribes. */
  addForegroundListener(listener: () => Promise<void>): () => void;
}
