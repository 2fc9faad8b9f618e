import { createRing, DEFAULT_ORIGIN } from "./shapes";

function listStarOffsets(radiiM, [centerEastM, centerNorthM] = [0, 0]) {
  return radiiM.map((radiusM, index) => {
    const angleRad = (2 * Math.PI * index) / radiiM.length;
    return [centerEastM + radiusM * Math.sin(angleRad), centerNorthM + radiusM * Math.cos(angleRad)];
  });
}

/**
 * Returns a star-shaped polygon with up to four holes, valid for at least 8 `outlineFractions` in [0.5, 1] and at least
 * 3 fractions in (0, 1] for each hole. A fraction scales one vertex's distance from its ring's center.
 */
export function createStarShape({ radiusM, outlineFractions, holeFractions = [], origin = DEFAULT_ORIGIN }) {
  const holeCenters = listStarOffsets(Array(4).fill(0.25 * radiusM));
  const createStarRing = (fractions, maxRadiusM, center) =>
    createRing(
      listStarOffsets(
        fractions.map((fraction) => fraction * maxRadiusM),
        center,
      ),
      origin,
    );
  return {
    points: createStarRing(outlineFractions, radiusM),
    holes: holeFractions.map((fractions, index) => createStarRing(fractions, 0.15 * radiusM, holeCenters[index])),
  };
}

/** A U that is 90 m wide and high, open to the north, with arms and a base 30 m thick. */
export function createUShape(origin) {
  // prettier-ignore
  const offsetsM = [[-45, -45], [45, -45], [45, 45], [15, 45], [15, -15], [-15, -15], [-15, 45], [-45, 45]];
  return { points: createRing(offsetsM, origin), holes: [] };
}

export function createRectangle(widthM, heightM, { origin, bearingDeg = 0 } = {}) {
  const sin = Math.sin((bearingDeg * Math.PI) / 180);
  const cos = Math.cos((bearingDeg * Math.PI) / 180);
  // prettier-ignore
  const corners = [[-1, -1], [1, -1], [1, 1], [-1, 1]].map(([x, y]) => [(x * widthM) / 2, (y * heightM) / 2]);
  return createRing(
    corners.map(([x, y]) => [x * cos + y * sin, y * cos - x * sin]),
    origin,
  );
}
