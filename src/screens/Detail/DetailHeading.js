import { View } from "react-native";
import { AppText } from "../../components/AppText";
import { useFolderSummary } from "../../components/library/useFolderSummary";
import { useLocalizer } from "../../state/AppContext";

export function DetailHeading({ measurement }) {
  const { t, formatDate } = useLocalizer();
  const { data: folder } = useFolderSummary(measurement.folderId);
  const dates = { created: formatDate(measurement.createdAt), updated: formatDate(measurement.updatedAt) };
  return (
    <View>
      <AppText role="heading" variant={measurement.name.length > 30 ? "heading" : "title"}>
        {measurement.name}
      </AppText>
      {folder && (
        <AppText variant="caption">
          {t("library.folderPath", { project: folder.projectName, folder: folder.name })}
        </AppText>
      )}
      <AppText variant="caption">{t("detail.dates", dates)}</AppText>
    </View>
  );
}
