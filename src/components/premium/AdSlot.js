import { View } from "react-native";
import { usePlatform } from "../../state/AppContext";
import { usePremium } from "./usePremium";

const AD_SLOT_HEIGHT = 76;

/** Shows the platform's AdBanner to free users. Its height is fixed, so a banner never moves the controls around it. */
export function AdSlot() {
  const { AdBanner } = usePlatform();
  const { isLocked } = usePremium();
  if (!isLocked("noAds")) {
    return null;
  }
  return (
    <View testID="ad-slot" className="overflow-hidden rounded-card" style={{ height: AD_SLOT_HEIGHT }}>
      <AdBanner />
    </View>
  );
}
