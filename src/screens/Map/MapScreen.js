import { useMemo, useRef, useState } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useRecoveredPhotoRedirect } from "../../components/library/useRecoveredPhotoRedirect";
import { ATTRIBUTION_HEIGHT } from "../../components/map/ScaleBar";
import { StatusBarScrim } from "../../components/map/StatusBarScrim";
import { ProgressCard } from "../../components/ProgressCard";
import { TOP_BAR_HEIGHT } from "../../components/TopBar";
import { useLocalizer, useStores } from "../../state/AppContext";
import { getScreenCenter } from "../../utils/geometry/viewport";
import { Crosshair } from "./editor/Crosshair";
import { EditorMap } from "./editor/EditorMap";
import { useSavedPlots } from "./editor/useSavedPlots";
import { MapHeader } from "./MapHeader";
import { ControlPanel } from "./panel/ControlPanel";
import { VertexCard } from "./panel/VertexCard";
import { useDraft } from "./useDraft";
import { useEditedAttributeSync } from "./useEditedAttributeSync";
import { useInputMode } from "./useInputMode";
import { useMapCommands } from "./useMapCommands";
import { useRouteParams } from "./useRouteParams";
import { WalkStatusCard } from "./walk/WalkStatusCard";

const PANEL_MARGIN = 12;
const CARD_GAP = 4;
// The panel's height at the default text size, used until its first layout.
const INITIAL_PANEL_HEIGHT = 204;

export function MapScreen() {
  const { t } = useLocalizer();
  const { mapView } = useStores();
  const insets = useSafeAreaInsets();
  const mapRef = useRef(null);
  const [viewport, setViewport] = useState(null);
  const [panelHeight, setPanelHeight] = useState(INITIAL_PANEL_HEIGHT);
  const [statusHeight, setStatusHeight] = useState(0);
  const [cardHeight, setCardHeight] = useState(0);
  const { mode, isWalking } = useInputMode();
  const hasSelection = useDraft((state) => state.selection !== null);
  const savedPlots = useSavedPlots(viewport);
  const cardOffset = Math.max(ATTRIBUTION_HEIGHT, statusHeight + CARD_GAP);
  const coveredHeight = cardHeight > 0 ? cardOffset + cardHeight : 0;
  const commands = useMapCommands(mapRef, { findSnap: savedPlots.findSnap, coveredHeight });
  const editOpening = useRouteParams(commands, viewport !== null);
  useEditedAttributeSync();
  useRecoveredPhotoRedirect();

  const panelBottom = Math.max(insets.bottom, PANEL_MARGIN);
  const padding = useMemo(
    () => ({ top: insets.top + TOP_BAR_HEIGHT, right: 0, bottom: panelBottom + panelHeight, left: 0 }),
    [insets.top, panelBottom, panelHeight],
  );

  function handleViewportIdle(idleViewport) {
    setViewport(idleViewport);
    mapView.getState().setCamera(idleViewport);
  }

  function renderCard() {
    if (editOpening.showsProgress) {
      return (
        <ProgressCard label={t("map.edit.opening")} progress={editOpening.progress} onCancel={editOpening.cancel} />
      );
    }
    if (hasSelection && !isWalking) {
      return <VertexCard commands={commands} />;
    }
    return mode === "walk" ? <WalkStatusCard /> : null;
  }

  const card = renderCard();
  return (
    <View className="flex-1">
      <EditorMap
        mapRef={mapRef}
        viewport={viewport}
        padding={padding}
        savedPlots={savedPlots}
        showsScaleBar={card === null}
        onPress={commands.handleMapPress}
        onStatusHeightChange={setStatusHeight}
        onViewportIdle={handleViewportIdle}
      />
      {mode === "center" && viewport && <Crosshair position={getScreenCenter(viewport)} />}
      <StatusBarScrim />
      <MapHeader viewport={viewport} onLocated={commands.moveCamera} />
      <View
        pointerEvents="box-none"
        className="absolute left-3 right-3 items-center"
        style={{ bottom: padding.bottom + cardOffset }}
        onLayout={({ nativeEvent }) => setCardHeight(nativeEvent.layout.height)}
      >
        <View pointerEvents="box-none" className="w-full max-w-content">
          {card}
        </View>
      </View>
      <View
        pointerEvents="box-none"
        className="absolute left-3 right-3"
        style={{ bottom: panelBottom }}
        onLayout={({ nativeEvent }) => setPanelHeight(Math.round(nativeEvent.layout.height))}
      >
        <ControlPanel commands={commands} />
      </View>
    </View>
  );
}
