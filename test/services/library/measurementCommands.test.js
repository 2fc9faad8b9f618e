import { range } from "es-toolkit";
import { DEFAULT_FOLDER_ID } from "../../../src/utils/schemas/librarySchemas";
import { addTestPhoto, listPhotoFileUris } from "../../support/photos";
import { createRing, createSquare, SQUARE_100_M } from "../../support/shapes";
import { startTestApp } from "../../support/startTestApp";

const PLOT = { name: "North field", points: SQUARE_100_M };

let app;
let library;
beforeEach(async () => {
  app = await startTestApp();
  ({ library } = app.services);
});
afterEach(() => jest.restoreAllMocks());

test("reads back what it created, with the net area and the outline's perimeter", async () => {
  const created = await library.createMeasurement({ ...PLOT, holes: [createSquare(20)], color: "pink", accuracyM: 3 });

  expect(await library.getMeasurement(created.id)).toEqual(created);
  expect(created.areaM2).toBeCloseTo(100 * 100 - 20 * 20, 2);
  expect(created.perimeterM).toBeCloseTo(400, 2);
});

test("a plot that is edited into a line loses its roof pitch", async () => {
  const { id } = await library.createMeasurement({ ...PLOT, roofPitchDeg: 30 });

  await library.updateMeasurementShape(id, { kind: "line", points: SQUARE_100_M });

  expect((await library.getMeasurement(id)).roofPitchDeg).toBeNull();
});

test("stores a line with its length and no area", async () => {
  const line = await library.createMeasurement({
    name: "Fence",
    kind: "line",
    points: createRing([
      [0, 0],
      [30, 40],
    ]),
  });

  expect(line).toMatchObject({ areaM2: 0, perimeterM: expect.closeTo(50, 4) });
});

test.each([
  ["a blank name", { name: "  " }, "name_required"],
  ["a name of 121 characters", { name: "n".repeat(121) }, "text_too_long"],
  ["a note of 5,001 characters", { note: "n".repeat(5001) }, "text_too_long"],
  ["an area of two points", { points: SQUARE_100_M.slice(2) }, "invalid_shape"],
  ["a hole of two points", { holes: [SQUARE_100_M.slice(2)] }, "invalid_shape"],
  ["a latitude of NaN", { points: [...SQUARE_100_M, { lat: NaN, lng: 0 }] }, "invalid_shape"],
  ["a longitude of 181", { points: [...SQUARE_100_M, { lat: 0, lng: 181 }] }, "invalid_shape"],
  ["a deleted folder", { folderId: "8a0e1f0c-3b1d-4c55-9d0e-0d6f3c1b7a11" }, "folder_not_found"],
])("refuses a batch that ends with %s, and stores none of it", async (_description, fields, code) => {
  const inputs = [...range(50).map(() => PLOT), { ...PLOT, ...fields }];

  await expect(library.createMeasurements(inputs)).rejects.toMatchObject({ code });

  expect(await library.getLibrarySummary()).toMatchObject({ projectCount: 0, measurementCount: 0 });
});

test("accepts a name and a note of exactly the limits", async () => {
  const fields = { name: "n".repeat(120), note: "n".repeat(5000) };

  expect(await library.createMeasurement({ ...PLOT, ...fields })).toMatchObject(fields);
});

test("a cancelled batch stores nothing", async () => {
  const controller = new AbortController();
  const task = { signal: controller.signal, onProgress: () => controller.abort() };

  await expect(
    library.createMeasurements(
      range(50).map(() => PLOT),
      task,
    ),
  ).rejects.toMatchObject({ code: "cancelled" });

  expect(await library.getLibrarySummary()).toMatchObject({ measurementCount: 0 });
});

test("the default folder is created once, and keeps its name in another language", async () => {
  await library.createMeasurement({ ...PLOT, defaultNames: { project: "Dự án của tôi", folder: "Chung" } });

  await library.createMeasurement({ ...PLOT, defaultNames: { project: "My Project", folder: "General" } });

  expect(await library.listProjectTree()).toMatchObject([
    { name: "Dự án của tôi", folders: [{ id: DEFAULT_FOLDER_ID, name: "Chung", measurementCount: 2 }] },
  ]);
});

test("a deleted default folder comes back inside its renamed project", async () => {
  await library.createMeasurement(PLOT);
  await library.renameProject((await library.listProjectTree())[0].id, "Home farm");
  await library.deleteScope({ folderId: DEFAULT_FOLDER_ID });

  await library.createMeasurement(PLOT);

  expect(await library.listProjectTree()).toMatchObject([{ name: "Home farm", folders: [{ name: "General" }] }]);
});

test("a new shape changes the figures and keeps the identity, the note and the photos", async () => {
  const { id, createdAt } = await library.createMeasurement({ ...PLOT, note: "Wheat", holes: [createSquare(20)] });
  await addTestPhoto(app, id);

  await library.updateMeasurementShape(id, { points: createSquare(50), holes: [] });

  expect(await library.getMeasurement(id)).toMatchObject({
    createdAt,
    note: "Wheat",
    holes: [],
    areaM2: expect.closeTo(2500, 2),
  });
  expect(await app.services.photos.listPhotos(id)).toHaveLength(1);
});

test("a new shape for a deleted measurement is refused", async () => {
  const { id } = await library.createMeasurement(PLOT);
  await library.deleteScope({ measurementIds: [id] });

  await expect(library.updateMeasurementShape(id, PLOT)).rejects.toMatchObject({ code: "measurement_not_found" });
});

test("an update that changes nothing keeps updatedAt, and one that does advances it", async () => {
  const { id, updatedAt } = await library.createMeasurement(PLOT);
  const laterTimestamp = "2099-01-01T00:00:00.000Z";
  jest.spyOn(Date.prototype, "toISOString").mockReturnValue(laterTimestamp);

  await library.updateMeasurement(id, { name: " North field " });
  expect(await library.getMeasurement(id)).toMatchObject({ updatedAt });

  await library.updateMeasurement(id, { color: "green" });
  expect(await library.getMeasurement(id)).toMatchObject({ color: "green", updatedAt: laterTimestamp });
});

test("a duplicate keeps its photo when the original is deleted", async () => {
  const { id } = await library.createMeasurement({ ...PLOT, note: "Wheat", roofPitchDeg: 30 });
  const originalBytes = await app.platform.fileSystem.readBytes((await addTestPhoto(app, id)).uri);

  const copy = await library.duplicateMeasurement(id, "Second");
  await library.deleteScope({ measurementIds: [id] });

  const [photo] = await app.services.photos.listPhotos(copy.id);
  expect(await library.getMeasurement(copy.id)).toMatchObject({
    name: "Second",
    note: "Wheat",
    roofPitchDeg: 30,
    points: SQUARE_100_M,
  });
  expect(await app.platform.fileSystem.readBytes(photo.uri)).toEqual(originalBytes);
});

test("a duplicate on a full disk leaves no row and no file", async () => {
  const { id } = await library.createMeasurement(PLOT);
  const { uri } = await addTestPhoto(app, id);
  app.platform.fileSystem.setDiskFull(true);

  await expect(library.duplicateMeasurement(id, "Second")).rejects.toMatchObject({ code: "disk_full" });

  expect(await library.getLibrarySummary()).toMatchObject({ measurementCount: 1 });
  expect(listPhotoFileUris(app)).toEqual([uri]);
});
