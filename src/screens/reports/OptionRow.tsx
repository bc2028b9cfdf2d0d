import { useState } from 'react';
import { ListRow } from '../../components/content/ListRow';
import { OptionSheet, type SheetOption } from '../../components/sheets/OptionSheet';

interface OptionRowProps<Value> {
  title: string;
  options: readonly SheetOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A row that shows the label of `value` and opens a sheet of `options`. */
export function OptionRow<Value>({ title, options, value, onChange }: OptionRowProps<Value>) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <ListRow
        title={title}
        value={options.find((option) => option.value === value)?.label}
        onPress={() => {
          setIsSheetOpen(true);
        }}
      />
      <OptionSheet
        isOpen={isSheetOpen}
        title={title}
        options={options}
        selectedValue={value}
        onSelect={onChange}
        onClose={() => {
          setIsSheetOpen(false);
        }}
      />
    </>
  );
}
