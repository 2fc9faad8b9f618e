import { useNavigation } from "@react-navigation/native";
import { Image } from "expo-image";
import { FlatList, View } from "react-native";
import { AppText } from "../../components/AppText";
import { Icon } from "../../components/Icon";
import { usePhotos } from "../../components/library/usePhotos";
import { Notice } from "../../components/Notice";
import { ProgressCard } from "../../components/ProgressCard";
import { Section } from "../../components/Section";
import { TapTarget } from "../../components/TapTarget";
import { useLocalizer, usePlatform } from "../../state/AppContext";
import { COLORS, RADII } from "../../utils/theme";
import { usePhotoCapture } from "./usePhotoCapture";

const TILE_SIZE = 80;
const THUMBNAIL_STYLE = {
  width: TILE_SIZE,
  height: TILE_SIZE,
  borderRadius: RADII.button,
  backgroundColor: COLORS.control,
};

function AddPhotoTile({ icon, label, isDisabled, onPress }) {
  const color = isDisabled ? COLORS.secondary : COLORS["accent-strong"];
  return (
    <TapTarget
      aria-label={label}
      disabled={isDisabled}
      className="items-center justify-center gap-1 rounded-button px-2"
      style={{
        minWidth: TILE_SIZE,
        height: TILE_SIZE,
        backgroundColor: isDisabled ? COLORS.control : COLORS["accent-tint"],
      }}
      onPress={onPress}
    >
      <Icon name={icon} size={24} color={color} />
      <AppText variant="caption" className="font-bold" style={{ color }}>
        {label}
      </AppText>
    </TapTarget>
  );
}

export function PhotoSection({ measurementId }) {
  const navigation = useNavigation();
  const { t, formatError } = useLocalizer();
  const { device } = usePlatform();
  const query = usePhotos(measurementId);
  const { addition, isPicking, isCameraBlocked, addFromCamera, addFromGallery } = usePhotoCapture(measurementId);
  const isBusy = isPicking || addition.isPending;
  const photos = query.data ?? [];

  const addTiles = (
    <View className="flex-row gap-2">
      <AddPhotoTile
        icon="camera-outline"
        label={t("detail.photos.camera")}
        isDisabled={isBusy || isCameraBlocked}
        onPress={addFromCamera}
      />
      <AddPhotoTile
        icon="images-outline"
        label={t("detail.photos.gallery")}
        isDisabled={isBusy}
        onPress={addFromGallery}
      />
    </View>
  );

  function renderPhoto({ item, index }) {
    return (
      <TapTarget
        aria-label={t("detail.photos.position", { number: index + 1, total: photos.length })}
        onPress={() => navigation.navigate("PhotoViewer", { measurementId, photoId: item.id })}
      >
        <Image source={{ uri: item.uri }} style={THUMBNAIL_STYLE} cachePolicy="memory" />
      </TapTarget>
    );
  }

  return (
    <Section title={t("detail.photos.title")}>
      <FlatList
        horizontal
        data={photos}
        keyExtractor={({ id }) => id}
        renderItem={renderPhoto}
        className="-mx-4"
        contentContainerClassName="gap-2 px-4"
        showsHorizontalScrollIndicator={false}
        ListHeaderComponent={addTiles}
      />
      {addition.isPending && (
        <ProgressCard label={t("detail.photos.adding")} progress={addition.progress} onCancel={addition.cancel} />
      )}
      {query.isError && (
        <Notice
          tone="error"
          message={formatError(query.error)}
          action={{ label: t("common.retry"), onPress: query.refetch }}
        />
      )}
      {isCameraBlocked && (
        <Notice
          tone="warning"
          message={t("errors.camera_denied")}
          action={{ label: t("common.openSettings"), onPress: device.openSystemSettings }}
        />
      )}
    </Section>
  );
}
