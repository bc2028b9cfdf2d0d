import Footprints from 'lucide-react-native/icons/footprints';
import Repeat from 'lucide-react-native/icons/repeat';
import { useMemo } from 'react';
import { Badge } from '../../components/Badge';
import { suggestClassification } from '../../domain/frequentRoutes';
import type { Trip } from '../../domain/trip';

/** The low-speed warning and the frequent-route suggestion of a single trip. */
export function CardHints({ trip, routeHistory }: { trip: Trip; routeHistory: readonly Trip[] }) {
  const suggestion = useMemo(() => suggestClassification(trip, routeHistory), [trip, routeHistory]);
  return (
    <>
      {trip.isLowSpeed && <Badge label="Might not be a drive" tone="warning" icon={Footprints} />}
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
