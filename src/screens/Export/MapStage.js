import { useQuery } from "@tanstack/react-query";
import { View } from "react-native";
import { MapCanvas } from "../../components/map/MapCanvas";
import { FIGURE_ASPECT_RATIO } from "../../utils/formats/export/figure/figureSize";
import { FigureOverlay } from "./FigureOverlay";

function LiveFigure({ viewport, renderOverlay }) {
  const { data: svg } = useQuery({ queryKey: ["exportFigure", viewport], queryFn: () => renderOverlay(viewport) });
  return svg ? <FigureOverlay svg={svg} /> : null;
}

/** The map whose snapshot goes into a file. A native map renders only while it is on screen. */
export function MapStage({ mapRef, bounds, renderOverlay, onTilesLoaded }) {
  return (
    <View style={{ aspectRatio: FIGURE_ASPECT_RATIO }}>
      <MapCanvas
        ref={mapRef}
        initialBounds={bounds}
        isInteractive={false}
        showsScaleBar={false}
        renderOverlay={(viewport) => <LiveFigure viewport={viewport} renderOverlay={renderOverlay} />}
        onTilesLoaded={onTilesLoaded}
      />
    </View>
  );
}
