import Big from 'big.js';
import { type Control, useWatch } from 'react-hook-form';
import { FigureRow } from '../../components/content/FigureRow';
import { ListRow } from '../../components/content/ListRow';
import { Card, ListCard } from '../../components/layout/Card';
import { Section } from '../../components/layout/Section';
import { getItemAt } from '../../domain/arrays';
import { formatDateRange } from '../../domain/dates/formatDate';
import {
  allocatePayment,
  type Allocation,
  type Balances,
  createPaymentSchema,
  type Payment,
} from '../../domain/money/payment';
import { sumDecimals, ZERO } from '../../domain/numbers/decimal';
import { formatCount, formatDollars } from '../../domain/numbers/formatNumber';
import { getDestinationLabel } from '../../domain/trips/destinationLabel';

/** Past this many trips, those between the first two and the last share one row. */
const MAX_ROW_COUNT = 4;

interface AllocationPreviewProps {
  control: Control<Payment>;
  balances: Balances;
}

/** Shows, as the amount is typed, which trips it pays. */
export function AllocationPreview({ control, balances }: AllocationPreviewProps) {
  const { totalOutstanding } = balances;
  const amountText = useWatch({ control, name: 'amount' });
  const { data } = createPaymentSchema(totalOutstanding).shape.amount.safeParse(amountText);
  const amount = data === undefined ? ZERO : new Big(data);
  const allocations = amount.gt(0) ? allocatePayment(balances, amount) : [];
  return (
    <Section title="Oldest trips are paid first">
      {allocations.length > 0 && (
        <ListCard>
          {groupAllocations(allocations).map((group) => (
            <AllocationRow key={getItemAt(group, 0).trip.id} allocations={group} />
          ))}
        </ListCard>
      )}
      <Card>
        <FigureRow label="Outstanding now" value={formatDollars(totalOutstanding)} />
        <FigureRow label="This payment" value={formatDollars(amount)} />
        <FigureRow
          label="Still outstanding"
          value={formatDollars(totalOutstanding.minus(amount))}
          isTotal
        />
      </Card>
    </Section>
  );
}

function groupAllocations(allocations: readonly Allocation[]): Allocation[][] {
  if (allocations.length <= MAX_ROW_COUNT) return allocations.map((allocation) => [allocation]);
  return [
    allocations.slice(0, 1),
    allocations.slice(1, 2),
    allocations.slice(2, -1),
    allocations.slice(-1),
  ];
}

function AllocationRow({ allocations }: { allocations: readonly Allocation[] }) {
  const { trip, outstanding, amount } = getItemAt(allocations, -1);
  const range = { startDate: getItemAt(allocations, 0).trip.localDate, endDate: trip.localDate };
  const outcome = amount.eq(outstanding)
    ? 'Paid in full'
    : `${formatDollars(outstanding.minus(amount))} left`;
  return (
    <ListRow
      title={
        allocations.length === 1
          ? getDestinationLabel(trip)
          : formatCount(allocations.length, 'more trip')
      }
      subtitle={`${formatDateRange(range)} · ${outcome}`}
      value={formatDollars(sumDecimals(allocations.map((allocation) => allocation.amount)))}
      isValueAmount
    />
  );
}
