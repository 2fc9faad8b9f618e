/** The product IDs in App Store Connect and the Play Console, keyed by plan. */
export const PRODUCT_IDS = { monthly: "hektami.premium.monthly", lifetime: "hektami.premium.lifetime" };

function isActivePurchase({ state, expiresAt }, now) {
  return state === "purchased" && (!expiresAt || new Date(expiresAt) > now);
}

/**
 * Derives the entitlement from the store's purchases, each `{ productId, state, expiresAt }`. `state` is "purchased",
 * "pending" or "revoked". `expiresAt` is null for the lifetime plan and on Android, where a subscription is active for
 * as long as it is listed. `hasSubscription` stays true when the lifetime plan was bought during a subscription.
 */
export function deriveEntitlement(purchases, now = new Date()) {
  const findActivePurchase = (plan) =>
    purchases.find((purchase) => purchase.productId === PRODUCT_IDS[plan] && isActivePurchase(purchase, now));
  const plan = ["lifetime", "monthly"].find(findActivePurchase) ?? "none";
  return {
    premium: plan !== "none",
    plan,
    expiresAt: plan === "monthly" ? (findActivePurchase(plan).expiresAt ?? null) : null,
    hasSubscription: findActivePurchase("monthly") !== undefined,
    hasPendingPurchase: purchases.some(({ state }) => state === "pending"),
  };
}
