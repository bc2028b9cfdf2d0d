import { Alert, type AlertButton, Platform } from 'react-native';
import type { Dialogs } from '../services/Dialogs';

export const deviceDialogs: Dialogs = {
  showDialog({ title, message, actions, cancelLabel = 'Cancel' }) {
    return new Promise((resolve) => {
      const cancelDialog = (): void => {
        resolve(null);
      };
      const buttons = actions.map<AlertButton>(({ label, value, isDestructive }) => ({
        text: label,
        style: isDestructive ? 'destructive' : 'default',
        onPress: () => {
          resolve(value);
        },
      }));
      buttons.push({ text: cancelLabel, style: 'cancel', onPress: cancelDialog });
      // Android ignores `style` and treats the last button as the primary one.
      if (Platform.OS === 'android') buttons.reverse();
      Alert.alert(title, message, buttons, { cancelable: true, onDismiss: cancelDialog });
    });
  },
};
