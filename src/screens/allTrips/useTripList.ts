import { useMemo, useState } from 'react';
import { Subject } from 'rxjs';
import { useCore } from '../../app/AppContext';
import type { TripListCriteria } from '../../domain/trips/tripListCriteria';
import { useFocusedLogChanges } from '../../hooks/useFocusedLogChanges';
import { useObservable } from '../../hooks/useObservable';
import { observeTripList } from '../../operations/lists/observeTripList';

export function useTripList(criteria: TripListCriteria) {
  const core = useCore();
  const [pageRequests] = useState(() => new Subject<void>());
  const logChanges = useFocusedLogChanges();
  const read = useObservable(
    useMemo(
      () => observeTripList(core, criteria, pageRequests, logChanges),
      [core, criteria, pageRequests, logChanges],
    ),
  );

  function loadNextPage(): void {
    // While `read.isLoading`, the list on screen is that of the previous criteria.
    if (!read.isLoading) pageRequests.next();
  }

  return { read, loadNextPage };
}
