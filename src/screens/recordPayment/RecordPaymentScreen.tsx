import HandCoins from 'lucide-react-native/icons/hand-coins';
import { useCallback } from 'react';
import { useCore } from '../../app/AppContext';
import type { ScreenProps } from '../../app/routes';
import { EmptyState } from '../../components/feedback/EmptyState';
import { ReadFallback } from '../../components/feedback/ReadFallback';
import { Screen } from '../../components/layout/Screen';
import { useAsyncRead } from '../../hooks/useAsyncRead';
import { loadBalances } from '../../operations/trips/recordPayment';
import { PaymentForm } from './PaymentForm';

export function RecordPaymentScreen({ navigation, route }: ScreenProps<'RecordPayment'>) {
  const core = useCore();
  const { tripIds } = route.params;
  const read = useAsyncRead(useCallback(() => loadBalances(core, tripIds), [core, tripIds]));

  if (read.value?.totalOutstanding.gt(0)) return <PaymentForm balances={read.value} />;
  return (
    <Screen>
      {read.value ? (
        <EmptyState
          icon={HandCoins}
          title="Nothing outstanding"
          message="A payment goes to business trips that aren’t fully reimbursed. Choose some under Unreimbursed in All Trips."
          action={{
            label: 'Back to trips',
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
