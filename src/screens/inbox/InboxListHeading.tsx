import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/content/AppText';
import { TextButton } from '../../components/controls/TextButton';
import { formatCount } from '../../domain/numbers/formatNumber';
import type { TripSelection } from '../../hooks/useTripSelection';
import { SPACING } from '../../theme/metrics';
import { SwipeHint } from './SwipeHint';

interface InboxListHeadingProps {
  unclassifiedCount: number;
  selection: TripSelection;
}

export function InboxListHeading({ unclassifiedCount, selection }: InboxListHeadingProps) {
  if (unclassifiedCount === 0) return <View style={styles.spacer} />;
  return (
    <>
      <View style={styles.row}>
        <AppText role="heading" variant="heading" style={styles.title}>
          {formatCount(unclassifiedCount, 'trip')} to classify
        </AppText>
        {selection.isActive ? (
          <TextButton label="Done" onPress={selection.endSelection} />
        ) : (
          <TextButton label="Select" onPress={selection.startSelection} />
        )}
      </View>
      {!selection.isActive && <SwipeHint />}
    </>
  );
}

const styles = StyleSheet.create({
  spacer: { height: SPACING.lg },
  row: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: SPACING.lg, paddingTop: 6 },
  title: { flex: 1, paddingHorizontal: SPACING.xs, paddingVertical: SPACING.sm },
});
