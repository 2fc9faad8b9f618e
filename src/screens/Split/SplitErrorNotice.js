import { useNavigation } from "@react-navigation/native";
import { Button } from "../../components/Button";
import { Notice } from "../../components/Notice";
import { useLocalizer } from "../../state/AppContext";

const SHAPE_ERROR_CODES = [
  "self_intersection",
  "split_shape_too_small",
  "split_shape_too_large",
  "split_too_many_points",
];

/** Tells whether `error` means that no settings can split the shape. */
export function isShapeError(error) {
  return SHAPE_ERROR_CODES.includes(error?.code);
}

export function ShapeErrorNotice({ error, measurementId }) {
  const navigation = useNavigation();
  const { t, formatError } = useLocalizer();
  return (
    <>
      <Notice tone="warning" message={formatError(error)} />
      <Button
        icon="create-outline"
        label={t("split.editShape")}
        onPress={() => navigation.popTo("Map", { editedMeasurementId: measurementId })}
      />
    </>
  );
}

/** Explains why the settings give no result, and offers a cell size that fits when there is one. */
export function SplitErrorNotice({ error, updateForm }) {
  const { t, formatError, formatNumberInput } = useLocalizer();
  const sizeM = error.details?.suggestedCellSizeM;
  if (sizeM === null) {
    return <Notice tone="warning" message={t("split.grid.noSizeFits", error.details)} />;
  }
  const action = sizeM && {
    label: t("split.grid.useSize", { size: sizeM }),
    onPress: () => updateForm({ cellSize: formatNumberInput(sizeM) }),
  };
  return <Notice tone="warning" message={formatError(error)} action={action} />;
}
