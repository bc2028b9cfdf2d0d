import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme/metrics';
import { useIsLargeText } from '../../theme/useIsLargeText';
import { AppText } from '../content/AppText';
import type { LabeledAction } from '../controls/LabeledAction';
import { TextButton } from '../controls/TextButton';

interface SectionProps {
  title?: string;
  /** A text button at the end of the title row. */
  action?: LabeledAction;
  /** An explanation under `children`. */
  footnote?: string;
  children: ReactNode;
}

export function Section({ title, action, footnote, children }: SectionProps) {
  const isLargeText = useIsLargeText();
  return (
    <View style={styles.section}>
      {title !== undefined && (
        <View style={[styles.titleRow, action && !isLargeText && styles.titleRowWithAction]}>
          <AppText role="heading" variant="captionStrong" color="textMuted" style={styles.title}>
            {title}
          </AppText>
          {action && <TextButton variant="captionStrong" {...action} />}
        </View>
      )}
      {children}
      {footnote !== undefined && (
        <AppText variant="caption" color="textMuted" style={styles.footnote}>
          {footnote}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.sm },
  titleRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', marginTop: SPACING.xs },
  // Offsets the 44 pt height of the action, so that titles are spaced alike with and without one.
  titleRowWithAction: { marginTop: -SPACING.sm, marginBottom: -SPACING.md },
  title: { flexGrow: 1, flexShrink: 1, paddingHorizontal: SPACING.xs },
  footnote: { paddingHorizontal: SPACING.xs },
});
