import { computeDestination } from "../../src/utils/geometry/geodesic";
import { computeSplit } from "../../src/utils/geometry/split/computeSplit";
import { PRODUCT_IDS } from "../../src/utils/premium/entitlement";

export async function unlockPremium(page) {
  await page.evaluate((productId) => window.preview.platform.billing.purchase(productId), PRODUCT_IDS.lifetime);
  await page.waitForFunction(() => window.preview.stores.entitlement.getState().premium);
}

export function saveSplit(page, measurement, kind, parameters) {
  const split = computeSplit(measurement, kind, parameters);
  return page.evaluate((args) => window.preview.services.splits.saveSplit(...args), [measurement, split]);
}

export function createMeasurement(page, input) {
  return page.evaluate((fields) => window.preview.services.library.createMeasurement(fields), input);
}

/** Returns a lobed ring round `center`, as a GPS walk gives. */
export function createWalkedRing(center, pointCount) {
  return Array.from({ length: pointCount }, (_, index) => {
    const angleRad = (2 * Math.PI * index) / pointCount;
    const radiusM = 300 + 90 * Math.sin(angleRad) ** 2 + 35 * Math.sin(5 * angleRad);
    return computeDestination(center, (360 * index) / pointCount, radiusM);
  });
}
