import X from 'lucide-react-native/icons/x';
import { StyleSheet, View } from 'react-native';
import { formatInteger } from '../../domain/numbers/formatNumber';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useSelectionActions } from '../../hooks/useSelectionActions';
import type { TripSelection } from '../../hooks/useTripSelection';
import { SPACING } from '../../theme/metrics';
import { AppText } from '../content/AppText';
import { IconButton } from '../controls/IconButton';
import { TextButton } from '../controls/TextButton';
import { ClassifyButtons } from '../trips/ClassifyButtons';
import { SelectionMenu } from './SelectionMenu';

interface SelectionBarProps {
  selection: TripSelection;
  /** Resolves to the ids of the whole list, pages that are not loaded included. */
  findAllIds: () => Promise<readonly string[]>;
}

/** The footer of a trip list in selection mode. */
export function SelectionBar({ selection, findAllIds }: SelectionBarProps) {
  const actions = useSelectionActions(selection);
  const selectAll = useAsyncAction(async () => {
    selection.startSelection(await findAllIds());
  }, 'Couldn’t select the trips');
  const selectedCount = selection.selectedIds.size;
  const isDisabled = selectedCount === 0 || actions.isPending;
  const statusText = actions.isPending ? 'Updating…' : `${formatInteger(selectedCount)} selected`;
  useAnnouncement(statusText);
  return (
    <>
      <View style={styles.titleRow}>
        <IconButton
          icon={X}
          label="Cancel selection"
          color="textMuted"
          onPress={selection.endSelection}
        />
        <AppText variant="bodyStrong" style={styles.count}>
          {statusText}
        </AppText>
        <TextButton label="Select all" onPress={selectAll.run} />
      </View>
      <View style={styles.actionRow}>
        <View style={styles.fill}>
          <ClassifyButtons isDisabled={isDisabled} onClassify={actions.classifySelection} />
        </View>
        <SelectionMenu selectedCount={selectedCount} actions={actions} isDisabled={isDisabled} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    marginTop: -SPACING.sm,
    marginBottom: -SPACING.xs,
    marginLeft: -SPACING.md,
  },
  actionRow: { flexDirection: 'row', gap: SPACING.sm },
  count: { flexGrow: 1 },
  fill: { flex: 1 },
});
