import { useLayoutEffect, useState } from 'react';
import { useCore } from '../../app/AppContext';
import type { ScreenProps } from '../../app/routes';
import { Button } from '../../components/controls/Button';
import { HeaderButton } from '../../components/controls/HeaderButton';
import { ReadFallback } from '../../components/feedback/ReadFallback';
import { ScreenFrame } from '../../components/layout/ScreenFrame';
import { SelectionBar } from '../../components/selection/SelectionBar';
import { getDefaultListRange, type TripListCriteria } from '../../domain/trips/tripListCriteria';
import { useTripSelection } from '../../hooks/useTripSelection';
import { getToday } from '../../operations/currentTime';
import { searchTrips } from '../../operations/lists/tripList';
import { CriteriaBar } from './CriteriaBar';
import { MonthList } from './MonthList';
import { OutstandingCard } from './OutstandingCard';
import { useTripList } from './useTripList';

export function AllTripsScreen({ navigation, route }: ScreenProps<'AllTrips'>) {
  const core = useCore();
  const selection = useTripSelection();
  const [criteria, setCriteria] = useState<TripListCriteria>(() => ({
    filter: 'all',
    range: route.params?.range ?? getDefaultListRange(getToday(core.services.clock)),
    searchText: '',
  }));
  const { read, loadNextPage } = useTripList(criteria);
  const list = read.value;
  const hasTrips = list !== undefined && list.months.length > 0;
  const unreimbursed = hasTrips ? list.unreimbursed : null;

  useLayoutEffect(() => {
    navigation.setOptions({
      headerRight: () =>
        selection.isActive ? (
          <HeaderButton label="Done" onPress={selection.endSelection} />
        ) : (
          hasTrips && <HeaderButton label="Select" onPress={selection.startSelection} />
        ),
    });
  }, [navigation, selection, hasTrips]);

  function changeCriteria(changes: Partial<TripListCriteria>): void {
    setCriteria((currentCriteria) => ({ ...currentCriteria, ...changes }));
    // Otherwise an action could change selected trips that the list no longer shows.
    if (selection.isActive) selection.startSelection();
  }

  const footer = selection.isActive ? (
    <SelectionBar
      selection={selection}
      findAllIds={async () => (await searchTrips(core, criteria)).tripIds}
    />
  ) : (
    unreimbursed && (
      <Button
        label="Record a payment"
        onPress={() => {
          navigation.navigate('RecordPayment', { tripIds: unreimbursed.tripIds });
        }}
      />
    )
  );
  return (
    <ScreenFrame footer={footer}>
      <CriteriaBar criteria={criteria} isLoading={read.isLoading} onChange={changeCriteria} />
      {list ? (
        <MonthList
          // New criteria start at the top of the list.
          key={JSON.stringify(list.criteria)}
          list={list}
          selection={selection}
          header={
            unreimbursed && (
              <OutstandingCard totals={unreimbursed.totals} range={list.criteria.range} />
            )
          }
          onEndReached={loadNextPage}
          onChangeRange={(range) => {
            changeCriteria({ range });
          }}
        />
      ) : (
        <ReadFallback read={read} />
      )}
    </ScreenFrame>
  );
}
