import Check from 'lucide-react-native/icons/check';
import { useRef } from 'react';
import { Icon } from '../content/Icon';
import { ListRow, type ListRowProps } from '../content/ListRow';
import { Touchable } from '../controls/Touchable';
import { ListCard } from '../layout/Card';
import { Sheet, type SheetProps } from './Sheet';

export interface SheetOption<Value> extends Pick<ListRowProps, 'subtitle' | 'icon' | 'tone'> {
  value: Value;
  label: string;
}

interface OptionSheetProps<Value> extends Pick<SheetProps, 'isOpen' | 'title' | 'onClose'> {
  options: readonly SheetOption<Value>[];
  /** The option to check. Omit it for an action menu. */
  selectedValue?: Value;
  /** Runs once the sheet is gone, so it can present a modal, an alert or a screen. */
  onSelect: (value: Value) => void;
}

export function OptionSheet<Value>({
  options,
  selectedValue,
  onSelect,
  ...sheetProps
}: OptionSheetProps<Value>) {
  const pendingOptionRef = useRef<SheetOption<Value> | null>(null);
  const isMenu = selectedValue === undefined;

  function selectPendingOption(): void {
    const option = pendingOptionRef.current;
    pendingOptionRef.current = null;
    if (option) onSelect(option.value);
  }

  return (
    <Sheet {...sheetProps} onClosed={selectPendingOption}>
      <ListCard>
        {options.map((option, index) => {
          const { value, label, ...rowProps } = option;
          const isSelected = !isMenu && value === selectedValue;
          return (
            <Touchable
              key={index}
              role={isMenu ? 'button' : 'radio'}
              aria-label={label}
              aria-checked={isMenu ? undefined : isSelected}
              accessibilityHint={option.subtitle}
              onPress={() => {
                pendingOptionRef.current = option;
                sheetProps.onClose();
              }}
            >
              <ListRow
                {...rowProps}
                title={label}
                trailing={isSelected && <Icon icon={Check} color="accent" size={20} />}
              />
            </Touchable>
          );
        })}
      </ListCard>
    </Sheet>
  );
}
