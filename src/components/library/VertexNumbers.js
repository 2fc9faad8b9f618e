import { memo } from "react";
import { layOutVertexNumbers } from "../../utils/geometry/vertexNumbers";
import { MapAnchor } from "../map/MapAnchor";
import { NumberBadge } from "../NumberBadge";

/** A map overlay that numbers the vertices of `points`. */
export const VertexNumbers = memo(function VertexNumbers({ points, viewport }) {
  return layOutVertexNumbers(points, viewport).map(({ number, position }) => (
    <MapAnchor key={number} position={position}>
      <NumberBadge number={number} className="h-6 min-w-6 border-2 border-white px-1" />
    </MapAnchor>
  ));
});
