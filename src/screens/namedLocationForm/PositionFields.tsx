import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapPinCheck from 'lucide-react-native/icons/map-pin-check';
import X from 'lucide-react-native/icons/x';
import { useController } from 'react-hook-form';
import { useCore } from '../../app/AppContext';
import { ListRow } from '../../components/content/ListRow';
import { Button } from '../../components/controls/Button';
import { IconButton } from '../../components/controls/IconButton';
import { TextField } from '../../components/fields/TextField';
import { ListCard } from '../../components/layout/Card';
import { Section } from '../../components/layout/Section';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { findCurrentPosition } from '../../operations/location/findPosition';
import type { LocationForm } from './locationForm';

export function PositionFields({ form }: { form: LocationForm }) {
  const core = useCore();
  const { control } = form;
  const { value: pinnedPosition, onChange } = useController({
    control,
    name: 'pinnedPosition',
  }).field;
  const pinCurrentPosition = useAsyncAction(async () => {
    onChange(await findCurrentPosition(core));
    form.clearErrors('address');
  }, 'Couldn’t find your position');
  const radiusNote = 'A stop within the radius gets this name. 150 m is about 500 feet.';
  return (
    <Section
      footnote={
        pinnedPosition
          ? radiusNote
          : `${radiusNote} Saving sends a new address to Apple or Google to find it.`
      }
    >
      <ListCard>
        <TextField
          control={control}
          name="name"
          label="Name"
          placeholder="Home, Office, Gym"
          autoCapitalize="words"
          returnKeyType="next"
        />
        <TextField
          control={control}
          name="address"
          label="Address"
          placeholder={pinnedPosition ? 'Optional' : 'Street, city and state'}
          autoCapitalize="words"
          isWrapping
          autoComplete="street-address"
          returnKeyType="next"
        />
        <TextField
          control={control}
          name="radiusMeters"
          label="Radius"
          unit="m"
          inputMode="numeric"
        />
        {pinnedPosition && (
          <ListRow
            icon={MapPinCheck}
            title="Position set"
            subtitle={`${pinnedPosition.lat.toFixed(4)}, ${pinnedPosition.lng.toFixed(4)}`}
            trailing={
              <IconButton
                icon={X}
                label="Use the address instead"
                color="textMuted"
                onPress={() => {
                  onChange(null);
                }}
              />
            }
          />
        )}
      </ListCard>
      <Button
        label="Use my current position"
        icon={LocateFixed}
        variant="soft"
        size="regular"
        isLoading={pinCurrentPosition.isPending}
        onPress={pinCurrentPosition.run}
      />
    </Section>
  );
}
