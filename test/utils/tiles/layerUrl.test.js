import { applyUrlToForm, createLayerForm, readLayerForm } from "../../../src/utils/tiles/layerForm";
import { buildTileUrl, normalizeLayerUrl, validateLayerUrl } from "../../../src/utils/tiles/layerUrl";
import { computeSourceId } from "../../../src/utils/tiles/tileSources";
import { buildCapabilitiesUrl } from "../../../src/utils/tiles/wmsUrl";

const TILE = { z: 3, x: 5, y: 2 };

const readParameters = (url) => Object.fromEntries(new URL(url).searchParams);

describe("XYZ", () => {
  test.each([
    ["https://t.example/{z}/{x}/{y}.png", "https://t.example/3/5/2.png"],
    ["https://t.example/tile/{Z}/{Y}/{X}", "https://t.example/tile/3/2/5"],
    ["https://t.example/{z}/{x}/{-y}.jpg", "https://t.example/3/5/5.jpg"],
    ["https://{s}.t.example/{z}/{x}/{y}{r}.png", "https://b.t.example/3/5/2.png"],
    ["https://t{1-4}.example/{zoom}/{x}/{y}", "https://t4.example/3/5/2"],
    ["https://{switch:one,two}.example/${z}/${x}/${y}", "https://two.example/3/5/2"],
    ["https://t.example:8443/%7Bz%7D/%7bx%7d/%7By%7D", "https://t.example:8443/3/5/2"],
    ["https://t.example/?x={x}&y={y}&z={z}&key=a%2Fb$&c", "https://t.example/?x=5&y=2&z=3&key=a%2Fb$&c"],
    ["https://t.example/{TileMatrix}/{TileRow}/{TileCol}", "https://t.example/3/2/5"],
  ])("accepts %s", (url, expectedUrl) => {
    expect(validateLayerUrl({ kind: "xyz", url })).toBeNull();
    expect(buildTileUrl({ kind: "xyz", url }, TILE)).toBe(expectedUrl);
  });

  test.each([
    ["", "layer_url_required", {}],
    ["http://t.example/{z}/{x}/{y}", "layer_url_not_https", {}],
    ["t.example/{z}/{x}/{y}", "layer_url_not_https", {}],
    ["https://t.example/my map/{z}/{x}/{y}", "layer_url_has_space", {}],
    ["https://t.example/{z}/{x}.png", "layer_url_missing_placeholder", { placeholders: "{y}" }],
    ["https://t.example/3/5/2.png", "layer_url_missing_placeholder", { placeholders: "{z} {x} {y}" }],
    ["https://t.example/{z}/{x}/{y}?key={apikey}", "layer_url_unknown_placeholder", { placeholder: "{apikey}" }],
    ["https://ann:secret@t.example/{z}/{x}/{y}", "layer_url_has_credentials", {}],
    ["https:///{z}/{x}/{y}", "layer_url_invalid_host", {}],
    ["https://t..example/{z}/{x}/{y}", "layer_url_invalid_host", {}],
    ["https://t.example:99999/{z}/{x}/{y}", "layer_url_invalid_host", {}],
    [`https://t.example/{z}/{x}/{y}?${"a".repeat(2000)}`, "text_too_long", { maxLength: 2000 }],
  ])("names the wrong part of address %#", (url, code, details) => {
    expect(validateLayerUrl({ kind: "xyz", url })).toMatchObject({ code, details });
  });

  test("removes what copying adds", () => {
    expect(normalizeLayerUrl(' "HTTPS://t.example/{z}/\n{x}/{y}#map"\n')).toBe("https://t.example/{z}/{x}/{y}");
  });
});

describe("WMS", () => {
  test("requests the tile's square in EPSG:3857", () => {
    const url = buildTileUrl({ kind: "wms", url: "https://w.example/wms", wmsLayer: "ns:a&b" }, { z: 1, x: 1, y: 0 });

    const { BBOX, ...parameters } = readParameters(url);
    expect(BBOX.split(",").map(Number)).toEqual([0, 0, 20037508.342789244, 20037508.342789244]);
    expect(parameters).toEqual({
      SERVICE: "WMS",
      REQUEST: "GetMap",
      VERSION: "1.3.0",
      LAYERS: "ns:a&b",
      STYLES: "",
      FORMAT: "image/png",
      TRANSPARENT: "TRUE",
      CRS: "EPSG:3857",
      WIDTH: "256",
      HEIGHT: "256",
    });
  });

  test("a GetCapabilities link keeps its own parameters as written, and its version", () => {
    const url = "https://w.example/cgi?map=/maps/a.map&amp;key=x%2By&service=wms&request=GetCapabilities&version=1.1.1";

    const tileUrl = buildTileUrl({ kind: "wms", url, wmsLayer: "roads" }, TILE);

    expect(tileUrl).toMatch(/^https:\/\/w\.example\/cgi\?map=\/maps\/a\.map&key=x%2By&SERVICE=WMS&REQUEST=GetMap&/);
    expect(readParameters(tileUrl)).toMatchObject({ VERSION: "1.1.1", SRS: "EPSG:3857" });
  });

  test("a copied GetMap address keeps its format and style, and loses its extent", () => {
    const url =
      "https://w.example/wms?Layers=ortho&Styles=dark&Format=image%2Fjpeg&bbox={bbox-epsg-3857}&srs=EPSG:4326";

    expect(validateLayerUrl({ kind: "wms", url })).toBeNull();
    const parameters = readParameters(buildTileUrl({ kind: "wms", url, wmsLayer: "ortho" }, TILE));
    expect(parameters).toMatchObject({ STYLES: "dark", FORMAT: "image/jpeg", CRS: "EPSG:3857" });
    expect(Object.keys(parameters)).toHaveLength(11);
    expect(buildCapabilitiesUrl(url)).toBe("https://w.example/wms?SERVICE=WMS&REQUEST=GetCapabilities&VERSION=1.3.0");
  });

  test("a tile template is not a WMS address", () => {
    expect(validateLayerUrl({ kind: "wms", url: "https://t.example/{z}/{x}/{y}" }).code).toBe("layer_url_not_wms");
  });
});

describe("form", () => {
  test("a pasted GetMap address sets the kind and the layer", () => {
    const form = applyUrlToForm(createLayerForm(), "https://w.example/ows?REQUEST=GetMap&LAYERS=soil%20map");

    expect(readLayerForm(form).fields).toMatchObject({ kind: "wms", wmsLayer: "soil map", name: "soil map" });
  });

  test("an XYZ layer without a name is named after its server", () => {
    const form = applyUrlToForm(createLayerForm(), "https://{s}.tiles.example/{z}/{x}/{y}.png");

    expect(readLayerForm(form).fields.name).toBe("tiles.example");
  });
});

test("a source's ID is the end of the version 5 UUID of its address", () => {
  // From Python: uuid.uuid5(uuid.NAMESPACE_URL, "https://w.example/wms soil")
  expect(computeSourceId({ url: "https://w.example/wms", wmsLayer: "soil" })).toBe("b722badf8407");
});
