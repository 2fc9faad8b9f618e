import { getFolder, upsertFolders } from "../../db/folderRepository";
import { getProject, upsertProjects } from "../../db/projectRepository";
import { DEFAULT_FOLDER_ID, DEFAULT_PROJECT_ID } from "../../utils/schemas/librarySchemas";
import { requireRecord } from "./requireRecord";

const ENGLISH_DEFAULT_NAMES = { project: "My Project", folder: "General" };

// A merge keeps the newer edit, and a name that the user chose on one phone must win over a default name on another.
const NEVER_EDITED_TIMESTAMP = new Date(0).toISOString();

function createDefaultRecord(fields) {
  return { ...fields, createdAt: new Date().toISOString(), updatedAt: NEVER_EDITED_TIMESTAMP };
}

/** Throws unless the project exists. The default project is created on first use instead. */
export async function ensureProject(transaction, projectId, defaultNames = ENGLISH_DEFAULT_NAMES) {
  const project = await getProject(transaction, projectId);
  if (!project && projectId === DEFAULT_PROJECT_ID) {
    await upsertProjects(transaction, [createDefaultRecord({ id: projectId, name: defaultNames.project })]);
  } else {
    requireRecord(project, "project", projectId);
  }
}

/** Throws unless the folder exists. The default folder is created on first use instead. */
export async function ensureFolder(transaction, folderId, defaultNames = ENGLISH_DEFAULT_NAMES) {
  const folder = await getFolder(transaction, folderId);
  if (!folder && folderId === DEFAULT_FOLDER_ID) {
    await ensureProject(transaction, DEFAULT_PROJECT_ID, defaultNames);
    const fields = { id: folderId, projectId: DEFAULT_PROJECT_ID, name: defaultNames.folder };
    await upsertFolders(transaction, [createDefaultRecord(fields)]);
  } else {
    requireRecord(folder, "folder", folderId);
  }
}
