// The paginator and the stylesheet share these dimensions, which are in CSS pixels (96 an inch).

/** US Letter, landscape. */
export const PAGE_SIZE = { pageWidthPoints: 792, pageHeightPoints: 612 };
export const CONTENT_WIDTH_PX = 960;
const PAGE_MARGIN_PX = 48;
/** The top margin, the content and the footer. The rest of the sheet's 816 px is bottom margin. */
const PAGE_BOX_HEIGHT_PX = 764;
const FOOTER_HEIGHT_PX = 34;
const SPARE_HEIGHT_PX = 12;
export const CONTENT_HEIGHT_PX =
  PAGE_BOX_HEIGHT_PX - PAGE_MARGIN_PX - FOOTER_HEIGHT_PX - SPARE_HEIGHT_PX;

export const CELL_LINE_HEIGHT_PX = 14;
export const CELL_PADDING_PX = 5;
export const CELL_BORDER_PX = 1;
export const SECTION_GAP_PX = 16;
export const FIGURES_HEIGHT_PX = 72;
export const TITLE_WIDTH_PX = 560;
export const AGENT_WIDTH_PX = 370;

export const TEXT_STYLES = {
  title: { fontSizePx: 27, lineHeightPx: 34 },
  subtitle: { fontSizePx: 16, lineHeightPx: 22 },
  agent: { fontSizePx: 16, lineHeightPx: 22 },
  note: { fontSizePx: 11, lineHeightPx: 16 },
  notice: { fontSizePx: 11, lineHeightPx: 16 },
};

const textStyleRules = Object.entries(TEXT_STYLES).map(
  ([name, { fontSizePx, lineHeightPx }]) =>
    `.${name} { font-size: ${fontSizePx}px; line-height: ${lineHeightPx}px; }`,
);

// A page has a minimum height and hides no overflow, so a low estimate could add a sheet but could
// not clip text. The fixed body width makes WebKit scale the page as Chromium does.
export const STYLESHEET = `
@page { size: ${PAGE_SIZE.pageWidthPoints}pt ${PAGE_SIZE.pageHeightPoints}pt; margin: 0; }
* { box-sizing: border-box; margin: 0; }
body {
  width: ${CONTENT_WIDTH_PX + 2 * PAGE_MARGIN_PX}px; margin: 0 auto;
  background: #fff; color: #12211b; overflow-wrap: anywhere;
  font-family: Helvetica, Roboto, Arial, sans-serif; font-size-adjust: ch-width 0.556;
  -webkit-text-size-adjust: none; -webkit-print-color-adjust: exact; print-color-adjust: exact;
}
.page {
  position: relative; min-height: ${PAGE_BOX_HEIGHT_PX}px;
  padding: ${PAGE_MARGIN_PX}px ${PAGE_MARGIN_PX}px ${FOOTER_HEIGHT_PX}px;
}
.page + .page { page-break-before: always; }
footer {
  position: absolute; left: ${PAGE_MARGIN_PX}px; right: ${PAGE_MARGIN_PX}px; bottom: 0;
  display: flex; justify-content: space-between; align-items: flex-end;
  font-size: 10px; line-height: 14px;
}
header { display: flex; justify-content: space-between; }
header > :first-child { width: ${TITLE_WIDTH_PX}px; }
header > :last-child { width: ${AGENT_WIDTH_PX}px; text-align: right; }
${textStyleRules.join('\n')}
.title { font-weight: 700; letter-spacing: -0.5px; }
.agent { font-weight: 600; }
.subtitle, .note, footer, dt { color: #57655e; }
.notice { color: #85500a; }
.gap { height: ${SECTION_GAP_PX}px; }
.figures {
  display: flex; align-items: center; gap: 12px; height: ${FIGURES_HEIGHT_PX}px; padding: 0 20px;
  border-radius: 9px; background: #f3f5f1; white-space: nowrap; font-size: 22px;
}
.figures.compact { font-size: 16px; }
.figures > div { flex: auto; }
dt { font-size: 11px; line-height: 16px; }
dd { font-weight: 700; line-height: 28px; }
.accent dd { color: #0a6b4a; }
table { width: ${CONTENT_WIDTH_PX}px; table-layout: fixed; border-spacing: 0; }
tr { page-break-inside: avoid; }
th, td {
  padding: ${CELL_PADDING_PX}px; line-height: ${CELL_LINE_HEIGHT_PX}px; text-align: left;
  vertical-align: top; border-bottom: ${CELL_BORDER_PX}px solid #dfe4dd;
}
th { font-weight: 600; vertical-align: bottom; border-color: #12211b; }
.right { text-align: right; font-variant-numeric: tabular-nums; }
.subtotal td { font-weight: 600; background: #f3f5f1; }
.total td { font-weight: 700; border-color: #12211b; }
`;
