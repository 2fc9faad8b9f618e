import { useSafeAreaFrame } from "react-native-safe-area-context";

const MIN_REGULAR_HEIGHT = 620;

/** Tells whether the app's frame is so short that decoration must give way to text. */
export function useIsShortScreen() {
  return useSafeAreaFrame().height < MIN_REGULAR_HEIGHT;
}
