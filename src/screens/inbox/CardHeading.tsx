import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/content/AppText';
import { SelectionMark } from '../../components/selection/SelectionMark';
import { SPACING } from '../../theme/metrics';

interface CardHeadingProps {
  milesText: string;
  deductionText: string;
  dateText: string;
  /** Undefined outside selection mode. */
  isSelected: boolean | undefined;
  /** Shown before the date. */
  children: ReactNode;
}

export function CardHeading({
  milesText,
  deductionText,
  dateText,
  isSelected,
  children,
}: CardHeadingProps) {
  return (
    <View style={[styles.group, styles.heading]}>
      <View style={styles.group}>
        {isSelected !== undefined && <SelectionMark isSelected={isSelected} />}
        <View
          accessible
          aria-label={`${milesText} miles, worth ${deductionText}`}
          style={styles.figures}
        >
          <AppText variant="figure">
            {milesText}
            <AppText color="textMuted"> mi</AppText>
          </AppText>
          <AppText variant="bodyStrong" color="accent">
            {deductionText}
          </AppText>
        </View>
      </View>
      <View style={styles.group}>
        {children}
        <AppText variant="caption" color="textMuted">
          {dateText}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  group: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    flexShrink: 1,
    alignItems: 'center',
    gap: SPACING.sm,
  },
  heading: { justifyContent: 'space-between', gap: SPACING.xs },
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    flexShrink: 1,
    alignItems: 'baseline',
    columnGap: SPACING.sm,
  },
});
