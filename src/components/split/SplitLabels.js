import { useMemo } from "react";
import { layOutSplitLabels } from "../../utils/geometry/split/splitLabelLayout";
import { MapLabel } from "../map/MapLabel";

/** A map overlay with the numbers of a split's cells and the names of its cuts' ends. `split` may be null. */
export function SplitLabels({ split, viewport, selectedIndex }) {
  const labels = useMemo(
    () => (split ? layOutSplitLabels(split, viewport, selectedIndex) : []),
    [split, viewport, selectedIndex],
  );
  return labels.map(({ key, text, position }) => <MapLabel key={key} position={position} text={text} />);
}
