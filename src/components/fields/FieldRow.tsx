import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { MIN_ROW_HEIGHT, SPACING } from '../../theme/metrics';
import { useIsLargeText } from '../../theme/useIsLargeText';
import { AppText } from '../content/AppText';
import { FieldError } from './FieldError';

interface FieldRowProps {
  label: string;
  errorMessage?: string;
  /** The control. It must have `label` in its own accessible name. */
  children: ReactNode;
}

/** A form row in a `ListCard`. The label is on the left, or above the control at large text sizes. */
export function FieldRow({ label, errorMessage, children }: FieldRowProps) {
  const isLargeText = useIsLargeText();
  return (
    <View style={[styles.container, errorMessage !== undefined && styles.containerWithError]}>
      <View style={isLargeText ? styles.column : styles.row}>
        <AppText
          variant={isLargeText ? 'captionStrong' : 'body'}
          color="textMuted"
          style={isLargeText ? styles.stackedLabel : styles.inlineLabel}
        >
          {label}
        </AppText>
        <View style={[styles.control, !isLargeText && styles.inlineControl]}>{children}</View>
      </View>
      <FieldError message={errorMessage} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: SPACING.lg },
  containerWithError: { paddingBottom: SPACING.md },
  row: { flexDirection: 'row', gap: SPACING.md },
  column: { paddingBottom: SPACING.xs },
  inlineLabel: { minWidth: 80, maxWidth: '50%', paddingVertical: SPACING.lg },
  stackedLabel: { paddingTop: SPACING.md },
  control: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: MIN_ROW_HEIGHT,
  },
  inlineControl: { flex: 1 },
});
