import { useState } from 'react';
import { Chip } from '../../components/controls/Chip';
import { ChipGroup } from '../../components/controls/ChipGroup';
import { DateRangeSheet } from '../../components/sheets/DateRangeSheet';
import { getDateRangePresets, isSameDateRange } from '../../domain/dates/dateRangePresets';
import type { DateRange, LocalDate } from '../../domain/dates/localDate';

interface RangeChipsProps {
  today: LocalDate;
  range: DateRange;
  onChange: (range: DateRange) => void;
}

export function RangeChips({ today, range, onChange }: RangeChipsProps) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  // The sheet has every preset. A fourth chip here would push Custom off the screen.
  const presets = getDateRangePresets(today).filter(({ label }) => label !== 'This month');
  const selectedPreset = presets.find((preset) => isSameDateRange(preset.range, range));
  return (
    <>
      <ChipGroup isScrollable>
        {presets.map((preset) => (
          <Chip
            key={preset.label}
            label={preset.label}
            isSelected={preset === selectedPreset}
            onPress={() => {
              onChange(preset.range);
            }}
          />
        ))}
        <Chip
          label="Custom"
          isSelected={!selectedPreset}
          onPress={() => {
            setIsSheetOpen(true);
          }}
        />
      </ChipGroup>
      <DateRangeSheet
        isOpen={isSheetOpen}
        value={range}
        onChange={onChange}
        onClose={() => {
          setIsSheetOpen(false);
        }}
      />
    </>
  );
}
