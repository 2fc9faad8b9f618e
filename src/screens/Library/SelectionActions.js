import { useNavigation } from "@react-navigation/native";
import { View } from "react-native";
import { ActionTile } from "../../components/library/ActionTile";
import { useActionMenu } from "../../components/library/useActionMenu";
import { useMeasurementActions } from "../../components/library/useMeasurementActions";
import { useScopeDeletion } from "../../components/library/useScopeDeletion";
import { useLocalizer } from "../../state/AppContext";

/** Acts on the Set `selectedIds`. `measurements` are the loaded rows, and `onDone` ends the selection. */
export function SelectionActions({ selectedIds, measurements, folderId, onDone }) {
  const navigation = useNavigation();
  const { t } = useLocalizer();
  const openActionMenu = useActionMenu();
  const deleteScope = useScopeDeletion();
  const { moveMeasurements, listEditActions } = useMeasurementActions(onDone);
  const scope = { measurementIds: [...selectedIds] };
  const isEmpty = selectedIds.size === 0;
  const onlyMeasurement = selectedIds.size === 1 ? measurements.find(({ id }) => selectedIds.has(id)) : undefined;

  async function deleteSelection() {
    if (await deleteScope(scope, { name: onlyMeasurement?.name })) {
      onDone();
    }
  }

  return (
    <View className="flex-row gap-2">
      <ActionTile
        isCompact
        icon="pencil-outline"
        label={t("common.edit")}
        isDisabled={!onlyMeasurement}
        onPress={() => openActionMenu(onlyMeasurement.name, listEditActions(onlyMeasurement))}
      />
      <ActionTile
        isCompact
        icon="folder-open-outline"
        tint="cyan"
        label={t("library.move")}
        isDisabled={isEmpty}
        onPress={() => moveMeasurements(scope.measurementIds, folderId)}
      />
      <ActionTile
        isCompact
        icon="share-outline"
        tint="green"
        label={t("library.export")}
        isDisabled={isEmpty}
        onPress={() => navigation.navigate("Export", { scope })}
      />
      <ActionTile
        isCompact
        icon="trash-outline"
        tint="red"
        label={t("common.delete")}
        isDisabled={isEmpty}
        onPress={deleteSelection}
      />
    </View>
  );
}
