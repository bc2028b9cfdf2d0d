import { Circle } from 'react-native-svg';
import { PALETTE } from './palette';
import { Car, Stroke } from './shapes';

export function MotionIllustration() {
  return (
    <>
      <Circle cx={195} cy={168} r={104} fill={PALETTE.raised} />
      <Stroke path="M103 260a130 130 0 1 1 184 0" width={12} color={PALETTE.raised} />
      <Stroke path="M103 260A130 130 0 0 1 287 76" width={12} />
      <Circle cx={287} cy={76} r={13} fill={PALETTE.light} />
      <Stroke path="M118 146h22M106 162h26M116 178h14" width={5} opacity={0.6} />
      <Car x={211} y={202} scale={0.95} />
    </>
  );
}
