import { useMemo } from "react";
import { MapLabel } from "../../components/map/MapLabel";
import { computeBounds, computeBoundsCenter } from "../../utils/geometry/bounds";
import { createScreenProjection } from "../../utils/geometry/viewport";

const MAX_LABEL_COUNT = 25;
const MAX_CHARACTER_COUNT = 18;
const CHARACTER_WIDTH = 7.5;
const LABEL_PADDING = 18;
const LABEL_HEIGHT = 26;
// A label would hide a plot whose diagonal on screen is shorter than this.
const MIN_PLOT_SIZE = 48;

function shortenName(name) {
  const characters = [...name];
  return characters.length > MAX_CHARACTER_COUNT ? `${characters.slice(0, MAX_CHARACTER_COUNT - 1).join("")}…` : name;
}

function createLabel({ id, name, kind, points }, project) {
  const text = shortenName(name);
  const bounds = computeBounds(points);
  const anchor = kind === "line" ? points[Math.floor(points.length / 2)] : computeBoundsCenter(bounds);
  const northWest = project({ lat: bounds.north, lng: bounds.west });
  const southEast = project({ lat: bounds.south, lng: bounds.east });
  const plotSize = Math.hypot(southEast.x - northWest.x, southEast.y - northWest.y);
  return { id, text, plotSize, position: project(anchor), width: text.length * CHARACTER_WIDTH + LABEL_PADDING };
}

function areOverlapping(first, second) {
  return (
    Math.abs(first.position.x - second.position.x) < (first.width + second.width) / 2 &&
    Math.abs(first.position.y - second.position.y) < LABEL_HEIGHT
  );
}

/** A map overlay that names the plots whose labels do not overlap, in the order of `plots`. */
export function PlotLabels({ plots, viewport }) {
  const labels = useMemo(() => {
    const { project } = createScreenProjection(viewport);
    const placedLabels = [];
    for (const label of plots.map((plot) => createLabel(plot, project))) {
      const { x, y } = label.position;
      const isVisible =
        label.plotSize >= MIN_PLOT_SIZE && x >= 0 && x <= viewport.width && y >= 0 && y <= viewport.height;
      if (isVisible && !placedLabels.some((placed) => areOverlapping(placed, label))) {
        placedLabels.push(label);
      }
    }
    return placedLabels.slice(0, MAX_LABEL_COUNT);
  }, [plots, viewport]);
  return labels.map(({ id, text, position }) => <MapLabel key={id} text={text} position={position} />);
}
