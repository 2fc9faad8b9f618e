import { act, render, screen, waitFor } from "@testing-library/react-native";
import { noop } from "es-toolkit";
import { useMapTiles } from "../../src/components/tiles/useMapTiles";
import { AppContext } from "../../src/state/AppContext";
import { EMPTY_DRAWING } from "../../src/utils/geometry/mapDrawing";
import { computeSourceId } from "../../src/utils/tiles/tileSources";
import { createFakeNetwork } from "../fakes/fakeNetwork";
import { createPremiumPlatform } from "../support/premium";
import { startTestApp } from "../support/startTestApp";
import { createViewport, IMAGERY_SOURCE_ID, PARCEL_LAYER, respondWithTile } from "../support/tiles";
import { emitMapEvent, getNativeMap, MapSurface } from "./nativeMap";

// Loaded after nativeMap has installed its mocks.
const { UrlTile } = require("react-native-maps");

const SOIL_LAYER = {
  ...PARCEL_LAYER,
  kind: "wms",
  url: "https://soil.example.test/wms",
  wmsLayer: "soil",
  opacity: 0.3,
};
const VIEWPORT = createViewport(15);
const TILE_DIRECTORY_URI = "file:///app/documents/tiles/";

const getTemplate = (sourceId) => `${TILE_DIRECTORY_URI}${sourceId}/{z}/{x}/{y}`;
const listMountedTiles = () => screen.UNSAFE_queryAllByType(UrlTile);

function TiledMap({ viewport }) {
  const { mapType, tileOverlays, status } = useMapTiles({ viewport, isActive: true });
  return (
    <MapSurface
      {...{ mapType, tileOverlays, status }}
      initialCamera={viewport}
      padding={viewport.padding}
      drawing={EMPTY_DRAWING}
      onCameraIdle={noop}
    />
  );
}

function waitForTiles() {
  return waitFor(() => expect(screen.UNSAFE_getByType(MapSurface).props.status.isLoading).toBe(false));
}

async function renderTiledMap() {
  const app = await startTestApp(createPremiumPlatform({ network: createFakeNetwork(respondWithTile) }));
  app.stores.settings.getState().updateSettings({ mapStyle: "highDetail" });
  await app.stores.tiles.getState().saveLayer(PARCEL_LAYER);
  await app.stores.tiles.getState().saveLayer(SOIL_LAYER);
  const wrapper = ({ children }) => <AppContext value={app}>{children}</AppContext>;
  render(<TiledMap viewport={VIEWPORT} />, { wrapper });
  await emitMapEvent("onMapReady");
  await waitForTiles();
  return app;
}

afterEach(() => jest.restoreAllMocks());

test("online, the imagery and the layers are file templates above Google's satellite map", async () => {
  await renderTiledMap();

  expect(getNativeMap().props.mapType).toBe("satellite");
  expect(listMountedTiles().map(({ props }) => props)).toEqual([
    { urlTemplate: getTemplate(IMAGERY_SOURCE_ID), zIndex: 1, opacity: 1, maximumZ: 21 },
    { urlTemplate: getTemplate(computeSourceId(PARCEL_LAYER)), zIndex: 2, opacity: 0.6, maximumZ: 21 },
    { urlTemplate: getTemplate(computeSourceId(SOIL_LAYER)), zIndex: 3, opacity: 0.3, maximumZ: 21 },
  ]);
});

test("offline, the placeholder file lies at the bottom and Google's map is off", async () => {
  const { platform } = await renderTiledMap();

  await act(async () => platform.network.setOnline(false));
  await waitForTiles();

  const tileProps = listMountedTiles().map(({ props }) => props);
  expect(getNativeMap().props.mapType).toBe("none");
  expect(tileProps.map(({ zIndex }) => zIndex)).toEqual([0, 1, 2, 3]);
  expect(tileProps[0].urlTemplate).toBe(`${TILE_DIRECTORY_URI}placeholder.png`);
  expect(await platform.fileSystem.getFileSize(tileProps[0].urlTemplate)).toBeGreaterThan(0);
});

test("new files mount a second overlay before the first is removed", async () => {
  await renderTiledMap();
  const [{ instance: firstOverlay }] = listMountedTiles();
  const listImageryOverlays = () =>
    listMountedTiles()
      .filter(({ props }) => props.urlTemplate === getTemplate(IMAGERY_SOURCE_ID))
      .map(({ instance }) => (instance === firstOverlay ? "first" : "new"));

  screen.rerender(<TiledMap viewport={createViewport(12)} />);

  await waitFor(() => expect(listImageryOverlays().slice(0, 2)).toEqual(["first", "new"]));
  await waitForTiles();
  expect(listImageryOverlays()).toEqual(["new"]);
});

test("no mounted overlay ever receives changed props or a remote template", async () => {
  const renderedProps = new Map();
  const { render: renderUrlTile } = UrlTile.prototype;
  jest.spyOn(UrlTile.prototype, "render").mockImplementation(function recordProps() {
    renderedProps.set(this, new Set(renderedProps.get(this)).add(JSON.stringify(this.props)));
    return renderUrlTile.call(this);
  });
  const { stores, platform } = await renderTiledMap();
  const { layers, saveLayer, moveLayer } = stores.tiles.getState();

  await act(() => saveLayer({ id: layers[0].id, opacity: 0.9 }));
  await act(() => moveLayer(layers[0].id, 1));
  await act(() => saveLayer({ id: layers[1].id, wmsLayer: "drainage" }));
  await act(async () => platform.network.setOnline(false));
  await act(async () => stores.settings.getState().updateSettings({ mapStyle: "hybrid" }));
  await waitForTiles();

  expect(renderedProps.size).toBeGreaterThan(8);
  for (const propVersions of renderedProps.values()) {
    expect([...propVersions]).toEqual([expect.stringContaining(`"urlTemplate":"file://`)]);
  }
});
