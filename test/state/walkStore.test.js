import { measureEdge, measurePolygon } from "../../src/utils/geometry/geodesic";
import { createTestPlatform } from "../fakes/createTestPlatform";
import { createFakeLocation } from "../fakes/fakeLocation";
import { createSquare, offsetPoint, SQUARE_100_M } from "../support/shapes";
import { startTestApp } from "../support/startTestApp";
import { emitWalk } from "../support/walking";

const [SOUTH_WEST, SOUTH_EAST, NORTH_EAST, NORTH_WEST] = SQUARE_100_M;
const FULL_LAP = [...SQUARE_100_M, SOUTH_WEST];

async function startApp(platform) {
  const app = await startTestApp(platform);
  return { ...app, getWalk: app.stores.walk.getState, getDraft: app.stores.draft.getState };
}

async function startRecording(platform) {
  const app = await startApp(platform);
  await app.getWalk().startRecording();
  return app;
}

function expectHectare(points) {
  expect(points).toHaveLength(4);
  expect(measurePolygon({ points }).areaM2 / 10_000).toBeCloseTo(1, 2);
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test("a finished walk joins the draft as one undo step, with its accuracy", async () => {
  const { platform, services, getWalk, getDraft } = await startRecording();
  emitWalk(platform, FULL_LAP, { accuracyM: 4 });

  await getWalk().finishWalk();

  expectHectare(getDraft().points);
  expect(getDraft()).toMatchObject({ source: "gps", accuracyM: 4, undoStack: [expect.anything()] });
  expect(getWalk().phase).toBe("idle");
  expect(await services.walks.listFixes()).toEqual([]);
});

test("the screen stays awake and the receiver on only while recording", async () => {
  const { platform, getWalk } = await startRecording();
  expect([platform.keepAwake.activeTags.size, platform.location.isWatching()]).toEqual([1, true]);

  getWalk().pauseRecording();
  await jest.advanceTimersByTimeAsync(0);

  expect([platform.keepAwake.activeTags.size, platform.location.isWatching()]).toEqual([0, false]);
});

test("a detour during a pause is left out", async () => {
  const { platform, stores, getWalk, getDraft } = await startRecording();
  stores.location.getState().holdWatch();
  emitWalk(platform, [SOUTH_WEST, offsetPoint(-20, -50)]);

  getWalk().pauseRecording();
  emitWalk(platform, [offsetPoint(-20, -50), offsetPoint(0, -90), offsetPoint(20, -50)]);
  await getWalk().startRecording();
  emitWalk(platform, [offsetPoint(20, -50), ...FULL_LAP.slice(1)]);

  expect(getWalk().bridgedGapM).toBeNull();
  await getWalk().finishWalk();
  expectHectare(getDraft().points);
});

test("fixes beyond the threshold count only after the user has raised it", async () => {
  const { platform, stores, getWalk } = await startRecording();

  emitWalk(platform, [SOUTH_WEST, SOUTH_EAST], { accuracyM: 15 });
  expect(getWalk()).toMatchObject({ fixStatus: "inaccurate", lastFix: null });
  stores.settings.getState().updateSettings({ gpsAccuracyThresholdM: 20 });
  emitWalk(platform, [SOUTH_EAST, NORTH_EAST], { accuracyM: 15 });

  expect(getWalk().distanceM).toBeGreaterThan(70);
});

test("a stretch without signal is reported, and recording goes on", async () => {
  const { platform, getWalk } = await startRecording();
  emitWalk(platform, [SOUTH_WEST, SOUTH_EAST]);

  emitWalk(platform, [NORTH_EAST, NORTH_WEST], { delayS: 75 });

  expect(getWalk()).toMatchObject({ phase: "recording", bridgedGapM: expect.closeTo(100, 0) });
});

test("reverting to the start of a gap removes what followed it, so the missed stretch can be walked", async () => {
  const { platform, getWalk, getDraft } = await startRecording();
  emitWalk(platform, [SOUTH_WEST, SOUTH_EAST]);
  emitWalk(platform, [NORTH_WEST, offsetPoint(-80, 50)], { delayS: 75 });
  emitWalk(platform, [offsetPoint(-80, 0), offsetPoint(-80, -20)], { delayS: 75 });

  await getWalk().revertToGapStart();

  expect(getWalk()).toMatchObject({
    phase: "paused",
    bridgedGapM: null,
    lastFix: { lat: expect.closeTo(SOUTH_EAST.lat, 6) },
  });
  await getWalk().startRecording();
  emitWalk(platform, FULL_LAP.slice(1), { delayS: 200 });
  await getWalk().finishWalk();
  expectHectare(getDraft().points);
});

test("a double press on Finish adds the corners once", async () => {
  const { platform, getWalk, getDraft } = await startRecording();
  emitWalk(platform, FULL_LAP);

  await Promise.all([getWalk().finishWalk(), getWalk().finishWalk()]);

  expectHectare(getDraft().points);
});

test("leaving the foreground interrupts the walk until the user resumes it", async () => {
  const { platform, getWalk } = await startRecording();
  emitWalk(platform, [SOUTH_WEST, SOUTH_EAST]);

  platform.device.setForeground(false);
  platform.device.setForeground(true);

  expect(getWalk().phase).toBe("interrupted");
});

test("a killed app restores the walk, which can then be completed", async () => {
  const firstApp = await startRecording();
  emitWalk(firstApp.platform, [SOUTH_WEST, SOUTH_EAST, NORTH_EAST]);
  await jest.advanceTimersByTimeAsync(0);
  const { settledPoints } = firstApp.getWalk();

  const { platform, getWalk, getDraft } = await startApp({ ...firstApp.platform, location: createFakeLocation() });

  expect(getWalk()).toMatchObject({ phase: "interrupted", settledPoints });
  await getWalk().startRecording();
  emitWalk(platform, [NORTH_EAST, NORTH_WEST, SOUTH_WEST], { delayS: 600 });
  await getWalk().finishWalk();
  expectHectare(getDraft().points);
});

test("a discarded walk does not return after a restart", async () => {
  const { platform, getWalk } = await startRecording();
  emitWalk(platform, [SOUTH_WEST, SOUTH_EAST]);

  await getWalk().discardWalk();

  expect((await startApp(platform)).getWalk().phase).toBe("idle");
});

test("fixes that a full disk refused are written once there is space, after one message", async () => {
  const { platform, services, stores } = await startRecording();
  const sqlite = await platform.openDatabase("hektami.db");
  const runSpy = jest.spyOn(sqlite, "runAsync").mockRejectedValue(new Error("database or disk is full"));
  const toastCodes = [];
  stores.overlays.subscribe(({ toast }) => toastCodes.push(toast.error.code));
  emitWalk(platform, [SOUTH_WEST], { stopDurationS: 5 });
  await jest.advanceTimersByTimeAsync(0);

  runSpy.mockRestore();
  emitWalk(platform, [SOUTH_WEST]);

  const timesMs = (await services.walks.listFixes()).map(({ timestampMs }) => timestampMs);
  expect(timesMs.map((timeMs) => timeMs - timesMs[0])).toEqual([0, 1000, 2000, 3000, 4000, 5000]);
  expect(toastCodes).toEqual(["disk_full"]);
});

test("a walk that has not left its start cannot be finished, and goes on", async () => {
  const { platform, getWalk } = await startRecording();
  emitWalk(platform, [SOUTH_WEST], { stopDurationS: 60 });

  await expect(getWalk().finishWalk()).rejects.toMatchObject({ code: "walk_too_short" });

  expect(getWalk().phase).toBe("recording");
});

test("a walked exclusion that leaves the outline is refused, and its track is kept", async () => {
  const { platform, getWalk, getDraft } = await startRecording();
  getDraft().appendVertices(createSquare(60));
  getDraft().startHole();
  emitWalk(platform, FULL_LAP);

  expect(await getWalk().finishWalk()).toBe(false);

  expect(getWalk().phase).toBe("paused");
  expect(getWalk().distanceM).toBeGreaterThan(380);
});

test("a corner is the mean of five accepted fixes", async () => {
  const { platform, getWalk, getDraft } = await startApp();
  await getWalk().startCorner();

  for (const eastM of [0, 1, 2, 60, 3, 4, 5]) {
    emitWalk(platform, [offsetPoint(eastM, 0)]);
  }

  expect(getDraft().points).toHaveLength(1);
  expect(measureEdge(getDraft().points[0], offsetPoint(3, 0)).lengthM).toBeLessThan(0.01);
  expect(getWalk().cornerFixes).toBeNull();
});

test.each(["coarse", "denied"])("a walk does not start with the permission %s", async (permission) => {
  const { getWalk } = await startRecording(createTestPlatform({ location: createFakeLocation({ permission }) }));

  expect(getWalk().phase).toBe("idle");
});
