import { keepPreviousData, useQuery } from "@tanstack/react-query";
import { once } from "es-toolkit";
import { useCallback, useMemo } from "react";
import { useServices, useSettings } from "../../../state/AppContext";
import { createDisplayRings } from "../../../utils/geometry/displayRings";
import { DRAWING_Z_INDEX } from "../../../utils/geometry/mapDrawing";
import { listRings } from "../../../utils/geometry/ring";
import { createSnapTargets, findSnap } from "../../../utils/geometry/snapTargets";
import { computeViewportBounds } from "../../../utils/geometry/viewport";
import { applyOpacity, PLOT_COLORS } from "../../../utils/theme";
import { useDraft } from "../useDraft";

// Each ring is a native view.
const MAX_PLOT_COUNT = 200;
const MAX_RING_COUNT = 300;
const MAX_VERTEX_COUNT = 4000;
const MIN_ZOOM = 11;
const NO_POLYLINES = [];

/** Rounds the view's bounds outwards to a grid of about 128 screen points, so that a small move repeats no query. */
function computeQueryBounds(viewport) {
  const stepDeg = 180 / 2 ** Math.floor(viewport.zoom);
  const { south, west, north, east } = computeViewportBounds(viewport);
  const roundDown = (degrees) => Math.floor(degrees / stepDeg) * stepDeg;
  const roundUp = (degrees) => Math.ceil(degrees / stepDeg) * stepDeg;
  return { south: roundDown(south), west: roundDown(west), north: roundUp(north), east: roundUp(east) };
}

function createPolylines(plots, viewport) {
  const rings = plots
    .flatMap((plot) => listRings(plot).map((ring, ringIndex) => ({ plot, ring, key: `saved-${plot.id}-${ringIndex}` })))
    .slice(0, MAX_RING_COUNT);
  const displayRings = createDisplayRings(
    rings.map(({ ring }) => ring),
    viewport,
    MAX_VERTEX_COUNT,
  );
  return rings.map(({ plot, key }, index) => {
    const { points } = displayRings[index];
    return {
      key,
      points: plot.kind === "line" ? points : [...points, points[0]],
      strokeColor: applyOpacity(PLOT_COLORS[plot.color].onImagery, 0.7),
      strokeWidth: 2,
      zIndex: DRAWING_Z_INDEX.background,
    };
  });
}

/** Returns the faint `polylines` of the saved plots near `viewport`, and `findSnap(point)`, which snaps to them. */
export function useSavedPlots(viewport) {
  const { library } = useServices();
  const showsSavedPlots = useSettings((settings) => settings.showsSavedPlots);
  const isSnappingEnabled = useSettings((settings) => settings.isSnappingEnabled);
  const editedId = useDraft((state) => state.editing?.measurementId);
  const bounds = showsSavedPlots && viewport?.zoom >= MIN_ZOOM ? computeQueryBounds(viewport) : null;

  const { data: plots } = useQuery({
    queryKey: ["savedPlots", bounds],
    queryFn: () => (bounds ? library.listMeasurementsInBounds(bounds, MAX_PLOT_COUNT) : []),
    placeholderData: keepPreviousData,
  });

  const polylines = useMemo(
    () =>
      plots?.length > 0
        ? createPolylines(
            plots.filter(({ id }) => id !== editedId),
            viewport,
          )
        : NO_POLYLINES,
    [editedId, plots, viewport],
  );
  // Built at the first snap, because most camera moves are not followed by one.
  const getSnapTargets = useMemo(
    () => once(() => createSnapTargets(polylines.map(({ points }) => points))),
    [polylines],
  );
  const findPlotSnap = useCallback(
    (point) => (isSnappingEnabled ? findSnap(getSnapTargets(), point, viewport) : null),
    [getSnapTargets, isSnappingEnabled, viewport],
  );

  return { polylines, findSnap: findPlotSnap };
}
