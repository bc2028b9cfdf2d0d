import { Circle, G, Path, Rect, Text } from 'react-native-svg';
import { FONT_FAMILIES } from '../../../theme/typography';
import { PALETTE, SCENERY_OPACITY } from './palette';

const CAP_HEIGHT_RATIO = 0.72;

/** `x` and `y` locate the center of the shape's base. */
interface Placement {
  x: number;
  y: number;
  scale?: number;
}

function getTransform({ x, y, scale = 1 }: Placement): string {
  return `translate(${x} ${y}) scale(${scale})`;
}

/** `x` and `y` locate the top left corner. */
interface BoxProps {
  x: number;
  y: number;
  width: number;
  height: number;
  rx?: number;
  fill: string;
}

export function Box({ x, y, ...rectProps }: BoxProps) {
  return <Rect transform={getTransform({ x, y })} {...rectProps} />;
}

export function House(placement: Placement) {
  return (
    <G transform={getTransform(placement)}>
      <Path d="M-30 0V-38L0-64 30-38V0H8V-22q0-3-3-3H-5q-3 0-3 3V0Z" fill={PALETTE.light} />
      <Stroke path="M-38-32 0-65 38-32" width={8} />
    </G>
  );
}

export function Tree(placement: Placement) {
  return (
    <Path
      transform={getTransform(placement)}
      d="M-2 0V-10a16 16 0 1 1 4 0V0Z"
      fill={PALETTE.accent}
      opacity={SCENERY_OPACITY}
    />
  );
}

export function Pin(placement: Placement) {
  return (
    <G transform={getTransform(placement)}>
      <Path d="M0 0C-6-7-19-19-19-32a19 19 0 1 1 38 0C19-19 6-7 0 0Z" fill={PALETTE.accent} />
      <Circle cy={-32} r={7} fill={PALETTE.dark} />
    </G>
  );
}

export function Car(placement: Placement) {
  return (
    <G transform={getTransform(placement)}>
      <Path
        d="M-64-12q-8 0-8-8V-36q0-4 2-7L-58-63q4-6 11-6H8q7 0 12 5L38-46 61-42q11 2 11 13V-20q0 8-8 8Z"
        fill={PALETTE.light}
      />
      <Path d="M-58-46-51-58q2-3 5-3H-22V-46ZM-16-46V-61H7q4 0 7 3L26-46Z" fill={PALETTE.raised} />
      <Box x={60} y={-35} width={12} height={7} rx={3.5} fill={PALETTE.accent} />
      {[-42, 42].map((centerX) => (
        <G key={centerX}>
          <Circle cx={centerX} cy={-13} r={17} fill={PALETTE.raised} />
          <Circle cx={centerX} cy={-13} r={9} stroke={PALETTE.accent} strokeWidth={7} fill="none" />
        </G>
      ))}
    </G>
  );
}

interface StrokeProps {
  path: string;
  width: number;
  color?: string;
  isDashed?: boolean;
  opacity?: number;
}

export function Stroke({ path, width, color = PALETTE.accent, isDashed, opacity }: StrokeProps) {
  return (
    <Path
      d={path}
      fill="none"
      stroke={color}
      strokeWidth={width}
      strokeLinecap="round"
      strokeLinejoin="round"
      strokeDasharray={isDashed ? '8 11' : undefined}
      opacity={opacity}
    />
  );
}

/** `x` and `y` locate the center of the text. */
interface LabelProps {
  x: number;
  y: number;
  text: string;
  size?: number;
  color?: string;
}

export function Label({ x, y, text, size = 16, color = PALETTE.dark }: LabelProps) {
  return (
    <Text
      transform={getTransform({ x, y: y + (size * CAP_HEIGHT_RATIO) / 2 })}
      fill={color}
      fontFamily={FONT_FAMILIES.bold}
      fontSize={size}
      textAnchor="middle"
    >
      {text}
    </Text>
  );
}

type PillProps = LabelProps & { width: number; fill?: string };

export function Pill({ width, fill = PALETTE.accent, ...label }: PillProps) {
  return (
    <G>
      <Box x={label.x - width / 2} y={label.y - 17} width={width} height={34} rx={17} fill={fill} />
      <Label {...label} />
    </G>
  );
}
