import { sumBy } from "es-toolkit";
import { Button } from "../../components/Button";
import { EmptyState } from "../../components/EmptyState";
import { Notice } from "../../components/Notice";
import { PremiumBadge } from "../../components/premium/PremiumBadge";
import { usePremium } from "../../components/premium/usePremium";
import { ScrollScreen } from "../../components/Screen";
import { useTileStore } from "../../components/tiles/useTileStore";
import { useLocalizer } from "../../state/AppContext";
import { chooseRegionCamera } from "../../utils/tiles/tileCameras";
import { RegionCard } from "./RegionCard";

export function OfflineMapsScreen({ navigation }) {
  const { t } = useLocalizer();
  const { isLocked, requireFeature } = usePremium();
  const regions = useTileStore((state) => state.regions);
  const openRegion = useTileStore((state) => state.openRegion);
  const areDownloadsLocked = isLocked("offlineMaps");

  async function chooseNewRegion() {
    if (await requireFeature("offlineMaps")) {
      navigation.navigate("NewRegion");
    }
  }

  function showRegion(region) {
    openRegion(region.id);
    navigation.popTo("Map", { camera: chooseRegionCamera(region) });
  }

  const addAction = { label: t("offlineMaps.add"), icon: "cloud-download-outline", onPress: chooseNewRegion };
  if (regions.length === 0) {
    return (
      <ScrollScreen title={t("offlineMaps.title")}>
        <EmptyState icon="cloud-offline-outline" message={t("offlineMaps.empty")} action={addAction}>
          {areDownloadsLocked && <PremiumBadge />}
        </EmptyState>
      </ScrollScreen>
    );
  }

  return (
    <ScrollScreen
      title={t("offlineMaps.title")}
      subtitle={t("offlineMaps.readyCount", { count: sumBy(regions, ({ status }) => Number(status === "done")) })}
      footer={<Button {...addAction} />}
    >
      {areDownloadsLocked && <Notice tone="warning" icon="lock-closed" message={t("offlineMaps.locked")} />}
      {[...regions].reverse().map((region) => (
        <RegionCard key={region.id} region={region} onOpen={() => showRegion(region)} />
      ))}
    </ScrollScreen>
  );
}
