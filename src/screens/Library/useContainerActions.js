import { useNavigation } from "@react-navigation/native";
import { NameSheet } from "../../components/library/NameSheet";
import { useScopeDeletion } from "../../components/library/useScopeDeletion";
import { useOverlays } from "../../components/overlays/useOverlays";
import { useLocalizer, useServices } from "../../state/AppContext";
import { MAX_FOLDER_NAME_LENGTH, MAX_PROJECT_NAME_LENGTH } from "../../utils/schemas/librarySchemas";

/** Returns a function that lists the menu actions of a container: a folder, which has a `projectId`, or a project. */
export function useContainerActions() {
  const navigation = useNavigation();
  const { t } = useLocalizer();
  const { library } = useServices();
  const { openOverlay, showToast } = useOverlays();
  const deleteScope = useScopeDeletion();

  async function renameContainer({ id, name, projectId }) {
    const isRenamed = await openOverlay(NameSheet, {
      title: t("common.rename"),
      initialName: name,
      maxLength: projectId ? MAX_FOLDER_NAME_LENGTH : MAX_PROJECT_NAME_LENGTH,
      saveName: (newName) => (projectId ? library.renameFolder(id, newName) : library.renameProject(id, newName)),
    });
    if (isRenamed) {
      showToast(t("library.renamed"));
    }
  }

  return function listContainerActions(container) {
    const scope = container.projectId ? { folderId: container.id } : { projectId: container.id };
    return [
      { icon: "pencil-outline", title: t("common.rename"), run: () => renameContainer(container) },
      container.measurementCount > 0 && {
        icon: "share-outline",
        tint: "green",
        title: t("library.export"),
        run: () => navigation.navigate("Export", { scope }),
      },
      {
        icon: "trash-outline",
        tint: "red",
        title: container.projectId ? t("library.deleteFolder") : t("library.deleteProject"),
        isDestructive: true,
        run: () => deleteScope(scope, container),
      },
    ];
  };
}
