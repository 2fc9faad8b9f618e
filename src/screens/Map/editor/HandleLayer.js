import { memo, useMemo } from "react";
import { MapLabel } from "../../../components/map/MapLabel";
import { ATTRIBUTION_HEIGHT } from "../../../components/map/ScaleBar";
import { useLocalizer } from "../../../state/AppContext";
import { layOutEdgeLabels } from "../../../utils/geometry/edgeLabelLayout";
import { isSameVertex } from "../../../utils/geometry/handleLayout";
import { SIDE_BUTTONS_SIZE } from "../MapHeader";
import { useDraft } from "../useDraft";
import { getVertexColor } from "./draftDrawing";
import { DragMarker } from "./DragMarker";
import { Handle } from "./Handle";
import { MidpointDot, VertexDot } from "./HandleDots";

const SCALE_BAR_SIZE = { width: 116, height: 32 };

/** Returns the boxes of the side buttons, the attribution and the scale bar. */
function listObstacles({ width, height, padding }) {
  const attributionTop = height - padding.bottom - ATTRIBUTION_HEIGHT;
  return [
    { x: width - SIDE_BUTTONS_SIZE.width / 2, y: padding.top + SIDE_BUTTONS_SIZE.height / 2, ...SIDE_BUTTONS_SIZE },
    { x: width / 2, y: attributionTop + ATTRIBUTION_HEIGHT / 2, width, height: ATTRIBUTION_HEIGHT },
    { x: SCALE_BAR_SIZE.width / 2, y: attributionTop - SCALE_BAR_SIZE.height / 2, ...SCALE_BAR_SIZE },
  ];
}

function getVertexKey({ ringIndex, vertexIndex }) {
  return `${ringIndex}-${vertexIndex}`;
}

/** The edge labels and the handles of `layout`. It renders when a drag starts and ends, and not in between. */
export const HandleLayer = memo(function HandleLayer({ layout, viewport, color, findSnap }) {
  const { t, formatEdgeLength } = useLocalizer();
  const { selection, draggedVertex, isInsertion } = useDraft(({ selection, drag }) => ({
    selection,
    draggedVertex: drag?.vertex,
    isInsertion: drag?.isInsertion,
  }));
  const labels = useMemo(
    () => layOutEdgeLabels(layout, viewport, { formatLength: formatEdgeLength, obstacles: listObstacles(viewport) }),
    [formatEdgeLength, layout, viewport],
  );

  function getVertexLabel({ ringIndex, vertexIndex }) {
    const number = vertexIndex + 1;
    return ringIndex === 0
      ? t("map.vertex.label", { number })
      : t("map.vertex.exclusionLabel", { number, exclusion: ringIndex });
  }

  // A handle that is being dragged stays mounted without its dot, because unmounting it would end its gesture.
  return (
    <>
      {!draggedVertex && labels.map(({ text, box }, index) => <MapLabel key={index} position={box} text={text} />)}
      {layout.midpointHandles.map((handle) => (
        <Handle
          key={`midpoint-${getVertexKey(handle.vertex)}`}
          isMidpoint
          label={t("map.vertex.insertAfter", { number: handle.vertex.vertexIndex })}
          {...{ handle, viewport, findSnap }}
        >
          {!draggedVertex && <MidpointDot />}
        </Handle>
      ))}
      {layout.vertexHandles.map((handle) => (
        <Handle
          key={`vertex-${getVertexKey(handle.vertex)}`}
          label={getVertexLabel(handle.vertex)}
          isSelected={isSameVertex(handle.vertex, selection)}
          {...{ handle, viewport, findSnap }}
        >
          {(isInsertion || !isSameVertex(handle.vertex, draggedVertex)) && (
            <VertexDot
              color={getVertexColor(color, handle.vertex.ringIndex)}
              isSelected={isSameVertex(handle.vertex, selection)}
            />
          )}
        </Handle>
      ))}
      {draggedVertex && <DragMarker viewport={viewport} />}
    </>
  );
});
