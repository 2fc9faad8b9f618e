import { openPreview, test as previewTest, setSimulation, updateSettings } from "../e2e/preview";
import { findTextOverflows } from "./textOverflow";

const DEVICES = {
  small: { viewport: { width: 320, height: 568 }, insets: { top: 20, bottom: 0 } },
  phone: { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } },
  tablet: { viewport: { width: 820, height: 1180 }, insets: { top: 24, bottom: 20 } },
};
const SETTLE_DELAY_MS = 600;

const { SCREENSHOT_DEVICE = "phone", SCREENSHOT_LANGUAGE = "en", SCREENSHOT_TEXT_SCALE = "1" } = process.env;
export const OUTPUT_DIRECTORY = `screenshots/${SCREENSHOT_DEVICE}-${SCREENSHOT_LANGUAGE}-${SCREENSHOT_TEXT_SCALE}`;

/** A `test` whose page is the open preview, on the device, language and text size that the environment names. */
export const test = previewTest.extend({
  async page({ page }, provideFixture) {
    const { viewport, insets } = DEVICES[SCREENSHOT_DEVICE];
    await page.setViewportSize(viewport);
    const session = await page.context().newCDPSession(page);
    await session.send("Emulation.setSafeAreaInsetsOverride", { insets });
    await openPreview(page);
    await updateSettings(page, { language: SCREENSHOT_LANGUAGE });
    await setSimulation(page, { textScale: Number(SCREENSHOT_TEXT_SCALE) });
    await provideFixture(page);
  },
});

/** Also logs the text that overflows. It does not fail, because a list truncates a long name by design. */
export async function captureScreen(page, name) {
  await page.waitForTimeout(SETTLE_DELAY_MS);
  await page.screenshot({ path: `${OUTPUT_DIRECTORY}/${name}.png` });
  const overflows = await findTextOverflows(page);
  if (overflows.length > 0) {
    console.warn(`${name}: ${overflows.join("; ")}`);
  }
}
