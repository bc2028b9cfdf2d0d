import type { Trip } from '../../domain/records/trip';
import type { InboxItem } from '../../domain/suggestions/inboxItems';
import type { TripSelection } from '../../hooks/useTripSelection';
import { ExpandedTourHeading } from './ExpandedTourHeading';
import { MissedDriveCard } from './MissedDriveCard';
import { TripCard } from './TripCard';

interface InboxRowProps {
  item: InboxItem;
  routeHistory: readonly Trip[];
  selection: TripSelection;
  /** Receives the key of the tour to expand, or null to collapse it. */
  onExpandTour: (tourKey: string | null) => void;
}

export function InboxRow({ item, routeHistory, selection, onExpandTour }: InboxRowProps) {
  switch (item.kind) {
    case 'missedDrive':
      return <MissedDriveCard missedDrive={item.missedDrive} />;
    case 'expandedTour':
      return (
        <ExpandedTourHeading
          tripCount={item.trips.length}
          onCollapse={() => {
            onExpandTour(null);
          }}
        />
      );
    case 'trip':
    case 'tour':
      return (
        <TripCard
          itemKey={item.key}
          trips={item.trips}
          routeHistory={routeHistory}
          selection={selection}
          onExpand={onExpandTour}
        />
      );
  }
}
