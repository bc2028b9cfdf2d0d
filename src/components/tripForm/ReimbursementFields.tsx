import type Big from 'big.js';
import { useController, useFormContext } from 'react-hook-form';
import { useServices } from '../../app/AppContext';
import { amountField } from '../../domain/forms/formFields';
import type { TripDetailsValues } from '../../domain/forms/tripDetailsForm';
import { computeOutstanding } from '../../domain/money/deduction';
import { formatDecimal, formatDollars } from '../../domain/numbers/formatNumber';
import { getToday } from '../../operations/currentTime';
import { SwitchRow } from '../content/SwitchRow';
import { DateTimeField } from '../fields/DateTimeField';
import { ListCard } from '../layout/Card';
import { AmountField } from './AmountField';

function formatOutstanding(deduction: Big | null, amountText: string | null): string {
  const amount = amountField.safeParse(amountText).data;
  if (!deduction || amount === undefined) return 'By your brokerage or a client';
  const outstanding = computeOutstanding(deduction, amount);
  return outstanding.eq(0)
    ? 'Paid in full'
    : `${formatDollars(outstanding)} of ${formatDollars(deduction)} outstanding`;
}

export function ReimbursementFields({ deduction }: { deduction: Big | null }) {
  const today = getToday(useServices().clock);
  const { control, setValue } = useFormContext<TripDetailsValues>();
  const { field: amount, formState } = useController({ control, name: 'reimbursedAmount' });
  const isReimbursed = amount.value !== null;

  // Switching off and on again restores a stored payment.
  function setIsReimbursed(isOn: boolean): void {
    const stored = formState.defaultValues;
    const fullAmount = deduction ? formatDecimal(deduction, 2) : '';
    amount.onChange(isOn ? (stored?.reimbursedAmount ?? fullAmount) : null);
    setValue('reimbursedAt', isOn ? (stored?.reimbursedAt ?? today) : null, { shouldDirty: true });
  }

  return (
    <ListCard>
      <SwitchRow
        title="Reimbursed"
        subtitle={formatOutstanding(deduction, amount.value)}
        value={isReimbursed}
        onChange={setIsReimbursed}
      />
      {isReimbursed && <AmountField name="reimbursedAmount" label="Amount" />}
      {isReimbursed && (
        <DateTimeField
          control={control}
          name="reimbursedAt"
          label="Paid on"
          mode="date"
          maximumDate={today}
        />
      )}
    </ListCard>
  );
}
