import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { useCore } from '../../app/AppContext';
import { PickerRow } from '../../components/fields/PickerRow';
import { PurposeSheet } from '../../components/tripForm/PurposeSheet';
import type { TourValues } from '../../domain/forms/tourForm';

export const PurposeRow = observer(function PurposeRow({ emptyLabel }: { emptyLabel: string }) {
  const { purposes } = useCore().settingsStore;
  const { control, setValue } = useFormContext<TourValues>();
  const { field } = useController({ control, name: 'purposeId' });
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <PickerRow
        label="Purpose"
        value={purposes.find(({ id }) => id === field.value)?.label ?? null}
        placeholder={emptyLabel}
        onPress={() => {
          setIsSheetOpen(true);
        }}
      />
      <PurposeSheet
        isOpen={isSheetOpen}
        value={field.value}
        emptyLabel={emptyLabel}
        onChange={(purposeId) => {
          field.onChange(purposeId);
          setValue('isDefaultPurpose', false);
        }}
        onClose={() => {
          setIsSheetOpen(false);
        }}
      />
    </>
  );
});
