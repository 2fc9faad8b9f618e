import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { createLayerSource } from "../../src/utils/tiles/tileSources";
import { createTestPlatform } from "../fakes/createTestPlatform";
import { createFakeNetwork } from "../fakes/fakeNetwork";
import { renderMap } from "../support/mapScreen";
import { createPremiumPlatform } from "../support/premium";
import { findMap, pressControl, renderApp } from "../support/renderApp";
import { DEFAULT_ORIGIN } from "../support/shapes";
import {
  createRegionInput,
  downloadTestRegion,
  listTileFilePaths,
  PARCEL_LAYER,
  respondWithTile,
} from "../support/tiles";

const createPlatform = (respond = respondWithTile) => createPremiumPlatform({ network: createFakeNetwork(respond) });

async function openNewRegion(platform = createPlatform()) {
  const app = await renderMap([], platform);
  await app.navigate("NewRegion");
  await screen.findByText(/^~.* MB$/);
  return app;
}

test("a free user who wants to download is led to Premium", async () => {
  const app = await renderApp();
  await app.navigate("OfflineMaps");

  await pressControl("Download an area");

  expect(await screen.findByText("Lifetime")).toBeOnTheScreen();
});

test("the circle on the map follows the radius", async () => {
  await openNewRegion(createPlatform(() => new Response(null, { status: 404 })));
  const map = await findMap();

  await act(async () => fireEvent(screen.getByLabelText("Radius"), "valueChange", 0));

  const [{ center, radiusM }] = map.props.drawing.circles;
  expect(radiusM).toBe(500);
  expect(center.lat).toBeCloseTo(DEFAULT_ORIGIN.lat, 4);
});

test("above 20,000 tiles it says what to reduce", async () => {
  await openNewRegion();

  fireEvent(screen.getByLabelText("Radius"), "valueChange", 14);

  // At 21° N a zoom 18 tile is 143 m wide: 8 km has about 13,500 tiles down to zoom 10, and 10 km just over 20,000.
  expect(
    screen.getByText("That's more than 20,000 tiles. Reduce the radius to 8 km or the zoom to 16."),
  ).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Download" })).toBeNull();
});

test("beyond the free space it says what to reduce", async () => {
  const platform = createPlatform();
  platform.fileSystem.setFreeBytes(60e6);

  await openNewRegion(platform);

  expect(screen.getByText(/^That's more than your phone has room for\. Reduce the radius to 1 km/)).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Download" })).toBeNull();
});

test("imagery whose terms forbid downloads is not offered", async () => {
  const platform = createPlatform();
  platform.config = {
    ...platform.config,
    highDetailSource: { ...platform.config.highDetailSource, allowsDownloads: false },
  };
  const app = await renderApp(platform);

  await app.navigate("NewRegion");

  expect(await screen.findByText(/no imagery that may be downloaded/)).toBeOnTheScreen();
});

test("a failed region shows the reason and can be retried", async () => {
  let status = 403;
  const app = await renderApp(
    createPlatform(() => (status === 200 ? respondWithTile() : new Response(null, { status }))),
  );
  await app.navigate("OfflineMaps");
  await act(() => downloadTestRegion(app.services.offlineRegions));
  expect(await screen.findByText("The map server refused access. Check the key in the address.")).toBeOnTheScreen();
  status = 200;

  await pressControl("Try again");

  expect(await screen.findByText("Ready offline")).toBeOnTheScreen();
});

test("a running download can be cancelled", async () => {
  const app = await renderApp(createPlatform(() => new Promise(() => {})));
  await app.navigate("OfflineMaps");
  await act(() => app.services.offlineRegions.createRegion(createRegionInput()));
  await screen.findByText("Downloading 0%");

  await pressControl("Cancel");

  expect(await screen.findByText("Not downloaded")).toBeOnTheScreen();
});

test("without Premium, a region from a custom layer can be opened and deleted", async () => {
  const app = await renderApp(createTestPlatform({ network: createFakeNetwork(respondWithTile) }));
  await act(() => app.stores.tiles.getState().saveLayer(PARCEL_LAYER));
  await act(() => downloadTestRegion(app.services.offlineRegions, { source: createLayerSource(PARCEL_LAYER) }));
  app.platform.network.requestedUrls.length = 0;
  await app.navigate("OfflineMaps");

  await pressControl("Open");
  await findMap();
  expect(await screen.findByText("Land registry")).toBeOnTheScreen();
  await app.navigate("OfflineMaps");
  await pressControl("Delete Home farm");
  await pressControl("Delete");

  await screen.findByText("Offline map deleted");
  expect(await app.services.offlineRegions.listRegions()).toEqual([]);
  expect(app.platform.network.requestedUrls).toEqual([]);
});

test("Settings shows the cache's size and clears it", async () => {
  const app = await renderApp();
  await app.services.tiles.storage.saveTile("source/1/0/0", new Uint8Array(2.5e6));
  await app.navigate("Settings");

  await pressControl("Clear map cache, 2.5 MB of 500 MB used");
  await pressControl("Clear");

  await waitFor(() => expect(screen.getByText("0 kB of 500 MB used")).toBeOnTheScreen());
  expect(listTileFilePaths(app.platform)).toEqual([]);
});
