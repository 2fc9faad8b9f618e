// A binary tree of bounding boxes whose leaves are edges with `{ west, east, south, north }`. Consecutive edges of a
// ring lie next to each other, so unlike an R-tree it needs no sorting and is built in linear time.

function buildNode(leaves, startIndex, endIndex) {
  const leafCount = endIndex - startIndex;
  if (leafCount === 1) {
    return leaves[startIndex];
  }
  const middleIndex = startIndex + (leafCount >> 1);
  const left = buildNode(leaves, startIndex, middleIndex);
  const right = buildNode(leaves, middleIndex, endIndex);
  return {
    west: left.west < right.west ? left.west : right.west,
    east: left.east > right.east ? left.east : right.east,
    south: left.south < right.south ? left.south : right.south,
    north: left.north > right.north ? left.north : right.north,
    left,
    right,
    leafCount,
  };
}

/** Neighbors in `edges` should lie close together. Returns null when there are none. */
export function createEdgeTree(edges) {
  return edges.length > 0 ? buildNode(edges, 0, edges.length) : null;
}

/** Like `findEdgePair`, for one edge from each of two trees. */
export function findPairBetween(first, second, isMatch) {
  if (
    first.west > second.east ||
    second.west > first.east ||
    first.south > second.north ||
    second.south > first.north
  ) {
    return null;
  }
  if (first.left && (!second.left || first.leafCount >= second.leafCount)) {
    return findPairBetween(first.left, second, isMatch) ?? findPairBetween(first.right, second, isMatch);
  }
  if (second.left) {
    return findPairBetween(first, second.left, isMatch) ?? findPairBetween(first, second.right, isMatch);
  }
  return isMatch(first, second) ? [first, second] : null;
}

/** Returns the first two edges of `tree` whose boxes overlap and for which `isMatch(first, second)` holds, or null. */
export function findEdgePair(tree, isMatch) {
  if (!tree?.left) {
    return null;
  }
  const { left, right } = tree;
  return findEdgePair(left, isMatch) ?? findEdgePair(right, isMatch) ?? findPairBetween(left, right, isMatch);
}

/** Returns every two of `boxes` that overlap. */
export function listOverlappingPairs(boxes) {
  const pairs = [];
  const tree = createEdgeTree([...boxes].sort((first, second) => first.west - second.west));
  findEdgePair(tree, (first, second) => void pairs.push([first, second]));
  return pairs;
}
