import { sumBy } from "es-toolkit";
import { memo, useMemo } from "react";
import { Platform } from "react-native";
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

const MapCircle = memo(function MapCircle({ center, radiusM, ...style }) {
  return <Circle center={convertToLatLng(center)} radius={radiusM} tappable={false} {...style} />;
});

export function MapShapes({ drawing: { polygons, polylines, circles } }) {
  return (
    <>
      {polygons.map(({ key, ...polygon }) => (
        <MapPolygon key={key} {...polygon} />
      ))}
      {polylines.map(({ key, ...polyline }) => (
        <MapPolyline key={key} {...polyline} />
      ))}
      {circles.map(({ key, ...circle }) => (
        <MapCircle key={key} {...circle} />
      ))}
    </>
  );
}
