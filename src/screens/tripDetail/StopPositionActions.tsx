import MapPinPlus from 'lucide-react-native/icons/map-pin-plus';
import Search from 'lucide-react-native/icons/search';
import { observer } from 'mobx-react-lite';
import { useCore } from '../../app/AppContext';
import { ListRow } from '../../components/content/ListRow';
import { ListCard } from '../../components/layout/Card';
import type { Position } from '../../domain/places/geo';
import { findNamedLocation } from '../../domain/records/namedLocation';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { lookUpAddress } from '../../operations/location/lookUpAddress';

interface StopPositionActionsProps {
  position: Position;
  onAddressFound: (address: string) => void;
  onSaveAsLocation: () => void;
}

export const StopPositionActions = observer(function StopPositionActions({
  position,
  onAddressFound,
  onSaveAsLocation,
}: StopPositionActionsProps) {
  const core = useCore();
  const lookUp = useAsyncAction(async () => {
    onAddressFound(await lookUpAddress(core, position));
  }, 'Couldn’t look up the address');
  return (
    <ListCard>
      <ListRow
        icon={Search}
        title={lookUp.isPending ? 'Looking up…' : 'Look up address'}
        subtitle="Sends this stop’s position to Apple or Google"
        trailing={null}
        onPress={lookUp.run}
      />
      {!findNamedLocation(core.settingsStore.namedLocations, position) && (
        <ListRow
          icon={MapPinPlus}
          title="Save as named location"
          subtitle="For a place you visit often"
          onPress={onSaveAsLocation}
        />
      )}
    </ListCard>
  );
});
