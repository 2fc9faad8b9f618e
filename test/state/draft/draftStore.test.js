import { pickDraft } from "../../../src/utils/draftEdits";
import { summarizeAnalysis } from "../../../src/utils/geometry/shapeAnalysis";
import { createRing, createSquare, offsetPoint, SQUARE_100_M } from "../../support/shapes";
import { startTestApp } from "../../support/startTestApp";

const DEFAULT_NAMES = { project: "My Project", folder: "General" };
const POND = createSquare(20);
const UNSAVED_POINTS = createSquare(30, offsetPoint(500, 0)).slice(0, 3);
const THIRD_VERTEX = { ringIndex: 0, vertexIndex: 2 };

const getDraft = (app) => app.stores.draft.getState();

async function restartApp(app) {
  await getDraft(app).flushDraft();
  return startTestApp(app.platform);
}

/** Starts an app with an unsaved drawing, then edits an imported plot by moving one corner 100 m north. */
async function startWithEdit() {
  const app = await startTestApp();
  const input = { name: "North field", points: SQUARE_100_M, holes: [POND], source: "imported" };
  const { id } = await app.services.library.createMeasurement({ ...input, defaultNames: DEFAULT_NAMES });
  const measurement = await app.services.library.getMeasurement(id);
  getDraft(app).appendVertices(UNSAVED_POINTS);
  await getDraft(app).startEditing(measurement);
  getDraft(app).moveVertex(THIRD_VERTEX, offsetPoint(50, 150));
  return { app, measurement };
}

describe("persistence", () => {
  test("an unfinished hole survives a restart", async () => {
    const app = await startTestApp();
    getDraft(app).appendVertices(SQUARE_100_M);
    getDraft(app).startHole();
    getDraft(app).appendVertices(POND.slice(0, 3));

    const restartedApp = await startTestApp(app.platform);

    expect(pickDraft(getDraft(restartedApp))).toEqual(pickDraft(getDraft(app)));
    expect(summarizeAnalysis(getDraft(restartedApp)).areaM2).toBeCloseTo(9800, 1);
  });

  test("a drag is written once, when it ends", async () => {
    const app = await startTestApp();
    getDraft(app).appendVertices(SQUARE_100_M);
    const writeDraft = jest.spyOn(app.services.drafts, "writeDraft");

    getDraft(app).startDrag(THIRD_VERTEX);
    for (let offsetM = 51; offsetM < 110; offsetM += 1) {
      getDraft(app).updateDrag(offsetPoint(offsetM, offsetM));
    }
    expect(writeDraft).not.toHaveBeenCalled();
    getDraft(app).finishDrag();

    expect(writeDraft).toHaveBeenCalledTimes(1);
  });

  test("a large draft is written when the app leaves the foreground", async () => {
    const app = await startTestApp();
    const writeDraft = jest.spyOn(app.services.drafts, "writeDraft");
    getDraft(app).appendVertices(createRing(Array.from({ length: 6000 }, (_, index) => [index, index % 2])));
    expect(writeDraft).not.toHaveBeenCalled();

    app.platform.device.setForeground(false);

    expect(getDraft(await startTestApp(app.platform)).points).toHaveLength(6000);
  });

  test.each([
    ["truncated JSON", (content) => content.slice(0, 40)],
    ["a latitude out of range", (content) => content.replace('"lat":2', '"lat":92')],
    ["a missing hole", (content) => content.replace('"isDrawingHole":false', '"isDrawingHole":true')],
  ])("a draft with %s starts an empty map", async (_title, damageContent) => {
    const app = await startTestApp();
    getDraft(app).appendVertices(SQUARE_100_M);
    const { content } = await app.services.database.getFirstAsync("SELECT content FROM drafts");
    await app.services.database.runTransaction((transaction) =>
      transaction.runAsync("UPDATE drafts SET content = ?", [damageContent(content)]),
    );

    expect(getDraft(await restartApp(app)).points).toEqual([]);
  });

  test("a failed write is shown and is retried by the next flush", async () => {
    const app = await startTestApp();
    const error = new Error("write failed");
    jest.spyOn(app.services.drafts, "writeDraft").mockRejectedValueOnce(error);
    getDraft(app).appendVertices(SQUARE_100_M);
    await getDraft(app).flushDraft();

    expect(app.stores.overlays.getState().toast.error).toBe(error);
    expect(getDraft(await restartApp(app)).points).toEqual(SQUARE_100_M);
  });

  test("a saved drawing does not return after a restart", async () => {
    const app = await startTestApp();
    getDraft(app).appendVertices(SQUARE_100_M);

    await getDraft(app).saveAsNew({ name: "North field", defaultNames: DEFAULT_NAMES });

    expect(getDraft(await restartApp(app)).points).toEqual([]);
  });
});

describe("editing a saved measurement", () => {
  test("updates the same measurement and keeps its holes", async () => {
    const { app, measurement } = await startWithEdit();

    await getDraft(app).saveEdit();

    expect(await app.services.library.listMeasurements({})).toMatchObject([
      { id: measurement.id, source: "imported", holes: [POND], areaM2: expect.closeTo(14_600, 1) },
    ]);
  });

  test("leaves it untouched when cancelled", async () => {
    const { app, measurement } = await startWithEdit();

    await getDraft(app).stopEditing();

    expect(await app.services.library.getMeasurement(measurement.id)).toEqual(measurement);
    expect(getDraft(await restartApp(app)).editing).toBeNull();
  });

  test("brings back the unsaved drawing with its history", async () => {
    const { app } = await startWithEdit();

    await getDraft(app).saveEdit();

    expect(getDraft(app)).toMatchObject({ points: UNSAVED_POINTS, editing: null, undoStack: { length: 1 } });
  });

  test("keeps the unsaved drawing when another edit replaces the first", async () => {
    const { app, measurement } = await startWithEdit();

    await getDraft(app).startEditing(measurement);
    await getDraft(app).stopEditing();

    expect(getDraft(app).points).toEqual(UNSAVED_POINTS);
  });

  test("keeps both the edit and the unsaved drawing over a restart", async () => {
    const { app } = await startWithEdit();

    const restartedApp = await restartApp(app);

    expect(getDraft(restartedApp).points[2]).toEqual(offsetPoint(50, 150));
    await getDraft(restartedApp).stopEditing();
    expect(getDraft(restartedApp).points).toEqual(UNSAVED_POINTS);
  });

  test("keeps the edit when the measurement was deleted before the save", async () => {
    const { app, measurement } = await startWithEdit();
    await app.services.library.deleteScope({ measurementIds: [measurement.id] });

    await expect(getDraft(app).saveEdit()).rejects.toMatchObject({ code: "measurement_not_found" });

    expect(getDraft(app).points[2]).toEqual(offsetPoint(50, 150));
  });

  test("ends on reload when the measurement is gone", async () => {
    const { app, measurement } = await startWithEdit();
    await app.services.library.deleteScope({ measurementIds: [measurement.id] });

    await getDraft(app).reload(measurement.updatedAt);

    expect(getDraft(await restartApp(app))).toMatchObject({ editing: null, points: UNSAVED_POINTS });
  });

  test("ends on reload when another version has replaced the measurement", async () => {
    const { app, measurement } = await startWithEdit();
    const restoredMeasurement = { ...measurement, updatedAt: "2020-01-01T00:00:00.000Z" };
    jest.spyOn(app.services.library, "getMeasurement").mockResolvedValue(restoredMeasurement);

    await getDraft(app).reload(measurement.updatedAt);

    expect(getDraft(app).editing).toBeNull();
  });

  test("continues after a reload that left the measurement alone", async () => {
    const { app, measurement } = await startWithEdit();

    await getDraft(app).reload(measurement.updatedAt);

    expect(getDraft(app).editing.measurementId).toBe(measurement.id);
  });
});
