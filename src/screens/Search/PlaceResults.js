import { AppText } from "../../components/AppText";
import { EmptyState } from "../../components/EmptyState";
import { QueryFallback } from "../../components/QueryFallback";
import { useLocalizer } from "../../state/AppContext";
import { findLink } from "../../utils/coordinates/parseMapLink";
import { PlaceList } from "./PlaceList";

function NoResults({ text }) {
  const { t } = useLocalizer();
  if (findLink(text)) {
    return <EmptyState icon="link-outline" title={t("search.badLink.title")} message={t("search.badLink.message")} />;
  }
  if (/\d\D+\d/.test(text)) {
    return (
      <EmptyState icon="locate-outline" title={t("search.badCoordinates")} message={t("errors.coordinate_invalid")} />
    );
  }
  return <EmptyState icon="search" title={t("search.noResults.title")} message={t("search.noResults.message")} />;
}

/** `search` is the result of `usePlaceSearch(text)`. */
export function PlaceResults({ text, search: { query, isCurrent }, onChoose }) {
  const { t, formatError } = useLocalizer();
  if (query.error?.code === "search_unreachable") {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        tint="grey"
        title={formatError(query.error)}
        message={t("search.coordinatesWorkOffline")}
        action={{ label: t("common.retry"), onPress: query.refetch }}
      />
    );
  }
  if (!query.data?.length) {
    return query.isSuccess && isCurrent ? <NoResults text={text} /> : <QueryFallback query={query} />;
  }
  return (
    <>
      <PlaceList places={query.data} icon="location-outline" onChoose={onChoose} />
      <AppText variant="caption" className="text-center">
        {t("search.credit")}
      </AppText>
    </>
  );
}
