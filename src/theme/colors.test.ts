import { DARK_COLORS, LIGHT_COLORS, TONES } from './colors';

const MIN_TEXT_CONTRAST = 4.5;
const MIN_CONTROL_CONTRAST = 3;

const TEXT_COLORS_BY_BACKGROUND = {
  background: ['text', 'textMuted', 'accent', 'personal', 'warning', 'danger'],
  surface: ['text', 'textMuted', 'accent', 'personal', 'warning', 'danger'],
  sunken: ['text', 'accent', 'personal'],
  raised: ['accent', 'personal'],
  accentSoft: ['textMuted'],
  accent: ['onAccent'],
  personal: ['onAccent'],
  header: ['headerText', 'headerTextMuted', 'headerAccent'],
  headerRaised: ['headerText'],
  headerAccent: ['header'],
};

const TEXT_PAIRS = [
  ...Object.values(TONES),
  ...Object.entries(TEXT_COLORS_BY_BACKGROUND).flatMap(([background, foregrounds]) =>
    foregrounds.map((foreground) => ({ foreground, background })),
  ),
];

/** Returns the WCAG 2 relative luminance of `hexColor`. */
function computeLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((hexChannel) => {
    const channel = parseInt(hexChannel, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function computeContrast(...hexColors) {
  const luminances = hexColors.map(computeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([
  ['light', LIGHT_COLORS],
  ['dark', DARK_COLORS],
])('%s theme', (_, colors) => {
  test.each(TEXT_PAIRS)('$foreground text on $background meets WCAG AA', (pair) => {
    const contrast = computeContrast(colors[pair.foreground], colors[pair.background]);

    expect(contrast).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });

  test.each(['surface', 'header'])('an unchecked control on %s meets WCAG AA', (background) => {
    const contrast = computeContrast(colors.switchOff, colors[background]);

    expect(contrast).toBeGreaterThanOrEqual(MIN_CONTROL_CONTRAST);
  });
});
