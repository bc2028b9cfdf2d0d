import type Big from 'big.js';
import Repeat from 'lucide-react-native/icons/repeat';
import RotateCcwClock from 'lucide-react-native/icons/rotate-ccw-clock';
import { useMemo } from 'react';
import { useController, useFormContext, useWatch } from 'react-hook-form';
import { AppText } from '../../components/content/AppText';
import { Chip } from '../../components/controls/Chip';
import { ChipGroup } from '../../components/controls/ChipGroup';
import { FigureField } from '../../components/fields/FigureField';
import { getLinkedStop, type ManualTripValues } from '../../domain/forms/manualTripForm';
import { formatDollars, formatMiles } from '../../domain/numbers/formatNumber';
import type { Trip } from '../../domain/records/trip';
import { findLastDrivenMiles } from '../../domain/suggestions/suggestions';

interface MilesCardProps {
  recentTrips: readonly Trip[];
  /** Null while the miles are not valid. */
  totalMiles: Big | null;
  /** Null also for a personal trip. */
  deduction: Big | null;
}

export function MilesCard({ recentTrips, totalMiles, deduction }: MilesCardProps) {
  const { control } = useFormContext<ManualTripValues>();
  const { field: roundTrip } = useController({ control, name: 'isRoundTrip' });
  const summary = [
    totalMiles && roundTrip.value && `${formatMiles(totalMiles)} mi there and back`,
    deduction && `${formatDollars(deduction)} deduction`,
  ]
    .filter(Boolean)
    .join(' · ');
  return (
    <FigureField
      control={control}
      name="miles"
      label="Miles"
      unit="mi"
      trailing={
        <Chip
          icon={Repeat}
          label="Round trip"
          isSelected={roundTrip.value}
          onPress={() => {
            roundTrip.onChange(!roundTrip.value);
          }}
        />
      }
    >
      {summary !== '' && (
        <AppText variant="caption" color="textMuted">
          {summary}
        </AppText>
      )}
      <LastDrivenChip recentTrips={recentTrips} />
    </FigureField>
  );
}

function LastDrivenChip({ recentTrips }: Pick<MilesCardProps, 'recentTrips'>) {
  const { control, setValue } = useFormContext<ManualTripValues>();
  const milesText = useWatch({ control, name: 'miles' });
  // Only a known place can have been driven to, so other keystrokes search nothing.
  const start = useWatch({ control, name: 'start', compute: getLinkedStop });
  const end = useWatch({ control, name: 'end', compute: getLinkedStop });
  const miles = useMemo(
    () => start && end && findLastDrivenMiles(recentTrips, start, end),
    [recentTrips, start, end],
  );
  if (miles === null || miles === milesText) return null;
  return (
    <ChipGroup>
      <Chip
        icon={RotateCcwClock}
        label={`Last time: ${miles} mi`}
        onPress={() => {
          setValue('miles', miles, { shouldDirty: true, shouldValidate: true });
        }}
      />
    </ChipGroup>
  );
}
