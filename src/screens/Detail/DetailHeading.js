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
  const createdDate = formatDate(measurement.createdAt);
  const updatedDate = formatDate(measurement.updatedAt);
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
        <AppText variant="caption">{t("detail.createdAt", { date: createdDate })}</AppText>
        {updatedDate !== createdDate && (
          <AppText variant="caption">{t("detail.updatedAt", { date: updatedDate })}</AppText>
        )}
      </View>
    </View>
  );
}
