import { useStore } from "zustand";
import { EmptyState } from "../../components/EmptyState";
import { Section } from "../../components/Section";
import { useLocalizer, useStores } from "../../state/AppContext";
import { PlaceList } from "./PlaceList";

export function RecentPlaces({ onChoose }) {
  const { t } = useLocalizer();
  const { recentPlaces, clearRecentPlaces } = useStore(useStores().searchHistory);
  if (recentPlaces.length === 0) {
    return <EmptyState icon="search" title={t("search.intro.title")} message={t("search.intro.message")} />;
  }
  return (
    <Section title={t("search.recent")} action={{ label: t("search.clearRecent"), onPress: clearRecentPlaces }}>
      <PlaceList places={recentPlaces} icon="time-outline" tint="grey" onChoose={onChoose} />
    </Section>
  );
}
