import { NavigationContainerRefContext } from "@react-navigation/native";
import { useContext } from "react";
import { useStore } from "zustand";
import { useStores } from "../../state/AppContext";
import { isFeatureLocked } from "../../utils/premium/features";

function isPremiumScreenOpen(navigation) {
  return navigation.getRootState().routes.some(({ name }) => name === "Premium");
}

function waitForPremiumScreenToClose(navigation) {
  return new Promise((resolve) => {
    const unsubscribe = navigation.addListener("state", () => {
      if (!isPremiumScreenOpen(navigation)) {
        unsubscribe();
        resolve();
      }
    });
  });
}

/** The screens' access to Premium. A `feature` is an item of PREMIUM_FEATURES; any other value is free. */
export function usePremium() {
  const navigation = useContext(NavigationContainerRefContext);
  const { entitlement } = useStores();
  const premium = useStore(entitlement, (state) => state.premium);

  /**
   * Resolves with true at once when `feature` is unlocked. Otherwise it opens the Premium screen and resolves, once the
   * user is back, with whether they unlocked it. A sheet would cover that screen, so close it first.
   */
  async function requireFeature(feature) {
    if (!isFeatureLocked(feature, entitlement.getState())) {
      return true;
    }
    // The second of a double press must not continue the action a second time.
    if (isPremiumScreenOpen(navigation)) {
      return false;
    }
    navigation.navigate("Premium");
    await waitForPremiumScreenToClose(navigation);
    return !isFeatureLocked(feature, entitlement.getState());
  }

  return { isPremium: premium, isLocked: (feature) => isFeatureLocked(feature, { premium }), requireFeature };
}
