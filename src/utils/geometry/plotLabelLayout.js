// Positions the names of the plots on a folder's map.
import { computeBounds, computeBoundsCenter } from "./bounds";
import { areBoxesOverlapping, estimateLabelSize, isBoxInsidePadding } from "./labelBox";
import { createScreenProjection } from "./viewport";

const MAX_LABEL_COUNT = 25;
const MAX_CHARACTER_COUNT = 18;
// A plot whose diagonal on screen is shorter than this has no label, because its neighbours' would look like its own.
const MIN_PLOT_SIZE = 24;
// A label lies on its plot only if it covers at most this part of the plot's box.
const MAX_COVERED_FRACTION = 0.35;
const PLOT_GAP = 4;

function shortenName(name) {
  const characters = [...name];
  return characters.length > MAX_CHARACTER_COUNT ? `${characters.slice(0, MAX_CHARACTER_COUNT - 1).join("")}…` : name;
}

function computePlotBox({ points }, project) {
  const bounds = computeBounds(points);
  const northWest = project({ lat: bounds.north, lng: bounds.west });
  const southEast = project({ lat: bounds.south, lng: bounds.east });
  const size = { width: Math.abs(southEast.x - northWest.x), height: southEast.y - northWest.y };
  return { ...project(computeBoundsCenter(bounds)), ...size };
}

/** Returns the boxes of `size` below, above, right and left of `plotBox`. */
function listAdjacentBoxes({ x, y, width, height }, size) {
  const offsetX = (width + size.width) / 2 + PLOT_GAP;
  const offsetY = (height + size.height) / 2 + PLOT_GAP;
  return [
    { x, y: y + offsetY, ...size },
    { x, y: y - offsetY, ...size },
    { x: x + offsetX, y, ...size },
    { x: x - offsetX, y, ...size },
  ];
}

/**
 * Returns `{ id, text, box }` for the names that fit into `viewport` without overlapping, in the order of `plots`. A name
 * that would hide its plot goes beside it, clear of the other small plots.
 */
export function layOutPlotLabels(plots, viewport) {
  const { project } = createScreenProjection(viewport);
  const entries = plots.map((plot) => {
    const text = shortenName(plot.name);
    const size = estimateLabelSize(text);
    const plotBox = computePlotBox(plot, project);
    const isSmall = size.width * size.height > MAX_COVERED_FRACTION * plotBox.width * plotBox.height;
    return { plot, text, size, plotBox, isSmall };
  });
  const smallPlotBoxes = entries.filter(({ isSmall }) => isSmall).map(({ plotBox }) => plotBox);

  function listCandidateBoxes({ plot: { kind, points }, size, plotBox, isSmall }) {
    if (isSmall) {
      return listAdjacentBoxes(plotBox, size).filter(
        (box) => !smallPlotBoxes.some((other) => areBoxesOverlapping(box, other)),
      );
    }
    const { x, y } = kind === "line" ? project(points[Math.floor(points.length / 2)]) : plotBox;
    return [{ x, y, ...size }];
  }

  const labels = [];
  const isFree = (box) =>
    isBoxInsidePadding(box, viewport) && !labels.some((label) => areBoxesOverlapping(box, label.box));
  for (const entry of entries.filter(({ plotBox }) => Math.hypot(plotBox.width, plotBox.height) >= MIN_PLOT_SIZE)) {
    const box = labels.length < MAX_LABEL_COUNT && listCandidateBoxes(entry).find(isFree);
    if (box) {
      labels.push({ id: entry.plot.id, text: entry.text, box });
    }
  }
  return labels;
}
