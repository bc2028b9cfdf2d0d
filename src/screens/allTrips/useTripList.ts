import { useMemo, useState } from 'react';
import { Subject } from 'rxjs';
import { useCore } from '../../app/AppContext';
import type { TripListCriteria } from '../../domain/tripListCriteria';
import { useObservable } from '../../hooks/useObservable';
import { observeTripList } from '../../operations/observeTripList';

export function useTripList(criteria: TripListCriteria) {
  const core = useCore();
  const [pageRequests] = useState(() => new Subject<void>());
  const read = useObservable(
    useMemo(() => observeTripList(core, criteria, pageRequests), [core, criteria, pageRequests]),
  );

  function loadNextPage(): void {
    // While `read.isLoading`, the list on screen is that of the previous criteria.
    if (!read.isLoading) pageRequests.next();
  }

  return { read, loadNextPage };
}
