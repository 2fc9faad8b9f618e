import { AppError } from "../src/utils/AppError";
import { deriveEntitlement, PRODUCT_IDS } from "../src/utils/premium/entitlement";

const SUBSCRIPTION_PERIOD_MS = 30 * 24 * 60 * 60 * 1000;
const PRODUCTS = [
  { id: PRODUCT_IDS.monthly, plan: "monthly", displayPrice: "$2.99" },
  { id: PRODUCT_IDS.lifetime, plan: "lifetime", displayPrice: "$29.99" },
];
const FAILURE_CODES = { fail: "purchase_failed", timeout: "store_timeout" };

export function createPurchase(productId, state = "purchased") {
  const isSubscription = productId === PRODUCT_IDS.monthly;
  const expiresAt = isSubscription ? new Date(Date.now() + SUBSCRIPTION_PERIOD_MS).toISOString() : null;
  return { productId, state, expiresAt };
}

/** Returns what happens to a store account outside the app. `account` is a zustand store of `{ purchases }`. */
export function createAccountActions(account) {
  const updatePurchases = (update) => account.setState(({ purchases }) => ({ purchases: purchases.map(update) }));
  return {
    expireSubscription: () =>
      updatePurchases((purchase) => ({ ...purchase, expiresAt: purchase.expiresAt && new Date(0).toISOString() })),
    approvePendingPurchase: () =>
      updatePurchases((purchase) => (purchase.state === "pending" ? createPurchase(purchase.productId) : purchase)),
    resetPurchases: () => account.setState({ purchases: [] }),
  };
}

/**
 * Implements the Billing interface over `account`. `getConditions()` returns `{ isStoreReachable, purchaseOutcome }`,
 * and `waitForResponse(isTimeout)` resolves when the store would answer.
 */
export function createSimulatedBilling({ account, getConditions, waitForResponse }) {
  async function connect(isTimeout = false) {
    await waitForResponse(isTimeout);
    if (!getConditions().isStoreReachable) {
      throw new AppError("store_unreachable", "isStoreReachable is false");
    }
  }

  async function getEntitlement() {
    await connect();
    return deriveEntitlement(account.getState().purchases);
  }

  return {
    getEntitlement,
    restore: getEntitlement,
    getProducts: () => connect().then(() => PRODUCTS),
    openSubscriptionManagement: () => connect(),
    subscribeToPurchases: account.subscribe,

    async purchase(productId) {
      const { purchaseOutcome } = getConditions();
      await connect(purchaseOutcome === "timeout");
      if (purchaseOutcome in FAILURE_CODES) {
        throw new AppError(FAILURE_CODES[purchaseOutcome], `purchaseOutcome is "${purchaseOutcome}"`);
      }
      if (purchaseOutcome === "cancel") {
        return { status: "cancelled" };
      }
      const purchase = createPurchase(productId, purchaseOutcome === "pending" ? "pending" : "purchased");
      const otherPurchases = account.getState().purchases.filter((owned) => owned.productId !== productId);
      account.setState({ purchases: [...otherPurchases, purchase] });
      return { status: purchase.state, entitlement: deriveEntitlement([purchase]) };
    },
  };
}
