import { NavigationContainerRefContext } from "@react-navigation/native";
import { chunk } from "es-toolkit";
import { useContext, useState } from "react";
import { View } from "react-native";
import { useLocalizer, usePlatform, useSettings } from "../../state/AppContext";
import { MAP_STYLES } from "../../utils/schemas/settingsSchema";
import { AppText } from "../AppText";
import { Icon } from "../Icon";
import { mergeClassNames } from "../mergeClassNames";
import { Notice } from "../Notice";
import { Sheet } from "../overlays/Sheet";
import { LockableRow } from "../premium/LockableRow";
import { RowGroup } from "../RowGroup";
import { TapTarget } from "../TapTarget";
import { MapStylePreview } from "./MapStylePreview";
import { useTileStore } from "./useTileStore";

function StyleOption({ mapStyle, isSelected, onPress }) {
  const { t } = useLocalizer();
  const label = t(`mapStyles.names.${mapStyle}`);
  return (
    <TapTarget
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      className={mergeClassNames("flex-1 rounded-card border-2 border-card bg-card p-1", isSelected && "border-accent")}
      onPress={onPress}
    >
      <View className="h-20 overflow-hidden rounded-button">
        <MapStylePreview mapStyle={mapStyle} />
      </View>
      <View className="min-h-9 flex-row items-center gap-1 px-2 pt-1">
        <AppText className={mergeClassNames("flex-1 font-bold", isSelected && "text-accent")}>{label}</AppText>
        {isSelected && <Icon name="checkmark-circle" size={20} />}
      </View>
    </TapTarget>
  );
}

export function MapStyleSheet({ onClose }) {
  const { t } = useLocalizer();
  const navigation = useContext(NavigationContainerRefContext);
  const { highDetailSource } = usePlatform().config;
  const storedStyle = useSettings((settings) => settings.mapStyle);
  const updateSettings = useSettings((settings) => settings.updateSettings);
  const closeRegion = useTileStore((state) => state.closeRegion);
  const [showsMissingSource, setShowsMissingSource] = useState(false);

  const isAvailable = (mapStyle) => mapStyle !== "highDetail" || highDetailSource !== null;
  const selectedStyle = isAvailable(storedStyle) ? storedStyle : "satellite";

  function selectStyle(mapStyle) {
    if (isAvailable(mapStyle)) {
      updateSettings({ mapStyle });
      closeRegion();
      onClose();
    } else {
      setShowsMissingSource(true);
    }
  }

  function openScreen(routeName) {
    onClose();
    navigation.navigate(routeName);
  }

  return (
    <Sheet title={t("mapStyles.title")} onClose={onClose}>
      <View role="radiogroup" aria-label={t("mapStyles.title")} className="gap-2">
        {chunk(MAP_STYLES, 2).map((rowStyles) => (
          <View key={rowStyles[0]} className="flex-row gap-2">
            {rowStyles.map((mapStyle) => (
              <StyleOption
                key={mapStyle}
                mapStyle={mapStyle}
                isSelected={mapStyle === selectedStyle}
                onPress={() => selectStyle(mapStyle)}
              />
            ))}
          </View>
        ))}
      </View>
      {showsMissingSource && (
        <Notice
          message={t("mapStyles.missingSource")}
          action={{ label: t("layers.add"), onPress: () => openScreen("Layers") }}
        />
      )}
      <RowGroup>
        <LockableRow
          icon="layers-outline"
          tint="violet"
          title={t("layers.title")}
          subtitle={t("mapStyles.layersSubtitle")}
          feature="customLayers"
          onPress={() => openScreen("Layers")}
        />
        <LockableRow
          icon="cloud-offline-outline"
          title={t("offlineMaps.title")}
          subtitle={t("mapStyles.offlineMapsSubtitle")}
          feature="offlineMaps"
          onPress={() => openScreen("OfflineMaps")}
        />
      </RowGroup>
    </Sheet>
  );
}
