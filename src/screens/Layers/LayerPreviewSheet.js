import { useQuery } from "@tanstack/react-query";
import { Image } from "expo-image";
import { ActivityIndicator, View } from "react-native";
import { AppText } from "../../components/AppText";
import { Button } from "../../components/Button";
import { Icon } from "../../components/Icon";
import { Notice } from "../../components/Notice";
import { Sheet } from "../../components/overlays/Sheet";
import { useLocalizer, useServices } from "../../state/AppContext";
import { COLORS } from "../../utils/theme";

const PREVIEW_SIZE = 224;

/** Shows one tile of an unsaved layer, and closes with true when the user wants to save it. */
export function LayerPreviewSheet({ layer, camera, onClose }) {
  const { t, formatError } = useLocalizer();
  const { mapLayers } = useServices();
  const preview = useQuery({
    queryKey: ["layerPreview", layer, camera],
    queryFn: ({ signal }) => mapLayers.fetchPreviewTile(layer, camera, signal),
  });

  const footer = preview.isError ? (
    <>
      <Button label={t("layerEditor.keepEditing")} onPress={() => onClose(false)} />
      <Button variant="plain" label={t("layerEditor.saveAnyway")} onPress={() => onClose(true)} />
    </>
  ) : (
    <Button icon="checkmark" label={t("common.save")} isDisabled={preview.isPending} onPress={() => onClose(true)} />
  );

  return (
    <Sheet title={t("layerEditor.preview")} subtitle={layer.name} footer={footer} onClose={onClose}>
      <View
        className="items-center justify-center self-center overflow-hidden rounded-card bg-disabled"
        style={{ width: PREVIEW_SIZE, height: preview.isError ? PREVIEW_SIZE / 2 : PREVIEW_SIZE }}
      >
        {preview.isPending && <ActivityIndicator size="large" color={COLORS.white} aria-label={t("common.loading")} />}
        {preview.isError && <Icon name="image-outline" size={44} color={COLORS.white} />}
        {preview.isSuccess && (
          <Image
            accessible
            accessibilityLabel={t("layerEditor.previewImage")}
            source={preview.data}
            cachePolicy="none"
            style={{ width: PREVIEW_SIZE, height: PREVIEW_SIZE }}
          />
        )}
      </View>
      {preview.isError ? (
        <Notice
          tone="warning"
          message={formatError(preview.error)}
          action={{ label: t("common.retry"), onPress: preview.refetch }}
        />
      ) : (
        <AppText variant="caption" className="text-center">
          {t("layerEditor.previewHint")}
        </AppText>
      )}
    </Sheet>
  );
}
