import { asyncNoop } from "es-toolkit";
import { createStore } from "zustand";
import { createAccountActions, createPurchase, createSimulatedBilling } from "../../dev/simulatedStore";
import { PRODUCT_IDS } from "../../src/utils/premium/entitlement";

/**
 * The development store without its delays, whose account owns `plan`. A test sets `isStoreReachable` and
 * `purchaseOutcome` ("succeed", "cancel", "pending", "fail" or "timeout"), and calls `expireSubscription`,
 * `approvePendingPurchase` or `resetPurchases`, each of which notifies the app.
 */
export function createFakeBilling({ plan } = {}) {
  const account = createStore(() => ({ purchases: plan ? [createPurchase(PRODUCT_IDS[plan])] : [] }));
  const billing = {
    ...createSimulatedBilling({ account, getConditions: () => billing, waitForResponse: asyncNoop }),
    ...createAccountActions(account),
    isStoreReachable: true,
    purchaseOutcome: "succeed",
  };
  return billing;
}
