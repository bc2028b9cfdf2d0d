import { Circle, G, Path } from 'react-native-svg';
import { PALETTE } from './palette';
import { Box, Label, Pill } from './shapes';

export function NotificationIllustration() {
  return (
    <>
      <Box x={90} y={18} width={210} height={420} rx={36} fill={PALETTE.raised} />
      <Box x={168} y={32} width={54} height={14} rx={7} fill={PALETTE.dark} />
      <Label x={195} y={92} text="2:41" size={46} color={PALETTE.muted} />
      <Box x={52} y={146} width={286} height={126} rx={24} fill={PALETTE.surface} />
      <Label x={195} y={176} text="New trip: 12.4 mi" size={18} />
      <Label x={195} y={199} text="Classify it" size={13} color={PALETTE.mutedText} />
      <Pill
        x={129}
        y={238}
        width={122}
        text="Personal"
        size={14}
        fill={PALETTE.softPersonal}
        color={PALETTE.personal}
      />
      <Pill x={261} y={238} width={122} text="Business" size={14} />
      <G transform="translate(326 150) rotate(14)">
        <Circle r={27} fill={PALETTE.accent} />
        <Path
          d="M-12 7C-9 4-9 0-9-4a9 9 0 0 1 18 0C9 0 9 4 12 7ZM-4 10a4 4 0 0 0 8 0Z"
          fill={PALETTE.dark}
        />
      </G>
    </>
  );
}
