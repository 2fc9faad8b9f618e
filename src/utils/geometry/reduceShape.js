import { computeBoundsCenter } from "./bounds";
import { computeViewportBounds } from "./viewport";

const MAX_UNREDUCED_VERTEX_COUNT = 200;
const TOLERANCE_PT = 1.5;
// The kept region is this many times the viewport, so that a pan does not reach its edge before the next update.
const REGION_SCALE = 3;

function describeRegion(viewport) {
  const bounds = computeViewportBounds(viewport);
  const widthDeg = bounds.east - bounds.west;
  const heightDeg = bounds.north - bounds.south;
  return {
    center: computeBoundsCenter(bounds),
    halfWidthDeg: (REGION_SCALE * widthDeg) / 2,
    halfHeightDeg: (REGION_SCALE * heightDeg) / 2,
    lngToleranceDeg: (TOLERANCE_PT * widthDeg) / viewport.width,
    latToleranceDeg: (TOLERANCE_PT * heightDeg) / viewport.height,
  };
}

function dropCloseVertices(ring, { latToleranceDeg, lngToleranceDeg }) {
  const keptPoints = [ring[0]];
  let { lat, lng } = ring[0];
  for (let index = 1; index < ring.length - 1; index += 1) {
    const point = ring[index];
    if (Math.abs(point.lat - lat) > latToleranceDeg || Math.abs(point.lng - lng) > lngToleranceDeg) {
      keptPoints.push(point);
      ({ lat, lng } = point);
    }
  }
  keptPoints.push(ring.at(-1));
  return keptPoints;
}

/** Returns the Cohen-Sutherland outcode: one bit for each side of the region that `point` lies beyond. */
function computeOutcode({ lat, lng }, { center, halfWidthDeg, halfHeightDeg }) {
  const northDeg = lat - center.lat;
  const eastDeg = ((lng - center.lng + 540) % 360) - 180;
  return (
    (northDeg > halfHeightDeg ? 1 : 0) |
    (northDeg < -halfHeightDeg ? 2 : 0) |
    (eastDeg > halfWidthDeg ? 4 : 0) |
    (eastDeg < -halfWidthDeg ? 8 : 0)
  );
}

/** Drops each vertex that lies beyond the same side as both of its neighbours, which changes nothing inside the region. */
function dropHiddenVertices(ring, region) {
  const outcodes = ring.map((point) => computeOutcode(point, region));
  let keptOutcode = 0;
  return ring.filter((_point, index) => {
    const isHidden = (keptOutcode & outcodes[index] & (outcodes[index + 1] ?? 0)) !== 0;
    keptOutcode = isHidden ? keptOutcode : outcodes[index];
    return !isHidden;
  });
}

/** Returns `shape` with only the vertices that make a visible difference in `viewport`. Use it for drawing only. */
export function reduceShapeToViewport(shape, viewport) {
  const region = describeRegion(viewport);
  const reduceRing = (ring) =>
    ring.length <= MAX_UNREDUCED_VERTEX_COUNT ? ring : dropHiddenVertices(dropCloseVertices(ring, region), region);
  const holes = shape.holes.map(reduceRing).filter((hole) => hole.length >= 3);
  return { ...shape, points: reduceRing(shape.points), holes };
}
