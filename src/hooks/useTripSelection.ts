import { useMemo, useState } from 'react';
import { useBackButton } from './useBackButton';

const NO_IDS: ReadonlySet<string> = new Set();

export interface TripSelection {
  isActive: boolean;
  selectedIds: ReadonlySet<string>;
  /** Enters selection mode with exactly `tripIds` selected. */
  startSelection: (tripIds?: readonly string[]) => void;
  /** Deselects `tripIds` if all are selected, and selects them otherwise. */
  toggleTrips: (tripIds: readonly string[]) => void;
  endSelection: () => void;
}

function toggleIds(selectedIds: ReadonlySet<string>, tripIds: readonly string[]): Set<string> {
  return tripIds.every((id) => selectedIds.has(id))
    ? new Set([...selectedIds].filter((id) => !tripIds.includes(id)))
    : new Set([...selectedIds, ...tripIds]);
}

/** The selection mode of a trip list. Android's back button ends it. */
export function useTripSelection(): TripSelection {
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string> | null>(null);
  const isActive = selectedIds !== null;

  useBackButton(isActive, () => {
    setSelectedIds(null);
  });

  return useMemo(
    () => ({
      isActive,
      selectedIds: selectedIds ?? NO_IDS,
      startSelection: (tripIds = []) => {
        setSelectedIds(new Set(tripIds));
      },
      toggleTrips: (tripIds) => {
        setSelectedIds((currentIds) => toggleIds(currentIds ?? NO_IDS, tripIds));
      },
      endSelection: () => {
        setSelectedIds(null);
      },
    }),
    [isActive, selectedIds],
  );
}
