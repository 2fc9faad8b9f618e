import { ScrollView, View } from "react-native";
import { AppText } from "../../components/AppText";
import { Button } from "../../components/Button";
import { Chip } from "../../components/Chip";
import { Notice } from "../../components/Notice";
import { SliderRow } from "../../components/tiles/SliderRow";
import { useLocalizer } from "../../state/AppContext";
import { RADIUS_STEPS_KM } from "../../utils/tiles/regionEstimate";
import { MAX_REGION_ZOOM, MIN_REGION_ZOOM } from "../../utils/tiles/regionTiles";
import { describeProblem, formatRadius, formatSourceName } from "./regionLabels";

/** The content of the New Region panel. `estimate` is undefined while it loads. */
export function RegionControls({
  region,
  estimate,
  estimateError,
  onRetryEstimate,
  onChange,
  onChooseSource,
  onDownload,
}) {
  const localizer = useLocalizer();
  const { t, formatBytes, formatError, formatNumber } = localizer;
  const { source, radiusKm, minZoom, maxZoom } = region;
  const sourceName = formatSourceName(localizer, source);
  const zoomRange = { min: MIN_REGION_ZOOM, max: Math.min(MAX_REGION_ZOOM, source.maxZoom) };

  // A message replaces the button, because a small screen has no room for both beside the circle and the sliders.
  function renderFooter() {
    if (estimateError) {
      const action = { label: t("common.retry"), onPress: onRetryEstimate };
      return <Notice tone="error" message={formatError(estimateError)} action={action} />;
    }
    if (estimate?.problem) {
      return (
        <View aria-live="polite" className="min-h-12 justify-center rounded-button bg-warning-tint px-3 py-1.5">
          <AppText variant="caption" className="font-semibold text-warning">
            {describeProblem(localizer, estimate.problem)}
          </AppText>
        </View>
      );
    }
    return (
      <Button
        icon="cloud-download-outline"
        label={t("offlineMaps.download")}
        isDisabled={!estimate}
        onPress={onDownload}
      />
    );
  }

  return (
    <>
      <ScrollView>
        <View className="flex-row items-center justify-between gap-2">
          <View className="shrink">
            <AppText variant="heading" isTabular className={estimate?.problem ? "text-danger-strong" : ""}>
              {estimate ? t("newRegion.size", { size: formatBytes(estimate.bytes) }) : t("common.loading")}
            </AppText>
            <AppText variant="caption" isTabular className="text-secondary-on-glass">
              {t("newRegion.tileCount", { count: estimate?.tileCount ?? 0 })}
            </AppText>
          </View>
          <Chip
            isSelected
            className="max-w-[56%]"
            label={sourceName}
            aria-label={t("newRegion.changeSource", { name: sourceName })}
            trailingIcon="chevron-down"
            onPress={onChooseSource}
          />
        </View>
        <SliderRow
          label={t("newRegion.radius")}
          valueText={formatRadius(localizer, radiusKm)}
          value={RADIUS_STEPS_KM.indexOf(radiusKm)}
          min={0}
          max={RADIUS_STEPS_KM.length - 1}
          onChange={(index) => onChange({ radiusKm: RADIUS_STEPS_KM[index] })}
        />
        <SliderRow
          {...zoomRange}
          label={t("newRegion.minZoom")}
          valueText={formatNumber(minZoom)}
          value={minZoom}
          onChange={(zoom) => onChange({ minZoom: zoom, maxZoom: Math.max(zoom, maxZoom) })}
        />
        <SliderRow
          {...zoomRange}
          label={t("newRegion.maxZoom")}
          valueText={formatNumber(maxZoom)}
          value={maxZoom}
          onChange={(zoom) => onChange({ minZoom: Math.min(zoom, minZoom), maxZoom: zoom })}
        />
      </ScrollView>
      <View className="mt-1">{renderFooter()}</View>
    </>
  );
}
