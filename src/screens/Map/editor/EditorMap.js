import { useMemo, useState } from "react";
import { MapCanvas } from "../../../components/map/MapCanvas";
import { useStores } from "../../../state/AppContext";
import { getActiveRing } from "../../../utils/draftEdits";
import { createDisplayRings } from "../../../utils/geometry/displayRings";
import { layOutHandles } from "../../../utils/geometry/handleLayout";
import { mergeDrawings } from "../../../utils/geometry/mapDrawing";
import { listRings } from "../../../utils/geometry/ring";
import { DEFAULT_PLOT_COLOR } from "../../../utils/theme";
import { useLocationDrawing } from "../location/useLocationDrawing";
import { useDraft, useSettledDraft } from "../useDraft";
import { useInputMode } from "../useInputMode";
import { createAimLine, createShapeDrawing, createVertexCircles } from "./draftDrawing";
import { HandleLayer } from "./HandleLayer";

const MAX_DRAWN_VERTEX_COUNT = 1500;

/** The map with the draft and its handles. `viewport` is the last one reported, and null before the first layout. */
export function EditorMap({ mapRef, viewport, savedPlots, onViewportIdle, ...canvasProps }) {
  const { mapView } = useStores();
  const [initialCamera] = useState(mapView.getState().camera);
  const [movingCenter, setMovingCenter] = useState(null);
  const { mode, isWalking } = useInputMode();
  const shape = useSettledDraft(({ kind, points, holes, isDrawingHole }) => ({ kind, points, holes, isDrawingHole }));
  const { drag, selection, color } = useDraft((state) => ({
    drag: state.drag,
    selection: state.selection,
    color: state.editing?.color ?? DEFAULT_PLOT_COLOR,
  }));
  const locationDrawing = useLocationDrawing(viewport ?? initialCamera);

  const displayRings = useMemo(
    () => viewport && createDisplayRings(listRings(shape), viewport, MAX_DRAWN_VERTEX_COUNT),
    [shape, viewport],
  );
  const layout = useMemo(
    () =>
      viewport &&
      layOutHandles(displayRings, viewport, {
        isClosed: shape.kind === "area",
        isDrawingHole: shape.isDrawingHole,
        selection,
      }),
    [displayRings, selection, shape, viewport],
  );
  const shapeDrawing = useMemo(
    () => (displayRings ? createShapeDrawing(displayRings, { ...shape, color, drag }) : {}),
    [color, displayRings, drag, shape],
  );
  const vertexCircles = useMemo(
    () => (layout ? createVertexCircles(layout.vertexHandles, viewport, color) : []),
    [color, layout, viewport],
  );

  const lastPoint = getActiveRing(shape).at(-1);
  const isAiming = mode === "center" && viewport !== null && lastPoint !== undefined && drag === null;
  const draggedPoint = drag && !drag.isInsertion && listRings(shape)[drag.vertex.ringIndex][drag.vertex.vertexIndex];
  const drawing = mergeDrawings([
    { polylines: savedPlots.polylines, circles: vertexCircles.filter(({ center }) => center !== draggedPoint) },
    shapeDrawing,
    isAiming ? { polylines: [createAimLine(lastPoint, movingCenter ?? viewport.center)] } : {},
    locationDrawing,
  ]);

  function handleViewportIdle(idleViewport) {
    setMovingCenter(null);
    onViewportIdle(idleViewport);
  }

  return (
    <MapCanvas
      ref={mapRef}
      initialCamera={initialCamera}
      drawing={drawing}
      renderOverlay={() =>
        layout &&
        !isWalking && <HandleLayer layout={layout} viewport={viewport} color={color} findSnap={savedPlots.findSnap} />
      }
      onViewportMove={({ center }) => isAiming && setMovingCenter(center)}
      onViewportIdle={handleViewportIdle}
      {...canvasProps}
    />
  );
}
