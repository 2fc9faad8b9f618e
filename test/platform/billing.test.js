import { delay } from "es-toolkit";
import { Linking, Platform } from "react-native";
import { createBilling } from "../../src/platform/billing";
import { PRODUCT_IDS } from "../../src/utils/premium/entitlement";

const mockNativeModule = {};

jest.mock("expo-modules-core", () => {
  const actual = jest.requireActual("expo-modules-core");
  return {
    ...actual,
    requireNativeModule: (name) => (name === "ExpoIap" ? mockNativeModule : actual.requireNativeModule(name)),
  };
});
jest.mock("expo-constants", () => ({ expoConfig: { android: { package: "com.example.hektami" } } }));

const IS_IOS = Platform.OS === "ios";
const { monthly: MONTHLY_ID, lifetime: LIFETIME_ID } = PRODUCT_IDS;
const FUTURE_TIME_MS = Date.UTC(2100, 0, 1);

function createOffer(offerTokenAndroid, displayPrice, phaseCount) {
  return { offerTokenAndroid, displayPrice, pricingPhasesAndroid: { pricingPhaseList: Array(phaseCount).fill({}) } };
}

const MONTHLY_FIELDS = IS_IOS
  ? { displayPrice: "2,99 €" }
  : { displayPrice: "Free", subscriptionOffers: [createOffer("trial", "Free", 2), createOffer("base", "2,99 €", 1)] };

let listeners;
let products;
let ownedPurchases;
let transactionCount = 0;

function createPurchase(productId, fields = {}) {
  const id = `transaction-${++transactionCount}`;
  return {
    id,
    productId,
    transactionId: id,
    purchaseToken: `token-${id}`,
    purchaseState: "purchased",
    store: IS_IOS ? "apple" : "google",
    transactionDate: 1,
    quantity: 1,
    isAutoRenewing: false,
    ...fields,
  };
}

const createNativeError = (code) => Object.assign(new Error(code), { code });
const getFinishMock = () => (IS_IOS ? mockNativeModule.finishTransaction : mockNativeModule.acknowledgePurchaseAndroid);

/** As on a phone, the request resolves empty and the result follows as an event. */
function answerPurchaseWith(...events) {
  mockNativeModule.requestPurchase.mockImplementation(async () => {
    events.forEach(([eventName, payload]) => setTimeout(() => listeners[eventName](payload), 0));
    return IS_IOS ? null : [];
  });
}

beforeEach(() => {
  listeners = {};
  ownedPurchases = [];
  products = [
    { id: MONTHLY_ID, platform: Platform.OS, ...MONTHLY_FIELDS },
    { id: LIFETIME_ID, platform: Platform.OS, displayPrice: "29,99 €" },
  ];
  Object.assign(mockNativeModule, {
    addListener: (eventName, listener) => void (listeners[eventName] = listener),
    initConnection: jest.fn(async () => true),
    fetchProducts: async () => products,
    getAvailableItems: jest.fn(async () => ownedPurchases),
    requestPurchase: jest.fn(),
    finishTransaction: jest.fn(async () => true),
    acknowledgePurchaseAndroid: jest.fn(async () => ({ responseCode: 0 })),
    deepLinkToSubscriptionsAndroid: jest.fn(),
    syncIOS: jest.fn(async () => true),
  });
});

describe("connection", () => {
  test("registers both listeners before it connects", async () => {
    let eventNames;
    mockNativeModule.initConnection.mockImplementation(async () => Boolean((eventNames = Object.keys(listeners))));

    await createBilling().getEntitlement();

    expect(eventNames).toEqual(["purchase-updated", "purchase-error"]);
  });

  test("reports an unreachable store instead of an empty account, and connects again later", async () => {
    const billing = createBilling();
    mockNativeModule.initConnection
      .mockRejectedValueOnce(createNativeError("init-connection"))
      .mockResolvedValueOnce(false);
    mockNativeModule.getAvailableItems.mockRejectedValueOnce(createNativeError("service-error"));

    for (let attemptIndex = 0; attemptIndex < 3; attemptIndex++) {
      await expect(billing.getEntitlement()).rejects.toMatchObject({ code: "store_unreachable" });
    }
    await expect(billing.getEntitlement()).resolves.toMatchObject({ premium: false });
  });
});

describe("products", () => {
  test("have the store's regular prices", async () => {
    expect(await createBilling().getProducts()).toEqual([
      { id: MONTHLY_ID, plan: "monthly", displayPrice: "2,99 €" },
      { id: LIFETIME_ID, plan: "lifetime", displayPrice: "29,99 €" },
    ]);
  });

  test("leave out one that the store does not sell", async () => {
    products = IS_IOS ? [products[1]] : [{ ...products[0], productStatusAndroid: "not-found" }, products[1]];

    expect(await createBilling().getProducts()).toMatchObject([{ plan: "lifetime" }]);
  });
});

describe("purchase", () => {
  test("resolves from the event, once the transaction is finished", async () => {
    const purchase = createPurchase(LIFETIME_ID);
    answerPurchaseWith(["purchase-updated", purchase]);

    const result = await createBilling().purchase(LIFETIME_ID);

    expect(result).toMatchObject({ status: "purchased", entitlement: { premium: true, plan: "lifetime" } });
    expect(getFinishMock().mock.calls).toEqual([IS_IOS ? [purchase, false] : [purchase.purchaseToken]]);
  });

  test("of the subscription names its type and, on Android, the base offer", async () => {
    answerPurchaseWith(["purchase-updated", createPurchase(MONTHLY_ID)]);

    await createBilling().purchase(MONTHLY_ID);

    expect(mockNativeModule.requestPurchase.mock.calls[0][0]).toMatchObject(
      IS_IOS
        ? { type: "subs", request: { apple: { sku: MONTHLY_ID } } }
        : { type: "subs", skus: [MONTHLY_ID], subscriptionOffers: [{ sku: MONTHLY_ID, offerToken: "base" }] },
    );
  });

  test("is not answered by an event for another product", async () => {
    answerPurchaseWith(
      ["purchase-updated", createPurchase(MONTHLY_ID)],
      ["purchase-error", { code: "user-cancelled" }],
    );

    expect(await createBilling().purchase(LIFETIME_ID)).toEqual({ status: "cancelled" });
  });

  test("is cancelled when the request itself rejects that way", async () => {
    mockNativeModule.requestPurchase.mockRejectedValue(createNativeError("user-cancelled"));

    expect(await createBilling().purchase(LIFETIME_ID)).toEqual({ status: "cancelled" });
  });

  test("that is pending stays unfinished until the store completes it", async () => {
    const billing = createBilling();
    const listener = jest.fn();
    answerPurchaseWith(
      IS_IOS
        ? ["purchase-error", { code: "deferred-payment" }]
        : ["purchase-updated", createPurchase(LIFETIME_ID, { purchaseState: "pending" })],
    );

    expect((await billing.purchase(LIFETIME_ID)).status).toBe("pending");
    expect(getFinishMock()).not.toHaveBeenCalled();

    billing.subscribeToPurchases(listener);
    listeners["purchase-updated"](createPurchase(LIFETIME_ID));
    await delay(0);
    expect(getFinishMock()).toHaveBeenCalledTimes(1);
    expect(listener).toHaveBeenCalledTimes(1);
  });

  test("of a product that is already owned gives its entitlement", async () => {
    ownedPurchases = [createPurchase(LIFETIME_ID)];
    answerPurchaseWith(["purchase-error", { code: "already-owned" }]);

    expect(await createBilling().purchase(LIFETIME_ID)).toMatchObject({
      status: "purchased",
      entitlement: { premium: true },
    });
  });

  test.each([
    ["billing-unavailable", "purchase_failed"],
    ["already-owned", "purchase_failed"],
    ["network-error", "store_unreachable"],
    ["service-timeout", "store_timeout"],
  ])("maps the error event %s to %s", async (nativeCode, code) => {
    answerPurchaseWith(["purchase-error", { code: nativeCode }]);

    await expect(createBilling().purchase(LIFETIME_ID)).rejects.toMatchObject({ code });
  });

  test("counts even when finishing fails, and the next check finishes it", async () => {
    const billing = createBilling();
    ownedPurchases = [createPurchase(LIFETIME_ID)];
    answerPurchaseWith(["purchase-updated", ownedPurchases[0]]);
    getFinishMock().mockRejectedValueOnce(createNativeError("service-error"));

    expect((await billing.purchase(LIFETIME_ID)).status).toBe("purchased");
    await billing.getEntitlement();

    expect(getFinishMock()).toHaveBeenCalledTimes(2);
  });
});

describe("entitlement", () => {
  if (IS_IOS) {
    test.each([
      ["an active subscription", { expirationDateIOS: FUTURE_TIME_MS }, "2100-01-01T00:00:00.000Z"],
      [
        "a grace period",
        { expirationDateIOS: 1, renewalInfoIOS: { gracePeriodExpirationDate: FUTURE_TIME_MS } },
        "2100-01-01T00:00:00.000Z",
      ],
      ["an expired subscription", { expirationDateIOS: 1 }, null],
      ["a refunded subscription", { expirationDateIOS: FUTURE_TIME_MS, revocationDateIOS: 1 }, null],
    ])("follows %s", async (_title, fields, expiresAt) => {
      ownedPurchases = [createPurchase(MONTHLY_ID, fields)];

      expect(await createBilling().getEntitlement()).toMatchObject({ premium: expiresAt !== null, expiresAt });
    });
  } else {
    test("counts a listed subscription as active, and does not acknowledge it twice", async () => {
      ownedPurchases = [createPurchase(MONTHLY_ID, { isAcknowledgedAndroid: true })];

      expect(await createBilling().getEntitlement()).toMatchObject({ premium: true, plan: "monthly", expiresAt: null });
      expect(getFinishMock()).not.toHaveBeenCalled();
    });
  }

  test("is read again after a restore", async () => {
    ownedPurchases = [createPurchase(LIFETIME_ID)];

    expect(await createBilling().restore()).toMatchObject({ plan: "lifetime" });
    expect(mockNativeModule.syncIOS).toHaveBeenCalledTimes(IS_IOS ? 1 : 0);
  });
});

test("opens the store's own page to manage the subscription", async () => {
  await createBilling().openSubscriptionManagement();

  expect(IS_IOS ? Linking.openURL : mockNativeModule.deepLinkToSubscriptionsAndroid).toHaveBeenCalledWith(
    IS_IOS
      ? "https://apps.apple.com/account/subscriptions"
      : { skuAndroid: MONTHLY_ID, packageNameAndroid: "com.example.hektami" },
  );
});
