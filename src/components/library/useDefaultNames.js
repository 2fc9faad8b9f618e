import { useLocalizer } from "../../state/AppContext";

/** Returns the names that the default project and folder get when they are created, in the user's language. */
export function useDefaultNames() {
  const { t } = useLocalizer();
  return { project: t("library.defaultProjectName"), folder: t("library.defaultFolderName") };
}
