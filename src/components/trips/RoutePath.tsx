import { Circle, Polyline } from 'react-native-svg';
import { getItemAt } from '../../domain/arrays';
import type { Point } from '../../domain/places/projectRoutes';
import { useTheme } from '../../theme/useTheme';

interface RoutePathProps {
  polylines: readonly Point[][];
  strokeWidth: number;
}

/** The SVG elements of a route: its line, a ring at each departure, and a dot at the end. */
export function RoutePath({ polylines, strokeWidth }: RoutePathProps) {
  const { colors } = useTheme();
  const points = polylines.flat();
  const markers = [...polylines.map((polyline) => getItemAt(polyline, 0)), ...points.slice(-1)];
  return (
    <>
      {polylines.map((polyline, index) => (
        <Polyline
          key={index}
          points={polyline.map(({ x, y }) => `${x.toFixed(1)},${y.toFixed(1)}`).join(' ')}
          fill="none"
          stroke={colors.accent}
          strokeWidth={strokeWidth}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      ))}
      {markers.map(({ x, y }, index) => (
        <Circle
          key={index}
          cx={x}
          cy={y}
          r={strokeWidth * 1.5}
          fill={index === markers.length - 1 ? colors.accent : colors.surface}
          stroke={colors.accent}
          strokeWidth={strokeWidth * 0.7}
        />
      ))}
    </>
  );
}
