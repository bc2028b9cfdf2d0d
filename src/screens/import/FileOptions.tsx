import { useState } from 'react';
import { ListRow } from '../../components/content/ListRow';
import { ListCard } from '../../components/layout/Card';
import { Section } from '../../components/layout/Section';
import { OptionSheet } from '../../components/sheets/OptionSheet';
import { IMPORT_FIELDS } from '../../import/columnNames';
import type { ReadOptions } from '../../import/detectFileFormat';
import type { DateOrder } from '../../import/parseDateCell';
import type { ImportSource } from './useImportFlow';

const DATE_ORDER_OPTIONS = [
  { value: 'monthFirst', label: 'Month first', subtitle: '03/04 is March 4' },
  { value: 'dayFirst', label: 'Day first', subtitle: '03/04 is April 3' },
] as const;

export interface FileOptionsProps {
  source: ImportSource;
  onChangeOptions: (changes: Partial<ReadOptions>) => void;
  onEditColumns: () => void;
  onChooseFile: () => void;
}

/** Says how the file was read, and lets the user correct it. */
export function FileOptions({
  source,
  dateOrder,
  onChangeOptions,
  onEditColumns,
  onChooseFile,
}: FileOptionsProps & { dateOrder: DateOrder | null }) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { columnIndexes, distanceUnit } = source.options.mapping;
  const { columns } = source.table;
  const usedColumns = columns.filter((_column, index) =>
    IMPORT_FIELDS.some((field) => columnIndexes[field] === index),
  );
  const dateOrderOption = DATE_ORDER_OPTIONS.find(({ value }) => value === dateOrder);
  return (
    <Section title="How the file was read">
      <ListCard>
        {dateOrderOption && (
          <ListRow
            title="Dates"
            subtitle={dateOrderOption.subtitle}
            value={dateOrderOption.label}
            onPress={() => {
              setIsSheetOpen(true);
            }}
          />
        )}
        <ListRow
          title="Columns"
          subtitle={distanceUnit === 'kilometers' ? 'Kilometers converted to miles' : undefined}
          value={`${usedColumns.length} of ${columns.length} used`}
          onPress={onEditColumns}
        />
        <ListRow title="File" subtitle={source.fileName} value="Change" onPress={onChooseFile} />
      </ListCard>
      <OptionSheet<DateOrder>
        isOpen={isSheetOpen}
        title="Dates in the file"
        options={DATE_ORDER_OPTIONS}
        selectedValue={dateOrderOption?.value}
        onSelect={(value) => {
          onChangeOptions({ dateOrder: value });
        }}
        onClose={() => {
          setIsSheetOpen(false);
        }}
      />
    </Section>
  );
}
