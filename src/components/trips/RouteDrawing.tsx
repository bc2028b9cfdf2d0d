import { useState } from 'react';
import { View } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import { getItemAt } from '../../domain/arrays';
import { projectRoutes, selectScaleBar } from '../../domain/places/projectRoutes';
import type { Route } from '../../domain/records/route';
import type { Trip } from '../../domain/records/trip';
import { useTripRoutes } from '../../hooks/useTripRoutes';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { RADIUS, SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';
import { AppText } from '../content/AppText';
import { Icon } from '../content/Icon';
import { RoutePath } from './RoutePath';
import { SOURCE_ICONS } from './tripIcons';

const HEIGHT = 156;
const GRID_SPACING = 16;
/** The route stays above this band, which holds the scale bar. */
const SCALE_BAND_HEIGHT = 14;
const MAX_SCALE_BAR_LENGTH = 80;

const NO_ROUTE_LABELS = {
  auto: 'No route to show',
  manual: 'Entered by hand',
  import: 'Imported from a file',
};

/** A large drawing of the route of `trips`, or a line that names their source if they have none. */
export function RouteDrawing({ trips }: { trips: readonly Trip[] }) {
  const styles = useStyles();
  const routes = useTripRoutes(trips);
  const [width, setWidth] = useState(0);
  const { source } = getItemAt(trips, 0);
  const hasRoute = routes ? routes.length > 0 : source === 'auto';
  if (!hasRoute) {
    return (
      <View style={[styles.background, styles.noRoute]}>
        <Icon icon={SOURCE_ICONS[source]} color="accent" />
        <AppText variant="captionStrong" color="accent" style={styles.noRouteLabel}>
          {NO_ROUTE_LABELS[source]}
        </AppText>
      </View>
    );
  }
  return (
    <View
      accessible
      role="img"
      aria-label="Route"
      style={[styles.background, { height: HEIGHT }]}
      onLayout={(event) => {
        setWidth(event.nativeEvent.layout.width);
      }}
    >
      {routes && width > 0 && <RouteCanvas routes={routes} width={width} />}
    </View>
  );
}

function RouteCanvas({ routes, width }: { routes: readonly Route[]; width: number }) {
  const styles = useStyles();
  const viewport = { width, height: HEIGHT - SCALE_BAND_HEIGHT, padding: 18 };
  const { polylines, metersPerUnit } = projectRoutes(routes, viewport);
  const scaleBar = selectScaleBar(metersPerUnit, MAX_SCALE_BAR_LENGTH);
  return (
    <>
      <Svg width={width} height={HEIGHT}>
        <DotGrid width={width} />
        <RoutePath polylines={polylines} strokeWidth={3.6} />
      </Svg>
      {scaleBar && (
        <View style={styles.scale}>
          <AppText variant="caption" color="textMuted" allowFontScaling={false}>
            {scaleBar.miles} mi
          </AppText>
          <View style={[styles.scaleBar, { width: scaleBar.length }]} />
        </View>
      )}
    </>
  );
}

function DotGrid({ width }: { width: number }) {
  const { colors } = useTheme();
  return Array.from({ length: Math.ceil(HEIGHT / GRID_SPACING) }, (_, rowIndex) => {
    const y = (HEIGHT % GRID_SPACING) / 2 + rowIndex * GRID_SPACING;
    return (
      <Line
        key={rowIndex}
        x1={GRID_SPACING / 2}
        x2={width}
        y1={y}
        y2={y}
        stroke={colors.accent}
        strokeOpacity={0.18}
        strokeWidth={2}
        strokeLinecap="round"
        strokeDasharray={[0.01, GRID_SPACING]}
      />
    );
  });
}

const useStyles = createThemedStyles(({ colors }) => ({
  background: { borderRadius: RADIUS.control, backgroundColor: colors.accentSoft },
  noRoute: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    padding: SPACING.md,
  },
  noRouteLabel: { flexShrink: 1 },
  scale: {
    position: 'absolute',
    right: SPACING.md,
    bottom: SPACING.xs,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    backgroundColor: colors.accentSoft,
  },
  scaleBar: { height: 6, borderWidth: 1, borderTopWidth: 0, borderColor: colors.textMuted },
}));
