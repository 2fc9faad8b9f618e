import { useQuery } from "@tanstack/react-query";
import { useServices } from "../../state/AppContext";
import { DEFAULT_FOLDER_ID, DEFAULT_PROJECT_ID } from "../../utils/schemas/librarySchemas";
import { useDefaultNames } from "./useDefaultNames";

function addDefaultFolder(projects, defaultNames) {
  const storedProject = projects.find(({ id }) => id === DEFAULT_PROJECT_ID);
  if (storedProject?.folders.some(({ id }) => id === DEFAULT_FOLDER_ID)) {
    return projects;
  }
  const project = storedProject ?? { id: DEFAULT_PROJECT_ID, name: defaultNames.project, folders: [] };
  const folders = [{ id: DEFAULT_FOLDER_ID, name: defaultNames.folder, measurementCount: 0 }, ...project.folders];
  return [{ ...project, folders }, ...projects.filter((otherProject) => otherProject !== storedProject)];
}

/** Queries every project with its folders. The default folder is listed while selected, even before a save creates it. */
export function useProjectTree(selectedFolderId) {
  const { library } = useServices();
  const defaultNames = useDefaultNames();
  return useQuery({
    queryKey: ["library", "tree"],
    queryFn: library.listProjectTree,
    select: (projects) =>
      selectedFolderId === DEFAULT_FOLDER_ID ? addDefaultFolder(projects, defaultNames) : projects,
  });
}
