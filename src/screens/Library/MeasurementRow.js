import { useNavigation } from "@react-navigation/native";
import { memo } from "react";
import { View } from "react-native";
import { Icon } from "../../components/Icon";
import { ShapeThumbnail } from "../../components/library/ShapeThumbnail";
import { useLocalizer, usePlatform } from "../../state/AppContext";
import { COLORS } from "../../utils/theme";
import { LibraryRow } from "./LibraryRow";

function SelectionMark({ isSelected }) {
  return (
    <View className="absolute -left-1.5 -top-1.5 h-7 w-7 items-center justify-center rounded-full bg-card">
      <Icon
        name={isSelected ? "checkmark-circle" : "ellipse-outline"}
        size={26}
        color={isSelected ? COLORS.accent : COLORS.secondary}
      />
    </View>
  );
}

/** `isSelected` is undefined outside selection mode, which a long press starts. */
export const MeasurementRow = memo(function MeasurementRow({ measurement, showsFolder, isSelected, onToggle }) {
  const navigation = useNavigation();
  const { haptics } = usePlatform();
  const { t, formatRelativeDate, formatAreaValue, formatLengthValue, getAreaUnitSymbol, getLengthUnitSymbol } =
    useLocalizer();
  const { id, name, kind, areaM2, perimeterM, photoCount, updatedAt, projectName, folderName } = measurement;
  const isSelecting = isSelected !== undefined;
  const facts = [formatRelativeDate(updatedAt), photoCount > 0 && t("common.photoCount", { count: photoCount })];
  const folderPath = showsFolder && t("library.folderPath", { project: projectName, folder: folderName });

  function handleLongPress() {
    haptics.playSelection();
    onToggle(id);
  }

  return (
    <LibraryRow
      leading={
        <View>
          <ShapeThumbnail measurement={measurement} />
          {isSelecting && <SelectionMark isSelected={isSelected} />}
        </View>
      }
      name={name}
      details={[folderPath, facts.filter(Boolean).join(" · ")].filter(Boolean)}
      valueText={kind === "line" ? formatLengthValue(perimeterM) : formatAreaValue(areaM2)}
      unitText={kind === "line" ? getLengthUnitSymbol() : getAreaUnitSymbol()}
      isSelected={isSelected}
      onPress={() => (isSelecting ? onToggle(id) : navigation.navigate("Detail", { measurementId: id }))}
      onLongPress={handleLongPress}
    />
  );
});
