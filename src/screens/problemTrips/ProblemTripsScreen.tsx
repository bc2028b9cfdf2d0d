import Check from 'lucide-react-native/icons/check';
import { useCallback, useLayoutEffect } from 'react';
import { useCore } from '../../app/AppContext';
import type { ScreenProps } from '../../app/routes';
import { HeaderButton } from '../../components/controls/HeaderButton';
import { EmptyState } from '../../components/feedback/EmptyState';
import { ReadFallback } from '../../components/feedback/ReadFallback';
import { CardList } from '../../components/layout/CardList';
import { Screen } from '../../components/layout/Screen';
import { ScreenFrame } from '../../components/layout/ScreenFrame';
import { SelectionBar } from '../../components/selection/SelectionBar';
import { TripRow } from '../../components/trips/TripRow';
import { PASSED_CHECK_TITLES } from '../../domain/filing/formatFilingProblem';
import type { Trip } from '../../domain/records/trip';
import { useFocusedTripRead } from '../../hooks/useFocusedTripRead';
import { useTripSelection } from '../../hooks/useTripSelection';
import { loadTripProblem } from '../../operations/reports/loadReport';
import { ProblemSummaryCard } from './ProblemSummaryCard';
import { TripTimes } from './TripTimes';

export function ProblemTripsScreen({ navigation, route }: ScreenProps<'ProblemTrips'>) {
  const { year, kind } = route.params;
  const core = useCore();
  const read = useFocusedTripRead(
    useCallback(() => loadTripProblem(core, year, kind), [core, year, kind]),
  );
  const selection = useTripSelection();
  const problem = read.value;
  const hasTrips = problem !== undefined && problem.rows.length > 0;

  useLayoutEffect(() => {
    navigation.setOptions({
      headerRight: () =>
        hasTrips && (
          <HeaderButton
            label={selection.isActive ? 'Done' : 'Select'}
            onPress={selection.isActive ? selection.endSelection : selection.startSelection}
          />
        ),
    });
  }, [navigation, hasTrips, selection]);

  function handleTripPress(trip: Trip): void {
    if (selection.isActive) selection.toggleTrips([trip.id]);
    else navigation.navigate('TripDetail', { tripId: trip.id });
  }

  if (!hasTrips) {
    return (
      <Screen>
        {problem ? (
          <EmptyState
            icon={Check}
            title="All fixed"
            message={`${PASSED_CHECK_TITLES[kind]}.`}
            action={{
              label: 'Back to Ready to File',
              onPress: () => {
                navigation.goBack();
              },
            }}
          />
        ) : (
          <ReadFallback read={read} />
        )}
      </Screen>
    );
  }
  const findAllIds = () => Promise.resolve(problem.rows.map(({ trip }) => trip.id));
  return (
    <ScreenFrame
      footer={selection.isActive && <SelectionBar selection={selection} findAllIds={findAllIds} />}
    >
      <CardList
        items={problem.rows}
        getKey={({ trip }) => trip.id}
        header={<ProblemSummaryCard problem={problem} />}
        renderRow={({ trip }) => (
          <>
            {kind === 'overlapping' && <TripTimes trip={trip} />}
            <TripRow
              trip={trip}
              isSelected={selection.isActive ? selection.selectedIds.has(trip.id) : undefined}
              onPress={handleTripPress}
            />
          </>
        )}
      />
    </ScreenFrame>
  );
}
