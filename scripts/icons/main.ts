// Renders the app's icons to assets/.
import { LIGHT_COLORS } from '../../src/theme/colors';
import { launchChromium } from '../browser/launchChromium';
import { drawMark, type MarkColors } from './drawMark';

const BRAND_COLORS = { wall: LIGHT_COLORS.background, accent: LIGHT_COLORS.headerAccent };
/** Android uses only the alpha channel of a monochrome or notification icon. */
const MONOCHROME_COLORS = { wall: 'white', accent: 'white' };

interface IconSpecification {
  name: string;
  sizePixels: number;
  scale: number;
  colors: MarkColors;
  /** Transparent if omitted. */
  background?: string;
}

const ICONS: IconSpecification[] = [
  {
    name: 'icon',
    sizePixels: 1024,
    scale: 1,
    colors: BRAND_COLORS,
    background: LIGHT_COLORS.header,
  },
  // An adaptive icon can be cropped to a circle of 61% of its width.
  { name: 'adaptive-icon', sizePixels: 1024, scale: 0.64, colors: BRAND_COLORS },
  { name: 'monochrome-icon', sizePixels: 1024, scale: 0.64, colors: MONOCHROME_COLORS },
  { name: 'notification-icon', sizePixels: 96, scale: 1.24, colors: MONOCHROME_COLORS },
  { name: 'splash-icon', sizePixels: 1024, scale: 1.15, colors: BRAND_COLORS },
];

function renderIconHtml({ scale, colors, background = 'none' }: IconSpecification): string {
  return `
    <body style="margin: 0; background: ${background}">
      <svg viewBox="0 0 1024 1024" style="display: block">
        <g transform="translate(512 512) scale(${scale}) translate(-512 -504)">${drawMark(colors)}</g>
      </svg>
    </body>`;
}

const browser = await launchChromium();
try {
  const page = await browser.newPage();
  for (const icon of ICONS) {
    await page.setViewportSize({ width: icon.sizePixels, height: icon.sizePixels });
    await page.setContent(renderIconHtml(icon));
    await page.screenshot({ path: `assets/${icon.name}.png`, omitBackground: !icon.background });
  }
} finally {
  await browser.close();
}
