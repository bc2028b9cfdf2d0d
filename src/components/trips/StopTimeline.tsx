import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../theme/metrics';
import { TYPOGRAPHY } from '../../theme/typography';
import { useIsLargeText } from '../../theme/useIsLargeText';
import { AppText } from '../content/AppText';
import { Touchable } from '../controls/Touchable';

const MARKER_SIZE = 11;

export interface TimelineStop {
  /** Text, or a control such as an input. */
  label: ReactNode;
  /** A time or duration, shown at the end of the row. */
  time?: string;
  /** Shown under `label`. A string is shown as a caption. */
  detail?: ReactNode;
  /** Makes the whole stop a button, so `detail` must hold no control. */
  onPress?: () => void;
}

/** Stops in order, joined by a line. The last marker is filled. */
export function StopTimeline({ stops }: { stops: readonly TimelineStop[] }) {
  const styles = useStyles();
  const lineHeight = TYPOGRAPHY.bodyStrong.lineHeight * useWindowDimensions().fontScale;
  // Centers each marker on the first line of its label.
  const markerOffset = (lineHeight - MARKER_SIZE) / 2;
  return (
    <View>
      {stops.map((stop, index) => {
        const isLast = index === stops.length - 1;
        return (
          <View key={index} style={styles.row}>
            <View style={[styles.markerColumn, { top: markerOffset }]}>
              <View style={[styles.marker, isLast && styles.lastMarker]} />
              {!isLast && <View style={styles.connector} />}
            </View>
            <StopContent stop={stop} isLast={isLast} />
          </View>
        );
      })}
    </View>
  );
}

function StopContent({ stop, isLast }: { stop: TimelineStop; isLast: boolean }) {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const { label, time, detail, onPress } = stop;
  const style = [styles.content, !isLast && styles.spaced];
  const content = (
    <>
      <View style={!isLargeText && styles.labelRow}>
        <View style={!isLargeText && styles.content}>
          {typeof label === 'string' ? <AppText variant="bodyStrong">{label}</AppText> : label}
        </View>
        {time !== undefined && (
          <AppText variant="caption" color="textMuted" isTabular>
            {time}
          </AppText>
        )}
      </View>
      {typeof detail === 'string' ? (
        <AppText variant="caption" color="textMuted">
          {detail}
        </AppText>
      ) : (
        detail
      )}
    </>
  );
  if (!onPress) return <View style={style}>{content}</View>;
  return (
    <Touchable onPress={onPress} style={[style, styles.target, isLast && styles.lastTarget]}>
      {content}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', gap: SPACING.md },
  markerColumn: { alignItems: 'center' },
  marker: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    borderRadius: RADIUS.round,
    borderWidth: 2,
    borderColor: colors.accent,
  },
  lastMarker: { backgroundColor: colors.accent },
  connector: { flex: 1, width: 2, backgroundColor: colors.border },
  content: { flex: 1 },
  spaced: { paddingBottom: SPACING.sm },
  target: { minHeight: MIN_TOUCH_SIZE },
  // Extends the touch target into the card's padding, so that it adds no blank space.
  lastTarget: { paddingBottom: SPACING.xl, marginBottom: -SPACING.xl },
  labelRow: { flexDirection: 'row', alignItems: 'baseline', gap: SPACING.sm },
}));
