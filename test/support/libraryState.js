import { listFolderRecords } from "../../src/db/folderRepository";
import { listMapLayers } from "../../src/db/mapLayerRepository";
import { listMeasurementRecords } from "../../src/db/measurementRepository";
import { listRegionRecords } from "../../src/db/offlineRegionRepository";
import { listPhotoRecords } from "../../src/db/photoRepository";
import { listProjectRecords } from "../../src/db/projectRepository";
import { listSplitRecords } from "../../src/db/splitRepository";
import { splitIntoGrid } from "../../src/utils/geometry/split/splitIntoGrid";
import { addTestPhoto } from "./photos";
import { createSquare, offsetPoint, SQUARE_100_M } from "./shapes";
import { createRegionInput, PARCEL_LAYER } from "./tiles";

// SQLite's LIMIT for no limit.
const ALL_RECORDS = { limit: -1 };

export const DEFAULT_NAMES = { project: "My Project", folder: "General" };

/** Resolves with every record. A photo has its file's `content` in place of its path; a missing file rejects. */
export async function readLibraryState({ platform, services: { database, photos } }) {
  async function readPhoto({ localUri, ...photo }) {
    const bytes = await platform.fileSystem.readBytes(photos.resolvePhotoUri({ localUri }));
    return { ...photo, content: Buffer.from(bytes).toString("base64") };
  }
  const state = {
    projects: await listProjectRecords(database),
    folders: await listFolderRecords(database),
    measurements: await listMeasurementRecords(database, ALL_RECORDS),
    photos: await Promise.all((await listPhotoRecords(database)).map(readPhoto)),
    splits: await listSplitRecords(database, ALL_RECORDS),
    mapLayers: await listMapLayers(database),
    offlineRegions: await listRegionRecords(database),
  };
  // Rows come from better-sqlite3's realm, which Jest's strict equality tells apart from the test's.
  return JSON.parse(JSON.stringify(state));
}

export function createTestMeasurement({ services }, name, fields = {}) {
  return services.library.createMeasurement({ name, points: SQUARE_100_M, defaultNames: DEFAULT_NAMES, ...fields });
}

export function saveTestGrid({ services }, measurement, cellSizeM = 50) {
  const parameters = { cellSizeM, rotationDeg: 0 };
  const cells = splitIntoGrid(measurement, parameters).map(({ index, polygon, holes, areaM2 }) => ({
    index,
    areaM2,
    polygons: [{ points: polygon, holes }],
  }));
  return services.splits.saveSplit(measurement, { kind: "grid", parameters, cells, cuts: [] });
}

/** Stores 2 projects, 2 folders, 3 measurements, 3 photos, a grid, a layer and a region that is not downloaded. */
export async function seedLibrary(app) {
  const { library, mapLayers, offlineRegions } = app.services;
  const { project, folder } = await library.createProject("Ruộng nhà", "Vụ mùa");
  const field = await createTestMeasurement(app, "North field", { note: 'Clay, "wet" in spring\nDrain in May' });
  const paddy = await createTestMeasurement(app, "Ruộng trũng", {
    folderId: folder.id,
    color: "green",
    points: createSquare(80, offsetPoint(300, 0)),
    holes: [createSquare(20, offsetPoint(300, 0))],
    source: "gps",
    accuracyM: 3.5,
  });
  const fence = await createTestMeasurement(app, "Fence", { kind: "line", points: SQUARE_100_M.slice(0, 2) });
  await addTestPhoto(app, field.id, { color: "red" });
  await addTestPhoto(app, field.id, { color: "green" });
  await addTestPhoto(app, paddy.id, { color: "blue" });
  await saveTestGrid(app, field);
  await mapLayers.saveLayer(PARCEL_LAYER);
  await offlineRegions.pauseDownloads();
  await offlineRegions.cancelDownload(await offlineRegions.createRegion(createRegionInput()));
  await offlineRegions.resumeDownloads();
  return { project, folder, field, paddy, fence };
}
