// A tile server and a WMS inside the page, for trying custom layers in the preview:
//   https://layers.example.test/parcels/{z}/{x}/{y}.png, https://layers.example.test/wms (layers "parcels" and "soil")
// Any other layer name gets a WMS error, and any other host is unreachable.
import { range } from "es-toolkit";

const HOST_NAME = "layers.example.test";
const TILE_PATH_PATTERN = /^\/(\w+)\/(\d+)\/(\d+)\/(\d+)\.png$/;
const TILE_SIZE_PX = 256;
const MERCATOR_HALF_EXTENT_M = 20_037_508.342789244;
const SOIL_COLORS = ["#B45309", "#65A30D", "#CA8A04", "#0E7490", "#9F1239"];

const LAYERS = {
  parcels: {
    title: "Land parcels",
    cellSizeM: 240,
    paintCell(context, { left, top, size }, number) {
      Object.assign(context, {
        strokeStyle: "#F43F5E",
        lineWidth: 2,
        fillStyle: "#FFFFFF",
        font: "bold 12px sans-serif",
      });
      context.strokeRect(left, top, size, size);
      if (size > 50) {
        context.fillText(String(100 + (number % 900)), left + 8, top + 18);
      }
    },
  },
  soil: {
    title: "Soil types",
    cellSizeM: 400,
    paintCell(context, { left, top, size }, number) {
      context.fillStyle = `${SOIL_COLORS[number % SOIL_COLORS.length]}A0`;
      context.fillRect(left, top, size, size);
    },
  },
};

const CAPABILITIES = `<WMS_Capabilities version="1.3.0" xmlns="http://www.opengis.net/wms"><Capability><Layer>
  ${Object.entries(LAYERS)
    .map(([name, { title }]) => `<Layer><Name>${name}</Name><Title>${title}</Title></Layer>`)
    .join("")}
</Layer></Capability></WMS_Capabilities>`;
const SERVICE_EXCEPTION = `<ServiceExceptionReport><ServiceException code="LayerNotDefined"/></ServiceExceptionReport>`;

/** `westM` and `northM` are the tile's corner in EPSG:3857. Like many real layers, these are empty when zoomed out. */
async function respondWithTile({ cellSizeM, paintCell }, westM, northM, sideM) {
  const canvas = Object.assign(document.createElement("canvas"), { width: TILE_SIZE_PX, height: TILE_SIZE_PX });
  const context = canvas.getContext("2d", { willReadFrequently: true });
  const size = (cellSizeM / sideM) * TILE_SIZE_PX;
  const listCells = (startM) => range(Math.floor(startM / cellSizeM), Math.ceil((startM + sideM) / cellSizeM));
  for (const column of size > 8 ? listCells(westM) : []) {
    for (const row of listCells(-northM)) {
      const cell = { left: (column - westM / cellSizeM) * size, top: (row + northM / cellSizeM) * size, size };
      paintCell(context, cell, Math.abs(column * 31 + row * row * 17));
    }
  }
  return new Response(await new Promise((resolve) => canvas.toBlob(resolve, "image/png")));
}

function respondToWmsRequest(parameters) {
  if (parameters.get("REQUEST") === "GetCapabilities") {
    return new Response(CAPABILITIES);
  }
  const layer = LAYERS[parameters.get("LAYERS")];
  const [westM, , eastM, northM] = parameters.get("BBOX").split(",").map(Number);
  return layer ? respondWithTile(layer, westM, northM, eastM - westM) : new Response(SERVICE_EXCEPTION);
}

export async function respondToLayerRequest(url) {
  const { hostname, pathname, searchParams } = new URL(url);
  if (hostname !== HOST_NAME) {
    throw new TypeError(`request to ${hostname} failed: the preview serves only ${HOST_NAME}`);
  }
  if (pathname === "/wms") {
    return respondToWmsRequest(searchParams);
  }
  const [, layerName, z, x, y] = pathname.match(TILE_PATH_PATTERN) ?? [];
  if (!LAYERS[layerName]) {
    return new Response(null, { status: 404 });
  }
  const sideM = (2 * MERCATOR_HALF_EXTENT_M) / 2 ** z;
  return respondWithTile(
    LAYERS[layerName],
    x * sideM - MERCATOR_HALF_EXTENT_M,
    MERCATOR_HALF_EXTENT_M - y * sideM,
    sideM,
  );
}
