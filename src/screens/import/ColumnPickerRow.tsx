import { useState } from 'react';
import { ListRow } from '../../components/content/ListRow';
import { OptionSheet } from '../../components/sheets/OptionSheet';
import { truncateText } from '../../import/cellText';
import type { CsvColumn } from '../../import/matchColumns';

const NO_COLUMN_LABEL = 'None';
const SAMPLE_CELL_COUNT = 2;
const MAX_SAMPLE_LENGTH = 48;

interface ColumnPickerRowProps {
  label: string;
  columns: readonly CsvColumn[];
  columnIndex: number | undefined;
  onChange: (columnIndex: number | undefined) => void;
}

function describeColumn({ name, sampleCells }: CsvColumn, index: number) {
  const sample = sampleCells.slice(0, SAMPLE_CELL_COUNT).join(' · ').replace(/\s+/g, ' ');
  return {
    value: index,
    label: name === '' ? `Column ${index + 1}` : name,
    subtitle: sample === '' ? 'Empty' : truncateText(sample, MAX_SAMPLE_LENGTH),
  };
}

/** Shows the column that a field is read from, with its first values, and offers the others. */
export function ColumnPickerRow({ label, columns, columnIndex, onChange }: ColumnPickerRowProps) {
  const [isOpen, setIsOpen] = useState(false);
  const options = columns.map(describeColumn);
  const selectedOption = options.find(({ value }) => value === columnIndex);
  return (
    <>
      <ListRow
        title={label}
        subtitle={selectedOption?.subtitle}
        value={selectedOption?.label ?? NO_COLUMN_LABEL}
        onPress={() => {
          setIsOpen(true);
        }}
      />
      <OptionSheet
        isOpen={isOpen}
        title={label}
        options={[...options, { value: null, label: NO_COLUMN_LABEL }]}
        selectedValue={columnIndex ?? null}
        onSelect={(value) => {
          onChange(value ?? undefined);
        }}
        onClose={() => {
          setIsOpen(false);
        }}
      />
    </>
  );
}
