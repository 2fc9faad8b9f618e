import { booleanOpWithPolyTree, ClipType, FillRule, PolyTree64 } from "clipper2-ts";
import { listCorners } from "./planarRing";

// Clipper works on integers. Each side of the rectangle is scaled to this many units.
const SIDE_UNITS = 2 ** 30;

// Clipper can return a ring that touches itself where a vertex lies on the rectangle's side. Clipping slightly inside
// the rectangle separates the parts there; the clipped vertices are then moved back onto the side.
const INSET_UNITS = 64;
const NEAR_SIDE = INSET_UNITS;
const FAR_SIDE = SIDE_UNITS - INSET_UNITS;
const CLIP_PATHS = [listCorners({ left: NEAR_SIDE, top: NEAR_SIDE, right: FAR_SIDE, bottom: FAR_SIDE })];

function convertToUnits(value, min, max) {
  return Math.round(((value - min) / (max - min)) * SIDE_UNITS);
}

function convertFromUnits(units, min, max) {
  // Clipper can round an intersection to the unit beside the side.
  if (units <= NEAR_SIDE + 1) {
    return min;
  }
  return units >= FAR_SIDE - 1 ? max : min + (units / SIDE_UNITS) * (max - min);
}

function listChildren(node) {
  return Array.from({ length: node.count }, (_, index) => node.child(index));
}

/** Returns the connected parts of `rings` inside `rectangle`, each as `[outerRing, ...holes]`. */
export function clipRectangle(rings, { left, top, right, bottom }) {
  const paths = rings.map((ring) =>
    ring.map(({ x, y }) => ({ x: convertToUnits(x, left, right), y: convertToUnits(y, top, bottom) })),
  );
  const tree = new PolyTree64();
  booleanOpWithPolyTree(ClipType.Intersection, paths, CLIP_PATHS, tree, FillRule.Positive);

  const convertRing = ({ polygon }) =>
    polygon.map(({ x, y }) => ({ x: convertFromUnits(x, left, right), y: convertFromUnits(y, top, bottom) }));
  const listParts = (parent) =>
    listChildren(parent).flatMap((outerNode) => {
      const holeNodes = listChildren(outerNode);
      return [[outerNode, ...holeNodes].map(convertRing), ...holeNodes.flatMap(listParts)];
    });
  return listParts(tree);
}
