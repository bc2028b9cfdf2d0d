import { Circle, G, Path } from 'react-native-svg';
import { PALETTE, SCENERY_OPACITY } from './palette';
import { Box, Stroke } from './shapes';

export function PrivacyIllustration() {
  return (
    <>
      <Circle cx={195} cy={160} r={124} fill={PALETTE.raised} />
      <Stroke path="M195 15a145 145 0 1 1-11 .4" width={3} isDashed opacity={SCENERY_OPACITY} />
      <Box x={134} y={52} width={122} height={216} rx={22} fill={PALETTE.light} />
      <Box x={179} y={62} width={32} height={8} rx={4} fill={PALETTE.dark} />
      {[88, 130, 172, 214].map((top) => (
        <G key={top} transform={`translate(146 ${top})`}>
          <Box x={0} y={0} width={32} height={32} rx={9} fill={PALETTE.accent} />
          <Stroke path="M8 23h5l2-8 6 1 3-7" width={2.5} color={PALETTE.strongAccent} />
          <Stroke path="M44 11H92" width={6} color={PALETTE.raised} />
          <Stroke path="M44 23H74" width={5} color={PALETTE.muted} />
        </G>
      ))}
      <G transform="translate(262 218)">
        <Path
          d="M0-52C12-43 27-38 43-38V0C43 26 24 43 0 53-24 43-43 26-43 0V-38C-27-38-12-43 0-52Z"
          fill={PALETTE.accent}
          stroke={PALETTE.raised}
          strokeWidth={6}
          strokeLinejoin="round"
        />
        <Stroke path="M-10-6V-14a10 10 0 0 1 20 0V-6" width={5} color={PALETTE.dark} />
        <Box x={-17} y={-7} width={34} height={27} rx={6} fill={PALETTE.dark} />
        <Circle cy={6} r={4} fill={PALETTE.accent} />
      </G>
    </>
  );
}
