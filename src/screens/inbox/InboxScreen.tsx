import { FlashList } from '@shopify/flash-list';
import CarFront from 'lucide-react-native/icons/car-front';
import Plus from 'lucide-react-native/icons/plus';
import { observer } from 'mobx-react-lite';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useCore } from '../../app/AppContext';
import type { ScreenProps } from '../../app/routes';
import { EmptyState } from '../../components/feedback/EmptyState';
import { ReadFallback } from '../../components/feedback/ReadFallback';
import { BottomSpacer, ScreenFrame } from '../../components/layout/ScreenFrame';
import { SelectionBar } from '../../components/selection/SelectionBar';
import { useTripSelection } from '../../hooks/useTripSelection';
import { findUnclassifiedIds } from '../../operations/lists/observeInbox';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { MIN_ROW_HEIGHT } from '../../theme/metrics';
import { InboxBanner } from './InboxBanner';
import { InboxHeader } from './InboxHeader';
import { InboxListHeading } from './InboxListHeading';
import { InboxRow } from './InboxRow';
import { useInbox } from './useInbox';

export const InboxScreen = observer(function InboxScreen({ navigation }: ScreenProps<'Inbox'>) {
  const styles = useStyles();
  const core = useCore();
  const insets = useSafeAreaInsets();
  const selection = useTripSelection();
  const { read, items, loadNextPage, setExpandedTourKey } = useInbox();

  function openManualTrip(): void {
    navigation.navigate('ManualTrip');
  }

  return (
    <ScreenFrame
      footer={
        selection.isActive && (
          <SelectionBar selection={selection} findAllIds={() => findUnclassifiedIds(core)} />
        )
      }
    >
      <View style={[styles.statusBar, { height: insets.top }]} />
      <FlashList
        testID="inbox-list"
        data={items}
        keyExtractor={(item) => item.key}
        getItemType={(item) => item.kind}
        renderItem={({ item }) => (
          <InboxRow
            item={item}
            routeHistory={read.value?.routeHistory ?? []}
            selection={selection}
            onExpandTour={setExpandedTourKey}
          />
        )}
        onEndReached={loadNextPage}
        // Otherwise a new or restored first card would be inserted above the visible area.
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={
          <>
            <InboxHeader />
            <InboxBanner />
            <InboxListHeading
              unclassifiedCount={read.value?.unclassifiedCount ?? 0}
              selection={selection}
            />
          </>
        }
        ListFooterComponent={
          <View style={styles.listFooter}>
            {!read.value && <ReadFallback read={read} />}
            {read.value?.loadedTripCount === 0 && (
              <EmptyState
                icon={CarFront}
                title="No trips to classify"
                message="New drives show up here a few minutes after you park."
                action={{ label: 'Add a trip', icon: Plus, onPress: openManualTrip }}
              />
            )}
            <BottomSpacer />
          </View>
        }
      />
    </ScreenFrame>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  statusBar: { backgroundColor: colors.header },
  // Lets the last card's buttons scroll above the snackbar.
  listFooter: { paddingBottom: MIN_ROW_HEIGHT },
}));
