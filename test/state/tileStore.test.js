import { createFakeNetwork } from "../fakes/fakeNetwork";
import { createPremiumPlatform } from "../support/premium";
import { startTestApp } from "../support/startTestApp";
import { createRegionInput, PARCEL_LAYER, respondWithTile, waitForDownload, waitUntil } from "../support/tiles";

/** Starts a download whose sixth and later requests hang until `releaseServer` is called. */
async function startStalledDownload() {
  let isStalled = true;
  const network = createFakeNetwork(() =>
    isStalled && network.requestedUrls.length > 5 ? new Promise(() => {}) : respondWithTile(),
  );
  const app = await startTestApp(createPremiumPlatform({ network }));
  const regionId = await app.services.offlineRegions.createRegion(createRegionInput());
  await waitUntil(() => network.requestedUrls.length === 5 + 4 && app.stores.tiles.getState().download.percent > 0);
  return { ...app, network, regionId, releaseServer: () => (isStalled = false) };
}

const getRegionStatus = ({ stores }) => stores.tiles.getState().regions[0].status;

test("a lost signal queues the download, and it resumes without fetching stored tiles again", async () => {
  const app = await startStalledDownload();
  const storedUrls = app.network.requestedUrls.slice(0, 5);

  app.network.setOnline(false);
  await waitUntil(() => getRegionStatus(app) === "queued");
  expect(app.platform.keepAwake.activeTags.size).toBe(0);
  app.releaseServer();
  app.network.setOnline(true);

  expect(await waitForDownload(app.services.offlineRegions, app.regionId)).toMatchObject({ status: "done" });
  expect(app.network.requestedUrls.filter((url) => storedUrls.includes(url))).toEqual(storedUrls);
  expect(app.stores.overlays.getState().toast.message).toBe("“Home farm” is ready offline");
});

test("publishes the running download's progress", async () => {
  const app = await startStalledDownload();
  const { download, regions } = app.stores.tiles.getState();

  expect(download).toMatchObject({ regionId: app.regionId, percent: Math.floor(500 / regions[0].tileCount) });
  await app.services.offlineRegions.cancelDownload(app.regionId);
  expect(app.stores.tiles.getState().download).toBeNull();
});

test("stopDownloads holds the queue through a return to the foreground, until reload", async () => {
  const app = await startStalledDownload();

  await app.stores.tiles.getState().stopDownloads();
  app.releaseServer();
  app.platform.device.setForeground(true);
  await app.services.offlineRegions.retryDownload(app.regionId);
  expect(getRegionStatus(app)).toBe("queued");
  await app.stores.tiles.getState().reload();

  expect(await waitForDownload(app.services.offlineRegions, app.regionId)).toMatchObject({ status: "done" });
});

test("deleting the downloading region starts the next one", async () => {
  const app = await startStalledDownload();
  const { offlineRegions } = app.services;
  const nextRegionId = await offlineRegions.createRegion(createRegionInput({ name: "River block" }));
  app.releaseServer();

  await offlineRegions.deleteRegion(app.regionId);

  await waitForDownload(offlineRegions, nextRegionId);
  expect(await offlineRegions.listRegions()).toMatchObject([{ name: "River block", status: "done" }]);
});

test("layers keep their order and settings over a restart", async () => {
  const app = await startTestApp(createPremiumPlatform());
  const { saveLayer, moveLayer } = app.stores.tiles.getState();
  for (const name of ["Bottom", "Middle", "Top"]) {
    await saveLayer({ ...PARCEL_LAYER, name });
  }
  const [{ id }] = app.stores.tiles.getState().layers;

  await moveLayer(id, 1);
  await saveLayer({ id, enabled: false, opacity: 0.25 });

  expect((await startTestApp(app.platform)).stores.tiles.getState().layers).toMatchObject([
    { name: "Middle" },
    { name: "Bottom", enabled: false, opacity: 0.25 },
    { name: "Top", enabled: true },
  ]);
});

test("the app starts on a full disk", async () => {
  const platform = createPremiumPlatform();
  platform.fileSystem.setDiskFull(true);

  expect((await startTestApp(platform)).stores.tiles.getState()).toMatchObject({ isOnline: true, regions: [] });
});
