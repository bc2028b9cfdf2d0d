import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useCallback, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/controls/Button';
import { LoadingState } from '../../components/feedback/LoadingState';
import { ListCardCell } from '../../components/layout/Card';
import { BottomSpacer } from '../../components/layout/ScreenFrame';
import { TripRow } from '../../components/trips/TripRow';
import { type DateRange, getYearRange } from '../../domain/dates/localDate';
import type { Trip } from '../../domain/records/trip';
import type { TripSelection } from '../../hooks/useTripSelection';
import type { TripList } from '../../operations/lists/observeTripList';
import { SPACING } from '../../theme/metrics';
import { EmptyTripList } from './EmptyTripList';
import { TotalsHeader } from './TotalsHeader';
import { buildTripListItems, type TripListItem } from './tripListItems';

interface MonthListProps {
  list: TripList;
  selection: TripSelection;
  header: ReactElement | null;
  onEndReached: () => void;
  onChangeRange: (range: DateRange | null) => void;
}

export function MonthList({
  list,
  selection,
  header,
  onEndReached,
  onChangeRange,
}: MonthListProps) {
  const navigation = useNavigation();
  const items = useMemo(() => buildTripListItems(list), [list]);

  const pressTrip = useCallback(
    (trip: Trip) => {
      if (selection.isActive) selection.toggleTrips([trip.id]);
      else navigation.navigate('TripDetail', { tripId: trip.id });
    },
    [navigation, selection],
  );

  const renderItem = useCallback(
    ({ item }: { item: TripListItem }) => {
      if (item.type === 'month') return <TotalsHeader title={item.title} totals={item.totals} />;
      const isSelected = selection.isActive ? selection.selectedIds.has(item.trip.id) : undefined;
      return (
        <View style={item.isLast && styles.lastRow}>
          <ListCardCell isFirst={item.isFirst} isLast={item.isLast}>
            <TripRow trip={item.trip} isSelected={isSelected} onPress={pressTrip} />
          </ListCardCell>
        </View>
      );
    },
    [selection, pressTrip],
  );

  return (
    <FlashList
      testID="trip-list"
      data={items}
      renderItem={renderItem}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.type}
      onEndReached={onEndReached}
      onEndReachedThreshold={2}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      ListHeaderComponent={header}
      ListFooterComponent={
        <>
          <ListEnd list={list} onChangeRange={onChangeRange} />
          <BottomSpacer />
        </>
      }
    />
  );
}

function ListEnd({ list, onChangeRange }: Pick<MonthListProps, 'list' | 'onChangeRange'>) {
  const { criteria, months, remainingRange, earlierYear } = list;
  if (remainingRange) return <LoadingState />;
  if (months.length === 0) {
    return (
      <EmptyTripList criteria={criteria} earlierYear={earlierYear} onChangeRange={onChangeRange} />
    );
  }
  if (earlierYear === null) return null;
  return (
    <Button
      label={`Show ${earlierYear} trips`}
      variant="soft"
      size="regular"
      onPress={() => {
        onChangeRange(getYearRange(earlierYear));
      }}
      style={styles.earlierButton}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.lg },
  lastRow: { paddingBottom: SPACING.sm },
  earlierButton: { marginTop: SPACING.sm },
});
