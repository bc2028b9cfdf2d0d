import { useCore } from '../app/AppContext';
import { formatCount } from '../domain/formatNumber';
import type { Classification } from '../domain/trip';
import { classifyTrips, undoClassification } from '../operations/classifyTrips';
import { useUndoSnackbar } from './useUndoSnackbar';

/** Returns a function that classifies trips and offers Undo. */
export function useClassifyTrips() {
  const core = useCore();
  const showUndoSnackbar = useUndoSnackbar();
  return async (tripIds: readonly string[], classification: Classification): Promise<void> => {
    const change = await classifyTrips(core, tripIds, classification);
    const message =
      tripIds.length === 1
        ? `Marked ${classification}`
        : `Marked ${formatCount(tripIds.length, 'trip')} ${classification}`;
    showUndoSnackbar(message, () => undoClassification(core, change));
  };
}
