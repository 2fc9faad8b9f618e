import { delay } from "es-toolkit";
import { INTERACTION_TIMEOUT_MS, QUERY_TIMEOUT_MS } from "../../src/state/entitlementStore";
import { deriveEntitlement, PRODUCT_IDS } from "../../src/utils/premium/entitlement";
import { createTestPlatform } from "../fakes/createTestPlatform";
import { createFakeBilling } from "../fakes/fakeBilling";
import { createPremiumPlatform } from "../support/premium";
import { startTestApp } from "../support/startTestApp";

const waitForCheck = () => delay(0);
const neverRespond = () => new Promise(() => {});

async function startStore(platform = createTestPlatform()) {
  const { stores } = await startTestApp(platform);
  await waitForCheck();
  return { getState: stores.entitlement.getState, platform, billing: platform.billing };
}

afterEach(() => jest.useRealTimers());

describe("entitlement check", () => {
  test("finds the account's purchase at launch and records the time", async () => {
    const { getState } = await startStore(createTestPlatform({ billing: createFakeBilling({ plan: "lifetime" }) }));

    expect(getState()).toMatchObject({ premium: true, plan: "lifetime", lastVerifiedAt: expect.any(String) });
  });

  test("keeps the cached subscription while the store is unreachable", async () => {
    const platform = createPremiumPlatform();
    const { lastVerifiedAt } = (await startStore(platform)).getState();
    platform.billing.isStoreReachable = false;
    platform.billing.expireSubscription();

    const { getState } = await startStore(platform);

    expect(getState()).toMatchObject({ premium: true, hasCheckFailed: true, lastVerifiedAt });
  });

  test("ignores the store's local cache while the device is offline", async () => {
    const platform = createPremiumPlatform({ billing: createFakeBilling() });
    platform.network.setOnline(false);

    expect((await startStore(platform)).getState().premium).toBe(true);
  });

  test.each(["expireSubscription", "resetPurchases"])("drops Premium in the foreground after %s", async (action) => {
    const { getState, billing, platform } = await startStore(createPremiumPlatform());
    billing.isStoreReachable = false;
    billing[action]();
    await waitForCheck();
    billing.isStoreReachable = true;

    platform.device.setForeground(true);
    await waitForCheck();

    expect(getState()).toMatchObject({ premium: false, plan: "none", hasCheckFailed: false });
  });

  test("keeps the cached entitlement when the store never answers", async () => {
    const { getState, billing } = await startStore(createPremiumPlatform());
    billing.getEntitlement = neverRespond;
    jest.useFakeTimers();

    getState().checkEntitlement();
    await jest.advanceTimersByTimeAsync(QUERY_TIMEOUT_MS);

    expect(getState()).toMatchObject({ premium: true, hasCheckFailed: true });
  });

  test("discards a check that started before a purchase and ends after it", async () => {
    const { getState, billing } = await startStore();
    let respond;
    billing.getEntitlement = () => new Promise((resolve) => (respond = resolve));
    const check = getState().checkEntitlement();

    await getState().purchaseProduct(PRODUCT_IDS.lifetime);
    respond(deriveEntitlement([]));
    await check;

    expect(getState().premium).toBe(true);
  });

  test("starts as free when the cache is damaged", async () => {
    const platform = createTestPlatform();
    platform.billing.isStoreReachable = false;
    platform.keyValueStorage.entries.set("entitlement", '{"state":{"premium":"yes","plan":7},"version":1}');

    expect((await startStore(platform)).getState()).toMatchObject({ premium: false, plan: "none" });
  });
});

describe("purchase", () => {
  test("is cached for a restart without the store", async () => {
    const { getState, platform } = await startStore();
    await getState().purchaseProduct(PRODUCT_IDS.monthly);
    platform.billing.isStoreReachable = false;

    expect((await startStore(platform)).getState()).toMatchObject({ premium: true, plan: "monthly" });
  });

  test("of the lifetime plan remembers the subscription that still runs", async () => {
    const { getState } = await startStore(createPremiumPlatform());

    await getState().purchaseProduct(PRODUCT_IDS.lifetime);

    expect(getState()).toMatchObject({ plan: "lifetime", expiresAt: null, hasSubscription: true });
  });

  test("that is pending unlocks Premium only once it is approved", async () => {
    const { getState, billing } = await startStore();
    billing.purchaseOutcome = "pending";

    expect(await getState().purchaseProduct(PRODUCT_IDS.lifetime)).toBe("pending");
    expect(getState()).toMatchObject({ premium: false, hasPendingPurchase: true });

    billing.approvePendingPurchase();
    await waitForCheck();
    expect(getState()).toMatchObject({ premium: true, hasPendingPurchase: false });
  });

  test("rejects with store_timeout when the store never answers", async () => {
    const { getState, billing } = await startStore();
    billing.purchase = neverRespond;
    jest.useFakeTimers();

    const result = getState()
      .purchaseProduct(PRODUCT_IDS.monthly)
      .catch((error) => error);
    await jest.advanceTimersByTimeAsync(INTERACTION_TIMEOUT_MS);

    expect((await result).code).toBe("store_timeout");
  });
});

test("treats a store without products as unreachable", async () => {
  const { getState, billing } = await startStore();
  billing.getProducts = async () => [];

  await expect(getState().loadProducts()).rejects.toMatchObject({ code: "store_unreachable" });
});
