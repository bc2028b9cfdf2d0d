import Split from 'lucide-react-native/icons/split';
import { useCore } from '../../app/AppContext';
import { OptionSheet, type SheetOption } from '../../components/sheets/OptionSheet';
import type { SheetProps } from '../../components/sheets/Sheet';
import { formatMiles } from '../../domain/numbers/formatNumber';
import { getTripMiles, type Trip } from '../../domain/records/trip';
import { describeSplitEffects, listTripSplits, type TripSplit } from '../../domain/trips/tripSplit';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useUndoSnackbar } from '../../hooks/useUndoSnackbar';
import { splitTrip } from '../../operations/trips/splitTrip';
import { undoTripChange } from '../../operations/trips/undoTripChange';

interface SplitSheetProps extends Pick<SheetProps, 'isOpen' | 'onClose'> {
  trip: Trip;
}

function createOption(split: TripSplit): SheetOption<number> {
  const partMiles = split.parts.map((part) => `${formatMiles(getTripMiles(part))} mi`);
  const result = `Makes trips of ${partMiles.join(' and ')}, each with this trip’s details.`;
  return {
    value: split.stopIndex,
    icon: Split,
    label: `Split at ${split.stop.label ?? `stop ${split.stopIndex}`}`,
    subtitle: [result, ...describeSplitEffects(split)].join(' '),
  };
}

export function SplitSheet({ trip, ...sheetProps }: SplitSheetProps) {
  const core = useCore();
  const showUndoSnackbar = useUndoSnackbar();
  const split = useAsyncAction(async (stopIndex: number) => {
    const change = await splitTrip(core, trip.id, stopIndex);
    showUndoSnackbar('Split into 2 trips', () => undoTripChange(core, change));
  }, 'Couldn’t split');
  return (
    <OptionSheet
      {...sheetProps}
      title="Split into two trips"
      options={listTripSplits(trip).map(createOption)}
      onSelect={split.run}
    />
  );
}
