import { createFakeNetwork } from "../fakes/fakeNetwork";
import { createBackupBytes, restoreBackupBytes } from "../support/backups";
import { createTestMeasurement } from "../support/libraryState";
import { createPremiumPlatform } from "../support/premium";
import { offsetPoint, SQUARE_100_M } from "../support/shapes";
import { startTestApp } from "../support/startTestApp";
import { createRegionInput, respondWithTile, waitUntil } from "../support/tiles";

/** Starts a region download whose requests stay unanswered until `releaseResponses` is called. */
async function startStalledDownload() {
  const pendingResponses = [];
  let isStalled = true;
  const network = createFakeNetwork(async (_url, { signal }) => {
    if (isStalled) {
      await new Promise((resolve, reject) => {
        pendingResponses.push(resolve);
        signal.addEventListener("abort", () => reject(signal.reason));
      });
    }
    return respondWithTile();
  });
  const app = await startTestApp(createPremiumPlatform({ network }));
  const emptyBackupBytes = await createBackupBytes(app);
  await app.services.offlineRegions.createRegion(createRegionInput());
  await waitUntil(() => pendingResponses.length > 0);

  function releaseResponses() {
    isStalled = false;
    pendingResponses.forEach((resolve) => resolve());
  }
  return { app, emptyBackupBytes, releaseResponses };
}

describe("a restore during a download", () => {
  test("ends the download of a region that a replace removes", async () => {
    const { app, emptyBackupBytes, releaseResponses } = await startStalledDownload();

    await restoreBackupBytes(app, emptyBackupBytes, "replace");
    releaseResponses();

    expect(app.stores.tiles.getState()).toMatchObject({ regions: [], download: null });
    expect(app.platform.keepAwake.activeTags.size).toBe(0);
  });

  test("lets the download finish after a merge", async () => {
    const { app, emptyBackupBytes, releaseResponses } = await startStalledDownload();

    await restoreBackupBytes(app, emptyBackupBytes, "merge");
    releaseResponses();

    await waitUntil(() => app.stores.tiles.getState().regions[0].status !== "downloading");
    expect(app.stores.tiles.getState().regions[0].status).toBe("done");
  });

  test("lets the download finish after a cancelled replace", async () => {
    const { app, emptyBackupBytes, releaseResponses } = await startStalledDownload();

    const result = restoreBackupBytes(app, emptyBackupBytes, "replace", { signal: AbortSignal.abort() });
    await expect(result).rejects.toMatchObject({ code: "cancelled" });
    releaseResponses();

    await waitUntil(() => app.stores.tiles.getState().regions[0].status !== "downloading");
    expect(app.stores.tiles.getState().regions[0].status).toBe("done");
  });
});

describe("a restore during an edit", () => {
  async function startEdit() {
    const app = await startTestApp();
    const emptyBackupBytes = await createBackupBytes(app);
    app.stores.draft.getState().appendVertices(SQUARE_100_M.slice(0, 2));
    await app.stores.draft.getState().startEditing(await createTestMeasurement(app, "North field"));
    app.stores.draft.getState().appendVertex(offsetPoint(-90, 0));
    return { app, emptyBackupBytes };
  }

  test("keeps the edit of a plot that was renamed meanwhile and that a merge leaves alone", async () => {
    const { app, emptyBackupBytes } = await startEdit();
    jest.useFakeTimers({ now: Date.now() + 60_000, advanceTimers: true, doNotFake: ["nextTick", "setImmediate"] });
    await app.services.library.updateMeasurement(app.stores.draft.getState().editing.measurementId, { name: "Top" });
    jest.useRealTimers();

    await restoreBackupBytes(app, emptyBackupBytes, "merge");

    expect(app.stores.draft.getState().points).toHaveLength(5);
  });

  test("ends the edit of a plot that a replace removes, and returns to the unsaved drawing", async () => {
    const { app, emptyBackupBytes } = await startEdit();

    await restoreBackupBytes(app, emptyBackupBytes, "replace");

    expect(app.stores.draft.getState()).toMatchObject({ editing: null, points: SQUARE_100_M.slice(0, 2) });
  });

  test("keeps the edit of a plot that a merge leaves as it is", async () => {
    const { app, emptyBackupBytes } = await startEdit();

    await restoreBackupBytes(app, emptyBackupBytes, "merge");

    expect(app.stores.draft.getState().points).toHaveLength(5);
  });
});
