import { usePreventRemove } from "@react-navigation/native";
import { useMutation } from "@tanstack/react-query";
import { isEqual } from "es-toolkit";
import { useEffect, useState } from "react";
import { Keyboard } from "react-native";
import { Button } from "../../components/Button";
import { useOverlays } from "../../components/overlays/useOverlays";
import { ScrollScreen } from "../../components/Screen";
import { SegmentedControl } from "../../components/SegmentedControl";
import { TextField } from "../../components/TextField";
import { useTileStore } from "../../components/tiles/useTileStore";
import { useLocalizer, useStores } from "../../state/AppContext";
import { MAX_ATTRIBUTION_LENGTH, MAX_LAYER_NAME_LENGTH } from "../../utils/schemas/tileSchemas";
import { applyUrlToForm, createLayerForm, readLayerForm } from "../../utils/tiles/layerForm";
import { choosePreviewCamera } from "../../utils/tiles/tileCameras";
import { computeSourceId } from "../../utils/tiles/tileSources";
import { LayerPreviewSheet } from "./LayerPreviewSheet";
import { WmsLayerSheet } from "./WmsLayerSheet";

const ADDRESS_INPUT_PROPS = { autoCapitalize: "none", autoCorrect: false, spellCheck: false };
const EXAMPLE_URLS = { xyz: "https://example.com/{z}/{x}/{y}.png", wms: "https://example.com/wms" };

export function LayerEditorScreen({ navigation, route }) {
  const { t, formatError } = useLocalizer();
  const { openOverlay, confirmAction, showToast } = useOverlays();
  const { tiles, mapView } = useStores();
  const layer = useTileStore(({ layers }) => layers.find(({ id }) => id === route.params?.layerId));
  const [form, setForm] = useState(() => createLayerForm(layer));
  const [chosenWmsLayer, setChosenWmsLayer] = useState(null);
  const [checkedFieldNames, setCheckedFieldNames] = useState([]);
  const { fields, errors } = readLayerForm(form);
  const needsPreview = !layer || computeSourceId(layer) !== computeSourceId(fields);

  const saving = useMutation({
    mutationFn: () => tiles.getState().saveLayer({ id: layer?.id, opacity: layer?.opacity ?? 1, ...fields }),
    meta: { invalidates: [] },
    onSuccess: () => showToast(t("layerEditor.saved")),
  });

  usePreventRemove(!saving.isSuccess && !isEqual(form, createLayerForm(layer)), async ({ data }) => {
    const isConfirmed = await confirmAction({
      title: t("common.discard.title"),
      confirmLabel: t("common.discard.confirm"),
      cancelLabel: t("common.discard.cancel"),
      isDestructive: true,
    });
    if (isConfirmed) {
      navigation.dispatch(data.action);
    }
  });

  useEffect(() => {
    if (saving.isSuccess) {
      navigation.goBack();
    }
  }, [navigation, saving.isSuccess]);

  /** Shows the errors of these fields from now on, and returns whether they are all valid. */
  function checkFields(fieldNames) {
    Keyboard.dismiss();
    setCheckedFieldNames(fieldNames);
    return fieldNames.every((fieldName) => !errors[fieldName]);
  }

  async function chooseWmsLayer() {
    const wmsLayer = checkFields(["url"]) && (await openOverlay(WmsLayerSheet, { url: fields.url }));
    if (wmsLayer) {
      const hasOwnName = form.name !== "" && form.name !== chosenWmsLayer?.title;
      const name = hasOwnName ? form.name : wmsLayer.title.slice(0, MAX_LAYER_NAME_LENGTH);
      setChosenWmsLayer(wmsLayer);
      setForm({ ...form, wmsLayer: wmsLayer.name, name });
    }
  }

  function confirmPreview() {
    const bounds = chosenWmsLayer?.name === fields.wmsLayer ? chosenWmsLayer.bounds : null;
    const camera = choosePreviewCamera(mapView.getState().camera, bounds);
    return openOverlay(LayerPreviewSheet, { layer: fields, camera });
  }

  async function submitForm() {
    if (checkFields(Object.keys(errors)) && (!needsPreview || (await confirmPreview()))) {
      saving.mutate();
    }
  }

  function getFieldProps(fieldName) {
    const error = checkedFieldNames.includes(fieldName) && errors[fieldName];
    return {
      value: form[fieldName],
      error: error ? formatError(error) : undefined,
      onChangeText: (text) => setForm({ ...form, [fieldName]: text }),
    };
  }

  return (
    <ScrollScreen
      title={layer ? t("layerEditor.editTitle") : t("layerEditor.newTitle")}
      footer={
        <Button
          icon={needsPreview ? "eye-outline" : "checkmark"}
          label={needsPreview ? t("layerEditor.preview") : t("common.save")}
          isBusy={saving.isPending || saving.isSuccess}
          onPress={submitForm}
        />
      }
    >
      <SegmentedControl
        label={t("layerEditor.kind")}
        options={[
          { value: "xyz", label: t("layerEditor.kinds.xyz"), icon: "grid-outline" },
          { value: "wms", label: t("layerEditor.kinds.wms"), icon: "globe-outline" },
        ]}
        value={form.kind}
        onChange={(kind) => setForm({ ...form, kind })}
      />
      <TextField
        {...ADDRESS_INPUT_PROPS}
        {...getFieldProps("url")}
        multiline
        inputMode="url"
        submitBehavior="blurAndSubmit"
        label={t("layerEditor.url")}
        placeholder={EXAMPLE_URLS[form.kind]}
        hint={t(`layerEditor.urlHints.${form.kind}`)}
        onChangeText={(url) => setForm(applyUrlToForm(form, url))}
      />
      {form.kind === "wms" && (
        <>
          <Button variant="tinted" icon="list" label={t("layerEditor.chooseWmsLayer")} onPress={chooseWmsLayer} />
          <TextField {...ADDRESS_INPUT_PROPS} {...getFieldProps("wmsLayer")} label={t("layerEditor.wmsLayer")} />
        </>
      )}
      <TextField
        {...getFieldProps("name")}
        label={t("common.name")}
        placeholder={fields.name}
        characterLimit={MAX_LAYER_NAME_LENGTH}
      />
      <TextField
        {...getFieldProps("attribution")}
        label={t("layerEditor.attribution")}
        hint={t("layerEditor.attributionHint")}
        characterLimit={MAX_ATTRIBUTION_LENGTH}
      />
    </ScrollScreen>
  );
}
