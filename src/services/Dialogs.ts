interface DialogAction<Value> {
  label: string;
  value: Value;
  isDestructive?: boolean;
}

export interface DialogOptions<Value> {
  title: string;
  message?: string;
  /** At most two: an Android alert has three buttons, and one of them cancels. */
  actions: readonly DialogAction<Value>[];
  /** Defaults to `Cancel`. */
  cancelLabel?: string;
}

export interface Dialogs {
  /** Shows a native alert. Resolves to the chosen action's value, or to null on cancellation. */
  showDialog<Value>(options: DialogOptions<Value>): Promise<Value | null>;
}
