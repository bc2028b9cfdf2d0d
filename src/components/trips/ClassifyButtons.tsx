import { StyleSheet, View } from 'react-native';
import type { Classification } from '../../domain/records/trip';
import { SPACING } from '../../theme/metrics';
import { useIsLargeText } from '../../theme/useIsLargeText';
import { Button } from '../controls/Button';
import { CLASSIFICATION_ICONS } from './tripIcons';

const BUTTONS = [
  { classification: 'personal', variant: 'personal', label: 'Personal', tourLabel: 'All personal' },
  { classification: 'business', variant: 'soft', label: 'Business', tourLabel: 'All business' },
] as const;

interface ClassifyButtonsProps {
  isTour?: boolean;
  isDisabled?: boolean;
  onClassify: (classification: Classification) => void;
}

export function ClassifyButtons({ isTour = false, isDisabled, onClassify }: ClassifyButtonsProps) {
  const isLargeText = useIsLargeText();
  return (
    <View style={[styles.buttons, !isLargeText && styles.row]}>
      {BUTTONS.map(({ classification, variant, label, tourLabel }) => (
        <Button
          key={classification}
          label={isTour ? tourLabel : label}
          variant={variant}
          icon={CLASSIFICATION_ICONS[classification]}
          isDisabled={isDisabled}
          onPress={() => {
            onClassify(classification);
          }}
          style={!isLargeText && styles.equalWidth}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { gap: SPACING.sm },
  row: { flexDirection: 'row' },
  equalWidth: { flex: 1, paddingHorizontal: 2 },
});
