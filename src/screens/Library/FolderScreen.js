import { useFolderSummary } from "../../components/library/useFolderSummary";
import { LibraryBrowser } from "./LibraryBrowser";
import { NoMeasurements } from "./NoMeasurements";

export function FolderScreen({ route }) {
  const { folderId } = route.params;
  const summaryQuery = useFolderSummary(folderId);
  return (
    <LibraryBrowser
      scope={{ folderId }}
      summaryQuery={summaryQuery}
      emptyState={<NoMeasurements folderId={folderId} />}
    />
  );
}
