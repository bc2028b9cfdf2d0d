import Info from 'lucide-react-native/icons/info';
import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { useCore } from '../../app/AppContext';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { RouteCard } from '../../components/RouteCard';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { StopTimeline } from '../../components/StopTimeline';
import { formatCount } from '../../domain/formatNumber';
import { describeMergeEffects } from '../../domain/mergeChecks';
import { getTripStopRows } from '../../domain/stopRows';
import type { Trip } from '../../domain/trip';
import {
  createMergedTrip,
  findMergeConflicts,
  isConflictResolved,
  type MergeChoices,
} from '../../domain/tripMerge';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useUndoSnackbar } from '../../hooks/useUndoSnackbar';
import { getCurrentInstant } from '../../operations/currentTime';
import { mergeTrips } from '../../operations/mergeTrips';
import { undoTripChange } from '../../operations/undoTripChange';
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
