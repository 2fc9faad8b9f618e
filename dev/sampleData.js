import { upsertMeasurements } from "../src/db/measurementRepository";
import { SAMPLE_FOLDERS } from "./samplePlots";

const DAY_MS = 24 * 60 * 60 * 1000;

function parseRing(text) {
  return text.split(" ").map((pair) => {
    const [lat, lng] = pair.split(",").map(Number);
    return { lat, lng };
  });
}

async function createSampleFolder(library, { projectName, folderName }) {
  const project = (await library.listProjectTree()).find(({ name }) => name === projectName);
  return project
    ? library.createFolder(project.id, folderName)
    : (await library.createProject(projectName, folderName)).folder;
}

async function createSamplePlot({ platform, services }, { ring, holeRings = [], ageDays, photoCount = 0, ...fields }) {
  const shape = { points: parseRing(ring), holes: holeRings.map(parseRing) };
  const created = await services.library.createMeasurement({ ...fields, ...shape });
  for (let index = 0; index < photoCount; index += 1) {
    await services.photos.addPickedPhotos(created.id, await platform.photoPicker.takePhoto());
  }
  const timestamp = new Date(Date.now() - ageDays * DAY_MS).toISOString();
  const measurement = { ...created, createdAt: timestamp, updatedAt: timestamp };
  await services.database.runTransaction((transaction) => upsertMeasurements(transaction, [measurement]));
  return measurement;
}

/** Fills the library of the preview's `app`, and resolves with the measurements in the order of SAMPLE_FOLDERS. */
export async function loadSampleData(app) {
  const { t } = app.stores.localizer.getState();
  const defaultNames = { project: t("library.defaultProjectName"), folder: t("library.defaultFolderName") };
  const measurements = [];
  for (const sampleFolder of SAMPLE_FOLDERS) {
    const folder = sampleFolder.projectName ? await createSampleFolder(app.services.library, sampleFolder) : null;
    for (const plot of sampleFolder.plots) {
      measurements.push(await createSamplePlot(app, { ...plot, folderId: folder?.id, defaultNames }));
    }
  }
  return measurements;
}
