import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { TextField } from '../../components/fields/TextField';
import { SuggestionChips } from '../../components/tripForm/SuggestionChips';
import type { ManualTripValues } from '../../domain/forms/manualTripForm';
import { getNearestTownLabel } from '../../domain/records/stop';
import {
  filterSuggestions,
  findSuggestion,
  type PlaceSuggestion,
} from '../../domain/suggestions/suggestions';

/** An empty field offers this many places, in a line that scrolls. */
const INITIAL_PLACE_COUNT = 20;

interface PlaceFieldProps {
  name: 'start' | 'end';
  label: string;
  places: readonly PlaceSuggestion[];
  trailing?: ReactNode;
}

/** A place that is typed, or chosen from the named locations and recent stops. */
export function PlaceField({ name, label, places, trailing }: PlaceFieldProps) {
  const { control, setValue } = useFormContext<ManualTripValues>();
  const { label: text, knownStop } = useWatch({ control, name });

  function linkKnownStop(typedText: string): void {
    const place = findSuggestion(places, typedText);
    if (place) setValue(`${name}.knownStop`, place.stop);
  }

  function selectPlace(place: PlaceSuggestion): void {
    setValue(`${name}.knownStop`, place.stop);
    setValue(`${name}.label`, place.text, { shouldDirty: true, shouldValidate: true });
  }

  return (
    <>
      <TextField
        control={control}
        name={`${name}.label`}
        label={label}
        placeholder={(knownStop && getNearestTownLabel(knownStop)) ?? 'Address or place'}
        isWrapping
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="next"
        trailing={trailing}
        onChangeText={linkKnownStop}
      />
      <SuggestionChips
        suggestions={
          text === '' ? places.slice(0, INITIAL_PLACE_COUNT) : filterSuggestions(places, text)
        }
        getIcon={({ stop }) => (stop.locationId === null ? undefined : MapPin)}
        onSelect={selectPlace}
      />
    </>
  );
}
