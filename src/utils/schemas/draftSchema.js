import * as v from "valibot";
import { PLOT_COLORS } from "../theme";
import { pointsSchema } from "./librarySchemas";

const editingSchema = v.object({
  measurementId: v.string(),
  name: v.string(),
  color: v.picklist(Object.keys(PLOT_COLORS)),
  isChanged: v.boolean(),
});

// Stored with the draft, so that start-up does not measure a large shape again.
const analysisSchema = v.object({
  ringFigures: v.array(v.object({ signedAreaM2: v.number(), perimeterM: v.number() })),
  crossing: v.nullable(v.object({ south: v.number(), north: v.number() })),
});

function isConsistent({ kind, points, holes, isDrawingHole, analysis }) {
  const canHaveHoles = kind === "area" && points.length > 0;
  return analysis.ringFigures.length === holes.length + 1 && (holes.length > 0 ? canHaveHoles : !isDrawingHole);
}

export const draftRecordSchema = v.pipe(
  v.object({
    kind: v.picklist(["area", "line"]),
    points: pointsSchema,
    holes: v.array(pointsSchema),
    isDrawingHole: v.boolean(),
    source: v.picklist(["drawn", "imported", "gps"]),
    accuracyM: v.nullable(v.number()),
    gpsVertexCount: v.number(),
    analysis: analysisSchema,
    editing: v.nullable(editingSchema),
  }),
  v.check(isConsistent),
);
