import { observer } from 'mobx-react-lite';
import { useCore } from '../../app/AppContext';
import { OptionSheet, type SheetOption } from '../sheets/OptionSheet';
import type { SheetProps } from '../sheets/Sheet';

interface PurposeSheetProps extends Pick<SheetProps, 'isOpen' | 'onClose'> {
  value: string | null;
  /** The label of the option that selects null. */
  emptyLabel?: string;
  onChange: (purposeId: string | null) => void;
}

export const PurposeSheet = observer(function PurposeSheet({
  value,
  emptyLabel = 'No purpose',
  onChange,
  ...sheetProps
}: PurposeSheetProps) {
  const options: SheetOption<string | null>[] = useCore()
    .settingsStore.purposes.filter(({ id, isArchived }) => !isArchived || id === value)
    .map(({ id, label }) => ({ value: id, label }));
  return (
    <OptionSheet
      {...sheetProps}
      title="Purpose"
      options={[...options, { value: null, label: emptyLabel }]}
      selectedValue={value}
      onSelect={onChange}
    />
  );
});
