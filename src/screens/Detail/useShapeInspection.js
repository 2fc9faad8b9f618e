import { useQuery } from "@tanstack/react-query";
import { measureHoleAreas } from "../../utils/geometry/geodesic";
import { hasSelfIntersectionInSteps } from "../../utils/geometry/selfIntersection";
import { createCheckpoint } from "../../utils/scheduling";

/** Stands for a figure that is still being measured. */
export const PENDING_TEXT = "…";

async function inspectShape(shape, signal) {
  const passCheckpoint = createCheckpoint(signal);
  return {
    holeAreasM2: await measureHoleAreas(shape.holes, passCheckpoint),
    hasCrossingEdges: await hasSelfIntersectionInSteps(shape, passCheckpoint),
  };
}

/** Returns `{ holeAreasM2, hasCrossingEdges }`, which are not stored, or undefined while they are computed in steps. */
export function useShapeInspection(measurement) {
  const { id, areaM2, perimeterM } = measurement;
  return useQuery({
    queryKey: ["shapeInspection", id, areaM2, perimeterM],
    queryFn: ({ signal }) => inspectShape(measurement, signal),
    // The key changes with the shape, so no mutation needs to repeat the work.
    staleTime: "static",
  }).data;
}
