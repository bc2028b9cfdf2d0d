import Footprints from 'lucide-react-native/icons/footprints';
import Repeat from 'lucide-react-native/icons/repeat';
import { useMemo } from 'react';
import { Badge } from '../../components/content/Badge';
import { getItemAt } from '../../domain/arrays';
import type { Trip } from '../../domain/records/trip';
import { suggestClassification } from '../../domain/suggestions/frequentRoutes';

interface CardHintsProps {
  trips: readonly Trip[];
  routeHistory: readonly Trip[];
}

/** The low-speed warning, and the frequent-route suggestion of a single trip. */
export function CardHints({ trips, routeHistory }: CardHintsProps) {
  const trip = trips.length === 1 ? getItemAt(trips, 0) : null;
  const suggestion = useMemo(
    () => trip && suggestClassification(trip, routeHistory),
    [trip, routeHistory],
  );
  return (
    <>
      {trips.some(({ isLowSpeed }) => isLowSpeed) && (
        <Badge label="Might not be a drive" tone="warning" icon={Footprints} />
      )}
      {suggestion !== null && (
        <Badge
          label={`You usually mark this route ${suggestion}`}
          tone={suggestion === 'business' ? 'accent' : 'personal'}
          icon={Repeat}
        />
      )}
    </>
  );
}
