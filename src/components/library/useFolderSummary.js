import { useQuery } from "@tanstack/react-query";
import { useServices } from "../../state/AppContext";

/** Queries a folder's name, project and totals. Its `data` is null when the folder does not exist. */
export function useFolderSummary(folderId) {
  const { library } = useServices();
  return useQuery({ queryKey: ["library", "folder", folderId], queryFn: () => library.getFolderSummary(folderId) });
}
