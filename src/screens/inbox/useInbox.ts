import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { useCore } from '../../app/AppContext';
import { expandTour } from '../../domain/suggestions/inboxItems';
import { useObservable } from '../../hooks/useObservable';
import { INBOX_PAGE_SIZE, observeInbox } from '../../operations/lists/observeInbox';

/** The Inbox's rows, with paging and the expanded tour. The caller must be an `observer`. */
export function useInbox() {
  const core = useCore();
  const navigation = useNavigation();
  const { today } = core.deviceStore;
  const [limit, setLimit] = useState(INBOX_PAGE_SIZE);
  const [expandedTourKey, setExpandedTourKey] = useState<string | null>(null);
  const read = useObservable(useMemo(() => observeInbox(core, today, limit), [core, today, limit]));
  const inbox = read.value;
  const items = useMemo(
    () => expandTour(inbox?.items ?? [], expandedTourKey),
    [inbox, expandedTourKey],
  );

  function loadNextPage(): void {
    // A covered list can be laid out with no height, and then reports its end at every page.
    if (!navigation.isFocused()) return;
    if (!inbox || inbox.loadedTripCount >= inbox.unclassifiedCount) return;
    // A page holds more than half of its limit, so this limit always adds trips.
    setLimit(Math.max(INBOX_PAGE_SIZE, inbox.loadedTripCount * 2));
  }

  return { read, items, loadNextPage, setExpandedTourKey };
}
