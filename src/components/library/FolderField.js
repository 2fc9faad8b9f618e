import { useLocalizer } from "../../state/AppContext";
import { DEFAULT_FOLDER_ID } from "../../utils/schemas/librarySchemas";
import { OptionRow } from "../OptionRow";
import { useOverlays } from "../overlays/useOverlays";
import { RowGroup } from "../RowGroup";
import { FolderPickerSheet } from "./FolderPickerSheet";
import { useProjectTree } from "./useProjectTree";

function findFolderPath(projects, folderId) {
  const isFolder = ({ id }) => id === folderId;
  const project = projects.find(({ folders }) => folders.some(isFolder));
  return project && { project: project.name, folder: project.folders.find(isFolder).name };
}

/** Shows where measurements will be saved, and opens the folder picker. A null `folderId` is the default folder. */
export function FolderField({ folderId, onChange }) {
  const { t } = useLocalizer();
  const { openOverlay } = useOverlays();
  const selectedFolderId = folderId ?? DEFAULT_FOLDER_ID;
  const { data: projects = [] } = useProjectTree(selectedFolderId);
  const path = findFolderPath(projects, selectedFolderId);

  async function chooseFolder() {
    const chosenFolderId = await openOverlay(FolderPickerSheet, { selectedFolderId });
    if (chosenFolderId) {
      onChange(chosenFolderId);
    }
  }

  return (
    <RowGroup>
      <OptionRow
        icon="folder-outline"
        title={t("library.folder")}
        subtitle={path ? t("library.folderPath", path) : t("library.chooseFolder")}
        onPress={chooseFolder}
      />
    </RowGroup>
  );
}
