import { observer } from 'mobx-react-lite';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCore, useServices } from '../../app/AppContext';
import { AppText } from '../../components/content/AppText';
import { formatDuration } from '../../domain/dates/formatDate';
import { formatMiles } from '../../domain/numbers/formatNumber';
import { DARK_COLORS, LIGHT_COLORS } from '../../theme/colors';
import { RADIUS, SPACING } from '../../theme/metrics';

const REFRESH_INTERVAL_MS = 10_000;

/** The Recording badge with live miles and minutes: the only component that renders at each fix. */
export const RecordingStatus = observer(function RecordingStatus() {
  const { recording } = useCore().trackerStore;
  const timestamp = useCurrentTimestamp();
  if (!recording) return null;
  const duration = formatDuration(Math.max(0, timestamp - recording.startedAt));
  return (
    <View accessible style={styles.status}>
      <View style={styles.badge}>
        <View style={styles.dot} />
        <AppText variant="badge" style={styles.badgeLabel}>
          Recording
        </AppText>
      </View>
      <AppText variant="bodyStrong" color="headerText" isTabular>
        {`${formatMiles(recording.miles)} mi · ${duration}`}
      </AppText>
    </View>
  );
});

/** Returns the time of the render, and renders again on a timer, because fixes can stop arriving. */
function useCurrentTimestamp(): number {
  const { clock } = useServices();
  const [tickCount, setTickCount] = useState(0);
  useEffect(
    () =>
      clock.startTimer(REFRESH_INTERVAL_MS, () => {
        setTickCount(tickCount + 1);
      }),
    [clock, tickCount],
  );
  return clock.getTimestamp();
}

// The header is dark in both themes, so the badge's colors are fixed.
const styles = StyleSheet.create({
  status: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
    rowGap: 2,
  },
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    paddingVertical: 3,
    borderRadius: RADIUS.round,
    backgroundColor: DARK_COLORS.danger,
  },
  dot: { width: 8, height: 8, borderRadius: RADIUS.round, backgroundColor: LIGHT_COLORS.danger },
  badgeLabel: { color: DARK_COLORS.dangerSoft },
});
