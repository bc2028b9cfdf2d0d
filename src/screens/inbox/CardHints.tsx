import Footprints from 'lucide-react-native/icons/footprints';
import Repeat from 'lucide-react-native/icons/repeat';
import { useCallback } from 'react';
import { useCore } from '../../app/AppContext';
import { Badge } from '../../components/Badge';
import type { Trip } from '../../domain/trip';
import { useTripRead } from '../../hooks/useTripRead';
import { findRouteSuggestion } from '../../operations/findRouteSuggestion';

/** The low-speed warning and the frequent-route suggestion of a single trip. */
export function CardHints({ trip }: { trip: Trip }) {
  const core = useCore();
  const read = useTripRead(useCallback(() => findRouteSuggestion(core, trip), [core, trip]));
  // While a recycled card loads, `read.value` belongs to its previous trip.
  const suggestion = read.isLoading ? null : (read.value ?? null);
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
