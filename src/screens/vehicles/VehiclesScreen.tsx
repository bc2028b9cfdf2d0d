import CarFront from 'lucide-react-native/icons/car-front';
import Plus from 'lucide-react-native/icons/plus';
import { observer } from 'mobx-react-lite';
import { useCore } from '../../app/AppContext';
import type { ScreenProps } from '../../app/routes';
import { ListRow } from '../../components/content/ListRow';
import { Button } from '../../components/controls/Button';
import { EmptyState } from '../../components/feedback/EmptyState';
import { ListCard } from '../../components/layout/Card';
import { Screen } from '../../components/layout/Screen';
import { Section } from '../../components/layout/Section';
import { formatDate } from '../../domain/dates/formatDate';
import type { Vehicle } from '../../domain/records/vehicle';
import { getDefaultVehicle } from '../../operations/settings/editVehicles';

const DEFAULT_VEHICLE_NOTE =
  'New trips go to the default vehicle. To move earlier ones, select them in All Trips, then tap More and Set vehicle.';

export const VehiclesScreen = observer(function VehiclesScreen({
  navigation,
}: ScreenProps<'Vehicles'>) {
  const core = useCore();
  const { vehicles } = core.settingsStore;
  const defaultVehicle = getDefaultVehicle(core);
  const activeVehicles = vehicles.filter((vehicle) => !vehicle.isArchived);
  const archivedVehicles = vehicles.filter((vehicle) => vehicle.isArchived);

  function renderRow({ id, name, isArchived, placedInServiceDate }: Vehicle) {
    return (
      <ListRow
        key={id}
        icon={CarFront}
        tone={isArchived ? 'neutral' : 'accent'}
        title={name}
        subtitle={
          placedInServiceDate === null ? undefined : `Since ${formatDate(placedInServiceDate)}`
        }
        value={id === defaultVehicle?.id ? 'Default' : undefined}
        onPress={() => {
          navigation.navigate('VehicleForm', { vehicleId: id });
        }}
      />
    );
  }

  return (
    <Screen
      footer={
        <Button
          label="Add a vehicle"
          icon={Plus}
          onPress={() => {
            navigation.navigate('VehicleForm');
          }}
        />
      }
    >
      {vehicles.length === 0 && (
        <EmptyState
          icon={CarFront}
          title="No vehicles yet"
          message="Your tax return asks about each car you drive for work. The first one you add takes all your trips so far."
        />
      )}
      {activeVehicles.length > 0 && (
        <Section footnote={vehicles.length > 1 ? DEFAULT_VEHICLE_NOTE : undefined}>
          <ListCard>{activeVehicles.map(renderRow)}</ListCard>
        </Section>
      )}
      {archivedVehicles.length > 0 && (
        <Section title="Archived" footnote="Their trips stay in your log and reports.">
          <ListCard>{archivedVehicles.map(renderRow)}</ListCard>
        </Section>
      )}
    </Screen>
  );
});
