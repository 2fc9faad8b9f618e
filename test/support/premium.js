import { createPurchase } from "../../dev/simulatedStore";
import { deriveEntitlement, PRODUCT_IDS } from "../../src/utils/premium/entitlement";
import { createTestPlatform } from "../fakes/createTestPlatform";
import { createFakeBilling } from "../fakes/fakeBilling";

/** Returns a test platform whose user has a monthly subscription, both in the store and in the app's cache. */
export function createPremiumPlatform(overrides = {}) {
  const platform = createTestPlatform({ billing: createFakeBilling({ plan: "monthly" }), ...overrides });
  const entitlement = deriveEntitlement([createPurchase(PRODUCT_IDS.monthly)]);
  const state = { ...entitlement, lastVerifiedAt: new Date().toISOString() };
  platform.keyValueStorage.entries.set("entitlement", JSON.stringify({ state, version: 1 }));
  return platform;
}
