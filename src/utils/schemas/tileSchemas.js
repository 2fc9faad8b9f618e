import * as v from "valibot";
import { validateLayerUrl } from "../tiles/layerUrl";
import {
  countRegionTiles,
  MAX_REGION_RADIUS_KM,
  MAX_REGION_TILE_COUNT,
  MAX_REGION_ZOOM,
  MIN_REGION_RADIUS_KM,
  MIN_REGION_ZOOM,
} from "../tiles/regionTiles";
import { idSchema, timestampSchema } from "./librarySchemas";
import { createRangeSchema } from "./numberSchemas";

export const MAX_LAYER_NAME_LENGTH = 80;
export const MAX_REGION_NAME_LENGTH = 80;
export const MAX_ATTRIBUTION_LENGTH = 200;
const MAX_WMS_LAYER_LENGTH = 500;

/** The message of a failed text rule is an error code. */
function createRequiredTextSchema(maxLength, requiredCode = "name_required") {
  return v.pipe(v.string(), v.trim(), v.nonEmpty(requiredCode), v.maxLength(maxLength, "text_too_long"));
}

export const layerNameSchema = createRequiredTextSchema(MAX_LAYER_NAME_LENGTH);
const regionNameSchema = createRequiredTextSchema(MAX_REGION_NAME_LENGTH);
export const wmsLayerSchema = createRequiredTextSchema(MAX_WMS_LAYER_LENGTH, "wms_layer_required");
export const attributionSchema = v.pipe(v.string(), v.trim(), v.maxLength(MAX_ATTRIBUTION_LENGTH, "text_too_long"));

const regionZoomSchema = v.pipe(createRangeSchema({ min: MIN_REGION_ZOOM, max: MAX_REGION_ZOOM }), v.integer());

function createAddressedSchema(entries) {
  return v.pipe(
    v.object({ kind: v.picklist(["xyz", "wms"]), url: v.string(), wmsLayer: v.nullable(wmsLayerSchema), ...entries }),
    v.check((record) => validateLayerUrl(record) === null, "url must be a valid https address of its kind"),
    v.check(({ kind, wmsLayer }) => (kind === "wms") === (wmsLayer !== null), "only kind wms has a wmsLayer"),
  );
}

export const mapLayerSchema = createAddressedSchema({
  id: idSchema,
  name: layerNameSchema,
  attribution: attributionSchema,
  opacity: createRangeSchema({ min: 0, max: 1 }),
  order: v.pipe(v.number(), v.safeInteger()),
  enabled: v.boolean(),
  updatedAt: timestampSchema,
});

/** A region keeps a copy of its source, so that it outlives the layer or the build that it was downloaded from. */
export const offlineRegionSchema = v.pipe(
  v.object({
    id: idSchema,
    name: regionNameSchema,
    source: createAddressedSchema({
      name: v.nullable(layerNameSchema),
      attribution: v.string(),
      maxZoom: v.pipe(createRangeSchema({ min: 0, max: 30 }), v.integer()),
    }),
    centerLat: createRangeSchema({ min: -90, max: 90 }),
    centerLng: createRangeSchema({ min: -180, max: 180 }),
    radiusKm: createRangeSchema({ min: MIN_REGION_RADIUS_KM, max: MAX_REGION_RADIUS_KM }),
    minZoom: regionZoomSchema,
    maxZoom: regionZoomSchema,
    createdAt: timestampSchema,
  }),
  // valibot runs this check after a failed range check too, and an unbounded radius or zoom must not be counted.
  v.rawCheck(({ dataset, addIssue }) => {
    if (dataset.issues) {
      return;
    }
    const { minZoom, maxZoom } = dataset.value;
    if (minZoom > maxZoom || countRegionTiles(dataset.value) > MAX_REGION_TILE_COUNT) {
      addIssue({ message: `zoom ${minZoom} to ${maxZoom} must cover 1 to ${MAX_REGION_TILE_COUNT} tiles` });
    }
  }),
);
