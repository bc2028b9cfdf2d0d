import { DARK_COLORS, LIGHT_COLORS } from '../../../theme/colors';

/** The illustrations are drawn on the header color, which is dark in both themes. */
export const PALETTE = {
  dark: LIGHT_COLORS.header,
  raised: LIGHT_COLORS.headerRaised,
  accent: LIGHT_COLORS.headerAccent,
  strongAccent: LIGHT_COLORS.accent,
  light: LIGHT_COLORS.background,
  surface: LIGHT_COLORS.surface,
  muted: LIGHT_COLORS.headerTextMuted,
  mutedText: LIGHT_COLORS.textMuted,
  personal: LIGHT_COLORS.personal,
  softPersonal: LIGHT_COLORS.personalSoft,
  recording: DARK_COLORS.danger,
};

/** The opacity of `PALETTE.accent` in scenery. */
export const SCENERY_OPACITY = 0.28;
