import { PRODUCT_IDS } from "../../src/utils/premium/entitlement";

/** Buys the lifetime plan from the preview's simulated store. */
export function grantPremium(page) {
  return page.evaluate((id) => window.preview.stores.entitlement.getState().purchaseProduct(id), PRODUCT_IDS.lifetime);
}
