import { test as baseTest, expect } from "@playwright/test";
import { escapeRegExp } from "es-toolkit";

export { expect };

/** Playwright's `test`, which also fails when the page throws, or React logs an error that the error boundary caught. */
export const test = baseTest.extend({
  async page({ page }, provideFixture) {
    const errors = [];
    page.on("pageerror", (error) => errors.push(error));
    page.on("console", (message) => {
      if (message.type() === "error" && !message.text().startsWith("Failed to load resource")) {
        errors.push(message.text());
      }
    });
    await provideFixture(page);
    expect(errors).toEqual([]);
  },
});

/** Loads the preview, or restarts it, and waits for its first screen. */
export async function openPreview(page) {
  await page.goto("/");
  await page.waitForFunction(() => window.preview);
}

export function navigateTo(page, routeName, params) {
  return page.evaluate((args) => window.preview.navigation.navigate(...args), [routeName, params]);
}

/** Sets fields of dev/simulation.js. */
export function setSimulation(page, changes) {
  return page.evaluate((state) => void window.preview.simulation.setState(state), changes);
}

export function updateSettings(page, changes) {
  return page.evaluate((settings) => void window.preview.stores.settings.getState().updateSettings(settings), changes);
}

/** Resolves with the created measurements. */
export function loadSampleData(page) {
  return page.evaluate(() => window.preview.loadSampleData());
}

export function translate(page, key, values) {
  return page.evaluate((args) => window.preview.stores.localizer.getState().t(...args), [key, values]);
}

/**
 * Clicks the control whose accessible name is the text of the locale key `key`, or starts with it and a comma.
 * `key` may also be a RegExp of the name.
 */
export async function pressByKey(page, key, { role = "button", values } = {}) {
  const name = key instanceof RegExp ? key : new RegExp(`^${escapeRegExp(await translate(page, key, values))}(,|$)`);
  await page.getByRole(role, { name }).last().click();
}

/** Goes from the Map screen to the default folder, and from there to the measurement `measurementName` if given. */
export async function openLibraryRows(page, measurementName) {
  await pressByKey(page, "map.library");
  const projectName = await translate(page, "library.defaultProjectName");
  const folderName = await translate(page, "library.defaultFolderName");
  for (const name of [projectName, folderName, measurementName].filter(Boolean)) {
    await pressByKey(page, new RegExp(`^${name},`));
    await expect(page.getByRole("heading", { name })).toBeVisible();
  }
}
