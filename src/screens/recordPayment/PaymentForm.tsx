import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useCore } from '../../app/AppContext';
import { AppText } from '../../components/content/AppText';
import { Button } from '../../components/controls/Button';
import { Chip } from '../../components/controls/Chip';
import { DateTimeField } from '../../components/fields/DateTimeField';
import { FigureField } from '../../components/fields/FigureField';
import { ListCard } from '../../components/layout/Card';
import { FormScreen } from '../../components/layout/FormScreen';
import { Section } from '../../components/layout/Section';
import { type Balances, createPaymentSchema } from '../../domain/money/payment';
import { formatCount, formatDollars } from '../../domain/numbers/formatNumber';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { useUndoSnackbar } from '../../hooks/useUndoSnackbar';
import { getToday } from '../../operations/currentTime';
import { recordPayment } from '../../operations/trips/recordPayment';
import { undoTripChange } from '../../operations/trips/undoTripChange';
import { AllocationPreview } from './AllocationPreview';

export function PaymentForm({ balances }: { balances: Balances }) {
  const core = useCore();
  const showUndoSnackbar = useUndoSnackbar();
  const { tripBalances, totalOutstanding } = balances;
  const today = getToday(core.services.clock);
  const form = useForm({
    resolver: zodResolver(createPaymentSchema(totalOutstanding)),
    defaultValues: { amount: '', date: today },
    mode: 'onChange',
  });

  const { submitForm, isSaving } = useFormSubmit(form, async (payment) => {
    const tripIds = tripBalances.map(({ trip }) => trip.id);
    const change = await recordPayment(core, tripIds, payment);
    showUndoSnackbar(
      `${formatDollars(payment.amount)} recorded on ${formatCount(change.nextTrips.length, 'trip')}`,
      () => undoTripChange(core, change),
    );
  });

  function enterFullAmount(): void {
    form.setValue('amount', totalOutstanding.toFixed(2), {
      shouldDirty: true,
      shouldValidate: true,
    });
  }

  return (
    <FormScreen
      footer={<Button label="Record payment" isLoading={isSaving} onPress={submitForm} />}
    >
      <Section title="Amount received">
        <FigureField
          control={form.control}
          name="amount"
          label="Amount received"
          prefix="$"
          placeholder="0.00"
          autoFocus
          trailing={<Chip label="Full amount" onPress={enterFullAmount} />}
        >
          <AppText color="textMuted">
            {formatDollars(totalOutstanding)} outstanding on{' '}
            {formatCount(tripBalances.length, 'trip')}
          </AppText>
        </FigureField>
      </Section>
      <ListCard>
        <DateTimeField
          control={form.control}
          name="date"
          label="Received"
          mode="date"
          maximumDate={today}
        />
      </ListCard>
      <AllocationPreview control={form.control} balances={balances} />
    </FormScreen>
  );
}
