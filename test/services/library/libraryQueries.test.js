import { range } from "es-toolkit";
import { computeBounds } from "../../../src/utils/geometry/bounds";
import { DEFAULT_FOLDER_ID } from "../../../src/utils/schemas/librarySchemas";
import { createSquare, offsetPoint, SQUARE_100_M } from "../../support/shapes";
import { startTestApp } from "../../support/startTestApp";

let library;
beforeEach(async () => ({ library } = (await startTestApp()).services));
afterEach(() => jest.restoreAllMocks());

const createPlots = (inputs) => library.createMeasurements(inputs.map((input) => ({ points: SQUARE_100_M, ...input })));
const getNames = (records) => records.map(({ name }) => name);

async function listNames(options) {
  const { items } = await library.listMeasurementPage({ scope: {}, sortOrder: "name", ...options });
  return getNames(items);
}

describe("search", () => {
  const NAMES = [
    "100% clover",
    "1000 clover",
    "lot_7",
    "lot 7",
    `O'Brien's "bottom"`,
    "🌾 Paddy",
    "นาข้าวเหนียว",
    "Đồng Tháp",
    "a\\b",
  ];

  test.each([
    ["%", ["100% clover"]],
    ["_", ["lot_7"]],
    ["o’brien", [`O'Brien's "bottom"`]],
    ['"BOTTOM"', [`O'Brien's "bottom"`]],
    ["🌾", ["🌾 Paddy"]],
    ["ข้าว", ["นาข้าวเหนียว"]],
    ["ขาว", []],
    ["THAP dong", ["Đồng Tháp"]],
    ["\\", ["a\\b"]],
    ["' OR 1=1 --", []],
  ])("%s finds %j", async (searchText, expectedNames) => {
    await createPlots(NAMES.map((name) => ({ name })));

    expect(await listNames({ searchText })).toEqual(expectedNames);
  });

  test("follows a changed note and a changed name", async () => {
    const [{ id }] = await createPlots([{ name: "North", note: "Wheat" }]);

    await library.updateMeasurement(id, { note: "Maïs" });
    await library.updateMeasurement(id, { name: "South" });

    expect(await listNames({ searchText: "mais south" })).toEqual(["South"]);
    expect(await listNames({ searchText: "wheat" })).toEqual([]);
  });

  test("stays inside its scope", async () => {
    const { project, folder } = await library.createProject("Lease", "Hay");
    await createPlots([{ name: "Field A" }, { name: "Field B", folderId: folder.id }]);

    expect(await listNames({ scope: { projectId: project.id }, searchText: "field" })).toEqual(["Field B"]);
  });
});

test.each([
  ["name", ["fence", "Plot 9", "Plot 10"]],
  ["area", ["Plot 10", "Plot 9", "fence"]],
  ["date", ["Plot 9", "fence", "Plot 10"]],
])("sorts measurements by %s", async (sortOrder, expectedNames) => {
  const inputs = [
    { name: "Plot 10", points: createSquare(200) },
    { name: "fence", kind: "line", points: createSquare(900) },
    { name: "Plot 9" },
  ];
  for (const [index, input] of inputs.entries()) {
    jest.spyOn(Date.prototype, "toISOString").mockReturnValue(`2026-01-0${index + 1}T00:00:00.000Z`);
    await createPlots([input]);
  }

  expect(await listNames({ scope: { folderId: DEFAULT_FOLDER_ID }, sortOrder })).toEqual(expectedNames);
});

test.each(["date", "name", "area"])("pages by %s through equal measurements, each once", async (sortOrder) => {
  const created = await createPlots(range(75).map(() => ({ name: "Plot" })));
  const ids = [];

  for (let offset = 0; offset !== null;) {
    const page = await library.listMeasurementPage({ scope: { folderId: DEFAULT_FOLDER_ID }, sortOrder, offset });
    ids.push(...page.items.map(({ id }) => id));
    offset = page.nextOffset;
  }

  expect(ids.sort()).toEqual(created.map(({ id }) => id).sort());
});

test("counts a line but leaves it out of the area at every level", async () => {
  const { project, folder } = await library.createProject("Farm", "Fields");
  await library.createFolder(project.id, "Empty");
  await createPlots(["area", "area", "line"].map((kind) => ({ name: kind, kind, folderId: folder.id })));
  const expectedTotals = { measurementCount: 3, areaM2: expect.closeTo(20_000, 2) };

  expect(await library.getFolderSummary(folder.id)).toMatchObject(expectedTotals);
  expect((await library.listProjectPage()).items).toMatchObject([{ ...expectedTotals, folderCount: 2 }]);
  expect(await library.getLibrarySummary()).toMatchObject(expectedTotals);
  expect(await library.getScopeSummary({ projectId: project.id })).toMatchObject({ ...expectedTotals, name: "Farm" });
});

test("an empty scope has no bounds", async () => {
  const { folder } = await library.createProject("Farm", "Fields");

  expect(await library.getScopeSummary({ folderId: folder.id })).toMatchObject({ measurementCount: 0, bounds: null });
});

test("lists the measurements in bounds, nearest first, up to the limit", async () => {
  await createPlots(
    [900, 0, 5000, 300].map((eastM) => ({ name: `${eastM}`, points: createSquare(50, offsetPoint(eastM, 0)) })),
  );
  const bounds = computeBounds(createSquare(2000));

  expect(getNames(await library.listMeasurementsInBounds(bounds, 10))).toEqual(["0", "300", "900"]);
  expect(getNames(await library.listMeasurementsInBounds(bounds, 2))).toEqual(["0", "300"]);
});

test.each([
  ["across", 180],
  ["west of", 179.998],
  ["east of", -179.998],
])("finds a plot %s the antimeridian from a view on either side", async (_description, lng) => {
  await createPlots([{ name: "Taveuni", points: createSquare(100, { lat: -16.8, lng }) }]);
  const view = computeBounds(createSquare(2000, { lat: -16.8, lng: 180 }));
  const eastOnlyView = { ...view, west: -179.9999, east: -179.99 };

  expect(await library.listMeasurementsInBounds(view, 10)).toHaveLength(1);
  expect(await library.listMeasurementsInBounds(eastOnlyView, 10)).toHaveLength(lng === 179.998 ? 0 : 1);
});
