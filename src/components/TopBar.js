import { useNavigation } from "@react-navigation/native";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useLocalizer } from "../state/AppContext";
import { IconButton } from "./IconButton";
import { mergeClassNames } from "./mergeClassNames";

/** The bar's height below the top safe area. */
export const TOP_BAR_HEIGHT = 64;

/** A back button with `children` at the other end. `isFloating` lays it over a map or a picture. */
export function TopBar({ isFloating = false, leading, children }) {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const { t } = useLocalizer();
  return (
    <View
      pointerEvents="box-none"
      className={mergeClassNames(
        "flex-row items-center gap-2 px-3",
        isFloating ? "absolute left-0 right-0 top-0" : "w-full max-w-content self-center",
      )}
      style={{ paddingTop: insets.top, height: insets.top + TOP_BAR_HEIGHT }}
    >
      {leading ?? (
        <IconButton
          icon="chevron-back"
          variant={isFloating ? "floating" : "raised"}
          label={t("common.back")}
          onPress={navigation.goBack}
        />
      )}
      <View pointerEvents="box-none" className="flex-1 flex-row items-center justify-end gap-2">
        {children}
      </View>
    </View>
  );
}
