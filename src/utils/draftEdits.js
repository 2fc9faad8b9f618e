// Pure edits of a draft, `{ kind, points, holes, isDrawingHole, source, accuracyM, gpsVertexCount }`. While
// `isDrawingHole`, the last hole is unfinished and takes the new vertices. A vertex is `{ ringIndex, vertexIndex }`.
// An edit that changes nothing returns the same draft, and one that is not allowed throws an AppError.
import { pick } from "es-toolkit";
import { AppError } from "./AppError";
import { excludesHole, findHoleError, findHoleVertexError } from "./geometry/holeValidation";
import { countVertices, isSamePoint, spliceRing } from "./geometry/ring";
import { MIN_POINT_COUNTS } from "./schemas/librarySchemas";

export const EMPTY_DRAFT = {
  kind: "area",
  points: [],
  holes: [],
  isDrawingHole: false,
  source: "drawn",
  accuracyM: null,
  gpsVertexCount: 0,
};

export function pickDraft(state) {
  return pick(state, Object.keys(EMPTY_DRAFT));
}

export function getActiveRingIndex({ holes, isDrawingHole }) {
  return isDrawingHole ? holes.length : 0;
}

export function getRing({ points, holes }, ringIndex) {
  return ringIndex === 0 ? points : holes[ringIndex - 1];
}

export function getActiveRing(draft) {
  return getRing(draft, getActiveRingIndex(draft));
}

export function canSaveDraft({ kind, points, isDrawingHole }) {
  return !isDrawingHole && points.length >= MIN_POINT_COUNTS[kind];
}

function isUnfinishedHole(draft, ringIndex) {
  return draft.isDrawingHole && ringIndex === draft.holes.length;
}

function editRing(draft, ringIndex, splice) {
  const ring = spliceRing(getRing(draft, ringIndex), splice);
  return ringIndex === 0
    ? { ...draft, points: ring }
    : { ...draft, holes: draft.holes.map((hole, index) => (index === ringIndex - 1 ? ring : hole)) };
}

function findEditError(previousDraft, draft, ringIndex) {
  if (ringIndex === 0) {
    return excludesHole(previousDraft.points, draft) ? "hole_outside" : null;
  }
  // An unfinished hole's closing edge is provisional, so only its vertices are checked.
  if (isUnfinishedHole(draft, ringIndex)) {
    const previousPoints = new Set(getRing(previousDraft, ringIndex));
    return getRing(draft, ringIndex)
      .filter((point) => !previousPoints.has(point))
      .map((point) => findHoleVertexError(point, draft.points, draft.holes.slice(0, -1)))
      .find(Boolean);
  }
  // An imported hole can be invalid already, and repairing it may take several edits.
  return findHoleError(previousDraft, ringIndex - 1) ? null : findHoleError(draft, ringIndex - 1);
}

/** Returns `draft`, unless its change to ring `ringIndex` has made a hole invalid. */
function validateEdit(previousDraft, draft, ringIndex) {
  const errorCode = findEditError(previousDraft, draft, ringIndex);
  if (errorCode) {
    throw new AppError(errorCode, `the edit of ring ${ringIndex} makes a hole invalid`);
  }
  return draft;
}

/** `accuracyM` of the draft is the mean over the vertices that came with one. */
export function appendVertices(draft, points, { source = draft.source, accuracyM = null } = {}) {
  const ringIndex = getActiveRingIndex(draft);
  const ring = getRing(draft, ringIndex);
  const newPoints = points
    .filter((point, index) => {
      const previousPoint = points[index - 1] ?? ring.at(-1);
      return !previousPoint || !isSamePoint(point, previousPoint);
    })
    .map(({ lat, lng }) => ({ lat, lng }));
  if (newPoints.length === 0) {
    return draft;
  }
  const edited = { ...editRing(draft, ringIndex, { index: ring.length, points: newPoints }), source };
  if (accuracyM !== null) {
    edited.gpsVertexCount += newPoints.length;
    edited.accuracyM = (draft.accuracyM * draft.gpsVertexCount + accuracyM * newPoints.length) / edited.gpsVertexCount;
  }
  return validateEdit(draft, edited, ringIndex);
}

/** Replaces or inserts a vertex without validation, as each step of a drag does. */
export function placeVertex(draft, { ringIndex, vertexIndex }, point, isInsertion) {
  return editRing(draft, ringIndex, { index: vertexIndex, deleteCount: isInsertion ? 0 : 1, points: [point] });
}

function setVertex(draft, vertex, point, isInsertion) {
  const currentPoint = getRing(draft, vertex.ringIndex)[vertex.vertexIndex];
  if (currentPoint && isSamePoint(currentPoint, point)) {
    return draft;
  }
  return validateEdit(draft, placeVertex(draft, vertex, point, isInsertion), vertex.ringIndex);
}

export function insertVertex(draft, vertex, point) {
  return setVertex(draft, vertex, point, true);
}

export function moveVertex(draft, vertex, point) {
  return setVertex(draft, vertex, point, false);
}

export function deleteHole(draft, ringIndex) {
  return {
    ...draft,
    holes: draft.holes.filter((_hole, index) => index !== ringIndex - 1),
    isDrawingHole: draft.isDrawingHole && !isUnfinishedHole(draft, ringIndex),
  };
}

/** A finished hole that would no longer enclose an area is deleted whole. */
export function deleteVertex(draft, { ringIndex, vertexIndex }) {
  const isFinishedHole = ringIndex > 0 && !isUnfinishedHole(draft, ringIndex);
  if (isFinishedHole && getRing(draft, ringIndex).length <= MIN_POINT_COUNTS.area) {
    return deleteHole(draft, ringIndex);
  }
  const edited = validateEdit(draft, editRing(draft, ringIndex, { index: vertexIndex, deleteCount: 1 }), ringIndex);
  return edited.points.length === 0 ? clearDraft(draft) : edited;
}

export function canStartHole(draft) {
  return draft.kind === "area" && canSaveDraft(draft);
}

export function startHole(draft) {
  return canStartHole(draft) ? { ...draft, holes: [...draft.holes, []], isDrawingHole: true } : draft;
}

export function canFinishHole(draft) {
  return draft.isDrawingHole && getActiveRing(draft).length >= MIN_POINT_COUNTS.area;
}

export function finishHole(draft) {
  if (!canFinishHole(draft)) {
    return draft;
  }
  const errorCode = findHoleError(draft, draft.holes.length - 1);
  if (errorCode) {
    throw new AppError(errorCode, `holes[${draft.holes.length - 1}] is invalid`);
  }
  return { ...draft, isDrawingHole: false };
}

/** A line has no holes. */
export function setKind(draft, kind) {
  return kind === draft.kind ? draft : { ...draft, kind, holes: [], isDrawingHole: false };
}

export function clearDraft(draft) {
  return countVertices(draft) === 0 && !draft.isDrawingHole ? draft : { ...EMPTY_DRAFT, kind: draft.kind };
}
