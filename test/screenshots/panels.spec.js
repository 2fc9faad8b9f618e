import { LANGUAGE_NAMES } from "../../src/utils/languages";
import { tapOffsets } from "../e2e/mapActions";
import { expect, loadSampleData, navigateTo, pressByKey, updateSettings } from "../e2e/preview";
import { captureScreen, test } from "./capture";
import { findTextOverflows } from "./textOverflow";

const PICTURED_LANGUAGES = ["de", "es", "fil", "fr", "vi"];
const LAYOUT_DELAY_MS = 150;

/** Checks the screen's text in every language, captures those with the longest words, and returns to English. */
async function checkEveryLanguage(page, name) {
  for (const language of Object.keys(LANGUAGE_NAMES)) {
    await updateSettings(page, { language });
    await (PICTURED_LANGUAGES.includes(language)
      ? captureScreen(page, `panel-${name}-${language}`)
      : page.waitForTimeout(LAYOUT_DELAY_MS));
    expect.soft(await findTextOverflows(page), `${name} panel in ${language}`).toEqual([]);
  }
  await updateSettings(page, { language: "en" });
}

test("the Map panel's text fits in every language", async ({ page }) => {
  await tapOffsets(page, [
    [-80, -40],
    [80, -40],
    [80, 50],
    [-80, 50],
  ]);
  for (const mode of ["tap", "center", "walk"]) {
    await pressByKey(page, `map.modes.${mode}`, { role: "radio" });
    await checkEveryLanguage(page, mode);
  }
  await pressByKey(page, "walk.start");
  await pressByKey(page, "walk.existing.replace");
  await checkEveryLanguage(page, "recording");
});

test("the Split panel's text fits in every language", async ({ page }) => {
  const [{ id }] = await loadSampleData(page);
  await navigateTo(page, "Split", { measurementId: id });
  for (const kind of ["grid", "shares"]) {
    await pressByKey(page, `split.kinds.${kind}`, { role: "radio" });
    await checkEveryLanguage(page, kind);
  }
});
