import { clamp } from "es-toolkit";
import { useState } from "react";
import { View } from "react-native";
import { AppText } from "../../../components/AppText";
import { Chip } from "../../../components/Chip";
import { IconButton } from "../../../components/IconButton";
import { mergeClassNames } from "../../../components/mergeClassNames";
import { useOverlays } from "../../../components/overlays/useOverlays";
import { UnitChip } from "../../../components/units/UnitChip";
import { useLocalizer, useSettings } from "../../../state/AppContext";
import { getActiveRing } from "../../../utils/draftEdits";
import { summarizeAnalysis } from "../../../utils/geometry/shapeAnalysis";
import { MIN_POINT_COUNTS } from "../../../utils/schemas/librarySchemas";
import { COLORS, MIN_TOUCH_TARGET_SIZE } from "../../../utils/theme";
import { LENGTH_UNITS } from "../../../utils/units/lengthUnits";
import { useDraft } from "../useDraft";
import { useWalkReadout } from "../walk/useWalkReadout";

const MAX_FIGURE_SIZE = 36;
const MIN_FIGURE_SIZE = 13;
const DIGIT_WIDTH_EM = 0.64;
// The More button and the gaps beside the unit chip.
const CONTROLS_WIDTH = MIN_TOUCH_TARGET_SIZE + 16;
const DETAIL_CLASS_NAME = "text-[0.875rem] leading-[1.25rem] text-secondary-on-glass";

function LengthUnitChip() {
  const { t, getLengthUnitSymbol } = useLocalizer();
  const { chooseOption } = useOverlays();
  const lengthUnit = useSettings((settings) => settings.lengthUnit);
  const updateSettings = useSettings((settings) => settings.updateSettings);

  async function chooseUnit() {
    const options = Object.keys(LENGTH_UNITS).map((code) => ({ value: code, title: t(`units.lengthNames.${code}`) }));
    const chosenUnit = await chooseOption({ title: t("map.readout.lengthUnit"), options, selectedValue: lengthUnit });
    if (chosenUnit) {
      updateSettings({ lengthUnit: chosenUnit });
    }
  }

  return (
    <Chip
      isSelected
      label={getLengthUnitSymbol()}
      aria-label={t("map.readout.changeLengthUnit", { unit: getLengthUnitSymbol() })}
      trailingIcon="chevron-down"
      onPress={chooseUnit}
    />
  );
}

/** Takes the largest size at which the whole text fits `maxWidth`, because a figure must never be cut short. */
function MainFigure({ text, isPlaceholder, maxWidth }) {
  const fontSize = clamp(Math.floor(maxWidth / (text.length * DIGIT_WIDTH_EM)), MIN_FIGURE_SIZE, MAX_FIGURE_SIZE);
  return (
    <AppText
      testID="main-figure"
      variant="readout"
      isTabular
      adjustsFontSizeToFit
      allowFontScaling={false}
      numberOfLines={1}
      className={mergeClassNames("shrink", isPlaceholder && "text-secondary")}
      style={{ fontSize, lineHeight: MIN_TOUCH_TARGET_SIZE, letterSpacing: -fontSize / MAX_FIGURE_SIZE }}
    >
      {text}
    </AppText>
  );
}

/** The only part of the panel that renders during a drag. */
export function Readout({ width, onMorePress }) {
  const { t, formatArea, formatAreaValue, formatCompoundArea, formatLength, formatLengthValue } = useLocalizer();
  const [chipWidth, setChipWidth] = useState(0);
  const state = useDraft(({ kind, points, holes, isDrawingHole, analysis }) => ({
    kind,
    points,
    holes,
    isDrawingHole,
    analysis,
  }));
  const { areaM2, excludedAreaM2, perimeterM } = summarizeAnalysis(state);
  const walkReadout = useWalkReadout(state);
  const isLine = state.kind === "line";
  const hasFigure = state.points.length >= MIN_POINT_COUNTS[state.kind];
  const figure = isLine ? formatLengthValue(perimeterM) : formatAreaValue(areaM2);
  const placeholder = isLine ? t("common.length") : t("common.area");
  const compoundArea = isLine ? null : formatCompoundArea(areaM2);

  const emptyCompoundText = walkReadout ? t("walk.showsAtFinish") : t("map.readout.needsPoints");

  function getDetail() {
    if (state.isDrawingHole) {
      return { label: t("map.readout.excluded"), value: formatArea(excludedAreaM2) };
    }
    return !isLine && state.points.length >= 2 && { label: t("common.perimeter"), value: formatLength(perimeterM) };
  }

  const detail = !walkReadout && getDetail();
  return (
    <View>
      <View className="h-touch flex-row items-center gap-2">
        <MainFigure
          text={walkReadout?.figure ?? (hasFigure ? figure : placeholder)}
          isPlaceholder={!hasFigure && !walkReadout?.figure}
          maxWidth={width - chipWidth - CONTROLS_WIDTH}
        />
        <View className="max-w-[45%]" onLayout={({ nativeEvent }) => setChipWidth(nativeEvent.layout.width)}>
          {isLine ? <LengthUnitChip /> : <UnitChip areaM2={areaM2} />}
        </View>
        <IconButton
          variant="plain"
          icon="ellipsis-horizontal-circle-outline"
          color={COLORS["secondary-on-glass"]}
          className="ml-auto"
          label={t("common.more")}
          onPress={onMorePress}
        />
      </View>
      {compoundArea && (
        <AppText
          isTabular
          numberOfLines={1}
          className={mergeClassNames(DETAIL_CLASS_NAME, hasFigure && "font-bold text-ink")}
        >
          {hasFigure ? compoundArea : emptyCompoundText}
        </AppText>
      )}
      <AppText testID="readout-detail" isTabular adjustsFontSizeToFit numberOfLines={1} className={DETAIL_CLASS_NAME}>
        {detail && (
          <>
            {`${detail.label} `}
            <AppText className={mergeClassNames(DETAIL_CLASS_NAME, "font-bold text-ink")}>{detail.value}</AppText>
            {" · "}
          </>
        )}
        {walkReadout?.detail ?? t("common.pointCount", { count: getActiveRing(state).length })}
      </AppText>
    </View>
  );
}
