import { areBoxesOverlapping, estimateLabelSize } from "../labelBox";
import { computeMetersPerPoint, createScreenProjection } from "../viewport";
import { findInteriorPoint } from "./cellLookup";

const MAX_LABEL_COUNT = 80;
const MIN_LABELLED_CELL_SIZE = 34;
const MAX_ALWAYS_LABELLED_CUT_COUNT = 2;

/** Returns the two ends of a cut with the names that the map and the lists give them, such as 1A and 1B. */
export function listCutEnds({ index, start, end }) {
  return [
    { name: `${index + 1}A`, point: start },
    { name: `${index + 1}B`, point: end },
  ];
}

function listCellLabels({ index, polygons }) {
  return polygons.map((polygon, polygonIndex) => ({
    key: `${index}-${polygonIndex}`,
    text: String(index + 1),
    point: findInteriorPoint(polygon),
  }));
}

function listCutLabels(cuts, selectedIndex) {
  const bordersSelection = ({ shareIndex }) => shareIndex === selectedIndex || shareIndex + 1 === selectedIndex;
  return (cuts.length <= MAX_ALWAYS_LABELLED_CUT_COUNT ? cuts : cuts.filter(bordersSelection))
    .flatMap(listCutEnds)
    .map(({ name, point }) => ({ key: name, text: name, point }));
}

/**
 * Returns `{ key, text, position }` for the labels that fit into `viewport` without overlapping: the selected
 * cell's first, then the ends of its cuts, then the cells that are large enough on screen.
 */
export function layOutSplitLabels({ cells, cuts }, viewport, selectedIndex = null) {
  const { project } = createScreenProjection(viewport);
  const { width, height, padding } = viewport;
  const minAreaM2 = (MIN_LABELLED_CELL_SIZE * computeMetersPerPoint(viewport)) ** 2;
  const candidates = [
    ...cells.filter(({ index }) => index === selectedIndex).flatMap(listCellLabels),
    ...listCutLabels(cuts, selectedIndex),
    ...cells
      .filter(({ index, areaM2 }) => index !== selectedIndex && areaM2 >= minAreaM2)
      .flatMap(listCellLabels)
      .map((label) => ({ ...label, isOptional: true })),
  ];

  const labels = [];
  for (const { point, ...label } of candidates) {
    const { x, y } = project(point);
    const box = { x, y, ...estimateLabelSize(label.text) };
    const isVisible = x >= 0 && x <= width && y >= 0 && y <= height - padding.bottom;
    if (isVisible && !labels.some(({ position }) => areBoxesOverlapping(box, position))) {
      labels.push({ ...label, position: box });
    }
    if (labels.length > MAX_LABEL_COUNT) {
      // Numbers on only some of many equal cells would suggest that those differ.
      return labels.filter(({ isOptional }) => !isOptional).slice(0, MAX_LABEL_COUNT);
    }
  }
  return labels;
}
