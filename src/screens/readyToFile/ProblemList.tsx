import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import Gauge from 'lucide-react-native/icons/gauge';
import Inbox from 'lucide-react-native/icons/inbox';
import Landmark from 'lucide-react-native/icons/landmark';
import MapPin from 'lucide-react-native/icons/map-pin';
import Tag from 'lucide-react-native/icons/tag';
import type { IconComponent } from '../../components/content/Icon';
import { ListRow } from '../../components/content/ListRow';
import { ListCard } from '../../components/layout/Card';
import type { Filing } from '../../domain/filing/filing';
import { type FilingProblem, TRIP_PROBLEM_KINDS } from '../../domain/filing/filingProblem';
import {
  formatProblemDetail,
  formatProblemTitle,
  PASSED_CHECK_TITLES,
} from '../../domain/filing/formatFilingProblem';

const PROBLEM_ICONS: Record<FilingProblem['kind'], IconComponent> = {
  unclassified: Inbox,
  missingPurpose: Tag,
  missingDestination: MapPin,
  overlapping: Clock,
  missingOdometer: Gauge,
  odometerExceeded: Gauge,
  unconfirmedRate: Landmark,
};

export function ProblemList({ filing: { problems, year } }: { filing: Filing }) {
  const navigation = useNavigation();
  const passedKinds = TRIP_PROBLEM_KINDS.filter((kind) =>
    problems.every((problem) => problem.kind !== kind),
  );

  function openProblem(problem: FilingProblem): void {
    if ('rows' in problem) {
      navigation.navigate('ProblemTrips', { year, kind: problem.kind });
    } else if ('vehicle' in problem) {
      navigation.navigate('VehicleYear', { year, vehicleId: problem.vehicle.id });
    } else {
      // In a year with no rate, no period has this date, so the form adds one.
      navigation.navigate('RateForm', { effectiveFrom: problem.subtotal.range.startDate });
    }
  }

  return (
    <ListCard>
      {problems.map((problem, index) => (
        <ListRow
          key={index}
          icon={PROBLEM_ICONS[problem.kind]}
          tone="warning"
          title={formatProblemTitle(problem)}
          subtitle={formatProblemDetail(problem)}
          onPress={() => {
            openProblem(problem);
          }}
        />
      ))}
      {passedKinds.map((kind) => (
        <ListRow key={kind} icon={Check} title={PASSED_CHECK_TITLES[kind]} />
      ))}
    </ListCard>
  );
}
