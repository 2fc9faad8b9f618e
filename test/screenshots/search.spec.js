import { navigateTo, pressByKey } from "../e2e/preview";
import { captureScreen, test } from "./capture";

test("search", async ({ page }) => {
  const field = page.getByRole("searchbox");
  await navigateTo(page, "Search");
  await captureScreen(page, "search-empty");

  await field.fill("springf");
  await page.getByText("Illinois").first().waitFor();
  await captureScreen(page, "search-results");
  await page.getByText("Illinois").first().click();

  await navigateTo(page, "Search");
  await field.fill(`47°01'22.4"N 99°10'07"W`);
  await captureScreen(page, "search-coordinates");
  await pressByKey(page, "search.showOnMap");

  await navigateTo(page, "Search");
  await captureScreen(page, "search-recent");

  for (const [name, text] of Object.entries({
    "no-results": "zzzzqq",
    "bad-coordinates": "105.8, 21.5",
    "bad-link": "https://maps.app.goo.gl/AbC123",
  })) {
    await field.fill(text);
    await captureScreen(page, `search-${name}`);
  }
});
