import {
  deepLinkToSubscriptions,
  ErrorCode,
  fetchProducts,
  finishTransaction,
  getAvailablePurchases,
  initConnection,
  purchaseErrorListener,
  purchaseUpdatedListener,
  requestPurchase,
  restorePurchases,
} from "expo-iap";
import Constants from "expo-constants";
import { noop, once } from "es-toolkit";
import { AppError } from "../utils/AppError";
import { deriveEntitlement, PRODUCT_IDS } from "../utils/premium/entitlement";

const PRODUCT_TYPES = { [PRODUCT_IDS.monthly]: "subs", [PRODUCT_IDS.lifetime]: "in-app" };
const APP_ERROR_CODES = {
  [ErrorCode.UserCancelled]: "cancelled",
  [ErrorCode.ServiceTimeout]: "store_timeout",
  [ErrorCode.NetworkError]: "store_unreachable",
  [ErrorCode.ServiceDisconnected]: "store_unreachable",
  [ErrorCode.ServiceError]: "store_unreachable",
};

function convertError(error, defaultCode) {
  if (error instanceof AppError) {
    return error;
  }
  const message = `expo-iap failed with code "${error.code}": ${error.message}`;
  return new AppError(APP_ERROR_CODES[error.code] ?? defaultCode, message, { cause: error });
}

function convertPurchase({ productId, purchaseState, revocationDateIOS, expirationDateIOS, renewalInfoIOS }) {
  // During a billing grace period the subscription is past its expiry and must keep working.
  const expiryTimeMs = Math.max(expirationDateIOS ?? 0, renewalInfoIOS?.gracePeriodExpirationDate ?? 0);
  return {
    productId,
    state: revocationDateIOS ? "revoked" : purchaseState,
    expiresAt: expiryTimeMs > 0 ? new Date(expiryTimeMs).toISOString() : null,
  };
}

/** Google refunds a purchase that is not finished within three days. A failure is retried at the next check. */
async function finishPurchase(purchase) {
  if (purchase.purchaseState === "purchased" && !purchase.isAcknowledgedAndroid) {
    await finishTransaction({ purchase, isConsumable: false }).catch(noop);
  }
}

/** Android sells a subscription through one of its offers. The base plan's is the one with a single pricing phase. */
function findBaseOffer({ subscriptionOffers }) {
  return subscriptionOffers?.find((offer) => offer.pricingPhasesAndroid?.pricingPhaseList.length === 1);
}

async function fetchProduct(productId) {
  const [product] = await fetchProducts({ skus: [productId], type: PRODUCT_TYPES[productId] });
  // Play Billing also lists a product that it cannot sell, with a status that says why.
  return (product?.productStatusAndroid ?? "ok") === "ok" ? product : undefined;
}

async function createPurchaseRequest(sku) {
  const product = await fetchProduct(sku);
  if (!product) {
    throw new AppError("store_unreachable", `the store does not offer productId "${sku}"`);
  }
  const offerToken = findBaseOffer(product)?.offerTokenAndroid;
  const google = { skus: [sku], subscriptionOffers: offerToken && [{ sku, offerToken }] };
  return { type: PRODUCT_TYPES[sku], request: { apple: { sku }, google } };
}

async function readEntitlement() {
  const purchases = await getAvailablePurchases();
  await Promise.all(purchases.map(finishPurchase));
  return deriveEntitlement(purchases.map(convertPurchase));
}

async function resolvePurchaseError(error) {
  switch (error.code) {
    case ErrorCode.UserCancelled:
      return { status: "cancelled" };
    case ErrorCode.DeferredPayment:
    case ErrorCode.Pending:
      return { status: "pending" };
    case ErrorCode.AlreadyOwned:
    case ErrorCode.DuplicatePurchase: {
      const entitlement = await readEntitlement();
      if (entitlement.premium || entitlement.hasPendingPurchase) {
        return { status: entitlement.premium ? "purchased" : "pending", entitlement };
      }
    }
  }
  throw convertError(error, "purchase_failed");
}

/** The Billing interface over StoreKit and Play Billing. docs/premium.md describes its functions. */
export function createBilling() {
  const purchaseListeners = new Set();
  let activeRequest = null;

  async function handlePurchaseUpdate(purchase) {
    await finishPurchase(purchase);
    const entitlement = deriveEntitlement([convertPurchase(purchase)]);
    // StoreKit also delivers old, expired transactions, which are no answer to the request.
    if (purchase.productId === activeRequest?.productId && (entitlement.premium || entitlement.hasPendingPurchase)) {
      activeRequest.resolve({ status: entitlement.premium ? "purchased" : "pending", entitlement });
    }
    purchaseListeners.forEach((listener) => listener());
  }

  // Purchases that arrive while connecting are lost unless the listeners come first.
  const registerListeners = once(() => {
    purchaseUpdatedListener(handlePurchaseUpdate);
    purchaseErrorListener((error) => activeRequest?.reject(error));
  });

  /** Connects for every call: that is immediate while connected, and Play Billing disconnects without notice. */
  async function callStore(sendRequest) {
    try {
      registerListeners();
      if (!(await initConnection())) {
        throw new AppError("store_unreachable", "initConnection resolved with false");
      }
      return await sendRequest();
    } catch (error) {
      throw convertError(error, "store_unreachable");
    }
  }

  async function buyProduct(productId) {
    const purchaseRequest = await createPurchaseRequest(productId);
    // The result arrives as an event. requestPurchase can resolve empty on a failure, so only its rejection counts.
    const result = new Promise((resolve, reject) => {
      activeRequest = { productId, resolve, reject };
      requestPurchase(purchaseRequest).catch(reject);
    });
    return result.catch(resolvePurchaseError);
  }

  async function listProducts() {
    const products = [];
    for (const [plan, id] of Object.entries(PRODUCT_IDS)) {
      const product = await fetchProduct(id);
      if (product) {
        products.push({ id, plan, displayPrice: (findBaseOffer(product) ?? product).displayPrice });
      }
    }
    return products;
  }

  return {
    getProducts: () => callStore(listProducts),
    getEntitlement: () => callStore(readEntitlement),
    purchase: (productId) => callStore(() => buyProduct(productId)),
    restore: () => callStore(() => restorePurchases().then(readEntitlement)),

    openSubscriptionManagement: () =>
      deepLinkToSubscriptions({
        skuAndroid: PRODUCT_IDS.monthly,
        packageNameAndroid: Constants.expoConfig?.android?.package,
      }),

    subscribeToPurchases(listener) {
      purchaseListeners.add(listener);
      return () => void purchaseListeners.delete(listener);
    },
  };
}
