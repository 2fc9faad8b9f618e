import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { View } from "react-native";
import { AppText } from "../../components/AppText";
import { Card } from "../../components/Card";
import { IconButton } from "../../components/IconButton";
import { IconTile } from "../../components/IconTile";
import { Notice } from "../../components/Notice";
import { useOverlays } from "../../components/overlays/useOverlays";
import { SliderRow } from "../../components/tiles/SliderRow";
import { useTileStore } from "../../components/tiles/useTileStore";
import { Toggle } from "../../components/Toggle";
import { useLocalizer, useStores } from "../../state/AppContext";
import { COLORS } from "../../utils/theme";
import { readHostName } from "../../utils/tiles/layerUrl";
import { computeSourceId } from "../../utils/tiles/tileSources";

const OPACITY_STEP_COUNT = 20;

function OpacitySlider({ opacity, isDisabled, onChange }) {
  const { t } = useLocalizer();
  const [draggedStep, setDraggedStep] = useState(null);
  const step = draggedStep ?? Math.round(opacity * OPACITY_STEP_COUNT);

  // Every step is saved, because a screen reader adjusts the slider without ever ending a drag.
  async function changeStep(newStep) {
    setDraggedStep(newStep);
    await onChange(newStep / OPACITY_STEP_COUNT);
    setDraggedStep((currentStep) => (currentStep === newStep ? null : currentStep));
  }

  return (
    <SliderRow
      label={t("layers.opacity")}
      valueText={t("layers.percent", { percent: (step * 100) / OPACITY_STEP_COUNT })}
      value={step}
      min={0}
      max={OPACITY_STEP_COUNT}
      isDisabled={isDisabled}
      onChange={changeStep}
    />
  );
}

/** A locked layer can only be deleted. */
export function LayerCard({ layer, isLocked, isTopmost, isBottommost, onEdit }) {
  const { t } = useLocalizer();
  const { confirmAction, showToast, showError } = useOverlays();
  const { saveLayer, moveLayer, deleteLayer } = useStores().tiles.getState();
  const errorCode = useTileStore(({ sourceErrorCodes }) => sourceErrorCodes[computeSourceId(layer)]);
  const { id, name } = layer;
  const isShown = layer.enabled && !isLocked;
  const deletion = useMutation({
    mutationFn: () => deleteLayer(id),
    meta: { invalidates: [] },
    onSuccess: () => showToast(t("layers.deleted")),
  });

  async function confirmDeletion() {
    const isConfirmed = await confirmAction({
      title: t("layers.deleteTitle", { name }),
      message: t("layers.deleteMessage"),
      confirmLabel: t("common.delete"),
      isDestructive: true,
    });
    if (isConfirmed) {
      deletion.mutate();
    }
  }

  return (
    <Card className="gap-1 px-3.5 pb-1 pt-3.5">
      <View className="flex-row items-center gap-3">
        <IconTile name={layer.kind === "wms" ? "globe-outline" : "grid-outline"} tint={isShown ? "violet" : "grey"} />
        <View className="flex-1">
          <AppText variant="row" numberOfLines={2}>
            {name}
          </AppText>
          <AppText variant="caption" numberOfLines={1}>
            {`${layer.kind.toUpperCase()} · ${readHostName(layer.url)}`}
          </AppText>
        </View>
        <Toggle
          label={t("layers.show", { name })}
          isOn={isShown}
          isDisabled={isLocked}
          onChange={(enabled) => saveLayer({ id, enabled }).catch(showError)}
        />
      </View>
      {isShown && errorCode && <Notice tone="warning" className="mt-2" message={t(`errors.${errorCode}`)} />}
      <OpacitySlider
        opacity={layer.opacity}
        isDisabled={!isShown}
        onChange={(opacity) => saveLayer({ id, opacity }).catch(showError)}
      />
      <View className="flex-row border-t border-divider pt-1">
        <IconButton
          variant="plain"
          icon="arrow-up"
          label={t("layers.moveUp", { name })}
          isDisabled={isLocked || isTopmost}
          onPress={() => moveLayer(id, 1).catch(showError)}
        />
        <IconButton
          variant="plain"
          icon="arrow-down"
          label={t("layers.moveDown", { name })}
          isDisabled={isLocked || isBottommost}
          onPress={() => moveLayer(id, -1).catch(showError)}
        />
        <View className="flex-1" />
        <IconButton variant="plain" icon="create-outline" label={t("layers.edit", { name })} onPress={onEdit} />
        <IconButton
          variant="plain"
          icon="trash-outline"
          color={COLORS.danger}
          label={t("layers.delete", { name })}
          onPress={confirmDeletion}
        />
      </View>
    </Card>
  );
}
