import { clamp } from "es-toolkit";
import Flatbush from "flatbush";
import { wrapLongitude } from "./bounds";
import { createScreenProjection } from "./viewport";

// In screen points. A corner in range wins over a nearer edge.
const CORNER_SNAP_DISTANCE = 16;
const EDGE_SNAP_DISTANCE = 10;

/** Indexes the edges of `paths`. A closed ring repeats its first point. */
export function createSnapTargets(paths) {
  const edges = paths.flatMap((path) => path.slice(1).map((end, index) => ({ start: path[index], end })));
  if (edges.length === 0) {
    return null;
  }
  // Longitudes are indexed relative to one point, so that the antimeridian is no seam.
  const originLng = edges[0].start.lng;
  const index = new Flatbush(edges.length);
  for (const { start, end } of edges) {
    const startLng = wrapLongitude(start.lng - originLng);
    const endLng = wrapLongitude(end.lng - originLng);
    index.add(
      Math.min(startLng, endLng),
      Math.min(start.lat, end.lat),
      Math.max(startLng, endLng),
      Math.max(start.lat, end.lat),
    );
  }
  index.finish();
  return { edges, index, originLng };
}

function findNearestEdgePoint({ start, end }, position, project) {
  const from = project(start);
  const to = project(end);
  const [deltaX, deltaY] = [to.x - from.x, to.y - from.y];
  const dotProduct = (position.x - from.x) * deltaX + (position.y - from.y) * deltaY;
  const fraction = clamp(dotProduct / (deltaX ** 2 + deltaY ** 2) || 0, 0, 1);
  return {
    lat: start.lat + fraction * (end.lat - start.lat),
    lng: wrapLongitude(start.lng + fraction * wrapLongitude(end.lng - start.lng)),
  };
}

/** Returns `{ point, kind }` for the "corner" or "edge" of `snapTargets` that `point` snaps to in `viewport`, or null. */
export function findSnap(snapTargets, point, viewport) {
  if (!snapTargets) {
    return null;
  }
  const { edges, index, originLng } = snapTargets;
  const { project, unproject } = createScreenProjection(viewport);
  const position = project(point);
  const southWest = unproject({ x: position.x - CORNER_SNAP_DISTANCE, y: position.y + CORNER_SNAP_DISTANCE });
  const northEast = unproject({ x: position.x + CORNER_SNAP_DISTANCE, y: position.y - CORNER_SNAP_DISTANCE });
  const nearbyEdges = index
    .search(
      wrapLongitude(southWest.lng - originLng),
      southWest.lat,
      wrapLongitude(northEast.lng - originLng),
      northEast.lat,
    )
    .map((edgeIndex) => edges[edgeIndex]);

  function findNearest(kind, candidates, maxDistance) {
    let nearest = null;
    let nearestDistance = maxDistance;
    for (const candidate of candidates) {
      const { x, y } = project(candidate);
      const distance = Math.hypot(x - position.x, y - position.y);
      if (distance <= nearestDistance) {
        nearest = { point: { lat: candidate.lat, lng: candidate.lng }, kind };
        nearestDistance = distance;
      }
    }
    return nearest;
  }

  const corners = nearbyEdges.flatMap(({ start, end }) => [start, end]);
  const edgePoints = nearbyEdges.map((edge) => findNearestEdgePoint(edge, position, project));
  return findNearest("corner", corners, CORNER_SNAP_DISTANCE) ?? findNearest("edge", edgePoints, EDGE_SNAP_DISTANCE);
}
