import { useNavigation } from "@react-navigation/native";
import { Button } from "../../components/Button";
import { EmptyState } from "../../components/EmptyState";
import { useLocalizer } from "../../state/AppContext";

export function NoMeasurements({ folderId }) {
  const navigation = useNavigation();
  const { t } = useLocalizer();
  return (
    <EmptyState
      icon="map-outline"
      message={t("library.noMeasurements")}
      action={{ icon: "pencil", label: t("library.drawOnMap"), onPress: () => navigation.popTo("Map") }}
    >
      <Button variant="plain" label={t("library.import")} onPress={() => navigation.navigate("Import", { folderId })} />
    </EmptyState>
  );
}
