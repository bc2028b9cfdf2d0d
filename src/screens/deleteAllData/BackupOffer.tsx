import { useNavigation } from '@react-navigation/native';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import { Banner } from '../../components/feedback/Banner';

export function BackupOffer() {
  const navigation = useNavigation();
  return (
    <Banner
      icon={ShieldAlert}
      title="You may need this log again"
      message="Keep your mileage records for at least three years after you file."
      action={{
        label: 'Back up first',
        onPress: () => {
          navigation.navigate('Backup');
        },
      }}
    />
  );
}
