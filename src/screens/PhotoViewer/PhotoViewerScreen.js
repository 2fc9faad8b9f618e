import { useMutation } from "@tanstack/react-query";
import { clamp } from "es-toolkit";
import { useState } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { AppText } from "../../components/AppText";
import { FocusedStatusBar } from "../../components/FocusedStatusBar";
import { IconButton } from "../../components/IconButton";
import { useGoBackWhen } from "../../components/library/useGoBackWhen";
import { usePhotos } from "../../components/library/usePhotos";
import { useOverlays } from "../../components/overlays/useOverlays";
import { QueryFallback } from "../../components/QueryFallback";
import { Screen } from "../../components/Screen";
import { TopBar } from "../../components/TopBar";
import { useLocalizer, useServices } from "../../state/AppContext";
import { COLORS } from "../../utils/theme";
import { ZoomablePhoto } from "./ZoomablePhoto";

function PhotoPager({ photos, initialPhotoId, onClose }) {
  const { t, formatDateTime } = useLocalizer();
  const services = useServices();
  const insets = useSafeAreaInsets();
  const { confirmAction, showToast } = useOverlays();
  const [requestedIndex, setRequestedIndex] = useState(() => photos.findIndex(({ id }) => id === initialPhotoId));
  const deletion = useMutation({
    mutationFn: services.photos.deletePhoto,
    meta: { invalidates: [["library"]] },
    onSuccess: () => showToast(t("library.deletion.done")),
  });

  const index = clamp(requestedIndex, 0, photos.length - 1);
  const photo = photos[index];
  const positionText = t("detail.photos.position", { number: index + 1, total: photos.length });
  const advanceBy = (step) => setRequestedIndex(index + step);

  async function deletePhoto() {
    const isConfirmed = await confirmAction({
      title: t("detail.photos.deleteTitle"),
      message: t("library.deletion.message"),
      confirmLabel: t("common.delete"),
      isDestructive: true,
    });
    if (isConfirmed) {
      deletion.mutate(photo.id);
    }
  }

  const pagingButtonProps = { variant: "plain", color: COLORS.white };
  return (
    <View className="flex-1 bg-black" style={{ paddingBottom: insets.bottom }}>
      <FocusedStatusBar style="light" />
      <ZoomablePhoto key={photo.id} photo={photo} label={positionText} onSwipe={advanceBy} />
      <TopBar
        isFloating
        leading={<IconButton variant="floating" icon="close" label={t("common.close")} onPress={onClose} />}
      >
        <IconButton
          variant="floating"
          icon="trash-outline"
          color={COLORS.danger}
          label={t("detail.photos.delete")}
          onPress={deletePhoto}
        />
      </TopBar>
      <View className="w-full max-w-content flex-row items-center self-center px-3 py-2">
        <View className="w-touch">
          {index > 0 && (
            <IconButton
              {...pagingButtonProps}
              icon="chevron-back"
              label={t("detail.photos.previous")}
              onPress={() => advanceBy(-1)}
            />
          )}
        </View>
        <View aria-live="polite" className="min-h-touch flex-1 items-center justify-center">
          <AppText variant="label" className="text-center text-white">
            {positionText}
          </AppText>
          <AppText variant="caption" className="text-center text-white/80">
            {t("detail.photos.addedAt", { date: formatDateTime(photo.takenAt) })}
          </AppText>
        </View>
        <View className="w-touch">
          {index < photos.length - 1 && (
            <IconButton
              {...pagingButtonProps}
              icon="chevron-forward"
              label={t("detail.photos.next")}
              onPress={() => advanceBy(1)}
            />
          )}
        </View>
      </View>
    </View>
  );
}

export function PhotoViewerScreen({ navigation, route }) {
  const { measurementId, photoId } = route.params;
  const query = usePhotos(measurementId);
  useGoBackWhen(query.data?.length === 0);
  if (!query.data) {
    return (
      <Screen>
        <QueryFallback query={query} />
      </Screen>
    );
  }
  if (query.data.length === 0) {
    return <View className="flex-1 bg-black" />;
  }
  return <PhotoPager photos={query.data} initialPhotoId={photoId} onClose={navigation.goBack} />;
}
