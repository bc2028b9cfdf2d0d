import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CarFront from 'lucide-react-native/icons/car-front';
import { useServices } from '../../app/AppContext';
import { Banner } from '../../components/feedback/Banner';
import { formatDate } from '../../domain/dates/formatDate';
import { formatCount } from '../../domain/numbers/formatNumber';
import { getToday } from '../../operations/currentTime';
import type { ImportPreview } from '../../operations/import/previewImport';

interface PreviewWarningsProps {
  preview: ImportPreview;
  onIgnoreVehicles: () => void;
}

export function PreviewWarnings({ preview, onIgnoreVehicles }: PreviewWarningsProps) {
  const today = getToday(useServices().clock);
  const {
    range,
    reassignedTripCount,
    newVehicles: [firstVehicle],
  } = preview;
  return (
    <>
      {range && range.endDate > today && (
        <Banner
          icon={CalendarClock}
          title="Some dates are in the future"
          message={`The latest trip is dated ${formatDate(range.endDate)}. Check the dates in the file before you import it.`}
        />
      )}
      {firstVehicle && reassignedTripCount > 0 && (
        <Banner
          icon={CarFront}
          title={`${firstVehicle.name} becomes your first vehicle`}
          message={`${formatCount(reassignedTripCount, 'trip')} already in your log will count under it, and so will new ones.`}
          action={{ label: 'Leave vehicles out', onPress: onIgnoreVehicles }}
        />
      )}
    </>
  );
}
