import Ruler from 'lucide-react-native/icons/ruler';
import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { useCore } from '../../app/AppContext';
import { ListRow } from '../../components/content/ListRow';
import { TextEntrySheet } from '../../components/sheets/TextEntrySheet';
import { createDecimalField } from '../../domain/forms/formFields';
import { updateSettings } from '../../operations/settings/updateSettings';

/** A higher minimum, such as 30 typed for 0.30, would discard ordinary drives. */
const MAX_MINIMUM_MILES = 2;

const minimumMilesField = createDecimalField('Enter the miles, like 0.3.', (miles) =>
  miles.lt(0) || miles.gt(MAX_MINIMUM_MILES) ? `Enter 0 to ${MAX_MINIMUM_MILES} miles.` : null,
);

export const MinimumTripRow = observer(function MinimumTripRow() {
  const core = useCore();
  const { minTripMiles } = core.settingsStore.settings;
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        icon={Ruler}
        title="Minimum trip"
        value={`${minTripMiles} mi`}
        onPress={() => {
          setIsOpen(true);
        }}
      />
      <TextEntrySheet
        isOpen={isOpen}
        title="Minimum trip"
        input={{ label: 'Distance', unit: 'mi', inputMode: 'decimal' }}
        initialText={minTripMiles}
        field={minimumMilesField}
        footnote="Shorter drives, like moving the car across a lot, aren’t saved."
        onSave={(miles) => updateSettings(core, { minTripMiles: miles })}
        onClose={() => {
          setIsOpen(false);
        }}
      />
    </>
  );
});
