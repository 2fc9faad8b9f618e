import { useNavigation } from "@react-navigation/native";
import { View } from "react-native";
import { ActionTile } from "../../components/library/ActionTile";
import { useLocalizer } from "../../state/AppContext";

export function DetailActions({ measurement: { id, kind } }) {
  const navigation = useNavigation();
  const { t } = useLocalizer();
  return (
    <View className="flex-row gap-2">
      <ActionTile
        icon="create-outline"
        label={t("detail.editShape")}
        onPress={() => navigation.popTo("Map", { editedMeasurementId: id })}
      />
      {kind === "area" && (
        <ActionTile
          icon="grid-outline"
          tint="violet"
          label={t("detail.gridSplit")}
          onPress={() => navigation.navigate("Split", { measurementId: id })}
        />
      )}
      <ActionTile
        icon="share-outline"
        tint="green"
        label={t("library.export")}
        onPress={() => navigation.navigate("Export", { scope: { measurementIds: [id] } })}
      />
    </View>
  );
}
