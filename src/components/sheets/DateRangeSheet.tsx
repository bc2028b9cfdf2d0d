import { useState } from 'react';
import { useServices } from '../../app/AppContext';
import { getDateRangePresets, isSameDateRange } from '../../domain/dates/dateRangePresets';
import { type DateRange, getYear, getYearRange } from '../../domain/dates/localDate';
import { getToday } from '../../operations/currentTime';
import { Button } from '../controls/Button';
import { Chip } from '../controls/Chip';
import { ChipGroup } from '../controls/ChipGroup';
import { DateTimeRow } from '../fields/DateTimeRow';
import { ListCard } from '../layout/Card';
import { Section } from '../layout/Section';
import { Sheet, type SheetProps } from './Sheet';

interface DateRangeFormProps extends Pick<SheetProps, 'onClose'> {
  /** Null is all dates. */
  value: DateRange | null;
  onChange: (range: DateRange) => void;
  /** Adds an `All dates` preset. */
  onClear?: () => void;
}

export function DateRangeSheet({ isOpen, ...formProps }: DateRangeFormProps & { isOpen: boolean }) {
  return (
    <Sheet isOpen={isOpen} title="Date range" onClose={formProps.onClose}>
      <DateRangeForm {...formProps} />
    </Sheet>
  );
}

function DateRangeForm({ value, onChange, onClear, onClose }: DateRangeFormProps) {
  const today = getToday(useServices().clock);
  const [customRange, setCustomRange] = useState(value ?? getYearRange(getYear(today)));
  const isReversed = customRange.endDate < customRange.startDate;

  function applyRange(range: DateRange | null): void {
    if (range) onChange(range);
    else onClear?.();
    onClose();
  }

  const presets = [
    ...getDateRangePresets(today),
    ...(onClear ? [{ label: 'All dates', range: null }] : []),
  ];
  return (
    <>
      <ChipGroup>
        {presets.map(({ label, range }) => (
          <Chip
            key={label}
            label={label}
            isSelected={isSameDateRange(range, value)}
            onPress={() => {
              applyRange(range);
            }}
          />
        ))}
      </ChipGroup>
      <Section title="Custom range">
        <ListCard>
          <DateTimeRow
            mode="date"
            label="From"
            value={customRange.startDate}
            onChange={(startDate) => {
              setCustomRange({ ...customRange, startDate });
            }}
          />
          <DateTimeRow
            mode="date"
            label="To"
            value={customRange.endDate}
            errorMessage={isReversed ? 'Pick a date on or after the From date.' : undefined}
            onChange={(endDate) => {
              setCustomRange({ ...customRange, endDate });
            }}
          />
        </ListCard>
      </Section>
      <Button
        label="Apply range"
        isDisabled={isReversed}
        onPress={() => {
          applyRange(customRange);
        }}
      />
    </>
  );
}
