import { Card } from '../../components/layout/Card';
import { Section } from '../../components/layout/Section';
import { StopTimeline } from '../../components/trips/StopTimeline';
import type { Suggestion } from '../../domain/suggestions/suggestions';
import { hasAddressInput, type Tour } from '../../domain/suggestions/tourStops';
import { getTourStopRows } from '../../domain/trips/stopRows';
import { AddressDetail } from './AddressDetail';
import { AddressInput } from './AddressInput';
import { usePasteAddresses } from './usePasteAddresses';

interface TourStopsProps {
  tour: Tour;
  properties: readonly Suggestion[];
}

export function TourStops({ tour, properties }: TourStopsProps) {
  const pasteAddresses = usePasteAddresses(tour);
  const stops = getTourStopRows(tour.trips).map((row, rowIndex) => {
    // The first row is the start of the tour.
    const index = rowIndex - 1;
    const tourStop = tour.stops[index];
    if (!tourStop || !hasAddressInput(tourStop)) return row;
    return {
      time: row.time,
      label: <AddressInput tour={tour} index={index} />,
      detail: (
        <AddressDetail
          tourStop={tourStop}
          index={index}
          caption={row.detail}
          properties={properties}
        />
      ),
    };
  });
  return (
    <Section
      title="Stops"
      action={{ label: 'Paste addresses', onPress: pasteAddresses }}
      footnote="Each address is saved on the trip that ends there."
    >
      <Card>
        <StopTimeline stops={stops} />
      </Card>
    </Section>
  );
}
