import CarFront from 'lucide-react-native/icons/car-front';
import Footprints from 'lucide-react-native/icons/footprints';
import { Banner } from '../../components/feedback/Banner';
import type { Trip } from '../../domain/records/trip';

export function TripBanner({ trip }: { trip: Trip }) {
  if (trip.status === 'recording') {
    return (
      <Banner
        icon={CarFront}
        tone="accent"
        title="Recording again"
        message="You drove on, so this trip is getting another stop. You can save it after you park."
      />
    );
  }
  if (!trip.isLowSpeed) return null;
  return (
    <Banner
      icon={Footprints}
      title="Might not be a drive"
      message="It never reached car speed. If you were walking or cycling, delete it."
    />
  );
}
