import Banknote from 'lucide-react-native/icons/banknote';
import CarFront from 'lucide-react-native/icons/car-front';
import Contact from 'lucide-react-native/icons/contact';
import Merge from 'lucide-react-native/icons/merge';
import Tag from 'lucide-react-native/icons/tag';
import Trash from 'lucide-react-native/icons/trash';
import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { useCore } from '../../app/AppContext';
import { formatCount } from '../../domain/numbers/formatNumber';
import type { SelectionActions } from '../../hooks/useSelectionActions';
import { Button } from '../controls/Button';
import { OptionSheet, type SheetOption } from '../sheets/OptionSheet';
import { SelectionClientSheet } from './SelectionClientSheet';

type SheetName = 'menu' | 'purpose' | 'client' | 'vehicle';

const BUSINESS_NOTE = 'Unclassified trips become business';

interface SelectionMenuProps {
  selectedCount: number;
  actions: SelectionActions;
  isDisabled: boolean;
}

/** The More button of the `SelectionBar`, with its sheets. */
export const SelectionMenu = observer(function SelectionMenu({
  selectedCount,
  actions,
  isDisabled,
}: SelectionMenuProps) {
  const { purposes, vehicles } = useCore().settingsStore;
  const [openSheet, setOpenSheet] = useState<SheetName | null>(null);
  const createSheetHandler = (sheetName: SheetName | null) => () => {
    setOpenSheet(sheetName);
  };
  const closeSheet = createSheetHandler(null);
  const tripCountText = formatCount(selectedCount, 'trip');

  const menuOptions: SheetOption<() => void>[] = [
    {
      label: 'Set purpose',
      subtitle: BUSINESS_NOTE,
      icon: Tag,
      value: createSheetHandler('purpose'),
    },
    {
      label: 'Set client',
      subtitle: BUSINESS_NOTE,
      icon: Contact,
      value: createSheetHandler('client'),
    },
    ...(vehicles.length > 1
      ? [{ label: 'Set vehicle', icon: CarFront, value: createSheetHandler('vehicle') }]
      : []),
    ...(selectedCount > 1 ? [{ label: 'Merge', icon: Merge, value: actions.openMerge }] : []),
    ...(actions.hasOutstandingAmount
      ? [{ label: 'Record a payment', icon: Banknote, value: actions.openPayment }]
      : []),
    { label: 'Delete', icon: Trash, tone: 'danger', value: actions.deleteSelection },
  ];

  return (
    <>
      <Button
        label="More"
        variant="neutral"
        isDisabled={isDisabled}
        onPress={createSheetHandler('menu')}
      />
      <OptionSheet
        isOpen={openSheet === 'menu'}
        title={tripCountText}
        options={menuOptions}
        onSelect={(runAction) => {
          runAction();
        }}
        onClose={closeSheet}
      />
      <OptionSheet
        isOpen={openSheet === 'purpose'}
        title={`Purpose for ${tripCountText}`}
        options={purposes
          .filter((purpose) => !purpose.isArchived)
          .map(({ id, label }) => ({ label, value: { purposeId: id } }))}
        onSelect={actions.setDetails}
        onClose={closeSheet}
      />
      <OptionSheet
        isOpen={openSheet === 'vehicle'}
        title={`Vehicle for ${tripCountText}`}
        options={vehicles.map((vehicle) => ({
          label: vehicle.name,
          subtitle: vehicle.isArchived ? 'Archived' : undefined,
          value: vehicle,
        }))}
        onSelect={actions.setVehicle}
        onClose={closeSheet}
      />
      <SelectionClientSheet
        isOpen={openSheet === 'client'}
        title={`Client for ${tripCountText}`}
        onClose={closeSheet}
        onSave={actions.saveClient}
      />
    </>
  );
});
