import { PALETTE, SCENERY_OPACITY } from './palette';
import { Box, Car, House, Pill, Stroke, Tree } from './shapes';

export function AlwaysIllustration() {
  return (
    <>
      <Box x={-400} y={222} width={1200} height={72} fill={PALETTE.raised} />
      <Stroke path="M-400 270H800" width={3} isDashed />
      <Tree x={30} y={222} scale={1.3} />
      <Tree x={68} y={222} scale={0.9} />
      <House x={334} y={222} scale={1.1} />
      <Car x={184} y={250} scale={1.2} />
      <Stroke path="M169 146a22 22 0 0 1 30 0" width={6} />
      <Stroke path="M155 130a43 43 0 0 1 58 0" width={6} opacity={0.6} />
      <Stroke path="M141 114a64 64 0 0 1 86 0" width={6} opacity={SCENERY_OPACITY} />
      <Pill x={184} y={58} width={120} text="Recording" fill={PALETTE.recording} />
    </>
  );
}
