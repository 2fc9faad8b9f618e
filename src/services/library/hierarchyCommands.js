import { v4 as createUuid } from "uuid";
import { deleteFolder, getFolder, upsertFolders } from "../../db/folderRepository";
import { deleteMeasurements } from "../../db/measurementRepository";
import { listPhotosInScope } from "../../db/photoRepository";
import { deleteProject, getProject, upsertProjects } from "../../db/projectRepository";
import { folderNameSchema, projectNameSchema } from "../../utils/schemas/librarySchemas";
import { parseInput } from "../../utils/schemas/parseInput";
import { ensureProject } from "./defaultRecords";
import { requireRecord } from "./requireRecord";

function createRecord(fields) {
  const timestamp = new Date().toISOString();
  return { id: createUuid(), ...fields, createdAt: timestamp, updatedAt: timestamp };
}

async function insertFolder(transaction, projectId, name) {
  const folder = createRecord({ projectId, name: parseInput(folderNameSchema, name) });
  await upsertFolders(transaction, [folder]);
  return folder;
}

function deleteScopeRows(transaction, { measurementIds, folderId, projectId }) {
  if (measurementIds) {
    return deleteMeasurements(transaction, measurementIds);
  }
  return folderId ? deleteFolder(transaction, folderId) : deleteProject(transaction, projectId);
}

export function createHierarchyCommands(database, photos) {
  return {
    /** With `folderName`, the project gets its first folder too. Resolves with `{ project, folder }`. */
    createProject: (name, folderName) =>
      database.runTransaction(async (transaction) => {
        const project = createRecord({ name: parseInput(projectNameSchema, name) });
        await upsertProjects(transaction, [project]);
        return { project, folder: folderName ? await insertFolder(transaction, project.id, folderName) : null };
      }),

    createFolder: (projectId, name, defaultNames) =>
      database.runTransaction(async (transaction) => {
        await ensureProject(transaction, projectId, defaultNames);
        return insertFolder(transaction, projectId, name);
      }),

    renameProject: (id, name) =>
      database.runTransaction(async (transaction) => {
        const project = requireRecord(await getProject(transaction, id), "project", id);
        const changes = { name: parseInput(projectNameSchema, name), updatedAt: new Date().toISOString() };
        await upsertProjects(transaction, [{ ...project, ...changes }]);
      }),

    renameFolder: (id, name) =>
      database.runTransaction(async (transaction) => {
        const folder = requireRecord(await getFolder(transaction, id), "folder", id);
        const changes = { name: parseInput(folderNameSchema, name), updatedAt: new Date().toISOString() };
        await upsertFolders(transaction, [{ ...folder, ...changes }]);
      }),

    /** Deletes the measurements, the folder or the project that `scope` names, with their contents and photo files. */
    async deleteScope(scope) {
      const deletedPhotos = await database.runTransaction(async (transaction) => {
        const scopePhotos = await listPhotosInScope(transaction, scope);
        await deleteScopeRows(transaction, scope);
        return scopePhotos;
      });
      await photos.deletePhotoFiles(deletedPhotos);
    },
  };
}
