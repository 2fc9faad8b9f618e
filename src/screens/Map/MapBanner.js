import { useEffect } from "react";
import { View } from "react-native";
import { useStore } from "zustand";
import { AppText } from "../../components/AppText";
import { Icon } from "../../components/Icon";
import { useLocalizer, useStores } from "../../state/AppContext";
import { canSaveDraft, getActiveRing } from "../../utils/draftEdits";
import { COLORS, SHADOWS } from "../../utils/theme";
import { useDraft } from "./useDraft";
import { useInputMode } from "./useInputMode";
import { MIN_WORKING_ZOOM } from "./useMapCommands";

const HINT_COLORS = { color: COLORS.white, backgroundColor: COLORS.ink };
const WARNING_COLORS = { color: COLORS.warning, backgroundColor: COLORS["warning-tint"] };

function Banner({ icon, message, colors: { color, backgroundColor } = HINT_COLORS }) {
  return (
    <View
      aria-live="polite"
      className="min-h-12 max-w-full flex-row items-center gap-2 rounded-card px-3.5 py-2"
      style={[SHADOWS.floating, { backgroundColor }]}
    >
      <Icon name={icon} size={20} color={color} />
      <AppText variant="caption" className="shrink font-semibold" style={{ color }}>
        {message}
      </AppText>
    </View>
  );
}

/** Shows the one message that matters most: the crossing warning, or else a hint, which yields to a toast. */
export function MapBanner({ zoom }) {
  const { t } = useLocalizer();
  const { mapView, overlays } = useStores();
  const { mode } = useInputMode();
  const showsFirstUseHint = useStore(mapView, (state) => state.showsFirstUseHint);
  const hasToast = useStore(overlays, (state) => state.toast !== null);
  const { hasCrossing, isHoleEmpty, isEmpty, isComplete } = useDraft((state) => ({
    hasCrossing: state.kind === "area" && state.analysis.crossing !== null,
    isHoleEmpty: state.isDrawingHole && getActiveRing(state).length === 0,
    isEmpty: state.points.length === 0,
    isComplete: canSaveDraft(state),
  }));

  useEffect(() => {
    if (isComplete && showsFirstUseHint) {
      mapView.getState().hideFirstUseHint();
    }
  }, [isComplete, mapView, showsFirstUseHint]);

  if (hasCrossing) {
    return <Banner icon="warning" message={t("map.edgesCross")} colors={WARNING_COLORS} />;
  }
  if (hasToast) {
    return null;
  }
  if (isHoleEmpty) {
    return <Banner icon="cut-outline" message={t("map.hints.exclusion")} />;
  }
  if (!showsFirstUseHint || !isEmpty || mode === "walk") {
    return null;
  }
  if (zoom < MIN_WORKING_ZOOM) {
    return <Banner icon="navigate-outline" message={t("map.hints.findLand")} />;
  }
  return mode === "tap" ? (
    <Banner icon="hand-left-outline" message={t("map.hints.tap")} />
  ) : (
    <Banner icon="locate-outline" message={t("map.hints.center")} />
  );
}
