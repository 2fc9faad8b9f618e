import { View } from "react-native";
import { MapAnchor } from "../../../components/map/MapAnchor";
import { MapLabel } from "../../../components/map/MapLabel";
import { useLocalizer } from "../../../state/AppContext";
import { getRing } from "../../../utils/draftEdits";
import { measureEdge } from "../../../utils/geometry/geodesic";
import { createScreenProjection } from "../../../utils/geometry/viewport";
import { useDraft } from "../useDraft";
import { DRAG_LIFT } from "./useHandleDrag";

const RING_SIZE = 32;
const MIN_LABELLED_EDGE_LENGTH = 110;
const MIN_LABEL_DISTANCE = 70;

const measureDistance = (first, second) => Math.hypot(first.x - second.x, first.y - second.y);

/** Returns the dragged point, followed by the one or two vertices that it is joined to. */
function selectDraggedPoints(state) {
  if (!state.drag?.point) {
    return [];
  }
  const { vertex, point } = state.drag;
  const ring = getRing(state, vertex.ringIndex);
  const isClosed = state.kind === "area" && ring.length >= 3;
  const neighbors = [vertex.vertexIndex - 1, vertex.vertexIndex + 1].map((index) =>
    isClosed ? ring.at(index % ring.length) : ring[index],
  );
  return [point, ...neighbors.filter(Boolean)];
}

/** An open ring that shows the ground under the dragged vertex, with the live lengths of its edges. */
export function DragMarker({ viewport }) {
  const { formatEdgeLength } = useLocalizer();
  const [point, ...neighbors] = useDraft(selectDraggedPoints);
  if (!point) {
    return null;
  }
  const { project } = createScreenProjection(viewport);
  const position = project(point);
  const labels = neighbors
    .map((neighbor) => ({ neighbor, end: project(neighbor) }))
    .filter(({ end }) => measureDistance(position, end) >= MIN_LABELLED_EDGE_LENGTH)
    .map(({ neighbor, end }) => ({
      position: { x: (position.x + end.x) / 2, y: (position.y + end.y) / 2 },
      text: formatEdgeLength(measureEdge(point, neighbor).lengthM),
    }))
    .filter(
      (label, index, [first]) => index === 0 || measureDistance(label.position, first.position) >= MIN_LABEL_DISTANCE,
    );

  return (
    <>
      <View
        pointerEvents="none"
        className="absolute w-0.5 bg-white"
        style={{ left: position.x - 1, top: position.y + RING_SIZE / 2, height: DRAG_LIFT - RING_SIZE / 2 }}
      />
      {labels.map((label, index) => (
        <MapLabel key={index} {...label} />
      ))}
      <MapAnchor position={position}>
        <View
          className="items-center justify-center rounded-full border-[3px] border-white bg-accent/20"
          style={{ width: RING_SIZE, height: RING_SIZE }}
        >
          <View className="h-2 w-2 rounded-full border border-white bg-accent" />
        </View>
      </MapAnchor>
    </>
  );
}
