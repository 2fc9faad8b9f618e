import { planTileStack } from "../../../src/utils/tiles/tileStack";
import { computeSourceId, createLayerSource } from "../../../src/utils/tiles/tileSources";
import { createRegionInput, createViewport, IMAGERY_SOURCE, PARCEL_LAYER } from "../../support/tiles";

const LAYER = { ...PARCEL_LAYER, enabled: true };

function createRegion(id, source, overrides) {
  return { ...createRegionInput({ source, ...overrides }), id, sourceId: computeSourceId(source), storedTileCount: 9 };
}
const IMAGERY_REGION = createRegion("imagery", IMAGERY_SOURCE);
const LAYER_REGION = createRegion("layer", createLayerSource(LAYER));

/** Returns the map type, then each source's name, with "(stored)" when the network is not used for it. */
function describeStack(conditions) {
  const { mapType, entries } = planTileStack({
    mapStyle: "standard",
    isOnline: true,
    highDetailSource: IMAGERY_SOURCE,
    layers: [],
    areLayersLocked: false,
    regions: [],
    openedRegionId: null,
    viewport: createViewport(16),
    ...conditions,
  });
  return [
    mapType,
    ...entries.map(({ source, canFetch }) => `${source.name ?? "Imagery"}${canFetch ? "" : " (stored)"}`),
  ];
}

test.each([
  ["a Google style uses no tiles of ours online", { regions: [IMAGERY_REGION] }, ["standard"]],
  ["High detail lies above the satellite view", { mapStyle: "highDetail" }, ["satellite", "Imagery"]],
  [
    "High detail without a source is the satellite view",
    { mapStyle: "highDetail", highDetailSource: null },
    ["satellite"],
  ],
  ["layers lie above the imagery", { mapStyle: "highDetail", layers: [LAYER] }, ["satellite", "Imagery", "Parcels"]],
  ["layers are hidden without Premium", { layers: [LAYER], areLayersLocked: true }, ["standard"]],
  ["offline, our cache lies above Google's", { isOnline: false }, ["standard", "Imagery (stored)"]],
  ["offline, High detail lies above grey", { isOnline: false, mapStyle: "highDetail" }, ["none", "Imagery (stored)"]],
  [
    "offline, a region shows in any style",
    { isOnline: false, regions: [IMAGERY_REGION] },
    ["none", "Imagery (stored)"],
  ],
  [
    "a region elsewhere changes nothing",
    { isOnline: false, regions: [createRegion("far", IMAGERY_SOURCE, { centerLng: 100 })] },
    ["standard", "Imagery (stored)"],
  ],
  [
    "a region across the antimeridian shows",
    {
      isOnline: false,
      regions: [createRegion("east", IMAGERY_SOURCE, { centerLng: 179.999 })],
      viewport: createViewport(18, { lat: 21, lng: -179.998 }),
    },
    ["none", "Imagery (stored)"],
  ],
  [
    "a layer's region shows offline after Premium lapses",
    { isOnline: false, layers: [LAYER], areLayersLocked: true, regions: [LAYER_REGION] },
    ["standard", "Imagery (stored)", "Parcels (stored)"],
  ],
  [
    "an opened region shows online after Premium lapses and its layer is deleted",
    { areLayersLocked: true, regions: [LAYER_REGION], openedRegionId: "layer" },
    ["standard", "Parcels (stored)"],
  ],
  [
    "a region shows in a build that no longer has its source",
    { isOnline: false, highDetailSource: null, regions: [IMAGERY_REGION] },
    ["none", "Imagery (stored)"],
  ],
  [
    "a switched-off layer stays off above another region",
    { isOnline: false, layers: [{ ...LAYER, enabled: false }], regions: [IMAGERY_REGION, LAYER_REGION] },
    ["none", "Imagery (stored)"],
  ],
  [
    "a switched-off layer shows when it is the only region",
    { isOnline: false, layers: [{ ...LAYER, enabled: false }], regions: [LAYER_REGION] },
    ["standard", "Imagery (stored)", "Parcels (stored)"],
  ],
  [
    "one source can replace the user's style",
    { mapStyle: "highDetail", layers: [LAYER], onlySourceId: computeSourceId(LAYER) },
    ["satellite", "Parcels"],
  ],
])("%s", (_title, conditions, expectedStack) => {
  expect(describeStack(conditions)).toEqual(expectedStack);
});
