import { renderMapFigure } from "../../utils/formats/export/figure/mapFigure";

/**
 * Resolves with `{ svg, imageUri, attribution }`: a snapshot of the map and the figure that lies over it. Without
 * imagery it has only `svg`, an outline drawing. `figureOptions` holds `bounds`, `width` and `numbersVertices`.
 */
export async function createMapPicture(measurements, figureOptions, { stage, localizer, settings }, signal) {
  const { lengthUnit } = settings;
  const renderFigure = (mapViewport) =>
    renderMapFigure(measurements, { ...figureOptions, mapViewport, localizer, lengthUnit, signal });
  const snapshot = await stage.captureMap({ bounds: figureOptions.bounds, renderOverlay: renderFigure });
  return {
    svg: await renderFigure(snapshot?.viewport),
    imageUri: snapshot?.imageUri,
    attribution: snapshot?.attribution,
  };
}
