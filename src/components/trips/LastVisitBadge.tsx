import RotateCcwClock from 'lucide-react-native/icons/rotate-ccw-clock';
import { formatDate } from '../../domain/dates/formatDate';
import { getYear, type LocalDate } from '../../domain/dates/localDate';
import { Badge } from '../content/Badge';

interface LastVisitBadgeProps {
  visitDate: LocalDate;
  /** The year of `visitDate` is shown only if it differs from that of this date. */
  tripDate: LocalDate;
}

export function LastVisitBadge({ visitDate, tripDate }: LastVisitBadgeProps) {
  const pattern = getYear(visitDate) === getYear(tripDate) ? 'MMM d' : undefined;
  return <Badge icon={RotateCcwClock} label={`Here ${formatDate(visitDate, pattern)}`} />;
}
