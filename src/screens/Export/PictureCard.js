import { sumBy } from "es-toolkit";
import { Image, StyleSheet, View } from "react-native";
import { AppText } from "../../components/AppText";
import { useLocalizer } from "../../state/AppContext";
import { FIGURE_ASPECT_RATIO } from "../../utils/formats/export/figure/figureSize";
import { FigureOverlay } from "./FigureOverlay";

const MAX_LEGEND_ROW_COUNT = 8;

/** The exported picture looks the same whatever the phone's text size. */
function CardText(props) {
  return <AppText variant="caption" allowFontScaling={false} {...props} />;
}

function Legend({ measurements }) {
  const { t, formatArea, formatLength } = useLocalizer();
  const omittedCount = measurements.length - MAX_LEGEND_ROW_COUNT;
  return (
    <View className="mt-2 border-t border-divider pt-2">
      {measurements.slice(0, MAX_LEGEND_ROW_COUNT).map(({ id, name, kind, areaM2, perimeterM }, index) => (
        <View key={id} className="flex-row gap-2">
          <CardText isTabular className="font-bold text-ink">
            {index + 1}
          </CardText>
          <CardText numberOfLines={1} className="flex-1 text-ink">
            {name}
          </CardText>
          <CardText isTabular>{kind === "line" ? formatLength(perimeterM) : formatArea(areaM2)}</CardText>
        </View>
      ))}
      {omittedCount > 0 && <CardText>{t("export.moreMeasurements", { count: omittedCount })}</CardText>}
    </View>
  );
}

function Figures({ measurements }) {
  const { t, formatArea, formatCompoundArea, formatLength, formatUnitDefinition } = useLocalizer();
  const length = formatLength(sumBy(measurements, ({ perimeterM }) => perimeterM));
  const totalAreaM2 = sumBy(measurements, ({ areaM2 }) => areaM2);
  const hasArea = measurements.some(({ kind }) => kind === "area");
  const remarks = [
    hasArea && formatCompoundArea(totalAreaM2),
    hasArea && formatUnitDefinition(),
    hasArea && measurements.length === 1 && t("export.perimeter", { length }),
    measurements.length > 1 && t("common.measurementCount", { count: measurements.length }),
  ].filter(Boolean);
  return (
    <>
      <CardText variant="heading">{hasArea ? formatArea(totalAreaM2) : length}</CardText>
      {remarks.length > 0 && <CardText>{remarks.join(" · ")}</CardText>}
    </>
  );
}

/** The view that becomes the PNG. `onImageLoad` reports that the map's snapshot is decoded. */
export function PictureCard({ cardRef, title, measurements, picture, onLayout, onImageLoad }) {
  return (
    <View ref={cardRef} testID="picture-card" collapsable={false} className="bg-card" onLayout={onLayout}>
      <View style={{ aspectRatio: FIGURE_ASPECT_RATIO }}>
        {picture.imageUri && (
          // A cross-fade would be captured half-way, so fadeDuration is 0.
          <Image
            testID="picture-snapshot"
            source={{ uri: picture.imageUri }}
            resizeMode="stretch"
            fadeDuration={0}
            style={StyleSheet.absoluteFill}
            onLoad={onImageLoad}
          />
        )}
        <FigureOverlay svg={picture.svg} />
      </View>
      <View className="border-t border-divider px-4 py-3">
        <CardText variant="label">{title}</CardText>
        <Figures measurements={measurements} />
        {measurements.length > 1 && <Legend measurements={measurements} />}
        {picture.attribution ? (
          <CardText className="mt-1 text-[9px] leading-[12px]">{picture.attribution}</CardText>
        ) : null}
      </View>
    </View>
  );
}
