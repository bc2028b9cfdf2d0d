const ROOF_PATH = 'M292 352 512 160 732 352';
/** The walls, with the door cut out. */
const WALL_PATH =
  'M352 380 512 240 672 380V528q0 20-20 20H560V456a48 48 0 0 0-96 0v92H372q-20 0-20-20Z';
/** A road that widens as it winds from the door toward the viewer. */
const ROAD_PATH =
  'M464 572H560C560 608 690 616 690 704 690 780 596 800 580 880H300C330 760 540 752 540 694 540 650 464 644 464 572Z';
const CENTER_LINE_PATH = 'M516 596C540 634 614 638 614 698 614 766 470 776 442 868';

export interface MarkColors {
  wall: string;
  accent: string;
}

/** Returns the SVG elements of the app's mark, a road to a house, in a 1024-unit square. */
export function drawMark({ wall, accent }: MarkColors): string {
  return `
    <mask id="road">
      <path d="${ROAD_PATH}" fill="white"/>
      <path d="${CENTER_LINE_PATH}" fill="none" stroke="black" stroke-width="16"
        stroke-linecap="round" stroke-dasharray="20 40 32 44 44 48 52 48 40 99"/>
    </mask>
    <rect width="1024" height="1024" fill="${accent}" mask="url(#road)"/>
    <path d="${WALL_PATH}" fill="${wall}"/>
    <path d="${ROOF_PATH}" fill="none" stroke="${accent}" stroke-width="64"
      stroke-linecap="round" stroke-linejoin="round"/>`;
}
