import { useNavigation } from '@react-navigation/native';
import { useCore } from '../../app/AppContext';
import type { ScreenProps } from '../../app/routes';
import { getItemAt } from '../../domain/arrays';
import type { Classification } from '../../domain/records/trip';
import { useClassifyTrips } from '../../hooks/useClassifyTrips';
import { dismissSwipeHint } from '../../operations/settings/dismissSwipeHint';

/** Returns a function that classifies a card. Business opens its form, and Undo closes that form. */
export function useCardClassification(tripIds: string[]) {
  const core = useCore();
  const navigation = useNavigation<ScreenProps<'Inbox'>['navigation']>();
  const classifyTrips = useClassifyTrips();

  function openForm(): void {
    if (tripIds.length > 1) navigation.navigate('Tour', { tripIds });
    else navigation.navigate('TripDetail', { tripId: getItemAt(tripIds, 0) });
  }

  function closeForm(): void {
    const routeName = navigation.getState().routes[1]?.name;
    if (routeName === 'Tour' || routeName === 'TripDetail') navigation.popToTop();
  }

  return async (classification: Classification): Promise<void> => {
    const hasForm = classification === 'business';
    await classifyTrips(tripIds, classification, hasForm ? closeForm : undefined);
    // After two quick swipes, the first card's form is already open.
    if (hasForm && navigation.isFocused()) openForm();
    await dismissSwipeHint(core);
  };
}
