import { View } from "react-native";
import { AppText } from "../../components/AppText";
import { ScreenTitle } from "../../components/Screen";
import { SearchField } from "../../components/SearchField";
import { useLocalizer } from "../../state/AppContext";
import { SortButton } from "./SortButton";
import { TotalsCard } from "./TotalsCard";

/** The totals give their place to the results during a search, which the keyboard would otherwise cover. */
export function LibraryHeader({ title, parentName, scope, summary, isSearching, searchText, onChangeSearchText }) {
  const { t } = useLocalizer();
  const hasMeasurements = summary.measurementCount > 0;
  return (
    <View className="gap-3 pb-3">
      <View>
        {parentName && (
          <AppText variant="caption" numberOfLines={1}>
            {t("library.breadcrumb", { name: parentName })}
          </AppText>
        )}
        <ScreenTitle title={title} />
      </View>
      {hasMeasurements && !isSearching && (
        <TotalsCard scope={scope} measurementCount={summary.measurementCount} areaM2={summary.areaM2} />
      )}
      {(hasMeasurements || isSearching) && (
        <SearchField
          label={t("library.search")}
          value={searchText}
          onChangeText={onChangeSearchText}
          trailing={<SortButton />}
        />
      )}
    </View>
  );
}
