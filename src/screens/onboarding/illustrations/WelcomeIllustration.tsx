import { PALETTE } from './palette';
import { House, Pill, Stroke, Tree } from './shapes';

const ROAD_PATH =
  'M-400 292H0C190 298 321 284 321 223C321 150 89 204 89 146C89 82 300 108 390 90S600 70 800 70';

export function WelcomeIllustration() {
  return (
    <>
      <Stroke path={ROAD_PATH} width={29} color={PALETTE.raised} />
      <Stroke path={ROAD_PATH} width={3} isDashed />
      <Tree x={34} y={160} />
      <Tree x={118} y={90} />
      <Tree x={366} y={193} />
      <Tree x={142} y={267} />
      <House x={170} y={86} scale={0.7} />
      <House x={316} y={179} scale={0.8} />
      <House x={78} y={265} />
      <Pill x={260} y={36} width={92} text="+$9.42" />
    </>
  );
}
