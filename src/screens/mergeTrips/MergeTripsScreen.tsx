import Merge from 'lucide-react-native/icons/merge';
import { observer } from 'mobx-react-lite';
import { useCallback } from 'react';
import { useCore } from '../../app/AppContext';
import type { ScreenProps } from '../../app/routes';
import { EmptyState } from '../../components/feedback/EmptyState';
import { ReadFallback } from '../../components/feedback/ReadFallback';
import { Screen } from '../../components/layout/Screen';
import { findMergeRefusal } from '../../domain/trips/mergeChecks';
import { useAsyncRead } from '../../hooks/useAsyncRead';
import { loadMergeSelection } from '../../operations/trips/mergeTrips';
import { MergeForm } from './MergeForm';

export const MergeTripsScreen = observer(function MergeTripsScreen({
  navigation,
  route,
}: ScreenProps<'MergeTrips'>) {
  const core = useCore();
  const { tripIds } = route.params;
  const read = useAsyncRead(useCallback(() => loadMergeSelection(core, tripIds), [core, tripIds]));

  function goBack(): void {
    navigation.goBack();
  }

  // The trip that Trip Detail was showing may be one that the merge removed.
  function closeScreen(mergedTripId: string): void {
    if (!navigation.isFocused()) return;
    const isFromTripDetail = navigation.getState().routes.at(-2)?.name === 'TripDetail';
    if (isFromTripDetail) navigation.popTo('TripDetail', { tripId: mergedTripId });
    else goBack();
  }

  if (!read.value)
    return (
      <Screen>
        <ReadFallback read={read} />
      </Screen>
    );
  const { trips, loggedTrips } = read.value;
  const refusal = findMergeRefusal(trips, loggedTrips, core.settingsStore.ratePeriods);
  if (refusal === null) return <MergeForm trips={trips} onMerged={closeScreen} />;
  return (
    <Screen>
      <EmptyState
        icon={Merge}
        tone="warning"
        title="Can’t merge these trips"
        message={refusal}
        action={{ label: 'Go back', onPress: goBack }}
      />
    </Screen>
  );
});
