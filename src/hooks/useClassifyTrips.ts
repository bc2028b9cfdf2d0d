import { useCore } from '../app/AppContext';
import { formatCount } from '../domain/numbers/formatNumber';
import type { Classification } from '../domain/records/trip';
import { classifyTrips } from '../operations/trips/classifyTrips';
import { undoTripChange } from '../operations/trips/undoTripChange';
import { useUndoSnackbar } from './useUndoSnackbar';

/** Returns a function that classifies trips and offers Undo. `onUndone` runs after an undo. */
export function useClassifyTrips() {
  const core = useCore();
  const showUndoSnackbar = useUndoSnackbar();
  return async (
    tripIds: readonly string[],
    classification: Classification,
    onUndone?: () => void,
  ): Promise<void> => {
    const change = await classifyTrips(core, tripIds, classification);
    const message =
      tripIds.length === 1
        ? `Marked ${classification}`
        : `Marked ${formatCount(tripIds.length, 'trip')} ${classification}`;
    showUndoSnackbar(message, async () => {
      await undoTripChange(core, change);
      onUndone?.();
    });
  };
}
