// A history entry is a draft whose outline is stored as a splice, so that 100 steps of a large import stay small.
import { diffRings, spliceRing } from "../../utils/geometry/ring";

const MAX_UNDO_STEPS = 100;

/** Returns `stack` with an entry that leads from `currentDraft` to `targetDraft`. */
export function pushHistoryEntry(stack, currentDraft, targetDraft) {
  const { points, ...otherFields } = targetDraft;
  return [...stack, { otherFields, splice: diffRings(currentDraft.points, points) }].slice(-MAX_UNDO_STEPS);
}

export function applyHistoryEntry(currentDraft, { otherFields, splice }) {
  return { ...otherFields, points: spliceRing(currentDraft.points, splice) };
}
