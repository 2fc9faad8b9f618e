import { sumBy } from "es-toolkit";
import { memo, useMemo } from "react";
import { PixelRatio, Platform } from "react-native";
import { Circle, Polygon, Polyline } from "react-native-maps";
import { convertToLatLng } from "./coordinates";

const NO_HOLES = [];

// No shape is tappable: a tappable one swallows the map's onPress.

function computeHolesChecksum(holes) {
  return sumBy(holes, (hole) => sumBy(hole, ({ lat, lng }) => lat * Math.PI + lng));
}

const MapPolygon = memo(function MapPolygon({ points, holes = NO_HOLES, ...style }) {
  const coordinates = useMemo(() => points.map(convertToLatLng), [points]);
  const holeCoordinates = useMemo(() => holes.map((hole) => hole.map(convertToLatLng)), [holes]);
  // iOS updates holes only when their point counts change, so a moved hole needs a new polygon.
  const key = Platform.OS === "ios" ? computeHolesChecksum(holes) : undefined;
  return <Polygon key={key} coordinates={coordinates} holes={holeCoordinates} tappable={false} {...style} />;
});

const MapPolyline = memo(function MapPolyline({ points, ...style }) {
  const coordinates = useMemo(() => points.map(convertToLatLng), [points]);
  return <Polyline coordinates={coordinates} tappable={false} {...style} />;
});

const MapCircle = memo(function MapCircle({ center, radiusM, strokeWidth = 1, ...style }) {
  // Android takes a circle's strokeWidth in pixels, unlike that of the other shapes.
  const width = Platform.OS === "android" ? strokeWidth * PixelRatio.get() : strokeWidth;
  return <Circle center={convertToLatLng(center)} radius={radiusM} strokeWidth={width} tappable={false} {...style} />;
});

/**
 * A shape that moves among its siblings is removed from the map and inserted again, after which Android draws it as
 * first mounted and iOS loses a polygon. Fabric sorts siblings by zIndex, so a key that includes zIndex, and an order
 * by that key, ensure that no mounted shape ever moves.
 */
function renderShapes(Shape, shapes) {
  return shapes
    .map(({ key, ...shape }) => <Shape key={`${shape.zIndex}-${key}`} {...shape} />)
    .sort((first, second) => (first.key < second.key ? -1 : 1));
}

export function MapShapes({ drawing: { polygons, polylines, circles } }) {
  return (
    <>
      {renderShapes(MapPolygon, polygons)}
      {renderShapes(MapPolyline, polylines)}
      {renderShapes(MapCircle, circles)}
    </>
  );
}
