import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/controls/Button';
import { TextButton } from '../../components/controls/TextButton';
import { isPermissionStep, type OnboardingStepId } from '../../domain/onboarding';
import { MIN_TOUCH_SIZE, SPACING } from '../../theme/metrics';

interface StepButtonsProps {
  stepId: OnboardingStepId;
  onAccept: () => void;
  onDecline: () => void;
}

export function StepButtons({ stepId, onAccept, onDecline }: StepButtonsProps) {
  const navigation = useNavigation();

  function openRestore(): void {
    navigation.navigate('Restore');
  }

  if (stepId === 'stopNames') {
    // Not now takes the position of Continue, so that a double tap cannot give consent.
    return (
      <View style={styles.consentButtons}>
        <Button label="Name stops automatically" onPress={onAccept} />
        <Button label="Not now" variant="soft" size="large" onPress={onDecline} />
      </View>
    );
  }
  return (
    <View>
      <Button label={stepId === 'welcome' ? 'Get started' : 'Continue'} onPress={onAccept} />
      <View style={styles.secondaryButton}>
        {stepId === 'welcome' && <TextButton label="Restore from a backup" onPress={openRestore} />}
        {isPermissionStep(stepId) && <TextButton label="Not now" onPress={onDecline} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  consentButtons: { gap: SPACING.sm, paddingBottom: SPACING.xxl + SPACING.xs },
  // Keeps the primary button at one position on every step.
  secondaryButton: { minHeight: MIN_TOUCH_SIZE },
});
