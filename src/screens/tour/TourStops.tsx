import { Card } from '../../components/Card';
import { LastVisitBadge } from '../../components/LastVisitBadge';
import { Section } from '../../components/Section';
import { StopTimeline } from '../../components/StopTimeline';
import { getTourStopRows } from '../../domain/stopRows';
import type { Suggestion } from '../../domain/suggestions';
import { hasAddressInput } from '../../domain/tourForm';
import { getEndStop } from '../../domain/trip';
import type { Tour } from '../../operations/loadTour';
import { AddressDetail, AddressInput } from './AddressInput';
import { usePasteAddresses } from './usePasteAddresses';

interface TourStopsProps {
  tour: Tour;
  properties: readonly Suggestion[];
}

export function TourStops({ tour: { trips, memories }, properties }: TourStopsProps) {
  const inputIndexes = trips.flatMap((trip, tripIndex) => (hasAddressInput(trip) ? tripIndex : []));
  const pasteAddresses = usePasteAddresses(inputIndexes);
  const stops = getTourStopRows(trips).map((row, stopIndex) => {
    const tripIndex = stopIndex - 1;
    const arrivingTrip = trips[tripIndex];
    if (!arrivingTrip || !hasAddressInput(arrivingTrip)) return row;
    const memory = memories[tripIndex];
    return {
      time: row.time,
      label: (
        <AddressInput
          tripIndex={tripIndex}
          stopLabel={getEndStop(arrivingTrip).label}
          isLast={tripIndex === inputIndexes.at(-1)}
        />
      ),
      detail: (
        <AddressDetail tripIndex={tripIndex} caption={row.detail} properties={properties}>
          {memory && (
            <LastVisitBadge visitDate={memory.lastVisitDate} tripDate={arrivingTrip.localDate} />
          )}
        </AddressDetail>
      ),
    };
  });
  return (
    <Section
      title="Stops"
      action={{ label: 'Paste addresses', onPress: pasteAddresses }}
      footnote="Each address becomes the property of the trip that arrived there."
    >
      <Card>
        <StopTimeline stops={stops} />
      </Card>
    </Section>
  );
}
