import { getFolder, upsertFolders } from "../../db/folderRepository";
import { getProject, upsertProjects } from "../../db/projectRepository";
import { DEFAULT_FOLDER_ID, DEFAULT_PROJECT_ID } from "../../utils/schemas/librarySchemas";
import { requireRecord } from "./requireRecord";

const ENGLISH_DEFAULT_NAMES = { project: "My Project", folder: "General" };

// A merge keeps the newer edit, and a name that the user chose on one phone must win over a default name on another.
const NEVER_EDITED_TIMESTAMP = new Date(0).toISOString();

/** Returns `folderId` once it is known to exist. Without one, it returns the default folder, which it may create. */
export async function resolveFolderId(transaction, folderId, defaultNames = ENGLISH_DEFAULT_NAMES) {
  if (folderId && folderId !== DEFAULT_FOLDER_ID) {
    return requireRecord(await getFolder(transaction, folderId), "folder", folderId).id;
  }
  if (!(await getFolder(transaction, DEFAULT_FOLDER_ID))) {
    const timestamps = { createdAt: new Date().toISOString(), updatedAt: NEVER_EDITED_TIMESTAMP };
    if (!(await getProject(transaction, DEFAULT_PROJECT_ID))) {
      await upsertProjects(transaction, [{ id: DEFAULT_PROJECT_ID, name: defaultNames.project, ...timestamps }]);
    }
    await upsertFolders(transaction, [
      { id: DEFAULT_FOLDER_ID, projectId: DEFAULT_PROJECT_ID, name: defaultNames.folder, ...timestamps },
    ]);
  }
  return DEFAULT_FOLDER_ID;
}
