import type { DialogOptions, Dialogs } from '../../src/services/Dialogs';

interface OpenDialog {
  options: DialogOptions<unknown>;
  /** Closes the dialog with the action, or the cancel button, that has `label`. */
  pressButton(label: string): void;
}

export class FakeDialogs implements Dialogs {
  openDialog: OpenDialog | null = null;

  showDialog<Value>(options: DialogOptions<Value>): Promise<Value | null> {
    return new Promise((resolve) => {
      const buttons = [...options.actions, { label: options.cancelLabel ?? 'Cancel', value: null }];
      const pressButton = (label: string): void => {
        const button = buttons.find((item) => item.label === label);
        if (!button) throw new Error(`dialog "${options.title}" has no button "${label}"`);
        this.openDialog = null;
        resolve(button.value);
      };
      this.openDialog = { options, pressButton };
    });
  }
}
