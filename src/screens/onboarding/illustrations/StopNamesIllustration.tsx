import { Path } from 'react-native-svg';
import { PALETTE } from './palette';
import { House, Pill, Pin, Stroke, Tree } from './shapes';

const ROAD_PATH = 'M-400 280H800';

export function StopNamesIllustration() {
  return (
    <>
      <Stroke path={ROAD_PATH} width={29} color={PALETTE.raised} />
      <Stroke path={ROAD_PATH} width={3} isDashed />
      <Tree x={26} y={264} />
      <Tree x={156} y={264} scale={1.15} />
      <Tree x={362} y={264} scale={1.3} />
      <House x={90} y={264} scale={0.95} />
      <House x={264} y={264} scale={1.7} />
      <Pill x={90} y={164} width={132} text="72 Birch Lane" size={14} fill={PALETTE.light} />
      <Path d="M82 180h16l-8 9Z" fill={PALETTE.light} />
      <Pin x={264} y={136} />
      <Pill x={264} y={56} width={168} text="418 Alder Court" />
    </>
  );
}
