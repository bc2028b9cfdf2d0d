import { useNavigation } from '@react-navigation/native';
import RouteOff from 'lucide-react-native/icons/route-off';
import { EmptyState } from '../feedback/EmptyState';

export function MissingTripState() {
  const navigation = useNavigation();
  return (
    <EmptyState
      icon={RouteOff}
      tone="neutral"
      title="No longer in your log"
      message="This trip was deleted, or merged into another trip."
      action={{
        label: 'Go back',
        onPress: () => {
          navigation.goBack();
        },
      }}
    />
  );
}
