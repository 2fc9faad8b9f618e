import { useQuery } from "@tanstack/react-query";
import { useCreationPrompts } from "../../components/library/useCreationPrompts";
import { useLocalizer, useServices } from "../../state/AppContext";
import { LibraryBrowser } from "./LibraryBrowser";
import { NoMeasurements } from "./NoMeasurements";

export function LibraryScreen({ navigation }) {
  const { t } = useLocalizer();
  const { library } = useServices();
  const { promptNewProject } = useCreationPrompts();
  const summaryQuery = useQuery({ queryKey: ["library", "summary"], queryFn: library.getLibrarySummary });

  async function createProject() {
    const created = await promptNewProject();
    if (created) {
      navigation.navigate("Project", { projectId: created.project.id });
    }
  }

  return (
    <LibraryBrowser
      scope={{}}
      title={t("library.title")}
      summaryQuery={summaryQuery}
      listContainerPage={library.listProjectPage}
      createAction={{ variant: "tinted", label: t("library.newProject"), onPress: createProject }}
      emptyState={<NoMeasurements />}
    />
  );
}
