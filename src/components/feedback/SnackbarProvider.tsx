import { createContext, type ReactNode, use, useEffect, useMemo, useState } from 'react';
import { announceMessage } from '../../hooks/useAnnouncement';
import type { LabeledAction } from '../controls/LabeledAction';

const MESSAGE_TIMEOUT_MS = 4_000;
const ACTION_TIMEOUT_MS = 10_000;

interface Snackbar {
  message: string;
  action?: LabeledAction;
}

interface SnackbarControls {
  /** Replaces the current snackbar. It stays visible across navigation. */
  showSnackbar: (message: string, action?: LabeledAction) => void;
  hideSnackbar: () => void;
}

const SnackbarControlsContext = createContext<SnackbarControls | null>(null);
export const CurrentSnackbarContext = createContext<Snackbar | null>(null);

/** Holds the current snackbar. The focused screen's `SnackbarHost` renders it. */
export function SnackbarProvider({ children }: { children: ReactNode }) {
  const [snackbar, setSnackbar] = useState<Snackbar | null>(null);
  const controls = useMemo<SnackbarControls>(
    () => ({
      showSnackbar: (message, action) => {
        setSnackbar({ message, action });
        announceMessage(action ? `${message}. ${action.label} is available.` : message);
      },
      hideSnackbar: () => {
        setSnackbar(null);
      },
    }),
    [],
  );

  useEffect(() => {
    if (!snackbar) return;
    const timeoutMs = snackbar.action ? ACTION_TIMEOUT_MS : MESSAGE_TIMEOUT_MS;
    const timer = setTimeout(controls.hideSnackbar, timeoutMs);
    return () => {
      clearTimeout(timer);
    };
  }, [snackbar, controls]);

  return (
    <SnackbarControlsContext value={controls}>
      <CurrentSnackbarContext value={snackbar}>{children}</CurrentSnackbarContext>
    </SnackbarControlsContext>
  );
}

export function useSnackbar(): SnackbarControls {
  const controls = use(SnackbarControlsContext);
  if (!controls) throw new Error('useSnackbar has no SnackbarProvider above this component');
  return controls;
}
