import { useIsFocused, useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { AppText } from "../../components/AppText";
import { Icon } from "../../components/Icon";
import { IconButton } from "../../components/IconButton";
import { useOverlays } from "../../components/overlays/useOverlays";
import { TapTarget } from "../../components/TapTarget";
import { MapStyleSheet } from "../../components/tiles/MapStyleSheet";
import { TOP_BAR_HEIGHT, TopBar } from "../../components/TopBar";
import { useBackButton } from "../../components/useBackButton";
import { useLocalizer } from "../../state/AppContext";
import { COLORS, SHADOWS } from "../../utils/theme";
import { LocateButton } from "./location/LocateButton";
import { MapBanner } from "./MapBanner";
import { useDraft } from "./useDraft";
import { useLeaveEdit } from "./useLeaveEdit";

/** The area that the style and locate buttons cover, below the top bar and against the right edge. */
export const SIDE_BUTTONS_SIZE = { width: 60, height: 104 };

const MIN_FULL_SEARCH_WIDTH = 220;

function BrowsingBar() {
  const { t } = useLocalizer();
  const navigation = useNavigation();
  const [searchWidth, setSearchWidth] = useState(MIN_FULL_SEARCH_WIDTH);
  const createButton = (icon, label, routeName) => (
    <IconButton variant="floating" icon={icon} label={label} onPress={() => navigation.navigate(routeName)} />
  );
  return (
    <TopBar isFloating leading={createButton("folder-open-outline", t("map.library"), "Library")}>
      <TapTarget
        aria-label={t("map.search")}
        className="h-12 flex-1 flex-row items-center gap-2 rounded-full bg-white/95 px-4"
        style={SHADOWS.floating}
        onLayout={({ nativeEvent }) => setSearchWidth(nativeEvent.layout.width)}
        onPress={() => navigation.navigate("Search")}
      >
        <Icon name="search" size={19} color={COLORS["secondary-on-glass"]} />
        <AppText variant="label" numberOfLines={1} className="shrink text-secondary-on-glass">
          {searchWidth < MIN_FULL_SEARCH_WIDTH ? t("map.searchShort") : t("map.search")}
        </AppText>
      </TapTarget>
      {createButton("settings-outline", t("map.settings"), "Settings")}
    </TopBar>
  );
}

function EditingBar({ name }) {
  const { t } = useLocalizer();
  const { cancelEdit } = useLeaveEdit();
  useBackButton(cancelEdit, useIsFocused());
  const cancelButton = (
    <IconButton variant="floating" icon="close" color={COLORS.ink} label={t("map.edit.cancel")} onPress={cancelEdit} />
  );
  return (
    <TopBar isFloating leading={cancelButton}>
      <View
        accessible
        className="min-h-12 flex-1 justify-center rounded-full bg-accent px-5 py-1"
        style={SHADOWS.floating}
      >
        <AppText variant="caption" numberOfLines={1} maxFontSizeMultiplier={1.15} className="-mb-0.5 text-white">
          {t("map.edit.title")}
        </AppText>
        <AppText numberOfLines={1} maxFontSizeMultiplier={1.15} className="font-bold text-white">
          {name}
        </AppText>
      </View>
    </TopBar>
  );
}

export function MapHeader({ viewport, onLocated }) {
  const { t } = useLocalizer();
  const { openOverlay } = useOverlays();
  const insets = useSafeAreaInsets();
  const editedName = useDraft((state) => state.editing?.name);
  return (
    <>
      {editedName === undefined ? <BrowsingBar /> : <EditingBar name={editedName} />}
      <View
        pointerEvents="box-none"
        className="absolute left-3 right-3 flex-row items-start gap-2"
        style={{ top: insets.top + TOP_BAR_HEIGHT }}
      >
        <View pointerEvents="none" className="flex-1 items-start">
          <MapBanner zoom={viewport?.zoom} />
        </View>
        <View pointerEvents="box-none" className="gap-2">
          <IconButton
            variant="floating"
            icon="layers-outline"
            label={t("map.style")}
            onPress={() => openOverlay(MapStyleSheet)}
          />
          <LocateButton onLocated={onLocated} />
        </View>
      </View>
    </>
  );
}
