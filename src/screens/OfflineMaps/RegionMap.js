import { useEffect, useEffectEvent, useRef, useState } from "react";
import { MapCanvas } from "../../components/map/MapCanvas";
import { DRAWING_Z_INDEX, mergeDrawings } from "../../utils/geometry/mapDrawing";
import { applyOpacity, COLORS, MAP_OUTLINE } from "../../utils/theme";
import { computeRegionBounds, getRegionCenter } from "../../utils/tiles/regionTiles";

function createCircleDrawing(center, radiusKm) {
  const circle = { center, radiusM: radiusKm * 1000 };
  const casing = {
    ...circle,
    key: "region-casing",
    strokeColor: COLORS.white,
    strokeWidth: MAP_OUTLINE.casingWidth,
    fillColor: applyOpacity(COLORS.accent, MAP_OUTLINE.fillOpacity),
    zIndex: DRAWING_Z_INDEX.plot,
  };
  const outline = {
    ...circle,
    key: "region-outline",
    strokeColor: COLORS.accent,
    strokeWidth: MAP_OUTLINE.strokeWidth,
    fillColor: applyOpacity(COLORS.accent, 0),
    zIndex: DRAWING_Z_INDEX.plot + 1,
  };
  return mergeDrawings([{ circles: [casing, outline] }]);
}

/** A map whose center carries the region's circle. It zooms to fit the circle when the radius changes. */
export function RegionMap({ region, sourceId, padding, onCenterChange }) {
  const mapRef = useRef(null);
  // Kept here, so that a moving map does not count the region's tiles on every frame.
  const [movingCenter, setMovingCenter] = useState(null);

  const fitCircle = useEffectEvent(() => mapRef.current?.fitBounds(computeRegionBounds(region)));
  useEffect(() => void fitCircle(), [region.radiusKm, padding.bottom]);

  function handleViewportIdle({ center }) {
    setMovingCenter(null);
    onCenterChange(center);
  }

  return (
    <MapCanvas
      ref={mapRef}
      initialBounds={computeRegionBounds(region)}
      padding={padding}
      sourceId={sourceId}
      drawing={createCircleDrawing(movingCenter ?? getRegionCenter(region), region.radiusKm)}
      onViewportMove={({ center }) => setMovingCenter(center)}
      onViewportIdle={handleViewportIdle}
    />
  );
}
