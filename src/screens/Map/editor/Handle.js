import { useEffect, useEffectEvent, useState } from "react";
import { View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { TapTarget } from "../../../components/TapTarget";
import { usePlatform, useStores } from "../../../state/AppContext";
import { isSameVertex } from "../../../utils/geometry/handleLayout";
import { createScreenProjection } from "../../../utils/geometry/viewport";

/** A dragged vertex rides this many screen points above the finger, which would otherwise hide it. */
export const DRAG_LIFT = 48;

const DRAG_START_DISTANCE = 6;

/** The touch target of a vertex, which a tap selects, or of a midpoint, which a tap inserts. Both drag at once. */
export function Handle({ handle, viewport, findSnap, label, isMidpoint = false, isSelected, children }) {
  const { haptics } = usePlatform();
  const { draft } = useStores();
  const { vertex, point, position, touchSize } = handle;
  const [hasDragged, setHasDragged] = useState(false);

  /** A second finger can start a drag of another handle, which replaces this one's. */
  function getOwnDrag() {
    const { drag } = draft.getState();
    return drag?.isInsertion === isMidpoint && isSameVertex(drag.vertex, vertex) ? drag : null;
  }

  function startDrag(event) {
    setHasDragged(true);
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

  function handlePress() {
    // A mouse sends a click at the end of a drag.
    if (hasDragged) {
      setHasDragged(false);
    } else if (isMidpoint) {
      draft.getState().insertVertex(vertex, point);
    } else {
      draft.getState().selectVertex(isSelected ? null : vertex);
    }
  }

  const abandonDrag = useEffectEvent(() => endDrag(false));
  useEffect(() => () => abandonDrag(), []);

  const gesture = Gesture.Pan()
    .withTestId(`${isMidpoint ? "midpoint" : "vertex"}-${vertex.ringIndex}-${vertex.vertexIndex}`)
    .runOnJS(true)
    .minDistance(DRAG_START_DISTANCE)
    .maxPointers(1)
    .onBegin(() => setHasDragged(false))
    .onStart(startDrag)
    .onUpdate(updateDrag)
    .onEnd((_event, isCompleted) => endDrag(isCompleted));

  return (
    <GestureDetector gesture={gesture}>
      <View
        collapsable={false}
        className="absolute"
        style={{
          left: position.x - touchSize / 2,
          top: position.y - touchSize / 2,
          width: touchSize,
          height: touchSize,
        }}
      >
        <TapTarget
          aria-label={label}
          aria-selected={isSelected}
          className="h-full w-full items-center justify-center"
          onPress={handlePress}
        >
          {children}
        </TapTarget>
      </View>
    </GestureDetector>
  );
}
