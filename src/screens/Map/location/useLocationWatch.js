import { useIsFocused } from "@react-navigation/native";
import { useEffect } from "react";
import { useStores } from "../../../state/AppContext";

/** Keeps the position up to date while `isEnabled` and the screen is on top. */
export function useLocationWatch(isEnabled = true) {
  const { location } = useStores();
  const isActive = useIsFocused() && isEnabled;
  useEffect(() => (isActive ? location.getState().holdWatch() : undefined), [isActive, location]);
}
