import { useNavigation } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import { View } from 'react-native';
import { useCore } from '../../app/AppContext';
import { Touchable } from '../../components/controls/Touchable';
import { Card } from '../../components/layout/Card';
import { ClassifyButtons } from '../../components/trips/ClassifyButtons';
import { RouteThumbnail } from '../../components/trips/RouteThumbnail';
import { getItemAt } from '../../domain/arrays';
import { formatRelativeDate } from '../../domain/dates/formatDate';
import { attachAmounts } from '../../domain/money/tripTotals';
import { sumDecimals } from '../../domain/numbers/decimal';
import { formatDollars, formatMiles } from '../../domain/numbers/formatNumber';
import type { Trip } from '../../domain/records/trip';
import type { TripSelection } from '../../hooks/useTripSelection';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { SPACING } from '../../theme/metrics';
import { CardHeading } from './CardHeading';
import { CardHints } from './CardHints';
import { CardStops } from './CardStops';
import { SwipeableCard } from './SwipeableCard';
import { TourBadge } from './TourBadge';
import { useCardClassification } from './useCardClassification';
import { useCardSwipe } from './useCardSwipe';

interface TripCardProps {
  itemKey: string;
  /** One trip, or the trips of a tour in time order. */
  trips: readonly Trip[];
  routeHistory: readonly Trip[];
  selection: TripSelection;
  onExpand: (itemKey: string) => void;
}

export const TripCard = observer(function TripCard({
  itemKey,
  trips,
  routeHistory,
  selection,
  onExpand,
}: TripCardProps) {
  const styles = useStyles();
  const core = useCore();
  const navigation = useNavigation();
  const firstTrip = getItemAt(trips, 0);
  const tripIds = trips.map((trip) => trip.id);
  const isTour = trips.length > 1;
  const isSelecting = selection.isActive;
  const isSelected = tripIds.every((id) => selection.selectedIds.has(id));
  const rows = attachAmounts(trips, core.settingsStore.ratePeriods);
  const deductionText = formatDollars(
    sumDecimals(rows.map((row) => row.amounts.potentialDeduction)),
  );

  const saveClassification = useCardClassification(tripIds);
  const testID = `swipe-${firstTrip.id}`;
  const swipe = useCardSwipe({ itemKey, testID, isEnabled: !isSelecting, saveClassification });

  const openStopEditor = swipe.ignoreWhileMoving((editedStopIndex: number) => {
    navigation.navigate('TripDetail', { tripId: firstTrip.id, editedStopIndex });
  });

  const card = (
    <Card style={[styles.card, isSelected && styles.selected]}>
      <CardHeading
        milesText={formatMiles(sumDecimals(rows.map((row) => row.amounts.miles)))}
        deductionText={deductionText}
        dateText={formatRelativeDate(firstTrip.localDate, core.deviceStore.today)}
        isSelected={isSelecting ? isSelected : undefined}
      >
        {isTour && (
          <TourBadge
            tripCount={trips.length}
            onExpand={
              isSelecting
                ? undefined
                : () => {
                    onExpand(itemKey);
                  }
            }
          />
        )}
      </CardHeading>
      <View style={styles.route}>
        <RouteThumbnail trips={trips} size={56} />
        <View style={styles.stops}>
          <CardStops trips={trips} onNameStop={isSelecting || isTour ? null : openStopEditor} />
        </View>
      </View>
      <CardHints trips={trips} routeHistory={routeHistory} />
      {!isSelecting && (
        <ClassifyButtons isTour={isTour} onClassify={swipe.ignoreWhileMoving(swipe.classifyCard)} />
      )}
    </Card>
  );

  return (
    <SwipeableCard testID={`card-${firstTrip.id}`} swipe={swipe} deductionText={deductionText}>
      {isSelecting ? (
        <Touchable
          role="checkbox"
          aria-checked={isSelected}
          onPress={() => {
            selection.toggleTrips(tripIds);
          }}
        >
          {card}
        </Touchable>
      ) : (
        card
      )}
    </SwipeableCard>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  card: { gap: SPACING.md },
  selected: { borderColor: colors.accent },
  route: { flexDirection: 'row', gap: SPACING.md },
  stops: { flex: 1, justifyContent: 'center' },
}));
