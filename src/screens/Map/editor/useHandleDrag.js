import { useEffect, useEffectEvent } from "react";
import { usePlatform, useStores } from "../../../state/AppContext";
import { isSameVertex } from "../../../utils/geometry/handleLayout";
import { createScreenProjection } from "../../../utils/geometry/viewport";

/** A dragged vertex rides this many screen points above the finger, which would otherwise hide it. */
export const DRAG_LIFT = 48;

/** Returns the functions that turn a pan of `handle` into a drag of the draft. */
export function useHandleDrag({ handle: { vertex, position }, isMidpoint, viewport, findSnap }) {
  const { haptics } = usePlatform();
  const { draft } = useStores();

  /** A second finger can start a drag of another handle, which replaces this one's. */
  function getOwnDrag() {
    const { drag } = draft.getState();
    return drag?.isInsertion === isMidpoint && isSameVertex(drag.vertex, vertex) ? drag : null;
  }

  function startDrag(event) {
    haptics.playTap();
    draft.getState().startDrag(vertex, isMidpoint);
    updateDrag(event);
  }

  function updateDrag({ translationX, translationY }) {
    const drag = getOwnDrag();
    if (!drag) {
      return;
    }
    const { unproject } = createScreenProjection(viewport);
    const draggedPoint = unproject({ x: position.x + translationX, y: position.y + translationY - DRAG_LIFT });
    const snap = findSnap(draggedPoint);
    if (snap && snap.kind !== drag.snapKind) {
      haptics.playSelection();
    }
    draft.getState().updateDrag(snap?.point ?? draggedPoint, snap?.kind);
  }

  function endDrag(isCompleted) {
    if (getOwnDrag()) {
      const { finishDrag, cancelDrag } = draft.getState();
      (isCompleted ? finishDrag : cancelDrag)();
    }
  }

  const abandonDrag = useEffectEvent(() => endDrag(false));
  useEffect(() => () => abandonDrag(), []);

  return { startDrag, updateDrag, endDrag };
}
