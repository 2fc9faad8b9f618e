import { navigateTo, pressByKey, translate } from "../e2e/preview";
import { captureScreen, test } from "./capture";

test("settings", async ({ page }) => {
  await navigateTo(page, "Settings");
  await captureScreen(page, "settings");

  await pressByKey(page, "settings.language");
  await captureScreen(page, "settings-language");
  await pressByKey(page, "common.close");

  await pressByKey(page, "settings.coordinateFormat");
  await captureScreen(page, "settings-coordinates");
  await pressByKey(page, "common.close");

  await pressByKey(page, "help.title");
  await captureScreen(page, "help");
  await pressByKey(page, "common.back");

  await pressByKey(page, "about.title");
  await captureScreen(page, "about");
});

test("local unit size", async ({ page }) => {
  await navigateTo(page, "Settings");
  await pressByKey(page, "unitPicker.title");
  await pressByKey(page, "unitPicker.changeSize", { values: { unit: await translate(page, "units.symbols.sao") } });
  await page.getByRole("textbox").fill("0");
  await pressByKey(page, "unitPicker.useSize");
  await captureScreen(page, "unit-size-error");

  await pressByKey(page, "common.close");
  await captureScreen(page, "discard-dialog");
});

test("crash", async ({ page }) => {
  // Split throws during render without its route params, and the error that React logs is expected.
  page.removeAllListeners("console");
  await navigateTo(page, "Split");
  await page.getByText(await translate(page, "crash.title")).waitFor();
  await captureScreen(page, "crash");
});
