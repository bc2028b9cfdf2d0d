import Building from 'lucide-react-native/icons/building';
import House from 'lucide-react-native/icons/house';
import MapPin from 'lucide-react-native/icons/map-pin';
import Plus from 'lucide-react-native/icons/plus';
import { observer } from 'mobx-react-lite';
import { useCore } from '../../app/AppContext';
import type { ScreenProps } from '../../app/routes';
import { ListRow } from '../../components/content/ListRow';
import { Button } from '../../components/controls/Button';
import { EmptyState } from '../../components/feedback/EmptyState';
import { ListCard } from '../../components/layout/Card';
import { Screen } from '../../components/layout/Screen';
import { AutoClassifyBanner } from '../../components/settings/AutoClassifyBanner';
import type { NamedLocation } from '../../domain/records/namedLocation';
import { CommuteSection } from './CommuteSection';

const ROLE_ICONS = { home: House, office: Building };

export const NamedLocationsScreen = observer(function NamedLocationsScreen({
  navigation,
}: ScreenProps<'NamedLocations'>) {
  const { namedLocations } = useCore().settingsStore;
  const hasRole = namedLocations.some((location) => location.role !== null);
  const hasDefault = namedLocations.some((location) => location.defaultStatus !== null);
  return (
    <Screen
      footer={
        <Button
          label="Add a location"
          icon={Plus}
          onPress={() => {
            navigation.navigate('NamedLocationForm');
          }}
        />
      }
    >
      {(hasRole || hasDefault) && (
        <AutoClassifyBanner message="These locations name your stops, but won’t sort your trips." />
      )}
      {namedLocations.length === 0 ? (
        <EmptyState
          icon={MapPin}
          title="No named locations"
          message="Add home, the office and other regular stops. Trips there get the name, and can sort themselves."
        />
      ) : (
        <ListCard>
          {namedLocations.map((location) => (
            <ListRow
              key={location.id}
              icon={location.role === null ? MapPin : ROLE_ICONS[location.role]}
              tone={location.defaultStatus === 'personal' ? 'personal' : 'accent'}
              title={location.name}
              subtitle={formatLocationDetails(location)}
              onPress={() => {
                navigation.navigate('NamedLocationForm', { locationId: location.id });
              }}
            />
          ))}
        </ListCard>
      )}
      {hasRole && <CommuteSection />}
    </Screen>
  );
});

function formatLocationDetails({ address, radiusMeters, defaultStatus }: NamedLocation): string {
  const areaText = [address, `${radiusMeters} m radius`].filter(Boolean).join(' · ');
  return defaultStatus === null ? areaText : `${areaText}\nAlways ${defaultStatus}`;
}
