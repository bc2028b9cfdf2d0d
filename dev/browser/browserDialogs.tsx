import { createRoot } from 'react-dom/client';
import type { DialogOptions, Dialogs } from '../../src/services/Dialogs';
import { SystemDialog } from './SystemDialog';

interface AlertProps<Value> extends DialogOptions<Value> {
  onClose: (value: Value | null) => void;
}

function Alert<Value>({ title, message, actions, cancelLabel, onClose }: AlertProps<Value>) {
  const buttons = [
    ...actions,
    { label: cancelLabel ?? 'Cancel', value: null, isDestructive: false },
  ];
  return (
    <SystemDialog
      title={title}
      onCancel={() => {
        onClose(null);
      }}
    >
      {message !== undefined && <p>{message}</p>}
      {buttons.map(({ label, value, isDestructive }) => (
        <button
          key={label}
          className={isDestructive ? 'destructive' : undefined}
          onClick={() => {
            onClose(value);
          }}
        >
          {label}
        </button>
      ))}
    </SystemDialog>
  );
}

export const browserDialogs: Dialogs = {
  async showDialog<Value>(options: DialogOptions<Value>) {
    const container = document.body.appendChild(document.createElement('div'));
    const root = createRoot(container);
    const value = await new Promise<Value | null>((resolve) => {
      root.render(<Alert {...options} onClose={resolve} />);
    });
    root.unmount();
    container.remove();
    return value;
  },
};
