export const LIGHT_COLORS = {
  background: '#F3F5F1',
  surface: '#FFFFFF',
  sunken: '#E9EDE7',
  /** The selected segment on a `sunken` track. */
  raised: '#FFFFFF',
  border: '#DFE4DD',
  text: '#12211B',
  textMuted: '#57655E',
  accent: '#0A6B4A',
  onAccent: '#FFFFFF',
  accentSoft: '#DFF2E8',
  personal: '#4C5B78',
  personalSoft: '#E6EAF2',
  warning: '#85500A',
  warningSoft: '#FCF0D8',
  danger: '#B3261E',
  dangerSoft: '#FCE8E6',
  header: '#0B3328',
  headerRaised: '#1B4739',
  headerText: '#FFFFFF',
  headerTextMuted: '#A9C7BA',
  headerAccent: '#8FE6BC',
  switchOn: '#2FB47C',
  switchOff: '#7C8A83',
  switchThumb: '#FFFFFF',
  backdrop: '#06100C80',
};

export type Colors = typeof LIGHT_COLORS;
export type ColorName = keyof Colors;

export const DARK_COLORS: Colors = {
  ...LIGHT_COLORS,
  background: '#0B120F',
  surface: '#16201C',
  sunken: '#202C27',
  raised: '#33443C',
  border: '#27342E',
  text: '#ECF2EE',
  textMuted: '#9AABA2',
  accent: '#6FD9A8',
  onAccent: '#06281C',
  accentSoft: '#163A2C',
  personal: '#AEBCDA',
  personalSoft: '#252D3D',
  warning: '#F2C270',
  warningSoft: '#382B12',
  danger: '#FFB4AB',
  dangerSoft: '#41201D',
  header: '#0E2A21',
  headerRaised: '#1A3D31',
  backdrop: '#000000B3',
};

export interface ColorPair {
  foreground: ColorName;
  background: ColorName;
}

export const TONES = {
  accent: { foreground: 'accent', background: 'accentSoft' },
  personal: { foreground: 'personal', background: 'personalSoft' },
  warning: { foreground: 'warning', background: 'warningSoft' },
  danger: { foreground: 'danger', background: 'dangerSoft' },
  neutral: { foreground: 'textMuted', background: 'sunken' },
} satisfies Record<string, ColorPair>;

export type Tone = keyof typeof TONES;
