import { useLocalizer, useServices } from "../../state/AppContext";
import { MAX_FOLDER_NAME_LENGTH, MAX_PROJECT_NAME_LENGTH } from "../../utils/schemas/librarySchemas";
import { useOverlays } from "../overlays/useOverlays";
import { NameSheet } from "./NameSheet";
import { useDefaultNames } from "./useDefaultNames";

/** Returns the functions that ask for a name and create a project or a folder. A cancelled one resolves with undefined. */
export function useCreationPrompts() {
  const { t } = useLocalizer();
  const { library } = useServices();
  const { openOverlay } = useOverlays();
  const defaultNames = useDefaultNames();
  return {
    /** Resolves with `{ project, folder }`. With `folderName`, the project starts with that folder. */
    promptNewProject: (folderName) =>
      openOverlay(NameSheet, {
        title: t("library.newProject"),
        maxLength: MAX_PROJECT_NAME_LENGTH,
        submitLabel: t("library.create"),
        saveName: (name) => library.createProject(name, folderName),
      }),

    promptNewFolder: (projectId) =>
      openOverlay(NameSheet, {
        title: t("library.newFolder"),
        maxLength: MAX_FOLDER_NAME_LENGTH,
        submitLabel: t("library.create"),
        saveName: (name) => library.createFolder(projectId, name, defaultNames),
      }),
  };
}
