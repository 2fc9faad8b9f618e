import { View } from "react-native";
import { useLocalizer } from "../../state/AppContext";
import { COLORS } from "../../utils/theme";
import { AppText } from "../AppText";
import { Icon } from "../Icon";
import { useTileStore } from "./useTileStore";

// Clear of Google's logo and the scale bar on the left, and of Google's own copyright line below.
const LEFT_CLEARANCE = 120;
const BOTTOM_CLEARANCE = 14;

const NOTICES = {
  region: { icon: "cloud-done" },
  zoomIn: { icon: "search" },
  offline: { icon: "cloud-offline" },
  noCoverage: { icon: "information-circle" },
  imageryFailed: { icon: "warning", isWarning: true },
};

function StatusBadge({ icon, label, isWarning = false }) {
  const color = isWarning ? COLORS.warning : COLORS.white;
  return (
    <View
      aria-live={isWarning ? "polite" : "off"}
      className="max-w-full flex-row items-center gap-1 rounded-[10px] px-2 py-1"
      style={{ backgroundColor: isWarning ? COLORS["warning-tint"] : `${COLORS.ink}D9` }}
    >
      <Icon name={icon} size={13} color={color} />
      <AppText
        numberOfLines={2}
        maxFontSizeMultiplier={1.2}
        className="shrink text-[12px] font-semibold leading-[16px]"
        style={{ color }}
      >
        {label}
      </AppText>
    </View>
  );
}

function DownloadBadge() {
  const { t } = useLocalizer();
  const percent = useTileStore(({ download }) => download?.percent);
  return percent === undefined ? null : (
    <StatusBadge icon="cloud-download" label={t("offlineMaps.status.downloading", { percent })} />
  );
}

/**
 * Says what the map is showing and what failed, above the credit for its tiles. It takes no touches from the map.
 * `onHeightChange` receives how far it reaches above the bottom padding.
 */
export function MapStatusOverlay({ status: { attribution, notice, failedLayerNames }, padding, onHeightChange }) {
  const { t } = useLocalizer();
  return (
    <View
      pointerEvents="none"
      className="absolute items-end gap-1"
      style={{
        left: padding.left + LEFT_CLEARANCE,
        right: padding.right + 12,
        bottom: padding.bottom + BOTTOM_CLEARANCE,
      }}
      onLayout={({ nativeEvent }) => onHeightChange?.(nativeEvent.layout.height + BOTTOM_CLEARANCE)}
    >
      <DownloadBadge />
      {failedLayerNames.length > 0 && (
        <StatusBadge
          isWarning
          icon="warning"
          label={t("mapStatus.layersFailed", { count: failedLayerNames.length, name: failedLayerNames[0] })}
        />
      )}
      {notice && (
        <StatusBadge {...NOTICES[notice.kind]} label={t(`mapStatus.notices.${notice.kind}`, { name: notice.name })} />
      )}
      {attribution !== "" && (
        <View className="max-w-full rounded-[5px] bg-ink/70 px-1.5">
          <AppText allowFontScaling={false} className="text-right text-[10px] leading-[15px] text-white">
            {attribution}
          </AppText>
        </View>
      )}
    </View>
  );
}
