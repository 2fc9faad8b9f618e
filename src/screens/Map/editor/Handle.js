import { useState } from "react";
import { View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { TapTarget } from "../../../components/TapTarget";
import { useDraftActions } from "../useDraft";
import { useHandleDrag } from "./useHandleDrag";

const DRAG_START_DISTANCE = 6;

/** The touch target of a vertex, which a tap selects, or of a midpoint, which a tap inserts. Both drag at once. */
export function Handle({ handle, viewport, findSnap, label, isMidpoint = false, isSelected, children }) {
  const { insertVertex, selectVertex } = useDraftActions();
  const { vertex, point, position, touchSize } = handle;
  const [hasDragged, setHasDragged] = useState(false);

  const { startDrag, updateDrag, endDrag } = useHandleDrag({ handle, isMidpoint, viewport, findSnap });

  function handlePress() {
    // A mouse sends a click at the end of a drag.
    if (hasDragged) {
      setHasDragged(false);
    } else if (isMidpoint) {
      insertVertex(vertex, point);
    } else {
      selectVertex(isSelected ? null : vertex);
    }
  }

  const gesture = Gesture.Pan()
    .withTestId(`${isMidpoint ? "midpoint" : "vertex"}-${vertex.ringIndex}-${vertex.vertexIndex}`)
    .runOnJS(true)
    .minDistance(DRAG_START_DISTANCE)
    .maxPointers(1)
    .onBegin(() => setHasDragged(false))
    .onStart((event) => {
      setHasDragged(true);
      startDrag(event);
    })
    .onUpdate((event) => updateDrag(event))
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
