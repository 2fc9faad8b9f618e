import { AppError } from "../utils/AppError";
import { deriveEntitlement } from "../utils/premium/entitlement";
import { entitlementSchema } from "../utils/schemas/entitlementSchema";
import { createPersistedStore } from "./createPersistedStore";

export const QUERY_TIMEOUT_MS = 15_000;
/** A purchase or a restore waits for the user, who may have to sign in or add a payment method. */
export const INTERACTION_TIMEOUT_MS = 180_000;

function limitDuration(request, timeoutMs) {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new AppError("store_timeout", `billing request exceeded timeoutMs ${timeoutMs}`)),
      timeoutMs,
    );
    request.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

/** Caches the entitlement. Only an answer from the store changes it, so Premium outlasts any time offline. */
export function createEntitlementStore({ services, storage }) {
  const { billing, device, network } = services.platform;
  let latestCheckId = 0;
  let isInitialized = false;
  let isPurchasing = false;

  // Offline, both stores answer from a local cache that lacks the latest renewal, so they are not asked.
  async function callStore(sendRequest, timeoutMs = QUERY_TIMEOUT_MS) {
    if (!(await network.getIsOnline())) {
      throw new AppError("store_unreachable", "the device is offline");
    }
    return limitDuration(sendRequest(), timeoutMs);
  }

  return createPersistedStore({ name: "entitlement", storage, schema: entitlementSchema }, (set, get) => {
    function saveEntitlement(entitlement) {
      // A check that is still running asked the store before this result, and must not overwrite it.
      latestCheckId += 1;
      set({ ...entitlement, lastVerifiedAt: new Date().toISOString(), hasCheckFailed: false });
    }

    function checkUnlessPurchasing() {
      if (!isPurchasing) {
        get().checkEntitlement();
      }
    }

    return {
      ...deriveEntitlement([]),
      lastVerifiedAt: null,
      hasCheckFailed: false,

      initialize() {
        if (!isInitialized) {
          isInitialized = true;
          billing.subscribeToPurchases(checkUnlessPurchasing);
          device.subscribeToAppState((isForeground) => isForeground && checkUnlessPurchasing());
          checkUnlessPurchasing();
        }
      },

      /** Never rejects: a failure keeps the cached entitlement and sets `hasCheckFailed`. */
      async checkEntitlement() {
        const checkId = ++latestCheckId;
        const entitlement = await callStore(billing.getEntitlement).catch(() => null);
        if (checkId !== latestCheckId) {
          return;
        }
        if (entitlement) {
          saveEntitlement(entitlement);
        } else {
          set({ hasCheckFailed: true });
        }
      },

      /** Resolves with a non-empty list of `{ id, plan, displayPrice }`. */
      async loadProducts() {
        const products = await callStore(billing.getProducts);
        if (products.length === 0) {
          throw new AppError("store_unreachable", "billing.getProducts returned no product");
        }
        return products;
      },

      /** Resolves with "purchased", "pending" or "cancelled". */
      async purchaseProduct(productId) {
        isPurchasing = true;
        try {
          const { status, entitlement } = await callStore(() => billing.purchase(productId), INTERACTION_TIMEOUT_MS);
          if (status === "purchased") {
            saveEntitlement({ ...entitlement, hasSubscription: entitlement.hasSubscription || get().hasSubscription });
          } else if (status === "pending") {
            set({ hasPendingPurchase: true });
          }
          return status;
        } finally {
          isPurchasing = false;
        }
      },

      /** Resolves with whether the store account owns Premium. */
      async restorePurchases() {
        const entitlement = await callStore(billing.restore, INTERACTION_TIMEOUT_MS);
        saveEntitlement(entitlement);
        return entitlement.premium;
      },
    };
  });
}
