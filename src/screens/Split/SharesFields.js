import { View } from "react-native";
import { AppText } from "../../components/AppText";
import { Button } from "../../components/Button";
import { Chip } from "../../components/Chip";
import { useOverlays } from "../../components/overlays/useOverlays";
import { TapTarget } from "../../components/TapTarget";
import { useLocalizer } from "../../state/AppContext";
import { ANGLE_FRACTION_DIGITS, computeAlignedBearing, reverseBearing } from "../../utils/geometry/split/alignment";
import { NumberField } from "./NumberField";
import { PercentagesSheet } from "./PercentagesSheet";

const METHOD_ICONS = { equal: "people-outline", percentages: "pie-chart-outline", area: "cut-outline" };
const DIRECTION_ICONS = { across: "swap-vertical", along: "swap-horizontal", reverse: "repeat" };

function PercentagesButton({ percentages, onPress }) {
  const { t, formatNumber } = useLocalizer();
  const text = percentages.map((percentage) => formatNumber(percentage, 2)).join("/");
  return (
    <TapTarget
      aria-label={`${t("split.shares.percentages")}, ${text}`}
      className="flex-1 rounded-button border-2 border-card bg-card px-3 py-1.5"
      onPress={onPress}
    >
      <AppText variant="caption">{t("split.shares.percentages")}</AppText>
      <AppText variant="row" numberOfLines={1} adjustsFontSizeToFit minimumFontScale={0.7} className="font-semibold">
        {text}
      </AppText>
    </TapTarget>
  );
}

function ShareSizeField({ form, error, updateForm, onEditPercentages }) {
  const { t, getAreaUnitSymbol } = useLocalizer();
  if (form.method === "percentages") {
    return <PercentagesButton percentages={form.percentages} onPress={onEditPercentages} />;
  }
  return form.method === "equal" ? (
    <NumberField
      label={t("split.shares.shareCount")}
      inputMode="numeric"
      value={form.shareCount}
      error={error}
      onChangeText={(shareCount) => updateForm({ shareCount })}
    />
  ) : (
    <NumberField
      label={t("split.shares.cutOffArea")}
      suffix={getAreaUnitSymbol()}
      value={form.cutOffArea}
      error={error}
      onChangeText={(cutOffArea) => updateForm({ cutOffArea })}
    />
  );
}

export function SharesFields({ shape, areaM2, form, errors, updateForm }) {
  const { t, formatNumberInput, parseNumberInput } = useLocalizer();
  const { chooseOption, openOverlay, showError } = useOverlays();
  const methodName = t(`split.shares.methods.${form.method}`);

  async function editPercentages() {
    const percentages = await openOverlay(PercentagesSheet, { initialPercentages: form.percentages, areaM2 });
    if (percentages) {
      updateForm({ percentages });
    }
  }

  async function chooseMethod() {
    const method = await chooseOption({
      title: t("split.shares.methodTitle"),
      selectedValue: form.method,
      options: Object.entries(METHOD_ICONS).map(([value, icon]) => ({
        value,
        icon,
        title: t(`split.shares.methods.${value}`),
        subtitle: t(`split.shares.methodHints.${value}`),
      })),
    });
    if (method) {
      updateForm({ method });
    }
    if (method === "percentages") {
      await editPercentages();
    }
  }

  async function chooseDirection() {
    const direction = await chooseOption({
      title: t("split.shares.directionTitle"),
      options: Object.entries(DIRECTION_ICONS).map(([value, icon]) => ({
        value,
        icon,
        title: t(`split.shares.directions.${value}`),
        isDisabled: value === "reverse" && Boolean(errors.bearing),
      })),
    });
    if (direction) {
      const bearingDeg =
        direction === "reverse"
          ? reverseBearing(parseNumberInput(form.bearing).value)
          : computeAlignedBearing(shape, direction === "across" ? 90 : 0);
      updateForm({ bearing: formatNumberInput(bearingDeg, ANGLE_FRACTION_DIGITS) });
    }
  }

  return (
    <View>
      <View className="flex-row items-start gap-2">
        <ShareSizeField
          form={form}
          error={errors.shareSize}
          updateForm={updateForm}
          onEditPercentages={editPercentages}
        />
        <NumberField
          label={t("split.shares.bearing")}
          suffix="°"
          value={form.bearing}
          error={errors.bearing}
          onChangeText={(bearing) => updateForm({ bearing })}
        />
      </View>
      <View className="flex-row flex-wrap items-center justify-between gap-x-2 py-0.5">
        <Chip
          isSelected
          className="shrink"
          label={methodName}
          aria-label={`${t("split.shares.methodTitle")}, ${methodName}`}
          trailingIcon="chevron-down"
          onPress={chooseMethod}
        />
        <Button
          variant="plain"
          className="shrink px-1 py-0"
          label={t("split.shares.align")}
          onPress={() => chooseDirection().catch(showError)}
        />
      </View>
    </View>
  );
}
