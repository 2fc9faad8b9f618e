import { COLORS } from "../../../theme";
import { FIGURE_ASPECT_RATIO } from "../figure/figureSize";

export const A4_PAGE_SIZE_PT = { width: 595, height: 842 };

/** Rows are 21 px high. With a caption and a header, this many fit WebKit's page, which holds 7% less than Chromium's. */
export const ROWS_PER_PAGE = 40;

// Page numbers need @page margin boxes, which Android's WebView has and WebKit ignores.
export const REPORT_STYLE = `
@page { size: A4; margin: 13mm 15mm 15mm;
  @bottom-left { content: "Hektami"; font: 700 8pt sans-serif; color: ${COLORS.secondary}; }
  @bottom-right { content: counter(page) " / " counter(pages); font: 8pt sans-serif; color: ${COLORS.secondary}; } }
* { box-sizing: border-box; margin: 0; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
body { font: 11.5px/1.5 Roboto, -apple-system, "Helvetica Neue", "Noto Sans", sans-serif; color: ${COLORS.ink};
  padding: 0 1px; -webkit-text-size-adjust: none; overflow-wrap: anywhere; }
.sheet + .sheet { break-before: page; }
.block { break-inside: avoid; padding-top: 12px; }
.masthead { display: flex; justify-content: space-between; gap: 16px; padding-bottom: 4px; font-weight: 700;
  border-bottom: 2.5px solid ${COLORS.ink}; }
.masthead span:first-child { color: ${COLORS["accent-strong"]}; text-transform: uppercase; }
h1 { font-size: 22px; line-height: 1.35; padding-top: 8px; }
h2 { font-size: 13px; padding-bottom: 3px; white-space: nowrap; }
.caption { display: flex; justify-content: space-between; align-items: baseline; gap: 24px; break-after: avoid; }
.caption p { overflow: hidden; text-overflow: ellipsis; white-space: nowrap; }
.secondary, dt { color: ${COLORS.secondary}; }
.fine-print { font-size: 9.5px; padding-top: 3px; color: ${COLORS.secondary}; }
.plan { border: 1.5px solid ${COLORS.ink}; }
.map { position: relative; padding-top: ${100 / FIGURE_ASPECT_RATIO}%; }
.map > * { position: absolute; top: 0; left: 0; width: 100%; height: 100%; }
.figures, .details { display: flex; flex-wrap: wrap; border-top: 1px solid ${COLORS.ink}; }
.figures > div { flex: 1 1 auto; padding: 6px 10px; }
.figures > div + div { border-left: 1px solid ${COLORS.ink}; }
.figures b { display: block; font-size: 19px; line-height: 1.3; white-space: nowrap; }
.details { padding: 3px 0; }
.details > div { width: 25%; padding: 2px 0 2px 10px; }
.details b { display: block; }
dt { font-size: 10px; }
.note { white-space: pre-wrap; }
.notes { padding-top: 12px; }
table { width: 100%; border-collapse: collapse; font-size: 11px; font-variant-numeric: tabular-nums;
  overflow-wrap: normal; }
th, td { padding: 0 7px; line-height: 20px; text-align: right; }
th { background: ${COLORS.control}; border-top: 1.5px solid ${COLORS.ink}; border-bottom: 1px solid ${COLORS.ink}; }
td { white-space: nowrap; border-bottom: 1px solid ${COLORS.control}; }
tr:last-child td { border-bottom-color: ${COLORS.ink}; }
.number, .text, .name { text-align: left; }
.number { font-weight: 700; }
.name { width: 30%; max-width: 0; overflow: hidden; text-overflow: ellipsis; }
td + .number, th + .number { border-left: 1px solid ${COLORS.ink}; }
.photos { display: flex; gap: 12px; }
.photos figure { width: calc(50% - 6px); }
.photos img { display: block; width: 100%; height: 250px; object-fit: contain; background: ${COLORS.background}; }
`;
