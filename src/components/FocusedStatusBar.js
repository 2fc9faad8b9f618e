import { useIsFocused } from "@react-navigation/native";
import { StatusBar } from "expo-status-bar";

/** Sets the status bar's style while its screen is on top. `style` is "dark" or "light". */
export function FocusedStatusBar({ style }) {
  return useIsFocused() ? <StatusBar style={style} /> : null;
}
