import { AppText } from "../../components/AppText";
import { Button } from "../../components/Button";
import { EmptyState } from "../../components/EmptyState";
import { Notice } from "../../components/Notice";
import { PremiumBadge } from "../../components/premium/PremiumBadge";
import { usePremium } from "../../components/premium/usePremium";
import { ScrollScreen } from "../../components/Screen";
import { useTileStore } from "../../components/tiles/useTileStore";
import { useLocalizer } from "../../state/AppContext";
import { LayerCard } from "./LayerCard";

export function LayersScreen({ navigation }) {
  const { t } = useLocalizer();
  const { isLocked, requireFeature } = usePremium();
  const layers = useTileStore((state) => state.layers);
  const isOnline = useTileStore((state) => state.isOnline);
  const areLayersLocked = isLocked("customLayers");

  async function openEditor(layerId) {
    if (await requireFeature("customLayers")) {
      navigation.navigate("LayerEditor", { layerId });
    }
  }

  const addAction = { label: t("layers.add"), icon: "add", onPress: () => openEditor() };
  if (layers.length === 0) {
    return (
      <ScrollScreen title={t("layers.title")}>
        <EmptyState icon="layers-outline" tint="violet" message={t("layers.empty")} action={addAction}>
          {areLayersLocked && <PremiumBadge />}
        </EmptyState>
      </ScrollScreen>
    );
  }

  return (
    <ScrollScreen title={t("layers.title")} footer={<Button {...addAction} />}>
      {areLayersLocked && (
        <Notice
          tone="warning"
          icon="lock-closed"
          message={t("layers.locked")}
          action={{ label: t("layers.unlock"), onPress: () => requireFeature("customLayers") }}
        />
      )}
      {!areLayersLocked && !isOnline && <Notice icon="cloud-offline" message={t("layers.offline")} />}
      {[...layers].reverse().map((layer) => (
        <LayerCard
          key={layer.id}
          layer={layer}
          isLocked={areLayersLocked}
          isTopmost={layer === layers.at(-1)}
          isBottommost={layer === layers[0]}
          onEdit={() => openEditor(layer.id)}
        />
      ))}
      {layers.length > 1 && (
        <AppText variant="caption" className="text-center">
          {t("layers.orderHint")}
        </AppText>
      )}
    </ScrollScreen>
  );
}
