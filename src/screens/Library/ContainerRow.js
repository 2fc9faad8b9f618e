import { useNavigation } from "@react-navigation/native";
import { IconTile } from "../../components/IconTile";
import { useLocalizer } from "../../state/AppContext";
import { LibraryRow } from "./LibraryRow";

/** The row of a folder, which has a `projectId`, or of a project. */
export function ContainerRow({ container, onLongPress }) {
  const navigation = useNavigation();
  const { t, formatAreaValue, getAreaUnitSymbol } = useLocalizer();
  const { id, name, projectId, measurementCount, areaM2 } = container;
  return (
    <LibraryRow
      leading={
        <IconTile
          name={projectId ? "folder-outline" : "briefcase-outline"}
          tint={projectId ? "cyan" : "blue"}
          size={52}
        />
      }
      name={name}
      details={[t("common.measurementCount", { count: measurementCount })]}
      valueText={formatAreaValue(areaM2)}
      unitText={getAreaUnitSymbol()}
      onPress={() =>
        projectId ? navigation.navigate("Folder", { folderId: id }) : navigation.navigate("Project", { projectId: id })
      }
      onLongPress={() => onLongPress(container)}
    />
  );
}
