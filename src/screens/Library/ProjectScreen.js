import { useQuery } from "@tanstack/react-query";
import { EmptyState } from "../../components/EmptyState";
import { useCreationPrompts } from "../../components/library/useCreationPrompts";
import { useOverlays } from "../../components/overlays/useOverlays";
import { useLocalizer, useServices } from "../../state/AppContext";
import { LibraryBrowser } from "./LibraryBrowser";

export function ProjectScreen({ route }) {
  const { projectId } = route.params;
  const { t } = useLocalizer();
  const { library } = useServices();
  const { showToast } = useOverlays();
  const { promptNewFolder } = useCreationPrompts();
  const summaryQuery = useQuery({
    queryKey: ["library", "project", projectId],
    queryFn: () => library.getProjectSummary(projectId),
  });

  async function createFolder() {
    if (await promptNewFolder(projectId)) {
      showToast(t("library.folderCreated"));
    }
  }

  const createAction = { icon: "add", label: t("library.newFolder"), onPress: createFolder };
  return (
    <LibraryBrowser
      scope={{ projectId }}
      summaryQuery={summaryQuery}
      listContainerPage={library.listFolderPage}
      createAction={summaryQuery.data?.folderCount > 0 && { ...createAction, variant: "tinted" }}
      emptyState={
        <EmptyState icon="folder-outline" tint="cyan" message={t("library.noFolders")} action={createAction} />
      }
    />
  );
}
