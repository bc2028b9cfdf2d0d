import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { audit, Observable, of } from 'rxjs';
import { useCore } from '../app/AppContext';
import { observeLogChanges } from '../operations/reports/observeLogChanges';

/**
 * Returns `observeLogChanges`, except that the changes made while the screen is covered become one
 * emission when it regains focus.
 */
export function useFocusedLogChanges(): Observable<void> {
  const core = useCore();
  const navigation = useNavigation();
  return useMemo(() => {
    const focusEvents = new Observable<null>((subscriber) =>
      navigation.addListener('focus', () => {
        subscriber.next(null);
      }),
    );
    return observeLogChanges(core).pipe(
      audit(() => (navigation.isFocused() ? of(null) : focusEvents)),
    );
  }, [core, navigation]);
}
