import { Circle } from 'react-native-svg';
import { PALETTE } from './palette';
import { House, Pill, Pin, Stroke, Tree } from './shapes';

const STREETS_PATH = 'M-400 110H800M-400 262H800M60 110V400M176 110V262M176 186H800M330 186V400';

export function LocationIllustration() {
  return (
    <>
      <Stroke path={STREETS_PATH} width={24} color={PALETTE.raised} />
      <Stroke path="M60 262H162q14 0 14-14V124q0-14 14-14H270" width={6} />
      <Circle cx={60} cy={262} r={9} fill={PALETTE.dark} stroke={PALETTE.accent} strokeWidth={5} />
      <Tree x={44} y={94} />
      <Tree x={84} y={94} scale={0.8} />
      <Tree x={22} y={246} scale={0.85} />
      <Tree x={366} y={170} scale={0.9} />
      <Tree x={222} y={246} scale={0.85} />
      <House x={118} y={246} scale={0.8} />
      <House x={276} y={246} scale={0.58} />
      <House x={332} y={94} scale={0.85} />
      <Pin x={270} y={108} scale={1.25} />
      <Pill x={250} y={148} width={92} text="12.4 mi" fill={PALETTE.light} />
    </>
  );
}
