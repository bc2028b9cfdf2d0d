import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { observer } from 'mobx-react-lite';
import { useCore } from '../../app/AppContext';
import { Button } from '../../components/controls/Button';
import { EmptyState } from '../../components/feedback/EmptyState';
import { Screen } from '../../components/layout/Screen';
import { useTripCountLabel } from '../../hooks/useTripCountLabel';

export const RestoredStep = observer(function RestoredStep({ onUndo }: { onUndo: () => void }) {
  const navigation = useNavigation();
  const { onboarded } = useCore().settingsStore.settings;
  const tripCountLabel = useTripCountLabel();
  const nextStepText = onboarded
    ? 'Until the app restarts, you can undo this from Restore in Settings.'
    : 'Next, set it up to record your drives.';
  return (
    <Screen
      footer={
        <Button
          label={onboarded ? 'Done' : 'Continue'}
          onPress={() => {
            if (onboarded) navigation.goBack();
            else navigation.navigate('Onboarding', { stepId: 'privacy' }, { pop: true });
          }}
        />
      }
    >
      <EmptyState
        icon={Check}
        title="Your log is restored"
        message={`${tripCountLabel} on this phone. ${nextStepText}`}
        action={{ label: 'Undo restore', icon: Undo2, onPress: onUndo }}
      />
    </Screen>
  );
});
