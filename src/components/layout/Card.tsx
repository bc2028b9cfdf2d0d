import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { RADIUS, SPACING } from '../../theme/metrics';

/** A padded surface for free-form content. */
export function Card({ style, ...viewProps }: ViewProps) {
  const styles = useStyles();
  return (
    <View style={[styles.sides, styles.top, styles.bottom, styles.padded, style]} {...viewProps} />
  );
}

/** A surface for rows, with a separator between its direct children. */
export function ListCard({ children }: { children: ReactNode }) {
  const styles = useStyles();
  return (
    <View style={[styles.sides, styles.top, styles.bottom]}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={isValidElement(row) ? row.key : index}>
          {index > 0 && <Separator isInset />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}

interface ListCardCellProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** One row of a virtualized list. Adjacent cells look like one `ListCard`. */
export function ListCardCell({ isFirst, isLast, children }: ListCardCellProps) {
  const styles = useStyles();
  return (
    <View style={[styles.sides, isFirst && styles.top, isLast && styles.bottom]}>
      {!isFirst && <Separator isInset />}
      {children}
    </View>
  );
}

export function Separator({ isInset = false }: { isInset?: boolean }) {
  const styles = useStyles();
  return <View style={[styles.separator, isInset && styles.inset]} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
  sides: {
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderLeftWidth: 1,
    borderRightWidth: 1,
  },
  top: { borderTopWidth: 1, borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
  bottom: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: RADIUS.card,
    borderBottomRightRadius: RADIUS.card,
  },
  padded: { padding: SPACING.lg, gap: SPACING.sm },
  separator: { height: 1, backgroundColor: colors.border },
  inset: { marginHorizontal: SPACING.lg },
}));
