import { useNavigation } from "@react-navigation/native";
import { useMutation, useQueryClient } from "@tanstack/react-query";
import { useOverlays } from "../../components/overlays/useOverlays";
import { useLocalizer, usePlatform, useStores } from "../../state/AppContext";

const MUTATION_KEY = ["storeRequest"];

/** Runs a purchase or a restore. `notice` holds the Notice props of an outcome that leaves the screen open. */
export function usePurchaseFlow() {
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const { haptics } = usePlatform();
  const { entitlement } = useStores();
  const { showToast } = useOverlays();
  const { t, formatError } = useLocalizer();

  async function sendRequest({ productId }) {
    const { purchaseProduct, restorePurchases } = entitlement.getState();
    if (productId) {
      return purchaseProduct(productId);
    }
    return (await restorePurchases()) ? "restored" : "nothingToRestore";
  }

  function handleOutcome(outcome) {
    if (outcome !== "purchased" && outcome !== "restored") {
      return;
    }
    haptics.playSuccess();
    showToast(t(`premium.outcomes.${outcome}`));
    // Whoever now pays for both plans stays, to see that the subscription is theirs to cancel.
    const { plan, hasSubscription } = entitlement.getState();
    if (navigation.isFocused() && !(plan === "lifetime" && hasSubscription)) {
      navigation.goBack();
    }
  }

  const { mutate, data, error, isPending, variables } = useMutation({
    mutationKey: MUTATION_KEY,
    mutationFn: sendRequest,
    onSuccess: handleOutcome,
    meta: { showsOwnError: true, invalidates: [] },
  });

  // The second of a double press can arrive before the button is disabled.
  const startRequest = (request) => queryClient.isMutating({ mutationKey: MUTATION_KEY }) === 0 && mutate(request);

  function createNotice() {
    if (error) {
      return error.code === "cancelled" ? null : { tone: "error", message: formatError(error) };
    }
    return data === "cancelled" || data === "nothingToRestore" ? { message: t(`premium.outcomes.${data}`) } : null;
  }

  return {
    purchaseProduct: (productId) => startRequest({ productId }),
    restorePurchases: () => startRequest({}),
    isPurchasing: isPending && variables.productId !== undefined,
    isRestoring: isPending && variables.productId === undefined,
    notice: createNotice(),
  };
}
