import { View } from "react-native";
import { AppText } from "../../components/AppText";
import { useFolderSummary } from "../../components/library/useFolderSummary";
import { useLocalizer } from "../../state/AppContext";

/** The name is never cut short here, so a longer one gets smaller type. */
function chooseTitleVariant({ length }) {
  if (length > 60) {
    return "row";
  }
  return length > 24 ? "heading" : "title";
}

export function DetailHeading({ measurement }) {
  const { t, formatDate } = useLocalizer();
  const { data: folder } = useFolderSummary(measurement.folderId);
  return (
    <View>
      <AppText role="heading" variant={chooseTitleVariant(measurement.name)}>
        {measurement.name}
      </AppText>
      {folder && (
        <AppText variant="caption">
          {t("library.folderPath", { project: folder.projectName, folder: folder.name })}
        </AppText>
      )}
      <View className="flex-row flex-wrap gap-x-3">
        <AppText variant="caption">{t("detail.createdAt", { date: formatDate(measurement.createdAt) })}</AppText>
        <AppText variant="caption">{t("detail.updatedAt", { date: formatDate(measurement.updatedAt) })}</AppText>
      </View>
    </View>
  );
}
