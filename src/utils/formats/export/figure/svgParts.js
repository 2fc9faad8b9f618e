// SVG fragments in the subset that browsers and react-native-svg both draw.
import { COLORS } from "../../../theme";
import { escapeMarkup } from "../markup";

const FONT_SIZE = 11;
// Neither renderer can measure text in advance, so widths are estimated from the character count.
const CHARACTER_WIDTH = 6.6;
const BASELINE_OFFSET = 4;
const BADGE_RADIUS = 9;
const INSET = 12;

const formatLength = (length) => length.toFixed(1);

export function estimateTextWidth(text) {
  return text.length * CHARACTER_WIDTH;
}

export function getBadgeRadius(text) {
  return Math.max(BADGE_RADIUS, estimateTextWidth(text) / 2 + 3);
}

export function formatPathData(positions, isClosed) {
  return `M${positions.map(({ x, y }) => `${formatLength(x)} ${formatLength(y)}`).join("L")}${isClosed ? "Z" : ""}`;
}

export function drawPath(pathData, { stroke, strokeWidth, strokeOpacity = 1, fill = "none", fillOpacity = 1 }) {
  return (
    `<path d="${pathData}" fill="${fill}" fill-opacity="${fillOpacity}" fill-rule="evenodd" stroke="${stroke}" ` +
    `stroke-width="${strokeWidth}" stroke-opacity="${strokeOpacity}" stroke-linejoin="round" stroke-linecap="round"/>`
  );
}

function drawGroup({ x, y }, content, rotationDeg = 0) {
  return `<g transform="translate(${formatLength(x)} ${formatLength(y)}) rotate(${formatLength(rotationDeg)})">${content}</g>`;
}

function drawText(text, fill, y = 0) {
  return `<text y="${y + BASELINE_OFFSET}" font-size="${FONT_SIZE}" font-weight="700" text-anchor="middle" fill="${fill}">${escapeMarkup(text)}</text>`;
}

function drawPlate(width, height, { fill = COLORS.white, radius = 3 } = {}) {
  return `<rect x="${-width / 2}" y="${-height / 2}" width="${width}" height="${height}" rx="${radius}" fill="${fill}" fill-opacity="0.92"/>`;
}

export function drawVertexDot(position) {
  return drawGroup(position, `<circle r="3" fill="${COLORS.white}" stroke="${COLORS.ink}" stroke-width="1.3"/>`);
}

/** A number in white on a dark pill. */
export function drawBadge(position, text) {
  const plate = drawPlate(2 * getBadgeRadius(text), 2 * BADGE_RADIUS, { fill: COLORS.ink, radius: BADGE_RADIUS });
  return drawGroup(position, plate + drawText(text, COLORS.white));
}

/** Dark text on a white plate. */
export function drawLabel(position, text, rotationDeg) {
  return drawGroup(position, drawPlate(estimateTextWidth(text) + 8, 15) + drawText(text, COLORS.ink), rotationDeg);
}

/** Draws at the top right corner of a figure that is `figureWidth` wide. */
export function drawNorthArrow(figureWidth, northText) {
  const needle =
    drawPath("M0 -5L7 17L0 12L-7 17Z", { stroke: COLORS.ink, strokeWidth: 1, fill: COLORS.white }) +
    drawPath("M0 -5L0 12L-7 17Z", { stroke: COLORS.ink, strokeWidth: 1, fill: COLORS.ink });
  const width = Math.max(26, estimateTextWidth(northText) + 8);
  const content = drawPlate(width, 46) + drawText(northText, COLORS.ink, -14) + needle;
  return drawGroup({ x: figureWidth - INSET - width / 2, y: INSET + 23 }, content);
}

/** Draws at the top left corner, because the map provider's logo is at the bottom. */
export function drawScaleBar(barWidth, lengthText) {
  const style = { stroke: COLORS.ink, strokeWidth: 1 };
  const halfWidth = formatLength(barWidth / 2);
  const content = [
    drawPlate(barWidth + 16, 28),
    drawText(lengthText, COLORS.ink, -6),
    drawPath(`M-${halfWidth} 4H0V9H-${halfWidth}Z`, { ...style, fill: COLORS.ink }),
    drawPath(`M0 4H${halfWidth}V9H0Z`, { ...style, fill: COLORS.white }),
  ].join("");
  return drawGroup({ x: INSET + 8 + barWidth / 2, y: INSET + 14 }, content);
}
