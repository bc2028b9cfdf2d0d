import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import { observer } from 'mobx-react-lite';
import { useMemo } from 'react';
import { useFormContext } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { useCore } from '../../app/AppContext';
import { IconButton } from '../../components/controls/IconButton';
import { ListCard } from '../../components/layout/Card';
import type { ManualTripValues } from '../../domain/forms/manualTripForm';
import type { Trip } from '../../domain/records/trip';
import { collectPlaces } from '../../domain/suggestions/suggestions';
import { SPACING } from '../../theme/metrics';
import { PlaceField } from './PlaceField';

export const PlacesCard = observer(function PlacesCard({
  recentTrips,
}: {
  recentTrips: readonly Trip[];
}) {
  const { namedLocations } = useCore().settingsStore;
  const { getValues, setValue, clearErrors } = useFormContext<ManualTripValues>();
  const places = useMemo(
    () => collectPlaces(namedLocations, recentTrips),
    [namedLocations, recentTrips],
  );

  function swapPlaces(): void {
    const { start, end } = getValues();
    setValue('start', end, { shouldDirty: true });
    setValue('end', start, { shouldDirty: true });
    clearErrors(['start', 'end']);
  }

  return (
    <ListCard>
      <PlaceField name="start" label="From" places={places} />
      <PlaceField
        name="end"
        label="To"
        places={places}
        trailing={
          <View style={styles.swapButton}>
            <IconButton icon={ArrowUpDown} label="Swap places" onPress={swapPlaces} />
          </View>
        }
      />
    </ListCard>
  );
});

const styles = StyleSheet.create({ swapButton: { marginRight: -SPACING.md } });
