import { useNavigation } from '@react-navigation/native';
import Car from 'lucide-react-native/icons/car';
import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import { EmptyState } from '../../components/feedback/EmptyState';
import { type DateRange, getYearRange } from '../../domain/dates/localDate';
import { ZERO } from '../../domain/numbers/decimal';
import type { TripListCriteria } from '../../domain/trips/tripListCriteria';
import { formatRangeLabel } from './formatRangeLabel';
import { TotalsHeader } from './TotalsHeader';

interface EmptyTripListProps {
  criteria: TripListCriteria;
  /** The year of the newest trip before the range. */
  earlierYear: number | null;
  onChangeRange: (range: DateRange | null) => void;
}

export function EmptyTripList(props: EmptyTripListProps) {
  return (
    <>
      <TotalsHeader title="Total" totals={{ miles: ZERO, deduction: ZERO }} />
      <EmptyMessage {...props} />
    </>
  );
}

function EmptyMessage({ criteria, earlierYear, onChangeRange }: EmptyTripListProps) {
  const navigation = useNavigation();
  const { filter, range, searchText } = criteria;
  const rangeSuffix = range ? ` in ${formatRangeLabel(range)}` : '';
  const trips = filter === 'all' ? 'trips' : `${filter} trips`;
  const showAllDates = () => {
    onChangeRange(null);
  };

  if (searchText !== '') {
    return (
      <EmptyState
        icon={Search}
        title={`No matches${rangeSuffix}`}
        message={`No ${trips} have “${searchText}” in their client, property, places or notes.`}
        action={range ? { label: 'Search all dates', onPress: showAllDates } : undefined}
      />
    );
  }
  const title = `No ${trips}${rangeSuffix}`;
  if (filter !== 'all') {
    return (
      <EmptyState
        icon={Car}
        title={title}
        message={
          range ? 'Try other dates, or tap All to see every trip.' : 'Tap All to see every trip.'
        }
        action={range ? { label: 'Show all dates', onPress: showAllDates } : undefined}
      />
    );
  }
  if (earlierYear !== null) {
    return (
      <EmptyState
        icon={Car}
        title={title}
        message="Your earlier trips are still in your log."
        action={{
          label: `Show ${earlierYear} trips`,
          onPress: () => {
            onChangeRange(getYearRange(earlierYear));
          },
        }}
      />
    );
  }
  return (
    <EmptyState
      icon={Car}
      title={title}
      message="Every trip that you record, add or import shows up here."
      action={{
        label: 'Add a trip',
        icon: Plus,
        onPress: () => {
          navigation.navigate('ManualTrip');
        },
      }}
    />
  );
}
