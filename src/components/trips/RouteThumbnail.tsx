import { View } from 'react-native';
import Svg from 'react-native-svg';
import { getItemAt } from '../../domain/arrays';
import { projectRoutes } from '../../domain/places/projectRoutes';
import type { Trip } from '../../domain/records/trip';
import { useTripRoutes } from '../../hooks/useTripRoutes';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { RADIUS } from '../../theme/metrics';
import { useIsLargeText } from '../../theme/useIsLargeText';
import { useIsNarrowScreen } from '../../theme/useIsNarrowScreen';
import { IconTile } from '../content/IconTile';
import { RoutePath } from './RoutePath';
import { SOURCE_ICONS } from './tripIcons';

interface RouteThumbnailProps {
  trips: readonly Trip[];
  size?: number;
}

/** Renders nothing where the addresses beside it need its width. */
export function RouteThumbnail(props: RouteThumbnailProps) {
  const isLargeText = useIsLargeText();
  const isNarrowScreen = useIsNarrowScreen();
  return isLargeText || isNarrowScreen ? null : <RouteTile {...props} />;
}

/** A small drawing of the route of `trips`, or the icon of their source if they have none. */
function RouteTile({ trips, size = 48 }: RouteThumbnailProps) {
  const styles = useStyles();
  const routes = useTripRoutes(trips);
  if (routes?.length === 0) {
    return <IconTile icon={SOURCE_ICONS[getItemAt(trips, 0).source]} size={size} />;
  }
  const viewport = { width: size, height: size, padding: 9 };
  return (
    <View aria-hidden style={[styles.tile, { width: size, height: size }]}>
      {routes && (
        <Svg width={size} height={size}>
          <RoutePath polylines={projectRoutes(routes, viewport).polylines} strokeWidth={2.1} />
        </Svg>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  tile: { borderRadius: RADIUS.control, backgroundColor: colors.accentSoft },
}));
