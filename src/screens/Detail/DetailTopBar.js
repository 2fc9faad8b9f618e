import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { AppText } from "../../components/AppText";
import { FocusedStatusBar } from "../../components/FocusedStatusBar";
import { IconButton } from "../../components/IconButton";
import { useActionMenu } from "../../components/library/useActionMenu";
import { useMeasurementActions } from "../../components/library/useMeasurementActions";
import { useScopeDeletion } from "../../components/library/useScopeDeletion";
import { StatusBarScrim } from "../../components/map/StatusBarScrim";
import { TOP_BAR_HEIGHT, TopBar } from "../../components/TopBar";
import { useLocalizer } from "../../state/AppContext";

/** Floats over the map, and gets a background and the name once `isOpaque`. */
export function DetailTopBar({ measurement, isOpaque }) {
  const { t } = useLocalizer();
  const insets = useSafeAreaInsets();
  const openActionMenu = useActionMenu();
  const deleteScope = useScopeDeletion();
  const { moveMeasurements, listEditActions } = useMeasurementActions();
  const { id, name, folderId } = measurement;

  function openMenu() {
    openActionMenu(name, [
      ...listEditActions(measurement),
      {
        icon: "folder-open-outline",
        tint: "cyan",
        title: t("library.moveTo"),
        run: () => moveMeasurements([id], folderId),
      },
      {
        icon: "trash-outline",
        tint: "red",
        title: t("common.delete"),
        isDestructive: true,
        run: () => deleteScope({ measurementIds: [id] }, { name }),
      },
    ]);
  }

  return (
    <>
      {isOpaque ? (
        <View
          className="absolute left-0 right-0 top-0 border-b border-control bg-background"
          style={{ height: insets.top + TOP_BAR_HEIGHT }}
        >
          <FocusedStatusBar style="dark" />
        </View>
      ) : (
        <StatusBarScrim />
      )}
      <TopBar isFloating>
        {isOpaque && (
          <AppText variant="row" numberOfLines={1} className="flex-1 text-center">
            {name}
          </AppText>
        )}
        <IconButton variant="floating" icon="ellipsis-horizontal" label={t("common.more")} onPress={openMenu} />
      </TopBar>
    </>
  );
}
