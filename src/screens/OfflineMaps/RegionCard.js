import { useMutation } from "@tanstack/react-query";
import { View } from "react-native";
import { AppText } from "../../components/AppText";
import { Button } from "../../components/Button";
import { Card } from "../../components/Card";
import { IconButton } from "../../components/IconButton";
import { IconTile } from "../../components/IconTile";
import { Notice } from "../../components/Notice";
import { useOverlays } from "../../components/overlays/useOverlays";
import { usePremium } from "../../components/premium/usePremium";
import { ProgressBar } from "../../components/ProgressBar";
import { useTileStore } from "../../components/tiles/useTileStore";
import { useLocalizer, useServices } from "../../state/AppContext";
import { COLORS, ICON_COLORS } from "../../utils/theme";
import { formatRadius, formatSourceName } from "./regionLabels";

const APPEARANCES = {
  done: { icon: "cloud-done-outline", tint: "green" },
  downloading: { icon: "cloud-download-outline", tint: "blue" },
  waitingForServer: { icon: "hourglass-outline", tint: "blue" },
  waitingForSignal: { icon: "cloud-offline-outline", tint: "orange" },
  queued: { icon: "time-outline", tint: "grey" },
  failed: { icon: "alert-circle-outline", tint: "red" },
  cancelled: { icon: "pause-circle-outline", tint: "grey" },
  notDownloaded: { icon: "cloud-outline", tint: "grey" },
};

function chooseDisplayStatus({ status, storedTileCount }, download, isOnline) {
  if (status === "downloading" && download?.isWaiting) {
    return "waitingForServer";
  }
  if (status === "queued" && !isOnline) {
    return "waitingForSignal";
  }
  return status === "cancelled" && storedTileCount === 0 ? "notDownloaded" : status;
}

function RegionActions({ region, onOpen }) {
  const { t } = useLocalizer();
  const { confirmAction, showToast, showError } = useOverlays();
  const { requireFeature } = usePremium();
  const { offlineRegions } = useServices();
  const { id, name, status, storedTileCount } = region;
  const deletion = useMutation({
    mutationFn: () => offlineRegions.deleteRegion(id),
    onSuccess: () => showToast(t("offlineMaps.deleted")),
  });

  async function retryDownload() {
    if (await requireFeature("offlineMaps")) {
      await offlineRegions.retryDownload(id).catch(showError);
    }
  }

  async function confirmDeletion() {
    const isConfirmed = await confirmAction({
      title: t("offlineMaps.deleteTitle", { name }),
      message: t("offlineMaps.deleteMessage"),
      confirmLabel: t("common.delete"),
      isDestructive: true,
    });
    if (isConfirmed) {
      deletion.mutate();
    }
  }

  const buttonProps = { variant: "tinted", className: "min-h-touch max-w-full grow px-3" };
  const resumeLabel = storedTileCount > 0 ? t("offlineMaps.resume") : t("offlineMaps.download");
  return (
    <View className="flex-row items-center gap-2">
      <View className="flex-1 flex-row flex-wrap gap-2">
        {storedTileCount > 0 && <Button {...buttonProps} label={t("offlineMaps.open")} onPress={onOpen} />}
        {(status === "queued" || status === "downloading") && (
          <Button
            {...buttonProps}
            label={t("common.cancel")}
            onPress={() => offlineRegions.cancelDownload(id).catch(showError)}
          />
        )}
        {status === "failed" && <Button {...buttonProps} label={t("common.retry")} onPress={retryDownload} />}
        {status === "cancelled" && <Button {...buttonProps} label={resumeLabel} onPress={retryDownload} />}
      </View>
      <IconButton
        variant="plain"
        icon="trash-outline"
        color={COLORS.danger}
        label={t("offlineMaps.delete", { name })}
        isBusy={deletion.isPending}
        onPress={confirmDeletion}
      />
    </View>
  );
}

export function RegionCard({ region, onOpen }) {
  const localizer = useLocalizer();
  const { t, formatBytes } = localizer;
  const isOnline = useTileStore((state) => state.isOnline);
  const download = useTileStore((state) => (state.download?.regionId === region.id ? state.download : null));
  const { name, status, minZoom, maxZoom } = region;
  const displayStatus = chooseDisplayStatus(region, download, isOnline);
  const { icon, tint } = APPEARANCES[displayStatus];
  const percent = download?.percent ?? Math.floor(region.progress * 100);
  const bytes = download?.bytes ?? region.bytes;
  const statusText = t(`offlineMaps.status.${displayStatus}`, { percent });
  const absentCount = region.tileCount - region.storedTileCount;
  const extentText = t("offlineMaps.extent", { radius: formatRadius(localizer, region.radiusKm), minZoom, maxZoom });

  return (
    <Card className="gap-3 p-3.5">
      <View className="flex-row items-center gap-3">
        <IconTile name={icon} tint={tint} />
        <View className="flex-1">
          <AppText variant="row" numberOfLines={2}>
            {name}
          </AppText>
          <AppText variant="caption">{`${formatSourceName(localizer, region.source)} · ${extentText}`}</AppText>
        </View>
      </View>
      <View className="gap-1.5">
        <View className="flex-row justify-between gap-2">
          <AppText variant="label" isTabular className="shrink" style={{ color: ICON_COLORS[tint] }}>
            {statusText}
          </AppText>
          {bytes > 0 && (
            <AppText variant="label" isTabular className="shrink-0 text-secondary">
              {formatBytes(bytes)}
            </AppText>
          )}
        </View>
        {(status === "downloading" || status === "queued") && <ProgressBar label={name} progress={percent / 100} />}
        {status === "done" && absentCount > 0 && (
          <AppText variant="caption">{t("offlineMaps.absentTiles", { count: absentCount })}</AppText>
        )}
        {status === "failed" && <Notice tone="error" message={t(`errors.${region.errorCode}`)} />}
      </View>
      <RegionActions region={region} onOpen={onOpen} />
    </Card>
  );
}
