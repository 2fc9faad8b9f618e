import { useMemo } from "react";
import { MapLabel } from "../../components/map/MapLabel";
import { layOutPlotLabels } from "../../utils/geometry/plotLabelLayout";

/** A map overlay that names the plots. */
export function PlotLabels({ plots, viewport }) {
  const labels = useMemo(() => layOutPlotLabels(plots, viewport), [plots, viewport]);
  return labels.map(({ id, text, box }) => <MapLabel key={id} text={text} position={box} />);
}
