import { useMutation, useQuery } from "@tanstack/react-query";
import { ActivityIndicator } from "react-native";
import { OptionRow } from "../../components/OptionRow";
import { useOverlays } from "../../components/overlays/useOverlays";
import { TILE_CACHE_LIMIT_BYTES } from "../../services/tiles/tileService";
import { useLocalizer, useServices } from "../../state/AppContext";
import { COLORS } from "../../utils/theme";

const QUERY_KEY = ["tileCacheSize"];

export function TileCacheRow() {
  const { t, formatBytes } = useLocalizer();
  const { confirmAction, showToast } = useOverlays();
  const { storage } = useServices().tiles;
  const { data: byteCount } = useQuery({ queryKey: QUERY_KEY, queryFn: storage.getCacheByteCount });
  const clearing = useMutation({
    mutationFn: storage.clearCache,
    meta: { invalidates: [QUERY_KEY] },
    onSuccess: () => showToast(t("tileCache.cleared")),
  });

  async function confirmClearing() {
    const isConfirmed = await confirmAction({
      title: t("tileCache.confirmTitle"),
      message: t("tileCache.confirmMessage"),
      confirmLabel: t("tileCache.confirm"),
      isDestructive: true,
    });
    if (isConfirmed) {
      clearing.mutate();
    }
  }

  const sizes = { size: formatBytes(byteCount ?? 0), limit: formatBytes(TILE_CACHE_LIMIT_BYTES) };
  return (
    <OptionRow
      icon="trash-bin-outline"
      tint="cyan"
      title={t("tileCache.clear")}
      subtitle={byteCount === undefined ? t("common.loading") : t("tileCache.size", sizes)}
      isDisabled={clearing.isPending}
      {...(clearing.isPending && { trailing: <ActivityIndicator color={COLORS.accent} /> })}
      onPress={confirmClearing}
    />
  );
}
