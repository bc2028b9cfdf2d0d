import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { AppText } from '../content/AppText';
import { Icon } from '../content/Icon';

/** Shows and announces `message`. Renders nothing if it is undefined. */
export function FieldError({ message }: { message: string | undefined }) {
  useAnnouncement(message);
  if (message === undefined) return null;
  return (
    <View accessible role="alert" style={styles.row}>
      <View style={styles.icon}>
        <Icon icon={CircleAlert} color="danger" size={15} />
      </View>
      <AppText variant="caption" color="danger" style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 6 },
  icon: { paddingTop: 1.5 },
  message: { flex: 1 },
});
