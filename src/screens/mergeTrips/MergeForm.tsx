import Info from 'lucide-react-native/icons/info';
import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { useCore } from '../../app/AppContext';
import { Button } from '../../components/controls/Button';
import { Banner } from '../../components/feedback/Banner';
import { Screen } from '../../components/layout/Screen';
import { Section } from '../../components/layout/Section';
import { RouteCard } from '../../components/trips/RouteCard';
import { StopTimeline } from '../../components/trips/StopTimeline';
import { formatCount } from '../../domain/numbers/formatNumber';
import type { Trip } from '../../domain/records/trip';
import { describeMergeEffects } from '../../domain/trips/mergeChecks';
import { getTripStopRows } from '../../domain/trips/stopRows';
import {
  createMergedTrip,
  findMergeConflicts,
  isConflictResolved,
  type MergeChoices,
} from '../../domain/trips/tripMerge';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useUndoSnackbar } from '../../hooks/useUndoSnackbar';
import { getCurrentInstant } from '../../operations/currentTime';
import { mergeTrips } from '../../operations/trips/mergeTrips';
import { undoTripChange } from '../../operations/trips/undoTripChange';
import { ConflictSection } from './ConflictSection';
import { MergedDetails } from './MergedDetails';

interface MergeFormProps {
  /** In time order. */
  trips: readonly Trip[];
  onMerged: (mergedTripId: string) => void;
}

export const MergeForm = observer(function MergeForm({ trips, onMerged }: MergeFormProps) {
  const core = useCore();
  const { vehicles } = core.settingsStore;
  const showUndoSnackbar = useUndoSnackbar();
  const [choices, setChoices] = useState<MergeChoices>({});
  // The button can still be tapped during the closing transition.
  const [isMerged, setIsMerged] = useState(false);
  const conflicts = findMergeConflicts(trips, vehicles);
  const isResolved = conflicts.every((conflict) => isConflictResolved(conflict, choices));
  const mergedTrip = createMergedTrip(
    trips,
    vehicles,
    choices,
    getCurrentInstant(core.services.clock),
  );
  const effects = describeMergeEffects(trips, mergedTrip);
  const tripCountText = formatCount(trips.length, 'trip');
  const merge = useAsyncAction(async () => {
    const tripIds = trips.map((trip) => trip.id);
    const change = await mergeTrips(core, tripIds, choices);
    setIsMerged(true);
    showUndoSnackbar(`Merged ${tripCountText}`, () => undoTripChange(core, change));
    onMerged(mergedTrip.id);
  }, 'Couldn’t merge');
  return (
    <Screen
      footer={
        <Button
          label={`Merge ${tripCountText}`}
          isDisabled={!isResolved}
          isLoading={merge.isPending || isMerged}
          onPress={merge.run}
        />
      }
    >
      {conflicts.map((conflict) => (
        <ConflictSection
          key={conflict.field}
          conflict={conflict}
          chosenValue={choices[conflict.field]}
          onChoose={(value) => {
            setChoices({ ...choices, [conflict.field]: value });
          }}
        />
      ))}
      {effects.length > 0 && <Banner icon={Info} message={effects.join(' ')} />}
      <Section title="After merging">
        <RouteCard trips={[mergedTrip]}>
          <StopTimeline stops={getTripStopRows(mergedTrip)} />
        </RouteCard>
      </Section>
      <MergedDetails trip={mergedTrip} />
    </Screen>
  );
});
