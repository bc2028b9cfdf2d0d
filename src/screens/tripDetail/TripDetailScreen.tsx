import { useLayoutEffect, useMemo } from 'react';
import { useCore } from '../../app/AppContext';
import type { ScreenProps } from '../../app/routes';
import { ReadFallback } from '../../components/feedback/ReadFallback';
import { Screen } from '../../components/layout/Screen';
import { MissingTripState } from '../../components/trips/MissingTripState';
import { formatRelativeDate } from '../../domain/dates/formatDate';
import { useObservable } from '../../hooks/useObservable';
import { getToday } from '../../operations/currentTime';
import { observeTripDetail } from '../../operations/trips/observeTripDetail';
import { TripDetailForm } from './TripDetailForm';

export function TripDetailScreen({ navigation, route }: ScreenProps<'TripDetail'>) {
  const core = useCore();
  const { tripId, editedStopIndex = null } = route.params;
  const read = useObservable(useMemo(() => observeTripDetail(core, tripId), [core, tripId]));
  const detail = read.isLoading ? undefined : read.value;
  const date = detail?.trip.localDate;

  useLayoutEffect(() => {
    if (date === undefined) return;
    navigation.setOptions({ title: formatRelativeDate(date, getToday(core.services.clock)) });
  }, [navigation, core, date]);

  if (detail) return <TripDetailForm detail={detail} initialStopIndex={editedStopIndex} />;
  return <Screen>{detail === null ? <MissingTripState /> : <ReadFallback read={read} />}</Screen>;
}
