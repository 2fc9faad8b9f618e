import { isEqual, round } from "es-toolkit";
import { useState } from "react";
import { View } from "react-native";
import { AppText } from "../../components/AppText";
import { Button } from "../../components/Button";
import { IconButton } from "../../components/IconButton";
import { OptionRow } from "../../components/OptionRow";
import { Sheet } from "../../components/overlays/Sheet";
import { RowGroup } from "../../components/RowGroup";
import { useLocalizer } from "../../state/AppContext";
import {
  computeRemainingPercentage,
  PERCENTAGE_FRACTION_DIGITS,
  PERCENTAGE_RANGE,
} from "../../utils/geometry/split/shareFractions";
import { SHARE_COUNT_RANGE } from "../../utils/geometry/split/splitLimits";
import { COLORS } from "../../utils/theme";
import { NumberField } from "./NumberField";

/** Closes with percentages that sum to 100. The last share is not typed: it gets what the others leave. */
export function PercentagesSheet({ initialPercentages, areaM2, onClose }) {
  const { t, formatArea, formatNumberInput, parseNumberInput } = useLocalizer();
  const formatPercentage = (percentage) => formatNumberInput(percentage, PERCENTAGE_FRACTION_DIGITS);
  const initialTexts = initialPercentages.slice(0, -1).map(formatPercentage);
  const [texts, setTexts] = useState(initialTexts);

  const fields = texts.map((text) => parseNumberInput(text, PERCENTAGE_RANGE));
  const percentages = fields.map(({ value = 0 }) => round(value, PERCENTAGE_FRACTION_DIGITS));
  const remainder = computeRemainingPercentage(percentages);
  const hasRemainder = remainder >= PERCENTAGE_RANGE.min;
  const isValid = hasRemainder && fields.every(({ error }) => !error);
  const getShareName = (index) => t("split.shareName", { number: String(index + 1) });
  const formatShareArea = (percentage) => formatArea((areaM2 * percentage) / 100);

  return (
    <Sheet
      title={t("split.shares.percentages")}
      hasUnsavedInput={!isEqual(texts, initialTexts)}
      footer={
        <>
          {!hasRemainder && (
            <AppText variant="caption" aria-live="polite" className="pt-1 text-danger-strong">
              {t("split.percentages.noRemainder", { value: 100 - remainder })}
            </AppText>
          )}
          <Button label={t("common.done")} isDisabled={!isValid} onPress={() => onClose([...percentages, remainder])} />
        </>
      }
      onClose={onClose}
    >
      {texts.map((text, index) => (
        <View key={index} className="flex-row items-start gap-1">
          <NumberField
            label={getShareName(index)}
            suffix="%"
            value={text}
            hint={formatShareArea(percentages[index])}
            error={fields[index].error}
            onChangeText={(newText) => setTexts(texts.map((other, position) => (position === index ? newText : other)))}
          />
          {texts.length >= SHARE_COUNT_RANGE.min && (
            <IconButton
              variant="plain"
              className="mt-2"
              icon="remove-circle-outline"
              color={COLORS.danger}
              label={t("split.percentages.remove", { name: getShareName(index) })}
              onPress={() => setTexts(texts.filter((_, position) => position !== index))}
            />
          )}
        </View>
      ))}
      <RowGroup>
        <OptionRow
          title={getShareName(texts.length)}
          subtitle={t("split.percentages.remainder", { area: formatShareArea(Math.max(0, remainder)) })}
          value={t("split.shares.percentage", { value: Math.max(0, remainder) })}
        />
      </RowGroup>
      {texts.length + 1 < SHARE_COUNT_RANGE.max && (
        <Button
          variant="tinted"
          icon="add"
          label={t("split.percentages.add")}
          onPress={() => setTexts([...texts, hasRemainder ? formatPercentage(round(remainder / 2, 2)) : ""])}
        />
      )}
    </Sheet>
  );
}
