import { loadSampleData, navigateTo, pressByKey, setSimulation, translate } from "../e2e/preview";
import { captureScreen, test } from "./capture";

const buyLifetime = (page) => pressByKey(page, "premium.plans.lifetime.buy", { values: { price: "$29.99" } });

async function captureMessage(page, key, name) {
  await page
    .getByText(await translate(page, key))
    .last()
    .scrollIntoViewIfNeeded();
  await captureScreen(page, name);
}

test("Premium offer and outcomes", async ({ page }) => {
  await navigateTo(page, "Premium");
  await page.getByRole("radio", { name: "$29.99" }).waitFor();
  await captureScreen(page, "premium");

  for (const [purchaseOutcome, key] of [
    ["cancel", "premium.outcomes.cancelled"],
    ["fail", "errors.purchase_failed"],
    ["pending", "premium.outcomes.pending"],
  ]) {
    await setSimulation(page, { purchaseOutcome });
    await buyLifetime(page);
    await captureMessage(page, key, `premium-${purchaseOutcome}`);
  }
});

test("Premium without the store, and the legal pages", async ({ page }) => {
  await setSimulation(page, { isStoreReachable: false });
  await navigateTo(page, "Premium");
  await captureMessage(page, "premium.pricesUnavailable", "premium-unreachable");

  for (const legalPage of ["terms", "privacy"]) {
    await pressByKey(page, `legal.${legalPage}.link`, { role: "link" });
    await captureScreen(page, `legal-${legalPage}`);
    await pressByKey(page, "common.back");
  }
});

test("release ad banner", async ({ page }) => {
  await page.evaluate(() => void (window.preview.platform.AdBanner = window.preview.PremiumBanner));
  await loadSampleData(page);
  await navigateTo(page, "Library");
  await page.getByTestId("ad-slot").scrollIntoViewIfNeeded();
  await captureScreen(page, "premium-banner");
});

test("Premium status", async ({ page }) => {
  await navigateTo(page, "Premium");
  await page.getByRole("radio", { name: "$2.99" }).click();
  await captureMessage(page, "premium.status.free", "premium-monthly-selected");
  await pressByKey(page, "premium.plans.monthly.buy", { values: { price: "$2.99" } });
  const toast = page.getByText(await translate(page, "premium.outcomes.purchased"));
  await toast.waitFor();
  await toast.waitFor({ state: "hidden" });

  await navigateTo(page, "Premium");
  await captureMessage(page, "premium.manage", "premium-monthly");
  await buyLifetime(page);
  await captureMessage(page, "premium.status.subscriptionRemains", "premium-lifetime");
});
