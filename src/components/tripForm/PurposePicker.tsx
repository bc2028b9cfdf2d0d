import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { useCore } from '../../app/AppContext';
import { SECOND_SHOWING_PURPOSE_ID, SHOWING_PURPOSE_ID } from '../../domain/records/purpose';
import { Chip } from '../controls/Chip';
import { ChipGroup } from '../controls/ChipGroup';
import { PurposeSheet } from './PurposeSheet';

const COMMON_PURPOSE_IDS = [
  SHOWING_PURPOSE_ID,
  SECOND_SHOWING_PURPOSE_ID,
  'inspection',
  'client-meeting',
  'open-house',
];

interface PurposePickerProps {
  value: string | null;
  onChange: (purposeId: string | null) => void;
}

/** Chips for the common purposes and the selected one. The last chip opens the full list. */
export const PurposePicker = observer(function PurposePicker({
  value,
  onChange,
}: PurposePickerProps) {
  const { purposes } = useCore().settingsStore;
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <ChipGroup>
        {purposes
          .filter(({ id }) => id === value || COMMON_PURPOSE_IDS.includes(id))
          .map(({ id, label }) => (
            <Chip
              key={id}
              label={label}
              isSelected={id === value}
              onPress={() => {
                onChange(id);
              }}
            />
          ))}
        <Chip
          label="More…"
          onPress={() => {
            setIsSheetOpen(true);
          }}
        />
      </ChipGroup>
      <PurposeSheet
        isOpen={isSheetOpen}
        value={value}
        onChange={onChange}
        onClose={() => {
          setIsSheetOpen(false);
        }}
      />
    </>
  );
});
